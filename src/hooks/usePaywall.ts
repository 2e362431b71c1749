import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Product } from '../domain/subscriptions';
import type { BillingState } from '../store/billingStore';
import { useLearnerSession } from './useAppRuntime';

export interface Paywall extends BillingState {
  isOnline: boolean;
  selectedProduct: Product | undefined;
  selectProduct: (productId: string) => void;
}

export function usePaywall(): Paywall {
  const { billingStore, connectivityStore, requestFullSync } = useLearnerSession();
  const billingState = useStore(billingStore);
  const { isOnline } = useStore(connectivityStore);
  const [selectedId, selectProduct] = useState<string>();
  const { products, outcome, loadProducts, clearOutcome } = billingState;

  useEffect(() => void loadProducts(), [loadProducts, isOnline]);
  // A lock that a subscriber runs into means that the phone's entitlements or lists are stale.
  useEffect(() => requestFullSync(), [requestFullSync]);
  useEffect(() => clearOutcome, [clearOutcome]);

  return {
    ...billingState,
    outcome: outcome === 'offline' && isOnline ? null : outcome,
    isOnline,
    selectedProduct: products?.find(({ id }) => id === selectedId) ?? products?.[0],
    selectProduct,
  };
}
