import { addDays } from 'date-fns/addDays';
import { Hono } from 'hono';

import type { Entitlement, EntitlementList, ReceiptRequest } from '../../src/schemas/api';
import { parseFakeProductId } from '../fakeBilling/fakeReceipt';
import { createError, requireAccount } from './state';
import type { FakeApiState } from './state';

function verifyReceipt({ store, receipt }: ReceiptRequest): Entitlement {
  const productId = parseFakeProductId(receipt);
  if (!productId) throw createError(400, 'invalid_receipt');
  const now = new Date();
  return {
    productId,
    store,
    source: 'store',
    status: 'active',
    expiresAt: addDays(now, productId === 'premium_yearly' ? 365 : 30).toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function createBillingRoutes(state: FakeApiState): Hono {
  const routes = new Hono();
  const entitlementsByReceipt = new Map<string, Entitlement>();

  routes.get('/entitlements', (context) =>
    context.json<EntitlementList>({ results: requireAccount(state, context).entitlements }),
  );

  routes.post('/entitlements/receipt', async (context) => {
    const account = requireAccount(state, context);
    const request = await context.req.json<ReceiptRequest>();
    const entitlement = verifyReceipt(request);
    // One purchase entitles one account at a time.
    const previous = entitlementsByReceipt.get(request.receipt);
    for (const holder of state.accounts) {
      holder.entitlements = holder.entitlements.filter((other) => other !== previous);
    }
    entitlementsByReceipt.set(request.receipt, entitlement);
    account.entitlements.unshift(entitlement);
    return context.json<EntitlementList>({ results: account.entitlements });
  });

  return routes;
}
