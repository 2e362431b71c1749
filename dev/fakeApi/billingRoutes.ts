import { Hono } from 'hono';

import type { EntitlementList } from '../../src/schemas/api';
import { requireAccount } from './state';
import type { FakeApiState } from './state';

export function createBillingRoutes(state: FakeApiState): Hono {
  const routes = new Hono();

  routes.get('/entitlements', (context) =>
    context.json<EntitlementList>({ results: requireAccount(state, context).entitlements }),
  );

  return routes;
}
