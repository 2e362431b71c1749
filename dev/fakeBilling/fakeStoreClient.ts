import type {
  PurchaseResponse,
  StoreClient,
  StoreProduct,
  StorePurchase,
} from '../../modules/store-billing';
import type { AppServices } from '../../src/services/appServices';
import { createFakeReceipt } from './fakeReceipt';

const STORAGE_KEY = 'fakeStorePurchases';
/** Holds a `ProductOutage` while the store must not return its products. */
export const PRODUCT_OUTAGE_KEY = 'fakeStoreProductOutage';
const PRODUCTS = [
  { id: 'premium_monthly', price: 6.99 },
  { id: 'premium_yearly', price: 49.99 },
];

export type PaymentChoice = 'success' | 'pending' | 'failure' | 'cancellation';
export type ProductOutage = 'loading' | 'unavailable';

type FakeStoreOptions = Pick<AppServices, 'storage' | 'deviceLanguage' | 'createId'>;

/** A store account with fixed prices. Like a real one, it outlives restarts and app accounts. */
export class FakeStoreClient implements StoreClient {
  readonly store = 'apple';
  /** Stands in for the store's payment sheet. */
  choosePayment: (productId: string) => Promise<PaymentChoice> = async () => 'success';
  private readonly listeners = new Set<() => void>();
  private readonly options: FakeStoreOptions;

  constructor(options: FakeStoreOptions) {
    this.options = options;
  }

  async fetchProducts(productIds: string[]): Promise<StoreProduct[]> {
    const { deviceLanguage, storage } = this.options;
    const [pair] = await storage.multiGet([PRODUCT_OUTAGE_KEY]);
    if (pair?.[1] === 'loading') return new Promise(() => {});
    if (pair?.[1] === 'unavailable') throw new Error('The fake store is unavailable.');

    return PRODUCTS.filter(({ id }) => productIds.includes(id)).map(({ id, price }) => ({
      id,
      price,
      displayPrice: price.toLocaleString(deviceLanguage, { style: 'currency', currency: 'EUR' }),
    }));
  }

  async requestPurchase(productId: string, accountId: string): Promise<PurchaseResponse> {
    const choice = await this.choosePayment(productId);
    if (choice === 'failure') throw new Error('The fake store declined the payment.');
    if (choice === 'cancellation') return { status: 'cancelled' };

    const id = this.options.createId();
    const purchase: StorePurchase = {
      id,
      receipt: createFakeReceipt(productId, id),
      state: choice === 'pending' ? 'pending' : 'unfinished',
      accountId,
    };
    await this.writePurchases([...(await this.listPurchases()), purchase]);
    return { status: 'accepted', purchase };
  }

  async listPurchases(): Promise<StorePurchase[]> {
    const [pair] = await this.options.storage.multiGet([STORAGE_KEY]);
    return JSON.parse(pair?.[1] ?? '[]');
  }

  /** The purchases exist on this phone only, so they are always current. */
  async syncPurchases(): Promise<void> {}

  finishPurchase(purchaseId: string): Promise<void> {
    return this.updateStates(({ id, state }) => (id === purchaseId ? 'finished' : state));
  }

  addListener(_eventName: 'onPurchasesChanged', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async approvePendingPurchases(): Promise<void> {
    await this.updateStates(({ state }) => (state === 'pending' ? 'unfinished' : state));
    this.listeners.forEach((listener) => listener());
  }

  private async updateStates(
    getState: (purchase: StorePurchase) => StorePurchase['state'],
  ): Promise<void> {
    const purchases = await this.listPurchases();
    await this.writePurchases(
      purchases.map((purchase) => ({ ...purchase, state: getState(purchase) })),
    );
  }

  private writePurchases(purchases: StorePurchase[]): Promise<void> {
    return this.options.storage.multiSet([[STORAGE_KEY, JSON.stringify(purchases)]]);
  }
}
