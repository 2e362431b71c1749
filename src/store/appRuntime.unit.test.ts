import { createTestServer, TEST_LOGIN } from '../../dev/testing/testDevice';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';

setUpFakeTimers();

it('uses the language of the phone by default', async () => {
  const phone = await startSyncedPhone(createTestServer(), { deviceLanguage: 'fr' });

  expect(phone.preferencesStore.getState().language).toBe('fr');
});

it('keeps a preference across a restart', async () => {
  const phone = await startSyncedPhone(createTestServer());
  phone.preferencesStore.getState().updatePreferences({ appearance: 'light' });

  const restartedPhone = await restartOffline(phone);

  expect(restartedPhone.preferencesStore.getState().appearance).toBe('light');
});

it('sends choices made offline to the account after a restart', async () => {
  const server = createTestServer();
  const phone = await startSyncedPhone(server);
  phone.preferencesStore
    .getState()
    .updatePreferences({ language: 'fr', diagnosticsEnabled: false });
  const restartedPhone = await restartOffline(phone);

  restartedPhone.network.setOnline(true);
  await runBackgroundTasks();

  expect(server.account.user).toMatchObject({ language: 'fr', diagnosticsOptIn: false });
});

it('adopts a diagnostics opt-out made on another phone', async () => {
  const server = createTestServer();
  const phone = await startSyncedPhone(server);
  server.account.user = { ...server.account.user, diagnosticsOptIn: false };

  phone.device.enterForeground();
  await runBackgroundTasks();

  expect(phone.preferencesStore.getState().diagnosticsEnabled).toBe(false);
});

it('keeps a diagnostics opt-out that was not sent before a sign-out', async () => {
  const phone = await startSyncedPhone(createTestServer());
  phone.preferencesStore.getState().updatePreferences({ diagnosticsEnabled: false });
  await phone.accountActions.signOut();

  await phone.accountActions.signIn(TEST_LOGIN);
  await runBackgroundTasks();

  expect(phone.preferencesStore.getState().diagnosticsEnabled).toBe(false);
});
