import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '../schemas/api';
import type { ContentItem } from './content';

/** A subscription may renew while the phone is offline, so a cached expiry is not final. */
const OFFLINE_GRACE_DAYS = 7;

export function hasPremiumAccess(entitlements: readonly Entitlement[], now: Date): boolean {
  return entitlements.some(
    ({ status, expiresAt }) =>
      status === 'active' && (expiresAt === null || now < addDays(expiresAt, OFFLINE_GRACE_DAYS)),
  );
}

export function isUnlockedPremiumItem(item: ContentItem): boolean {
  return 'premium' in item && item.premium && !item.locked;
}

export function lockPremiumItems(items: readonly ContentItem[]): ContentItem[] {
  return items.map((item) => (isUnlockedPremiumItem(item) ? { ...item, locked: true } : item));
}
