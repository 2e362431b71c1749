import { readFileSync } from 'node:fs';
import path from 'node:path';

import logins from '../accounts.json';
import { createAccount, grantPremium } from './state';
import type { FakeAccount, FakeApiState } from './state';

/** A state with part of the starter library and the two learner logins. */
export function createSeededState(): FakeApiState {
  const libraryJson = readFileSync(path.join(__dirname, 'library.generated.json'), 'utf8');
  const state: FakeApiState = { libraries: JSON.parse(libraryJson), accounts: [], sentCodes: [] };

  function createLogin({ email, password, displayName }: typeof logins.free): FakeAccount {
    return createAccount(state, { email, password, displayName, emailConfirmed: true });
  }

  createLogin(logins.free);
  grantPremium(createLogin(logins.premium));
  return state;
}
