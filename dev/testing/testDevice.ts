import { writeAccount } from '../../src/db/accountRepository';
import { createLocalDatabase } from '../../src/db/localDatabase';
import { openRecordRepository } from '../../src/db/recordRepository';
import { RECORD_KINDS } from '../../src/domain/sync/recordEntry';
import type { RecordByKind } from '../../src/domain/sync/recordEntry';
import type { RecordKind, User } from '../../src/schemas/api';
import type { AppServices } from '../../src/services/appServices';
import { createFakeApi } from '../fakeApi/fakeApi';
import { selectRecords } from '../fakeApi/recordRoutes';
import { createAccount, grantPremium, issueToken, storeRow } from '../fakeApi/state';
import type { FakeAccount, FakeApiState, Library } from '../fakeApi/state';
import { FakeStoreClient } from '../fakeBilling/fakeStoreClient';
import { MemoryStorage, MemoryTokenStorage } from './memoryStorage';
import { TestNetwork } from './testNetwork';
import type { RequestHandler } from './testNetwork';

export const TEST_LOGIN = { email: 'learner@example.org', password: 'correct horse battery' };

export interface TestServerOptions {
  /** Served in both languages. */
  library?: Partial<Library>;
  user?: Partial<User>;
  hasPremium?: boolean;
  records?: { [Kind in RecordKind]?: RecordByKind[Kind][] };
}

/** Creates the stand-in API with one account, whose login is TEST_LOGIN. */
export function createTestServer(options: TestServerOptions = {}) {
  const emptyLibrary = { cases: [], historyTopics: [], vignettes: [], sheets: [], questions: [] };
  const library: Library = { ...emptyLibrary, images: {}, ...options.library };
  const state: FakeApiState = {
    libraries: { en: library, fr: library },
    accounts: [],
    sentCodes: [],
  };
  const account = createAccount(state, { ...TEST_LOGIN, emailConfirmed: true, ...options.user });
  if (options.hasPremium) grantPremium(account);
  for (const kind of RECORD_KINDS) {
    options.records?.[kind]?.forEach((record) =>
      storeRow(account, { kind, id: record.id, record }),
    );
  }
  return {
    state,
    library,
    account,
    handleRequest: createFakeApi(state).fetch as RequestHandler,
    getRecords: <Kind extends RecordKind>(kind: Kind) => selectRecords(account.rows, kind),
  };
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Creates a phone with empty storage. The app can be started on it any number of times. */
export function createTestDevice(handleRequest: RequestHandler, overrides?: Partial<AppServices>) {
  const network = new TestNetwork(handleRequest);
  const storage = new MemoryStorage();
  const tokenStorage = new MemoryTokenStorage();
  const foregroundListeners = new Set<() => void>();
  const createId = () => crypto.randomUUID();
  const storeClient = new FakeStoreClient({
    storage: new MemoryStorage(),
    deviceLanguage: 'en',
    createId,
  });
  const services: AppServices = {
    apiUrl: 'http://localhost',
    supportEmail: 'support@example.org',
    deviceLanguage: 'en',
    httpAdapter: network.httpAdapter,
    storage,
    tokenStorage,
    storeClient,
    crashReporter: { setCollectionEnabled() {}, recordError() {} },
    openSocket: network.openSocket,
    subscribeToConnectivity: network.subscribeToConnectivity,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    getCurrentTime: () => new Date(),
    createId,
    getRandomNumber: () => 0.5,
    ...overrides,
  };
  const enterForeground = () => foregroundListeners.forEach((listener) => listener());
  return { services, network, storage, tokenStorage, storeClient, enterForeground };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Stores what a phone holds after signing in to `account` and pulling its records. */
export async function storeSignedInAccount(device: TestDevice, account: FakeAccount) {
  const database = createLocalDatabase(device.storage);
  await device.tokenStorage.writeToken(issueToken(account));
  await writeAccount(database, { user: account.user, pendingChanges: null });
  const repository = await openRecordRepository(database, account.user.id);
  repository.setEntries(
    account.rows.map(({ kind, id, record }) => ({ kind, id, record, syncState: 'synced' })),
  );
  repository.setCursor(String(account.rows.at(-1)?.revision ?? 0));
  await repository.flushWrites();
}
