import { addMonths } from 'date-fns/addMonths';

import { NO_ENTITLEMENT, PRODUCT_IDS, type Entitlement, type PlanId } from '@/domain/entitlement';
import type { Billing, KeyValueStore, Plan, PurchaseResult } from '@/services';

const STORAGE_KEY = 'sandbox/entitlement';

/** A store that charges nothing. The server's development settings accept its transactions. */
export class SandboxBilling implements Billing {
  plans: Plan[] = [
    { id: 'monthly', displayPrice: '£2.99', price: 2.99 },
    { id: 'yearly', displayPrice: '£19.99', price: 19.99 },
  ];
  purchaseOutcome: PurchaseResult['status'] | 'failed' = 'purchased';
  isReachable = true;
  /** A purchase made on another device, which `restore` finds. */
  restorablePlanId: PlanId | null = null;

  private entitlement = NO_ENTITLEMENT;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private readonly loading: Promise<void>;

  /** With `storage`, a purchase survives a restart of the process. */
  constructor(private readonly storage?: KeyValueStore) {
    this.loading = this.loadEntitlement();
  }

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return this.plans;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.purchaseOutcome === 'failed') throw new Error(`The sandbox purchase of planId=${planId} failed`);
    if (this.purchaseOutcome !== 'purchased') return { status: this.purchaseOutcome };
    this.grantPlan(planId);
    return { status: 'purchased', entitlement: this.entitlement };
  }

  async restore(): Promise<Entitlement> {
    this.assertReachable();
    if (this.restorablePlanId) this.grantPlan(this.restorablePlanId);
    return this.entitlement;
  }

  subscribe(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    void this.loading.then(() => listener(this.entitlement));
    return () => this.listeners.delete(listener);
  }

  async openManagement(): Promise<void> {
    this.setEntitlement({ ...this.entitlement, willRenew: !this.entitlement.willRenew });
  }

  grantPlan(plan: PlanId, expiresAt = addMonths(Date.now(), plan === 'yearly' ? 12 : 1).getTime()): void {
    const transaction = {
      originalTransactionId: String(Math.floor(Math.random() * 1e15)),
      productId: PRODUCT_IDS[plan],
      expiresDate: expiresAt,
    };
    const signedTransaction = `sandbox:${JSON.stringify(transaction)}`;
    this.setEntitlement({ active: true, plan, expiresAt, willRenew: true, signedTransaction });
  }

  expirePlan(): void {
    this.setEntitlement(NO_ENTITLEMENT);
  }

  private setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    void this.storage?.multiSet([[STORAGE_KEY, JSON.stringify(entitlement)]]);
    this.listeners.forEach((listener) => listener(entitlement));
  }

  private async loadEntitlement(): Promise<void> {
    const text = (await this.storage?.multiGet([STORAGE_KEY]))?.[0][1];
    if (text && this.entitlement === NO_ENTITLEMENT) this.entitlement = JSON.parse(text) as Entitlement;
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('The sandbox store is unreachable');
  }
}
