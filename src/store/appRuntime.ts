import type { StoreApi } from 'zustand/vanilla';

import { createLocalDatabase } from '../db/localDatabase';
import { CONTENT_KINDS } from '../domain/content';
import type { AppServices } from '../services/appServices';
import { openAccountStore } from './accountStore';
import type { AccountState } from './accountStore';
import type { LearnerSession } from './learnerSession';
import { openPreferencesStore } from './preferencesStore';
import type { PreferencesState } from './preferencesStore';

export interface AppRuntime {
  services: AppServices;
  preferencesStore: StoreApi<PreferencesState>;
  accountStore: StoreApi<AccountState>;
  closeRuntime: () => Promise<void>;
}

/**
 * Connects the phone's preferences to a session. The language selects the content to cache and
 * the account's mail language. The diagnostics choice follows the account across phones.
 */
function linkPreferences(
  preferencesStore: StoreApi<PreferencesState>,
  { profileStore, contentListStore }: LearnerSession,
): () => void {
  const { changeProfile } = profileStore.getState();

  function applyLanguage(): void {
    const { language } = preferencesStore.getState();
    CONTENT_KINDS.forEach((kind) => void contentListStore.getState().openList(kind, language));
    if (profileStore.getState().user.language !== language) changeProfile({ language });
  }

  function adoptDiagnosticsChoice(): void {
    const { diagnosticsOptIn } = profileStore.getState().user;
    const { diagnosticsEnabled, updatePreferences } = preferencesStore.getState();
    if (diagnosticsEnabled !== diagnosticsOptIn) {
      updatePreferences({ diagnosticsEnabled: diagnosticsOptIn });
    }
  }

  function sendDiagnosticsChoice(): void {
    const { diagnosticsEnabled } = preferencesStore.getState();
    if (diagnosticsEnabled !== profileStore.getState().user.diagnosticsOptIn) {
      changeProfile({ diagnosticsOptIn: diagnosticsEnabled });
    }
  }

  applyLanguage();
  // Signing in never undoes an opt-out, whether it is the account's or the phone's.
  if (preferencesStore.getState().diagnosticsEnabled) adoptDiagnosticsChoice();
  else sendDiagnosticsChoice();
  profileStore.subscribe(adoptDiagnosticsChoice);
  return preferencesStore.subscribe(({ language }, previous) => {
    sendDiagnosticsChoice();
    if (language !== previous.language) applyLanguage();
  });
}

/** Loads all that the first screen needs from the phone. It waits for no request. */
export async function openAppRuntime(services: AppServices): Promise<AppRuntime> {
  const database = createLocalDatabase(services.storage);
  const preferencesStore = await openPreferencesStore(database, services.deviceLanguage);
  const accountStore = await openAccountStore(
    services,
    database,
    () => preferencesStore.getState().language,
  );

  let unlinkPreferences: (() => void) | undefined;
  function linkSession(session: LearnerSession | null): void {
    unlinkPreferences?.();
    unlinkPreferences = session ? linkPreferences(preferencesStore, session) : undefined;
  }
  linkSession(accountStore.getState().session);
  accountStore.subscribe(({ session }, previous) => {
    if (session !== previous.session) linkSession(session);
  });

  const { setCollectionEnabled } = services.crashReporter;
  setCollectionEnabled(preferencesStore.getState().diagnosticsEnabled);
  preferencesStore.subscribe(({ diagnosticsEnabled }, previous) => {
    if (diagnosticsEnabled !== previous.diagnosticsEnabled) {
      setCollectionEnabled(diagnosticsEnabled);
    }
  });

  return {
    services,
    preferencesStore,
    accountStore,
    closeRuntime: async () => accountStore.getState().session?.closeSession(),
  };
}
