import { format } from 'date-fns/format';

import type { Entitlement } from '@/domain/entitlement';

import { PLAN_TEXTS } from './PlanPicker';

/** For example `Yearly, renews 4 March 2028`. */
export function describeSubscription({ active, plan, expiresAt, willRenew }: Entitlement): string {
  if (!active || !plan || !expiresAt) return 'Free plan';
  const verb = willRenew === null ? 'paid until' : willRenew ? 'renews' : 'ends';
  return `${PLAN_TEXTS[plan].name}, ${verb} ${format(expiresAt, 'd MMMM yyyy')}`;
}
