import { isContentKey } from './storageKeys';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

type ValuesByKey = Record<string, unknown>;

/** JSON values over AsyncStorage. A missing or corrupt value reads as undefined. */
export interface LocalDatabase {
  listKeys(prefix: string): Promise<string[]>;
  readValue<Value>(key: string): Promise<Value | undefined>;
  readValues<Value>(keys: readonly string[]): Promise<(Value | undefined)[]>;
  /** Rejects if storage is full. */
  writeValues(values: ValuesByKey): Promise<void>;
  /** Evicts the cached content if storage is full, and rejects only if that was not enough. */
  writeEssentialValues(values: ValuesByKey): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

/** Stored with every value. A change to a stored shape raises it and migrates in `parseValue`. */
const FORMAT_VERSION = 1;

/** On a phone, `multiGet` removes duplicates from its keys in quadratic time. */
const READ_BATCH_SIZE = 100;

function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

function parseValue<Value>(text: string | null): Value | undefined {
  if (text === null) return undefined;
  try {
    return (JSON.parse(text) as { value?: Value }).value;
  } catch {
    return undefined;
  }
}

export function createLocalDatabase(storage: KeyValueStorage): LocalDatabase {
  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readValues<Value>(keys: readonly string[]): Promise<(Value | undefined)[]> {
    const values: (Value | undefined)[] = [];
    for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
      const pairs = await storage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE));
      values.push(...pairs.map(([, text]) => parseValue<Value>(text)));
    }
    return values;
  }

  async function readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await readValues<Value>([key]);
    return value;
  }

  async function writeValues(values: ValuesByKey): Promise<void> {
    const pairs = Object.entries(values);
    if (pairs.length === 0) return;
    await storage.multiSet(pairs.map(([key, value]) => [key, serializeValue(value)]));
  }

  async function removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function writeEssentialValues(values: ValuesByKey): Promise<void> {
    try {
      await writeValues(values);
    } catch {
      await removeValues((await storage.getAllKeys()).filter(isContentKey));
      await writeValues(values);
    }
  }

  return { listKeys, readValue, readValues, writeValues, writeEssentialValues, removeValues };
}
