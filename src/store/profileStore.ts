import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { writeAccount } from '../db/accountRepository';
import type { StoredAccount } from '../db/accountRepository';
import type { User, UserChanges } from '../schemas/api';
import { createAccountApi } from '../services/api/accountApi';
import type { SessionContext } from './sessionContext';

export interface ProfileState extends StoredAccount {
  /** Applies the changes at once and sends them in the background. */
  changeProfile: (changes: UserChanges) => void;
  /** Takes a user that another request returned. */
  replaceUser: (user: User) => void;
  requestSync: () => void;
}

export function createProfileStore(
  { client, database, createTask }: SessionContext,
  account: StoredAccount,
): StoreApi<ProfileState> {
  const api = createAccountApi(client);

  return createStore<ProfileState>((set, get) => {
    function saveAccount(nextAccount: StoredAccount): void {
      set(nextAccount);
      // If storage is full, the next sync writes the account again.
      writeAccount(database, nextAccount).catch(() => undefined);
    }

    const requestSync = createTask(async () => {
      const { user: knownUser, pendingChanges } = get();
      const user = await (pendingChanges ? api.updateUser(pendingChanges) : api.fetchUser());
      const hasChangedSince = get().user !== knownUser;
      if (hasChangedSince) requestSync();
      else saveAccount({ user, pendingChanges: null });
    });

    function changeProfile(changes: UserChanges): void {
      const { user, pendingChanges } = get();
      saveAccount({
        user: { ...user, ...changes },
        pendingChanges: { ...pendingChanges, ...changes },
      });
      requestSync();
    }

    function replaceUser(user: User): void {
      const { pendingChanges } = get();
      saveAccount({ user: { ...user, ...pendingChanges }, pendingChanges });
    }

    return { ...account, changeProfile, replaceUser, requestSync };
  });
}
