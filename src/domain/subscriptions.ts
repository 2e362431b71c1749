import type { Entitlement } from '../schemas/api';

export type BillingPeriod = 'yearly' | 'monthly';

/** The subscriptions of both stores, in the order in which the paywall offers them. */
export const PREMIUM_PLANS: readonly { id: string; period: BillingPeriod }[] = [
  { id: 'premium_yearly', period: 'yearly' },
  { id: 'premium_monthly', period: 'monthly' },
];

export interface Product {
  id: string;
  period: BillingPeriod;
  price: number;
  displayPrice: string;
}

/**
 * 'restored': a subscription already existed, so nothing was bought.
 * 'unconfirmed': paid, and the server has yet to answer. 'refused': paid, and the server refused.
 */
export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'unconfirmed'
  | 'refused'
  | 'purchaseFailed'
  | 'offline';

export type RestoreOutcome =
  'restored' | 'pending' | 'nothingToRestore' | 'restoreFailed' | 'offline';

export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

export function findActiveEntitlement(
  entitlements: readonly Entitlement[],
): Entitlement | undefined {
  return entitlements.find(({ status }) => status === 'active');
}

/** Returns the share of twelve monthly payments that the yearly plan saves, rounded down to 0.01. */
export function getYearlySavingRatio(products: readonly Product[]): number {
  const yearly = products.find(({ period }) => period === 'yearly');
  const monthly = products.find(({ period }) => period === 'monthly');
  if (!yearly || !monthly) return 0;
  const basisPoints = Math.round(10_000 * (1 - yearly.price / (12 * monthly.price)));
  return Math.max(0, Math.floor(basisPoints / 100) / 100);
}
