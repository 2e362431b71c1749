import { readFileSync } from 'node:fs';
import path from 'node:path';

import { serve } from '@hono/node-server';

import logins from '../accounts.json';
import { createFakeApi } from './fakeApi';
import { createAccount, grantPremium } from './state';
import type { FakeAccount, FakeApiState } from './state';

const state: FakeApiState = {
  libraries: JSON.parse(readFileSync(path.join(__dirname, 'library.generated.json'), 'utf8')),
  accounts: [],
  sentCodes: [],
  onCodeSent: ({ email, purpose, code }) => console.log(`${purpose} code for ${email}: ${code}`),
};

function createLogin({ email, password, displayName }: typeof logins.free): FakeAccount {
  return createAccount(state, { email, password, displayName, emailConfirmed: true });
}

createLogin(logins.free);
grantPremium(createLogin(logins.premium));

serve(
  { fetch: createFakeApi(state).fetch, port: Number(process.env.API_PORT ?? 8000) },
  ({ port }) => console.log(`In-memory API: http://localhost:${port}`),
);
