import { useTranslation } from 'react-i18next';

import { findActiveEntitlement, PREMIUM_PLANS } from '../domain/subscriptions';
import type { Entitlement, Store } from '../schemas/api';
import { useAppServices } from './useAppServices';
import { useFormatters } from './useFormatters';
import { usePremiumAccess } from './usePremiumAccess';

interface Subscription {
  status: 'active' | 'ended' | 'none';
  /** The plan and the end of its period, while the subscription is active. */
  summary: string | undefined;
  /** The store that bills the active subscription, or else this phone's store. */
  store: Store;
}

export function useSubscription(): Subscription {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { storeClient } = useAppServices();
  const { hasPremium, entitlements } = usePremiumAccess();
  const entitlement = hasPremium && findActiveEntitlement(entitlements);

  function describeEntitlement({ productId, expiresAt }: Entitlement): string {
    const period = PREMIUM_PLANS.find(({ id }) => id === productId)?.period;
    const plan = period ? t(`paywall.plans.${period}.title`) : t('common.premium');
    return expiresAt ? t('paywall.summary', { plan, date: formatDate(expiresAt) }) : plan;
  }

  if (entitlement) {
    return {
      status: 'active',
      summary: describeEntitlement(entitlement),
      store: entitlement.store,
    };
  }
  const status = entitlements.length > 0 ? 'ended' : 'none';
  return { status, summary: undefined, store: storeClient.store };
}
