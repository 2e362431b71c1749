import { getNode } from '../../src/domain/cases/flow';
import { getQuestionLimit, MAX_QUESTION_LENGTH } from '../../src/domain/cases/limits';
import { createPlayerDriver } from '../support/casePlayer';
import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { CASE_DETAIL_PATHS, stubResponses } from './support/responses';
import { storeAttempt } from './support/studyHistory';

test('a withdrawn version', async ({ page, app, app: { t }, learner, sampleCase }) => {
  await storeAttempt(learner, sampleCase, { stopAtNodeId: 'exam' });
  await stubResponses(page, CASE_DETAIL_PATHS, 'missing');
  await openSignedIn(page, learner);
  await app.pressButton(t('common.actions.continue'));
  await app.waitForText(t('player.states.versionMissing.title'));
  await app.saveScreenshot('player-version-missing');
});

test('the question limit', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const limit = getQuestionLimit(sampleCase);
  const { options } = getNode(sampleCase, 'history');
  const actions = Array.from({ length: limit }, (_, index) => {
    const { id, label } = options[index % options.length]!;
    return { at: new Date().toISOString(), nodeId: 'history', optionIds: [id], freeText: label };
  });
  await storeAttempt(learner, sampleCase, { stopAtNodeId: 'history' }, { actions });
  await openSignedIn(page, learner);
  await app.pressButton(t('common.actions.continue'));
  await app.waitForText(t('player.history.questionLimit', { limit }));
  await app.saveScreenshot('player-1-history-question-limit');
});

test('a history without its topics', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const player = createPlayerDriver(page, app.language);
  await stubResponses(page, /^\/history-topics$/, 'error');
  await openSignedIn(page, learner);
  await player.openCase(sampleCase.title);
  await app.pressButton(t('player.record.title'));
  await app.saveScreenshot('player-record-empty');
  await app.closeSheet();
  await player.askQuestion('allergies');
  await app.waitForText(t('player.history.topicsFailed'));
  await app.saveScreenshot('player-1-history-topics-error');
  await app.fillField(t('player.history.inputLabel'), 'x'.repeat(MAX_QUESTION_LENGTH));
  await app.saveScreenshot('player-1-history-length-limit');
});

test('a result without its image', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const ecg = getNode(sampleCase, 'investigation').options.find(({ id }) => id === 'ecg')!;
  await storeAttempt(learner, sampleCase, { stopAtNodeId: 'investigation' });
  await stubResponses(page, /\/images\//, 'error');
  await openSignedIn(page, learner);
  await app.pressButton(t('common.actions.continue'));
  await page.getByRole('checkbox', { name: ecg.label }).first().click();
  await app.pressButton(t('player.investigation.confirm', { count: 1 }));
  await app.waitForText(t('player.image.unavailable'));
  await app.saveScreenshot('player-3-image-unavailable');
});
