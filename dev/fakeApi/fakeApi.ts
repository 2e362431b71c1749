import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createAccountRoutes } from './accountRoutes';
import { createBillingRoutes } from './billingRoutes';
import { createContentRoutes } from './contentRoutes';
import { createRecordRoutes } from './recordRoutes';
import type { FakeApiState } from './state';

/** The in-memory stand-in for the Django server. e2e/api holds the contract that both must meet. */
export function createFakeApi(state: FakeApiState): Hono {
  const app = new Hono();
  app.use(cors({ exposeHeaders: ['ETag'] }));
  app.get('/health', (context) => context.json({ status: 'ok' }));
  app.route('/', createAccountRoutes(state));
  app.route('/', createBillingRoutes(state));
  app.route('/', createContentRoutes(state));
  app.route('/', createRecordRoutes(state));
  return app;
}
