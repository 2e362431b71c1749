import { useStore } from 'zustand';

import type { Entitlement } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';

interface PremiumAccess {
  hasPremium: boolean;
  entitlements: readonly Entitlement[];
}

export function usePremiumAccess(): PremiumAccess {
  const { hasPremium, entitlements = [] } = useStore(useLearnerSession().entitlementStore);
  return { hasPremium, entitlements };
}
