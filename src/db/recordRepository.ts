import { createSerialQueue } from '../domain/serialQueue';
import type { LearnerRecord, RecordByKind, RecordEntry } from '../domain/sync/recordEntry';
import type { RecordKind } from '../schemas/api';
import type { LocalDatabase } from './localDatabase';
import { getUserKeys } from './storageKeys';
import type { UserKeys } from './storageKeys';

/** One user's records. Reads come from memory; each change is written under its own key. */
export interface RecordRepository {
  getRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined;
  /** Returns the same array until a record of that kind changes. */
  getRecords<Kind extends RecordKind>(kind: Kind): readonly RecordByKind[Kind][];
  getEntry(kind: RecordKind, id: string): RecordEntry | undefined;
  getEntries(): RecordEntry[];
  getUnsyncedEntries(): RecordEntry[];
  /** Changes memory at once and starts the write. */
  setEntries(entries: readonly RecordEntry[]): void;
  getCursor(): string | null;
  setCursor(cursor: string | null): void;
  /** Resolves once every earlier change is written, or has failed and is kept for the next write. */
  flushWrites(): Promise<void>;
  hasWriteFailure(): boolean;
  subscribe(listener: () => void): () => void;
}

/** Removes a corrupt entry together with the cursor, so that the next pull starts over. */
async function loadEntries(database: LocalDatabase, userKeys: UserKeys): Promise<RecordEntry[]> {
  const keys = await database.listKeys(userKeys.recordPrefix);
  const entries = await database.readValues<RecordEntry>(keys);
  const corruptKeys = keys.filter((_, index) => entries[index] === undefined);
  if (corruptKeys.length > 0) await database.removeValues([userKeys.cursor, ...corruptKeys]);
  return entries.filter((entry) => entry !== undefined);
}

export async function openRecordRepository(
  database: LocalDatabase,
  userId: string,
): Promise<RecordRepository> {
  const userKeys = getUserKeys(userId);
  const entriesByKey = new Map<string, RecordEntry>();
  const unsyncedEntriesByKey = new Map<string, RecordEntry>();
  const recordListsByKind = new Map<RecordKind, readonly LearnerRecord[]>();
  const dirtyKeys = new Set<string>();
  const listeners = new Set<() => void>();
  const enqueueWrite = createSerialQueue();
  let hasWriteFailure = false;

  (await loadEntries(database, userKeys)).forEach(indexEntry);
  let storedCursor = (await database.readValue<string | null>(userKeys.cursor)) ?? null;
  let cursor = storedCursor;

  function getKey(kind: RecordKind, id: string): string {
    return `${userKeys.recordPrefix}${kind}/${id}`;
  }

  function indexEntry(entry: RecordEntry): void {
    const key = getKey(entry.kind, entry.id);
    entriesByKey.set(key, entry);
    recordListsByKind.delete(entry.kind);
    if (entry.syncState === 'synced') {
      unsyncedEntriesByKey.delete(key);
      if (entry.record === null) entriesByKey.delete(key);
    } else {
      unsyncedEntriesByKey.set(key, entry);
    }
  }

  function getRecordList(kind: RecordKind): readonly LearnerRecord[] {
    const records =
      recordListsByKind.get(kind) ??
      [...entriesByKey.values()]
        .filter((entry) => entry.kind === kind)
        .flatMap((entry) => entry.record ?? []);
    recordListsByKind.set(kind, records);
    return records;
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function writeChanges(keys: readonly string[]): Promise<void> {
    const cursorToStore = cursor;
    const presentKeys = keys.filter((key) => entriesByKey.has(key));
    const removedKeys = keys.filter((key) => !entriesByKey.has(key));
    await database.removeValues(removedKeys);
    await database.writeEssentialValues(
      Object.fromEntries(presentKeys.map((key) => [key, entriesByKey.get(key)])),
    );
    // The cursor goes last: stored ahead of its records, it would hide them from the next pull.
    if (cursorToStore !== storedCursor) {
      await database.writeEssentialValues({ [userKeys.cursor]: cursorToStore });
      storedCursor = cursorToStore;
    }
  }

  function flushWrites(): Promise<void> {
    return enqueueWrite(async () => {
      const keys = [...dirtyKeys];
      dirtyKeys.clear();
      try {
        await writeChanges(keys);
        hasWriteFailure = false;
      } catch {
        keys.forEach((key) => dirtyKeys.add(key));
        hasWriteFailure = true;
      }
      notifyListeners();
    });
  }

  return {
    getRecord: <Kind extends RecordKind>(kind: Kind, id: string) =>
      (entriesByKey.get(getKey(kind, id))?.record ?? undefined) as RecordByKind[Kind] | undefined,
    getRecords: <Kind extends RecordKind>(kind: Kind) =>
      getRecordList(kind) as readonly RecordByKind[Kind][],
    getEntry: (kind, id) => entriesByKey.get(getKey(kind, id)),
    getEntries: () => [...entriesByKey.values()],
    getUnsyncedEntries: () => [...unsyncedEntriesByKey.values()],
    setEntries(entries) {
      for (const entry of entries) {
        indexEntry(entry);
        dirtyKeys.add(getKey(entry.kind, entry.id));
      }
      notifyListeners();
      void flushWrites();
    },
    getCursor: () => cursor,
    setCursor(nextCursor) {
      cursor = nextCursor;
      void flushWrites();
    },
    flushWrites,
    hasWriteFailure: () => hasWriteFailure,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
