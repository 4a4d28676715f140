import type { Entitlement, PlanId } from '@/domain/entitlement';

export interface Plan {
  id: PlanId;
  /** The store's localized price, such as "£2.99". */
  displayPrice: string;
  price: number;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** The app store's billing. Each call rejects if the store fails or is unreachable. */
export interface Billing {
  /** Resolves to an empty list where the store sells no plans. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /**
   * Reports the current entitlement and then each change. Reports nothing while the store has no information,
   * so the last known entitlement stays. Returns the unsubscriber.
   */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
