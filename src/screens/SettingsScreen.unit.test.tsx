import { act, screen, waitFor } from '@testing-library/react-native';

import { grantPremium } from '../../dev/fakeApi/state';
import { buildCaseDetail } from '../../dev/testing/caseBuilders';
import { fillField, openSettings, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSheet } from '../../dev/testing/sheetBuilders';
import { TEST_LOGIN } from '../../dev/testing/testDevice';

function removeZeroWidthSpaces(text: string) {
  return text.replaceAll('\u200B', '');
}

async function renderSettings(options?) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

/** Opens Settings after a bookmark whose PUT is answered with `status`. */
async function renderSettingsAfterFailedWrite(status) {
  const { network } = await renderApp({ library: { sheets: [buildSheet()] } });
  network.interceptor = async (request, forward) =>
    request.method === 'PUT' ? new Response(null, { status }) : forward();
  await pressControl('Sheets', 'tab');
  await pressControl(/Pulmonary embolism/);
  await pressControl('Bookmark this sheet');
  await pressControl('Home', 'tab');
  await openSettings();
  return { network };
}

it('shows the address and the sync status', async () => {
  await renderSettings();

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(
    screen.getByText(TEST_LOGIN.email, { normalizer: removeZeroWidthSpaces }),
  ).toBeOnTheScreen();
});

it('saves the level to the account', async () => {
  const { server } = await renderSettings();

  await pressControl(/Level/);
  await pressControl('Doctor', 'radio');

  await waitFor(() => expect(server.account.user.level).toBe('doctor'));
});

it('saves the trimmed name to the account', async () => {
  const { server } = await renderSettings();

  await pressControl(/Name/);
  await fillField('Name (optional)', ' Inès ');
  await pressControl('Save');

  await waitFor(() => expect(server.account.user.displayName).toBe('Inès'));
});

it('changes the interface language', async () => {
  await renderSettings();

  await pressControl(/Language/);
  await pressControl('Français', 'radio');

  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('applies the light appearance', async () => {
  await renderSettings();

  await pressControl(/Appearance/);
  await pressControl('Light', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#15151F' });
});

it('opts out of crash reports', async () => {
  const { server } = await renderSettings();

  await pressControl(/Send crash reports/, 'switch');

  await waitFor(() => expect(server.account.user.diagnosticsOptIn).toBe(false));
});

it('stops calling the download complete after a purchase', async () => {
  const { server, network } = await renderSettings();
  await pressControl(/Download everything/);
  await screen.findByText('Ready to use offline');

  grantPremium(server.account);
  act(() => network.sendLiveUpdate('entitlements'));

  await waitFor(() => expect(screen.queryByText('Ready to use offline')).toBeNull());
});

it('downloads the cases for offline use', async () => {
  const { network } = await renderSettings({ library: { cases: [buildCaseDetail()] } });

  await pressControl(/Download everything/);

  await screen.findByText('Ready to use offline');
  expect(network.requestLog).toContain(`GET /cases/${buildCaseDetail().id}`);
});

it('says that the download needs a connection', async () => {
  await renderSettings({ isOnline: false });

  await pressControl(/Download everything/);

  expect(await screen.findByText(/Reconnect, then tap/)).toBeOnTheScreen();
});

it('sets a new password without signing out', async () => {
  const { server } = await renderSettings();
  await pressControl(/Set a new password/);
  await pressControl('Send me a code');

  await fillField('New password', 'another long password');
  await fillField('Code from the e-mail', server.state.sentCodes[0].code);
  await pressControl('Save password');
  await pressControl('Continue');

  expect(
    screen.getByText(TEST_LOGIN.email, { normalizer: removeZeroWidthSpaces }),
  ).toBeOnTheScreen();
  expect(server.account.password).toBe('another long password');
});

it('sends a rejected change again on Retry', async () => {
  const { network } = await renderSettingsAfterFailedWrite(400);
  await screen.findByText(/1 change could not be saved/);
  network.interceptor = undefined;

  await pressControl('Retry');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('shows a change that the server rejected', async () => {
  await renderSettingsAfterFailedWrite(400);

  expect(await screen.findByText(/1 change could not be saved/)).toBeOnTheScreen();
});

it('warns about unsynced changes before signing out', async () => {
  await renderSettingsAfterFailedWrite(503);

  await pressControl(/Sign out/);

  expect(screen.getByText(/1 change has not synced yet/)).toBeOnTheScreen();
});

it('returns to sign-in after signing out', async () => {
  await renderSettings();

  await pressControl(/Sign out/);
  await pressControl('Sign out of this device');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('deletes the account after confirmation', async () => {
  const { server } = await renderSettings();

  await pressControl(/Delete account/);
  await pressControl('Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(server.state.accounts).toEqual([]);
});

it('keeps the account when the deletion is cancelled', async () => {
  const { network } = await renderSettings();

  await pressControl(/Delete account/);
  await pressControl('Keep my account');

  expect(screen.queryByText('Delete your account?')).toBeNull();
  expect(network.requestLog).not.toContain('DELETE /me');
});

it('says that account deletion needs a connection', async () => {
  await renderSettings({ isOnline: false });

  await pressControl(/Delete account/);
  await pressControl('Delete my account');

  expect(await screen.findByRole('alert')).toHaveTextContent('You are offline.');
});
