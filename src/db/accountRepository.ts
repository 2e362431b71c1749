import type { RecordEntry } from '../domain/sync/recordEntry';
import type { User, UserChanges } from '../schemas/api';
import type { LocalDatabase } from './localDatabase';
import { ACCOUNT_KEY, getUserKeys } from './storageKeys';

export interface StoredAccount {
  user: User;
  /** Profile changes that `user` already shows and the server does not have yet. */
  pendingChanges: UserChanges | null;
}

export function readAccount(database: LocalDatabase): Promise<StoredAccount | undefined> {
  return database.readValue<StoredAccount>(ACCOUNT_KEY);
}

export function writeAccount(database: LocalDatabase, account: StoredAccount): Promise<void> {
  return database.writeEssentialValues({ [ACCOUNT_KEY]: account });
}

async function removeUserValues(
  database: LocalDatabase,
  userId: string,
  retainedKeys: ReadonlySet<string>,
): Promise<void> {
  const { prefix, cursor } = getUserKeys(userId);
  // The cursor goes first: without its records, it would hide them from the next pull.
  await database.removeValues([cursor]);
  const keys = await database.listKeys(prefix);
  await database.removeValues(keys.filter((key) => !retainedKeys.has(key)));
  // The account goes last: found without a token, it makes the next start complete this removal.
  await database.removeValues([ACCOUNT_KEY]);
}

export function removeAllUserData(database: LocalDatabase, userId: string): Promise<void> {
  return removeUserValues(database, userId, new Set());
}

/** Leaves only the changes that the server lacks, for that user's next sign-in. */
export async function removeSyncedUserData(database: LocalDatabase, userId: string): Promise<void> {
  const keys = await database.listKeys(getUserKeys(userId).recordPrefix);
  const entries = await database.readValues<RecordEntry>(keys);
  const unsyncedKeys = keys.filter((_, index) => {
    const entry = entries[index];
    return entry !== undefined && entry.syncState !== 'synced';
  });
  await removeUserValues(database, userId, new Set(unsyncedKeys));
}
