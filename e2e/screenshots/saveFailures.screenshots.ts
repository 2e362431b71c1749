import { createPlayerDriver } from '../support/casePlayer';
import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { RECORD_WRITE_PATHS, stubResponses } from './support/responses';

/** Runs in the page. */
function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new DOMException('Injected storage failure.', 'QuotaExceededError');
  };
}

test('full storage', async ({ page, context, app, app: { t }, learner, sampleCase }) => {
  const player = createPlayerDriver(page, app.language);
  await openSignedIn(page, learner);
  await player.openCase(sampleCase.title);
  await app.waitForText(t('player.history.finish'));
  await context.setOffline(true);
  await page.evaluate(failStorageWrites);
  await player.askQuestion('allergies');
  await app.waitForText(t('settings.sync.storageFailure'));
  await app.saveScreenshot('storage-failure-player');
  await app.pressButton(t('common.actions.close'));
  await app.openTab('home');
  await app.saveScreenshot('storage-failure-home');
});

test('a rejected change', async ({ page, app, app: { t }, learner }) => {
  await stubResponses(page, RECORD_WRITE_PATHS, 'rejected');
  await openSignedIn(page, learner);
  await app.openTab('flash');
  await app.pressButton(t('practice.flash.start'));
  await page.getByRole('radio').first().click();
  await app.pressButton(t('common.actions.close'));
  await app.openTab('home');
  await app.waitForText(t('settings.sync.rejected', { count: 1 }));
  await app.saveScreenshot('rejected-change-home');
  await app.pressButton(t('progress.title'));
  await app.waitForText(t('progress.history.rejected'));
  await app.saveScreenshot('rejected-change-progress');
  await app.pressButton(t('common.actions.back'));
  await app.pressButton(t('settings.title'));
  await app.saveScreenshot('rejected-change-settings');
  await app.pressRow(t('settings.signOut.label'));
  await app.saveScreenshot('settings-sign-out-unsynced');
});
