import type { Page } from '@playwright/test';

import { PRODUCT_OUTAGE_KEY } from '../../dev/fakeBilling/fakeStoreClient';
import type { ProductOutage } from '../../dev/fakeBilling/fakeStoreClient';
import { openSignedIn } from '../support/fixtures';
import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { stubResponses } from './support/responses';

async function openPaywall(app: AppDriver) {
  await app.openTab('cases');
  await app.pressRow(app.t('common.locked'));
}

/** `choice` names a button of the test store's payment sheet. */
async function buySubscription(app: AppDriver, choice: string) {
  await app.pressRow('€');
  await app.pressRow(choice);
}

async function setProductOutage(page: Page, outage: ProductOutage) {
  await page.evaluate(({ key, text }) => localStorage.setItem(key, text), {
    key: PRODUCT_OUTAGE_KEY,
    text: outage,
  });
}

test.beforeEach(({ page, learner }) => openSignedIn(page, learner));

test('the offer @tablet', async ({ context, app, app: { t } }) => {
  await openPaywall(app);
  await app.waitForText(t('paywall.plans.yearly.detail'));
  await app.saveFullScreenshot('paywall');
  await context.setOffline(true);
  await app.saveScreenshot('paywall-offline');
  await context.setOffline(false);
  await app.pressButton(t('paywall.restore'));
  await app.waitForText(t('paywall.outcomes.nothingToRestore'));
  await app.saveScreenshot('paywall-nothing-to-restore');
  await buySubscription(app, 'Cancel');
  await app.waitForText(t('paywall.outcomes.cancelled'));
  await app.saveScreenshot('paywall-cancelled');
  await buySubscription(app, 'Fail');
  await app.waitForText(t('paywall.outcomes.purchaseFailed'));
  await app.saveScreenshot('paywall-error');
  await buySubscription(app, 'Stay pending');
  await app.waitForText(t('paywall.outcomes.pending'));
  await app.saveScreenshot('paywall-pending');
});

test('prices that are loading', async ({ page, app, app: { t } }) => {
  await setProductOutage(page, 'loading');
  await openPaywall(app);
  await app.waitForText(t('paywall.loading'));
  await app.saveScreenshot('paywall-prices-loading');
});

test('prices that are unavailable', async ({ page, context, app, app: { t } }) => {
  await setProductOutage(page, 'unavailable');
  await openPaywall(app);
  await app.waitForText(t('paywall.unavailable.apple'));
  await app.saveScreenshot('paywall-prices-unavailable');
  await context.setOffline(true);
  await app.waitForText(t('paywall.unavailable.offline'));
  await app.saveScreenshot('paywall-prices-offline');
});

for (const [state, outcome] of [
  ['error', 'unconfirmed'],
  ['rejected', 'refused'],
] as const) {
  test(`a payment that is ${outcome}`, async ({ page, app, app: { t } }) => {
    await stubResponses(page, /^\/entitlements\/receipt$/, state);
    await openPaywall(app);
    await buySubscription(app, 'Succeed');
    await app.waitForText(t(`paywall.outcomes.${outcome}`, { email: 'support@example.org' }));
    await app.saveScreenshot(`paywall-${outcome}`);
  });
}

test('an active subscription', async ({ app, app: { t } }) => {
  await app.pressButton(t('settings.title'));
  await app.pressRow(t('common.premium'));
  await buySubscription(app, 'Succeed');
  await app.waitForText(t('paywall.active.purchased'));
  await app.saveScreenshot('paywall-purchased');
  await app.pressButton(t('common.actions.continue'));
  await app.pressRow(t('common.premium'));
  await app.waitForText(t('paywall.active.existing'));
  await app.saveFullScreenshot('paywall-active');
});
