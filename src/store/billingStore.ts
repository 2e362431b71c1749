import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { BillingOutcome, Product } from '../domain/subscriptions';
import { createBilling } from '../services/billing/billing';
import type { EntitlementState } from './entitlementStore';
import type { SessionContext } from './sessionContext';

type BillingAction = 'purchase' | 'restore';

export interface BillingState {
  /** Undefined while loading. Empty if the store offers none, or cannot be reached. */
  products: readonly Product[] | undefined;
  runningAction: BillingAction | null;
  /** The result of the last action. */
  outcome: BillingOutcome | null;
  loadProducts: () => Promise<void>;
  purchaseProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  clearOutcome: () => void;
  requestSync: () => void;
}

export function createBillingStore(
  { userId, services, client, createTask }: SessionContext,
  onEntitlements: EntitlementState['applyEntitlements'],
): StoreApi<BillingState> {
  const { storeClient } = services;
  const billing = createBilling({ storeClient, client, userId, onEntitlements });
  const requestSync = createTask(billing.completeUnfinishedPurchases);

  return createStore<BillingState>((set, get) => {
    async function runAction(
      runningAction: BillingAction,
      getOutcome: () => Promise<BillingOutcome>,
    ): Promise<void> {
      if (get().runningAction) return;
      set({ runningAction, outcome: null });
      const outcome = await getOutcome();
      set({ runningAction: null, outcome });
      // Retries a payment that the server has not recorded, or that the store has not finished.
      requestSync();
    }

    return {
      products: undefined,
      runningAction: null,
      outcome: null,
      async loadProducts() {
        if (get().products?.length === 0) set({ products: undefined });
        set({ products: await billing.getProducts().catch(() => get().products ?? []) });
      },
      purchaseProduct: (productId) => runAction('purchase', () => billing.purchase(productId)),
      restorePurchases: () => runAction('restore', billing.restore),
      clearOutcome: () => set({ outcome: null }),
      requestSync,
    };
  });
}
