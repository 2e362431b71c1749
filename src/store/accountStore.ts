import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import {
  readAccount,
  removeAllUserData,
  removeSyncedUserData,
  writeAccount,
} from '../db/accountRepository';
import type { StoredAccount } from '../db/accountRepository';
import type { LocalDatabase } from '../db/localDatabase';
import type {
  AuthResult,
  CodeRequest,
  Language,
  LoginRequest,
  ResetConfirmRequest,
  SignUpRequest,
  VerifyRequest,
} from '../schemas/api';
import { createAccountApi } from '../services/api/accountApi';
import type { AccountApi } from '../services/api/accountApi';
import { createHttpClient } from '../services/api/httpClient';
import type { AppServices } from '../services/appServices';
import { openLearnerSession } from './learnerSession';
import type { LearnerSession } from './learnerSession';

export type AccountNotice = 'sessionExpired' | 'passwordRemoved' | 'accountDeleted';

/** The actions that need the network reject with ApiError. */
export interface AccountActions {
  signUp: (request: SignUpRequest) => Promise<void>;
  signIn: (request: LoginRequest) => Promise<void>;
  requestMagicLink: (request: CodeRequest) => Promise<void>;
  verifyCode: (request: VerifyRequest) => Promise<void>;
  requestPasswordReset: (request: CodeRequest) => Promise<void>;
  confirmPasswordReset: (request: ResetConfirmRequest) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  dismissNotice: () => void;
}

export interface AccountState {
  session: LearnerSession | null;
  notice: AccountNotice | null;
  actions: AccountActions;
}

interface Credentials {
  userId: string;
  token: string;
}

/** Restores the signed-in learner from the phone, without a request. */
export async function openAccountStore(
  services: AppServices,
  database: LocalDatabase,
  getLanguage: () => Language,
): Promise<StoreApi<AccountState>> {
  const { tokenStorage } = services;
  let credentials: Credentials | null = null;
  let cleanup = Promise.resolve();

  function createApi(token?: string): AccountApi {
    return createAccountApi(createHttpClient(services, { getToken: () => token }));
  }

  async function startSession(account: StoredAccount, token: string): Promise<void> {
    const sessionCredentials = { userId: account.user.id, token };
    const session = await openLearnerSession({
      services,
      database,
      account,
      getToken: () => sessionCredentials.token,
      onUnauthorized: () => void stopSession('sessionExpired'),
    });
    credentials = sessionCredentials;
    store.setState({ session });
  }

  /** Signs out on the phone. Unsynced changes stay for that user's next sign-in. */
  function stopSession(notice: AccountNotice | null): Promise<void> {
    const { session } = store.getState();
    const userId = credentials?.userId;
    credentials = null;
    store.setState({ session: null, notice });
    if (session && userId) {
      cleanup = session.closeSession().then(async () => {
        await Promise.allSettled([
          tokenStorage.removeToken(),
          removeSyncedUserData(database, userId),
        ]);
      });
    }
    return cleanup;
  }

  async function acceptAuthResult({ token, user, passwordRemoved }: AuthResult): Promise<void> {
    if (credentials?.userId === user.id) {
      // The learner confirmed the address or set a password while signed in.
      credentials.token = token;
      await tokenStorage.writeToken(token);
      store.getState().session?.profileStore.getState().replaceUser(user);
      store.setState({ notice: null });
      return;
    }
    await stopSession(passwordRemoved ? 'passwordRemoved' : null);
    const account = { user, pendingChanges: null };
    await tokenStorage.writeToken(token);
    await writeAccount(database, account);
    await startSession(account, token);
  }

  async function restoreSession(): Promise<void> {
    const [account, token] = await Promise.all([
      readAccount(database),
      // After a backup is restored on another phone, the keystore cannot decrypt the token.
      tokenStorage.readToken().catch(() => null),
    ]);
    if (!account) return;
    if (token) await startSession(account, token);
    else await removeSyncedUserData(database, account.user.id);
  }

  const publicApi = createApi();
  const addLanguage = <Request>(request: Request): Request & { language: Language } => ({
    ...request,
    language: getLanguage(),
  });

  const actions: AccountActions = {
    signUp: (request) => publicApi.signUp(addLanguage(request)).then(acceptAuthResult),
    signIn: (request) => publicApi.signIn(request).then(acceptAuthResult),
    requestMagicLink: (request) => publicApi.requestMagicLink(addLanguage(request)),
    verifyCode: (request) =>
      createApi(credentials?.token).verifyCode(addLanguage(request)).then(acceptAuthResult),
    requestPasswordReset: (request) => publicApi.requestPasswordReset(addLanguage(request)),
    confirmPasswordReset: (request) =>
      publicApi.confirmPasswordReset(request).then(acceptAuthResult),
    signOut() {
      // Signing out works offline too: the token then leaves the phone without being revoked.
      createApi(credentials?.token)
        .revokeToken()
        .catch(() => undefined);
      return stopSession(null);
    },
    async deleteAccount() {
      if (!credentials) return;
      const { userId, token } = credentials;
      await createApi(token).deleteUser();
      await stopSession('accountDeleted');
      await removeAllUserData(database, userId);
    },
    dismissNotice: () => store.setState({ notice: null }),
  };

  const store = createStore<AccountState>(() => ({ session: null, notice: null, actions }));
  await restoreSession();
  return store;
}
