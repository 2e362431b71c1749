import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { CASE_DETAIL_PATHS, stubResponses } from './support/responses';

test('settings @tablet', async ({ page, context, app, app: { t }, learner }) => {
  const rowLabelsBySheetName = {
    name: t('settings.name'),
    level: t('settings.level'),
    password: t('account.reset.title'),
    language: t('settings.language'),
    appearance: t('settings.appearance'),
    'sign-out': t('settings.signOut.label'),
    deletion: t('settings.deletion.label'),
  };
  await openSignedIn(page, learner);
  await app.pressButton(t('settings.title'));
  await app.saveFullScreenshot('settings');
  for (const [sheetName, rowLabel] of Object.entries(rowLabelsBySheetName)) {
    await app.pressRow(rowLabel);
    await app.saveScreenshot(`settings-${sheetName}`);
    await app.closeSheet();
  }
  await context.setOffline(true);
  await app.pressRow(t('settings.download.label'));
  await app.saveScreenshot('settings-offline');
});

test('the offline download', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.pressButton(t('settings.title'));
  await stubResponses(page, CASE_DETAIL_PATHS, 'error');
  await app.pressRow(t('settings.download.label'));
  await app.waitForText(t('settings.download.error'));
  await app.saveScreenshot('settings-download-error');
  await page.unrouteAll();
  await app.pressRow(t('settings.download.label'));
  await app.waitForText(t('settings.download.done'));
  await app.saveScreenshot('settings-download-done');
});

test('a download in progress', async ({ page, app, app: { t }, learner }) => {
  await stubResponses(page, CASE_DETAIL_PATHS, 'loading');
  await openSignedIn(page, learner);
  await app.pressButton(t('settings.title'));
  await app.pressRow(t('settings.download.label'));
  await app.saveScreenshot('settings-download-running');
});

test('account deletion', async ({ page, context, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.pressButton(t('settings.title'));
  await app.pressRow(t('settings.deletion.label'));
  await context.setOffline(true);
  await app.pressButton(t('settings.deletion.confirm'));
  await app.saveScreenshot('settings-deletion-offline');
  await context.setOffline(false);
  await app.pressButton(t('settings.deletion.confirm'));
  await app.waitForText(t('account.notices.accountDeleted'));
  await app.saveScreenshot('sign-in-account-deleted');
});

test('recovery from a crash', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.waitForText(t('home.first.label'));
  // The Flash tab formats numbers while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- injects the failure
    Number.prototype.toLocaleString = () => {
      throw new Error('Injected rendering failure.');
    };
  });
  await app.openTab('flash');
  await app.waitForText(t('recovery.restart'));
  await app.saveScreenshot('recovery');
});
