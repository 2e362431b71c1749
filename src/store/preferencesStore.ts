import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../db/localDatabase';
import { readPreferences, writePreferences } from '../db/preferencesRepository';
import type { Language } from '../schemas/api';
import type { Preferences } from '../schemas/preferences';

export interface PreferencesState extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export async function openPreferencesStore(
  database: LocalDatabase,
  deviceLanguage: Language,
): Promise<StoreApi<PreferencesState>> {
  let chosenPreferences = await readPreferences(database);

  return createStore<PreferencesState>((set) => ({
    language: deviceLanguage,
    appearance: 'dark',
    diagnosticsEnabled: true,
    ...chosenPreferences,
    updatePreferences(changes) {
      chosenPreferences = { ...chosenPreferences, ...changes };
      set(changes);
      // If storage is full, the choice holds until the app closes.
      writePreferences(database, chosenPreferences).catch(() => undefined);
    },
  }));
}
