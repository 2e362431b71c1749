import { createFakeReceipt } from '../../dev/fakeBilling/fakeReceipt';
import { openSignedIn } from '../support/fixtures';
import { fetchItems } from '../support/learners';
import { test } from './support/fixtures';
import { stubResponses } from './support/responses';
import { fetchUnlockedCases, storeAttempt, storeStudyHistory } from './support/studyHistory';

test('a new learner', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.waitForText(t('home.first.label'));
  await app.saveFullScreenshot('home-new');
  await app.pressRow(t('home.toReview'));
  await app.saveScreenshot('home-nothing-due');
  await app.pressButton(t('common.actions.close'));
  await app.pressButton(t('progress.title'));
  await app.saveScreenshot('progress-empty');
});

test('a week of study @tablet', async ({ page, context, app, app: { t }, learner, sampleCase }) => {
  await storeStudyHistory(learner, sampleCase);
  await openSignedIn(page, learner);
  await app.waitForText(sampleCase.title);
  await app.saveFullScreenshot('home');
  await app.pressButton(t('progress.title'));
  await app.saveFullScreenshot('progress');
  await context.setOffline(true);
  await app.pressRow(t('common.actions.delete'));
  await app.saveScreenshot('progress-deletion');
  await app.pressButton(t('common.actions.delete'));
  await app.pressButton(t('common.actions.back'));
  await app.saveScreenshot('home-offline');
});

test('records that have not arrived', async ({ page, context, app, app: { t }, learner }) => {
  await stubResponses(page, /^\/changes$/, 'loading');
  await openSignedIn(page, learner);
  await app.waitForText(t('home.train'));
  await app.saveScreenshot('home-loading');
  await app.pressButton(t('progress.title'));
  await app.saveScreenshot('progress-loading');
  await context.setOffline(true);
  await app.saveScreenshot('progress-offline');
});

test('every case done', async ({ page, app, app: { t }, learner }) => {
  const receipt = createFakeReceipt('premium_yearly', crypto.randomUUID());
  await learner.api.client.post('/entitlements/receipt', { store: 'apple', receipt });
  for (const clinicalCase of await fetchUnlockedCases(learner, app.language)) {
    await storeAttempt(learner, clinicalCase, {}, { confidence: 'unsure' });
  }
  await openSignedIn(page, learner);
  await app.waitForText(t('home.toReview'));
  await app.saveScreenshot('home-all-done');
  await app.pressButton(t('progress.title'));
  await app.saveFullScreenshot('progress-calibration');
});

test('a locked case in progress', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const caseId = (await fetchItems(learner, 'cases')).find(({ locked }) => locked)!.id;
  await storeAttempt(learner, sampleCase, { stopAtNodeId: 'exam' }, { caseId });
  await openSignedIn(page, learner);
  await app.waitForText(t('home.inProgress.label'));
  await app.saveScreenshot('home-locked');
});
