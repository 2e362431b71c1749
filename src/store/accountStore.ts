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
import { createSerialQueue } from '../domain/serialQueue';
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
  // Whatever changes `credentials` runs in this queue, together with its request.
  const enqueueTransition = createSerialQueue();
  let credentials: Credentials | null = null;

  function createApi(token?: string): AccountApi {
    return createAccountApi(
      createHttpClient(services, { getToken: () => token, onUnauthorized: expireSession }),
    );
  }

  async function startSession(account: StoredAccount, token: string): Promise<void> {
    const sessionCredentials = { userId: account.user.id, token };
    const session = await openLearnerSession({
      services,
      database,
      account,
      getToken: () => sessionCredentials.token,
      onUnauthorized: expireSession,
    });
    credentials = sessionCredentials;
    store.setState({ session });
  }

  /** Signs out on the phone. Unsynced changes stay, unless the account was deleted. */
  async function stopSession(notice: AccountNotice | null): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: null, notice });
    if (!session || !credentials) return;
    const { userId } = credentials;
    credentials = null;
    await session.closeSession();
    const removeUserData = notice === 'accountDeleted' ? removeAllUserData : removeSyncedUserData;
    // Either removal is enough for the next start to be signed out.
    await tokenStorage.removeToken().catch(() => undefined);
    await removeUserData(database, userId).catch(() => undefined);
  }

  function expireSession(refusedToken: string): void {
    void enqueueTransition(async () => {
      if (credentials?.token === refusedToken) await stopSession('sessionExpired');
    });
  }

  /** Does not wait for the response. Offline, the token leaves the phone without being revoked. */
  function revokeToken(token: string): void {
    createApi(token)
      .revokeToken()
      .catch(() => undefined);
  }

  async function acceptAuthResult({ token, user, passwordRemoved }: AuthResult): Promise<void> {
    if (credentials?.userId === user.id) {
      // The learner confirmed the address or set a password while signed in.
      const replacedToken = credentials.token;
      credentials.token = token;
      await tokenStorage.writeToken(token);
      revokeToken(replacedToken);
      store.getState().session?.profileStore.getState().replaceUser(user);
      store.setState({ notice: null });
      return;
    }
    await stopSession(passwordRemoved ? 'passwordRemoved' : null);
    const account = { user, pendingChanges: null };
    // In this order, a kill never pairs one user's account with another's token. An old token can
    // remain, because the iOS keychain outlives an uninstall.
    await tokenStorage.removeToken();
    await writeAccount(database, account);
    await tokenStorage.writeToken(token);
    await startSession(account, token);
  }

  function authenticateUser(sendRequest: () => Promise<AuthResult>): Promise<void> {
    return enqueueTransition(async () => acceptAuthResult(await sendRequest()));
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
    signUp: (request) => authenticateUser(() => publicApi.signUp(addLanguage(request))),
    signIn: (request) => authenticateUser(() => publicApi.signIn(request)),
    requestMagicLink: (request) => publicApi.requestMagicLink(addLanguage(request)),
    verifyCode: (request) =>
      authenticateUser(() => createApi(credentials?.token).verifyCode(addLanguage(request))),
    requestPasswordReset: (request) => publicApi.requestPasswordReset(addLanguage(request)),
    confirmPasswordReset: (request) =>
      authenticateUser(() => publicApi.confirmPasswordReset(request)),
    signOut: () =>
      enqueueTransition(async () => {
        if (credentials) revokeToken(credentials.token);
        await stopSession(null);
      }),
    deleteAccount: () =>
      enqueueTransition(async () => {
        await createApi(credentials?.token).deleteUser();
        await stopSession('accountDeleted');
      }),
    dismissNotice: () => store.setState({ notice: null }),
  };

  const store = createStore<AccountState>(() => ({ session: null, notice: null, actions }));
  await restoreSession();
  return store;
}
