import { z } from 'zod';

import { FREE_ORGANIZER_ITEM_COUNT, FREE_PATTERN_COUNT } from '@/constants/limits';

import type { Project } from './records';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.crosslet.premium.monthly',
  yearly: 'app.crosslet.premium.yearly',
};

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.number().nullable(),
  /** Null if the store did not say. */
  willRenew: z.boolean().nullable(),
  /** The store's proof of purchase, which the server verifies. */
  signedTransaction: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  expiresAt: null,
  willRenew: null,
  signedTransaction: null,
};

export type LimitedCollection = 'patterns' | 'threads' | 'fabrics' | 'beads';
export type PremiumFeature = LimitedCollection | 'layers' | 'backup';

/** How many uses of each feature the free tier allows. */
const FREE_ALLOWANCES: Record<PremiumFeature, number> = {
  patterns: FREE_PATTERN_COUNT,
  threads: FREE_ORGANIZER_ITEM_COUNT,
  fabrics: FREE_ORGANIZER_ITEM_COUNT,
  beads: FREE_ORGANIZER_ITEM_COUNT,
  layers: 0,
  backup: 0,
};

export function isEntitlementActive(
  { active, expiresAt, signedTransaction }: Entitlement,
  now: number,
): boolean {
  return active && signedTransaction !== null && expiresAt !== null && now < expiresAt;
}

/** The rule behind every limit: the maximum number of items or uses of `feature`. */
export function getAllowance(feature: PremiumFeature, isPremium: boolean): number {
  return isPremium ? Infinity : FREE_ALLOWANCES[feature];
}

function listIdsAboveAllowance<Item extends { id: string }>(
  items: readonly Item[],
  allowance: number,
  getRank: (item: Item) => number,
): Set<string> {
  if (items.length <= allowance) return new Set();
  const ranked = [...items].sort((a, b) => getRank(a) - getRank(b) || (a.id < b.id ? -1 : 1));
  return new Set(ranked.slice(allowance).map((item) => item.id));
}

/** The most recently stitched projects stay editable. A project that was never stitched ranks last, newest first. */
export function listReadOnlyProjectIds(projects: readonly Project[], isPremium: boolean): Set<string> {
  return listIdsAboveAllowance(projects, getAllowance('patterns', isPremium), (project) =>
    project.lastStitchedAt === null ? Number.MAX_SAFE_INTEGER - project.createdAt : -project.lastStitchedAt,
  );
}

/** The oldest items of an organizer stay editable. */
export function listReadOnlySupplyIds(
  collection: Exclude<LimitedCollection, 'patterns'>,
  items: readonly { id: string; createdAt: number }[],
  isPremium: boolean,
): Set<string> {
  return listIdsAboveAllowance(items, getAllowance(collection, isPremium), (item) => item.createdAt);
}
