import type { AxiosInstance } from 'axios';

import type { StoreClient, StorePurchase } from '../../../modules/store-billing';
import { hasErrorCode, isTransientError } from '../../domain/apiError';
import { findActiveEntitlement, PREMIUM_PLANS } from '../../domain/subscriptions';
import type { Product, PurchaseOutcome, RestoreOutcome } from '../../domain/subscriptions';
import type { Entitlement, EntitlementList, ReceiptRequest } from '../../schemas/api';
import { createAccountApi } from '../api/accountApi';

/** One learner's subscriptions: the store takes the payment, and the server grants access. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Never rejects. */
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Moves the store account's subscription to this learner. Never rejects. */
  restore(): Promise<RestoreOutcome>;
  getEntitlements(): Promise<Entitlement[]>;
  /** Delivers the purchases that were paid for but not recorded. Rejects if a retry may help. */
  completeUnfinishedPurchases(): Promise<void>;
}

interface BillingOptions {
  storeClient: StoreClient;
  client: AxiosInstance;
  userId: string;
  /** Receives each list of entitlements that the server sends. */
  onEntitlements: (entitlements: Entitlement[]) => Promise<void>;
}

export function createBilling(options: BillingOptions): Billing {
  const { storeClient, client, userId, onEntitlements } = options;

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await storeClient.fetchProducts(PREMIUM_PLANS.map(({ id }) => id));
    return PREMIUM_PLANS.flatMap(({ id, period }) => {
      const product = storeProducts.find((candidate) => candidate.id === id);
      return product ? { ...product, period } : [];
    });
  }

  async function getEntitlements(): Promise<Entitlement[]> {
    const entitlements = await createAccountApi(client).fetchEntitlements();
    await onEntitlements(entitlements);
    return entitlements;
  }

  /** The store keeps a purchase unfinished, across launches, until the server has recorded it. */
  async function submitPurchase({ id, receipt, state }: StorePurchase): Promise<Entitlement[]> {
    const request: ReceiptRequest = { store: storeClient.store, receipt };
    const { data } = await client.post<EntitlementList>('/entitlements/receipt', request);
    await Promise.all([
      onEntitlements(data.results),
      // If finishing fails, access is still granted, and the next sync submits the purchase again.
      state === 'unfinished' && storeClient.finishPurchase(id).catch(() => undefined),
    ]);
    return data.results;
  }

  async function claimStorePurchases(): Promise<'restored' | 'pending' | 'nothingToRestore'> {
    const purchases = await storeClient.listPurchases();
    const paidPurchases = purchases.filter(({ state }) => state !== 'pending');
    for (const purchase of paidPurchases) {
      await submitPurchase(purchase).catch((error: unknown) => {
        // StoreKit lists an unfinished purchase forever, so an invalid one must not block the rest.
        if (!hasErrorCode(error, 'invalid_receipt')) throw error;
      });
    }
    if (findActiveEntitlement(await getEntitlements())) return 'restored';
    return paidPurchases.length < purchases.length ? 'pending' : 'nothingToRestore';
  }

  async function confirmPayment(purchase: StorePurchase): Promise<PurchaseOutcome> {
    if (purchase.state === 'pending') return 'pending';
    try {
      return findActiveEntitlement(await submitPurchase(purchase)) ? 'purchased' : 'refused';
    } catch (error) {
      if (hasErrorCode(error, 'purchase_pending')) return 'pending';
      return isTransientError(error) ? 'unconfirmed' : 'refused';
    }
  }

  async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    try {
      // Nobody pays while the server is unreachable, or for a subscription that they already have.
      const existingOutcome = await claimStorePurchases();
      if (existingOutcome !== 'nothingToRestore') return existingOutcome;
      const response = await storeClient.requestPurchase(productId, userId);
      if (response.status !== 'accepted') return response.status;
      return await confirmPayment(response.purchase);
    } catch (error) {
      return hasErrorCode(error, 'offline') ? 'offline' : 'purchaseFailed';
    }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    try {
      // Asking the server first spares the store's password prompt when it cannot help.
      if (findActiveEntitlement(await getEntitlements())) return 'restored';
      await storeClient.syncPurchases();
      return await claimStorePurchases();
    } catch (error) {
      return hasErrorCode(error, 'offline') ? 'offline' : 'restoreFailed';
    }
  }

  async function completeUnfinishedPurchases(): Promise<void> {
    // A phone without a store account, or without Google Play, has nothing to complete.
    const purchases = await storeClient.listPurchases().catch(() => []);
    // Another learner's purchase or renewal on this phone moves only through Buy or Restore.
    const ownPurchases = purchases.filter(
      ({ state, accountId }) => state === 'unfinished' && [userId, ''].includes(accountId),
    );
    for (const purchase of ownPurchases) {
      await submitPurchase(purchase).catch((error: unknown) => {
        if (isTransientError(error)) throw error;
      });
    }
  }

  return {
    getProducts,
    purchase: purchaseProduct,
    restore: restorePurchases,
    getEntitlements,
    completeUnfinishedPurchases,
  };
}
