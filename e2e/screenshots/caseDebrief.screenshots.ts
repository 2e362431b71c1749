import type { PlayPlan } from '../../dev/testing/playCase';
import { openSignedIn } from '../support/fixtures';
import { fetchItems } from '../support/learners';
import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { CASE_DETAIL_PATHS, stubResponses } from './support/responses';
import { storeAttempt } from './support/studyHistory';

const plansByName: Record<string, PlayPlan> = {
  debrief: {
    history: ['onset-mode', 'chest-pain', 'leg-swelling', 'contraception', 'syncope'],
    exam: ['lungs', 'legs', 'heart', 'perfusion'],
    investigation: ['ecg', 'ctpa', 'troponin', 'hcg', 'baseline-bloods', 'echo'],
    differentials: ['pulmonary-embolism', 'pneumothorax', 'pericarditis'],
    actions: ['oxygen', 'lmwh', 'monitoring'],
  },
  'debrief-mistakes': {
    history: ['chest-pain'],
    exam: ['lungs', 'throat'],
    investigation: ['head-ct', 'thrombophilia', 'coronary-angiography', 'echo', 'd-dimer'],
    hypotheses: { history: 'panic-attack', exam: 'pneumonia' },
    differentials: ['pneumonia', 'panic-attack'],
    disposition: 'disposition-home',
    actions: ['antibiotics', 'fluid-load'],
  },
};

async function openDebrief(app: AppDriver, caseTitle: string) {
  await app.pressButton(app.t('progress.title'));
  await app.pressRow(caseTitle);
}

for (const [name, plan] of Object.entries(plansByName)) {
  test(`${name} @tablet`, async ({ page, app, learner, sampleCase }) => {
    await storeAttempt(learner, sampleCase, plan);
    await openSignedIn(page, learner);
    await openDebrief(app, sampleCase.title);
    await app.waitForText(app.t('debrief.readNext'));
    await app.saveFullScreenshot(name);
  });
}

for (const state of ['loading', 'error', 'offline', 'missing'] as const) {
  test(`a debrief without its case: ${state}`, async ({ page, app, learner, sampleCase }) => {
    await storeAttempt(learner, sampleCase, plansByName.debrief);
    await stubResponses(page, CASE_DETAIL_PATHS, state);
    await openSignedIn(page, learner);
    await openDebrief(app, sampleCase.title);
    if (state !== 'loading') await app.waitForText(app.t(`debrief.states.${state}`));
    await app.saveScreenshot(`debrief-${state}`);
    await app.pressButton(app.t('debrief.retry'));
    await app.saveScreenshot(`player-${state}`);
  });
}

test('a debrief of a locked case', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const summaries = await fetchItems(learner, 'cases', app.language);
  const lockedCase = summaries.find(({ locked }) => locked)!;
  await storeAttempt(learner, sampleCase, plansByName.debrief, { caseId: lockedCase.id });
  await openSignedIn(page, learner);
  await openDebrief(app, lockedCase.title);
  await app.waitForText(t('debrief.states.locked'));
  await app.saveScreenshot('debrief-locked');
  await app.pressButton(t('debrief.retry'));
  await app.saveScreenshot('player-locked');
});

test('attempts deleted on another phone', async ({
  page,
  app,
  app: { t },
  learner,
  sampleCase,
}) => {
  const completedId = await storeAttempt(learner, sampleCase);
  await openSignedIn(page, learner);
  await openDebrief(app, sampleCase.title);
  await learner.api.deleteRecord('attempts', completedId);
  await app.waitForText(t('debrief.states.attemptMissing.title'));
  await app.saveScreenshot('debrief-deleted');

  const inProgressId = await storeAttempt(learner, sampleCase, { stopAtNodeId: 'exam' });
  await app.pressButton(t('debrief.allCases'));
  await app.pressRow(t('caseLibrary.statuses.inProgress'));
  await app.waitForText(t('player.exam.title'));
  await learner.api.deleteRecord('attempts', inProgressId);
  await app.waitForText(t('player.states.attemptEnded.title'));
  await app.saveScreenshot('player-deleted');
});
