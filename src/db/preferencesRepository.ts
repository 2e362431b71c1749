import { preferencesSchema } from '../schemas/preferences';
import type { Preferences } from '../schemas/preferences';
import type { LocalDatabase } from './localDatabase';
import { PREFERENCES_KEY } from './storageKeys';

/** Returns only what the learner chose, so that the rest keeps following the defaults. */
export async function readPreferences(database: LocalDatabase): Promise<Partial<Preferences>> {
  const stored = await database.readValue(PREFERENCES_KEY);
  return preferencesSchema.partial().safeParse(stored).data ?? {};
}

export function writePreferences(
  database: LocalDatabase,
  preferences: Partial<Preferences>,
): Promise<void> {
  return database.writeEssentialValues({ [PREFERENCES_KEY]: preferences });
}
