// server/dev/receipts.py reads the same format. Production settings refuse it.
const FAKE_RECEIPT_PATTERN = /^fake:(premium_monthly|premium_yearly):[\w-]+$/;

export function createFakeReceipt(productId: string, purchaseId: string): string {
  return `fake:${productId}:${purchaseId}`;
}

/** Returns undefined if `receipt` is not a fake receipt. */
export function parseFakeProductId(receipt: string): string | undefined {
  return FAKE_RECEIPT_PATTERN.exec(receipt)?.[1];
}
