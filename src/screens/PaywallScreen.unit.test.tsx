import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { grantPremium } from '../../dev/fakeApi/state';
import { buildCaseDetail } from '../../dev/testing/caseBuilders';
import { openSettings, pressControl } from '../../dev/testing/interactions';
import { buildQuestions } from '../../dev/testing/practiceBuilders';
import { renderApp } from '../../dev/testing/renderApp';
import type { RenderAppOptions } from '../../dev/testing/renderApp';
import { buildSheet, buildSheetNote } from '../../dev/testing/sheetBuilders';
import type { Entitlement } from '../schemas/api';

const premiumCase = buildCaseDetail({ id: 'premium', title: 'A night call', premium: true });
const freeCase = buildCaseDetail({ id: 'free', title: 'A cough' });
const sheet = buildSheet({ title: 'Meningitis', premium: true, keyPoints: 'Treat at once.' });
const library = { cases: [premiumCase, freeCase], sheets: [sheet] };

async function openPaywall(options: RenderAppOptions = {}) {
  const app = await renderApp({ library, ...options });
  await pressControl('Cases', 'tab');
  await pressControl(/A night call/);
  await screen.findByRole('heading', { name: 'See every patient' });
  return { ...app, storeClient: app.device.storeClient };
}

function pressSubscribe() {
  return pressControl(/^Subscribe for/);
}

function findCasePlayer() {
  return screen.findByText('I can’t catch my breath.');
}

describe('the offer', () => {
  test('names the locked case and counts the library', async () => {
    await openPaywall();

    expect(screen.getByText(/“A night call” and the rest/)).toBeOnTheScreen();
    expect(screen.getByText('All 2 cases')).toBeOnTheScreen();
  });

  test('shows the prices of the store, with the yearly plan selected', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', { name: /€49.99/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /€6.99/ })).not.toBeChecked();
  });

  test('sells nothing while the prices load', async () => {
    await openPaywall({
      prepareDevice: ({ storeClient }) =>
        jest.spyOn(storeClient, 'fetchProducts').mockReturnValue(new Promise(() => {})),
    });

    expect(screen.getByRole('button', { name: 'Loading prices…' })).toBeDisabled();
  });

  test('loads unavailable products again on Retry', async () => {
    await openPaywall({
      prepareDevice: ({ storeClient }) =>
        jest.spyOn(storeClient, 'fetchProducts').mockRejectedValueOnce(new Error('No store')),
    });
    await screen.findByText('Prices are unavailable');

    await pressControl('Retry');

    expect(await screen.findByText('€49.99')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'http://localhost/legal/en/terms'],
    ['Privacy', 'http://localhost/legal/en/privacy'],
  ])('links to %s', async (name, expected) => {
    const { user } = await openPaywall();

    await user.press(screen.getByRole('link', { name }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  });
});

describe('Subscribe', () => {
  test('opens the locked case', async () => {
    await openPaywall();

    await pressSubscribe();

    expect(await findCasePlayer()).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const { server } = await openPaywall();
    await pressControl(/Monthly/, 'radio');

    await pressControl('Subscribe for €6.99 a month');
    await findCasePlayer();

    expect(server.account.entitlements).toMatchObject([{ productId: 'premium_monthly' }]);
  });

  test.each([
    ['cancellation', 'Purchase cancelled. You were not charged.'],
    ['failure', 'The purchase did not go through. Please try again.'],
    ['pending', /waiting for approval/],
  ] as const)('stays on the paywall with a message after %s', async (choice, expected) => {
    const { storeClient } = await openPaywall();
    storeClient.choosePayment = async () => choice;

    await pressSubscribe();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('gives way to a restore after the server refused the payment', async () => {
    const { storeClient } = await openPaywall();
    jest.spyOn(storeClient, 'requestPurchase').mockResolvedValue({
      status: 'accepted',
      purchase: { id: 'purchase', receipt: 'invalid', state: 'unfinished', accountId: '' },
    });

    await pressSubscribe();

    expect(await screen.findByRole('button', { name: 'Restore my purchase' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe for/ })).toBeNull();
  });

  test('leaves no paywall under the opened case', async () => {
    await openPaywall();
    await pressSubscribe();
    await findCasePlayer();

    await pressControl('Close');

    expect(await screen.findByRole('tab', { name: 'Cases', selected: true })).toBeOnTheScreen();
  });

  test('returns to the questions, ready to start', async () => {
    await renderApp({ library: { questions: buildQuestions(3, { premium: true }) } });
    await pressControl('MCQ', 'tab');
    await pressControl('See Premium');

    await pressSubscribe();

    expect(await screen.findByRole('button', { name: /^Start/ })).toBeEnabled();
  });

  test('opens the locked sheet', async () => {
    await renderApp({ library });
    await pressControl('Sheets', 'tab');
    await pressControl(/Meningitis/);

    await pressSubscribe();

    expect(await screen.findByText('Treat at once.')).toBeOnTheScreen();
  });

  test('returns to a locked sheet that was already open, without a second copy', async () => {
    const notes = [buildSheetNote({ id: sheet.id, note: 'Ward round' })];
    await renderApp({ library, records: { notes } });
    await pressControl('Sheets', 'tab');
    await pressControl(/Meningitis/);
    await pressControl('See Premium');

    await pressSubscribe();
    await screen.findByText('Treat at once.');

    expect(screen.getAllByText('Treat at once.', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('Restore', () => {
  test('confirms a subscription', async () => {
    const { device } = await renderApp();
    await openSettings();
    await pressControl(/Not active/);
    await device.storeClient.requestPurchase('premium_yearly', 'deleted-user');

    await pressControl('Restore');

    expect(await screen.findByText('Premium is restored')).toBeOnTheScreen();
  });

  test('opens the locked case', async () => {
    const { storeClient } = await openPaywall();
    await storeClient.requestPurchase('premium_yearly', 'deleted-user');

    await pressControl('Restore');

    expect(await findCasePlayer()).toBeOnTheScreen();
  });

  test('announces the subscription on the way to the locked case', async () => {
    const { storeClient } = await openPaywall();
    await storeClient.requestPurchase('premium_yearly', 'deleted-user');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl('Restore');
    await findCasePlayer();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Premium is restored');
  });

  test('says when it finds nothing', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  test('says when the store fails', async () => {
    const { storeClient } = await openPaywall();
    jest.spyOn(storeClient, 'syncPurchases').mockRejectedValue(new Error('No store'));

    await pressControl('Restore');

    expect(await screen.findByText(/could not restore your purchases/)).toBeOnTheScreen();
  });

  test('says when the phone is offline', async () => {
    const { network } = await openPaywall();
    network.interceptor = () => Promise.reject(new Error('Timeout'));

    await pressControl('Restore');

    expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettingsWithEntitlement(entitlement: Partial<Entitlement>) {
    const { server, device } = await renderApp();
    grantPremium(server.account, entitlement);
    await act(async () => device.enterForeground());
    await openSettings();
  }

  test('leads a learner without a subscription to the offer', async () => {
    await renderApp();
    await openSettings();

    await pressControl(/Not active/);

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  test('shows the plan and the end of its period', async () => {
    await openSettingsWithEntitlement({ expiresAt: '2099-03-15T12:00:00.000Z' });

    expect(await screen.findByText(/^Yearly · until 1[56] Mar 2099$/)).toBeOnTheScreen();
  });

  test('says when the subscription has ended', async () => {
    await openSettingsWithEntitlement({ status: 'revoked' });

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
  });

  test('manages a subscription in the store that bills it', async () => {
    await openSettingsWithEntitlement({ store: 'google' });
    await pressControl(/Yearly/);

    await pressControl(/Manage my subscription/);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });

  test('links to the store before an account is deleted', async () => {
    const { user } = await renderApp();
    await openSettings();
    await pressControl('Delete account');

    await user.press(screen.getByRole('link', { name: 'Manage my subscription' }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });
});
