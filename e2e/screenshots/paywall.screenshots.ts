import { openSignedIn } from '../support/fixtures';
import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';

/** `choice` names a button of the test store's payment sheet. */
async function buySubscription(app: AppDriver, choice: string) {
  await app.pressRow('€');
  await app.pressRow(choice);
}

test.beforeEach(async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.openTab('cases');
  await app.pressRow(t('common.locked'));
  await app.waitForText(t('paywall.plans.yearly.detail'));
});

test('the offer @tablet', async ({ context, app, app: { t } }) => {
  await app.saveFullScreenshot('paywall');
  await context.setOffline(true);
  await app.saveScreenshot('paywall-offline');
  await context.setOffline(false);
  await buySubscription(app, 'Fail');
  await app.waitForText(t('paywall.outcomes.purchaseFailed'));
  await app.saveScreenshot('paywall-error');
  await buySubscription(app, 'Stay pending');
  await app.waitForText(t('paywall.outcomes.pending'));
  await app.saveScreenshot('paywall-pending');
});

test('an active subscription', async ({ app, app: { t } }) => {
  await buySubscription(app, 'Succeed');
  await app.waitForText(t('player.history.finish'));
  await app.pressButton(t('common.actions.close'));
  await app.openTab('home');
  await app.pressButton(t('settings.title'));
  await app.pressRow(t('common.premium'));
  await app.saveFullScreenshot('paywall-active');
});
