import type { CaseDetail } from '../../src/schemas/api';
import { createPlayerDriver } from '../support/casePlayer';
import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';

const questionsByLanguage = {
  en: ['When did this start?', 'do you smoke or take any meds'],
  fr: ['Depuis quand êtes-vous essoufflée ?', 'vous fumez ? des médicaments ?'],
};

function getLabels({ nodes, diagnoses }: CaseDetail, ids: string[]) {
  const choices = [...nodes.flatMap(({ options }) => options), ...diagnoses];
  return ids.map((id) => choices.find((choice) => choice.id === id)!.label);
}

test('each step of a case @tablet', async ({ page, app, app: { t }, learner, sampleCase }) => {
  const player = createPlayerDriver(page, app.language);
  const chooseOption = (id: string) => app.pressRadio(getLabels(sampleCase, [id])[0]!);
  async function tickOptions(...ids: string[]) {
    for (const name of getLabels(sampleCase, ids)) {
      await page.getByRole('checkbox', { name }).first().click();
    }
  }
  await openSignedIn(page, learner);
  await player.openCase(sampleCase.title);

  await test.step('history', async () => {
    await app.waitForText(t('player.history.finish'));
    await app.saveScreenshot('player-1-history-empty');
    for (const question of questionsByLanguage[app.language]) await player.askQuestion(question);
    await page.getByLabel(t('player.history.asked'), { exact: true }).nth(2).waitFor();
    await app.saveScreenshot('player-1-history');
    for (const question of ['xyz', 'qwerty']) await player.askQuestion(question);
    await app.waitForText(t('player.history.help'));
    await app.saveScreenshot('player-1-history-no-match');
    await app.pressButton(t('player.restart.action'));
    await app.saveScreenshot('player-restart');
    await app.pressButton(t('common.actions.cancel'));
    await app.fillField(t('player.history.inputLabel'), 'allergies');
    await app.pressButton(t('player.history.finish'));
    await app.saveScreenshot('player-1-history-unsent');
    await app.pressButton(t('player.history.unsent.confirm'));
  });

  await test.step('examination', async () => {
    await app.saveFullScreenshot('player-2-exam');
    await app.pressButton(t('player.exam.skip'));
    await app.saveScreenshot('player-2-exam-skip');
    await app.pressButton(t('common.actions.cancel'));
    await app.pressRow(t('player.hypothesis.history'));
    await app.saveScreenshot('player-2-hypothesis');
    await chooseOption('pneumothorax');
    await tickOptions('lungs', 'legs', 'throat');
    await app.pressButton(t('player.exam.confirm', { count: 3 }));
    await app.saveFullScreenshot('player-2-findings');
    await app.pressButton(t('player.exam.finish'));
  });

  await test.step('investigations', async () => {
    await app.saveScreenshot('player-3-order');
    await tickOptions('ecg', 'troponin', 'ctpa');
    await app.pressButton(t('player.investigation.confirm', { count: 3 }));
    await app.saveFullScreenshot('player-3-results');
    await app.pressRow(t('player.image.enlarge', { description: '' }));
    await app.saveScreenshot('player-3-image');
    await app.pressButton(t('common.actions.close'));
    await app.pressButton(t('player.record.title'));
    await app.saveFullScreenshot('player-record');
    await app.closeSheet();
    await app.pressButton(t('player.investigation.more'));
    await tickOptions('head-ct', 'thrombophilia', 'echo', 'coronary-angiography');
    await app.saveScreenshot('player-3-over-budget');
    await app.pressButton(t('player.investigation.results'));
    await app.pressButton(t('player.steps.diagnosis'));
  });

  await test.step('diagnosis', async () => {
    await app.saveScreenshot('player-4-search');
    await app.fillField(t('player.diagnosis.search'), 'zzzz');
    await app.saveScreenshot('player-4-no-match');
    await app.pressButton(t('common.actions.clearSearch'));
    await tickOptions('pulmonary-embolism', 'pneumothorax', 'pericarditis', 'panic-attack');
    await app.saveScreenshot('player-4-selection');
    await app.pressButton(t('player.diagnosis.rank', { count: 4, limit: 5 }));
    await app.saveScreenshot('player-4-ranking-without-final');
    await chooseOption('pulmonary-embolism');
    await app.pressRadio(t('player.diagnosis.confidence.fairly_sure'));
    await app.saveFullScreenshot('player-4-ranking');
    await app.pressButton(t('player.diagnosis.confirm'));
  });

  await test.step('management and its event', async () => {
    await chooseOption('disposition-ward');
    await app.saveScreenshot('player-5-disposition');
    await app.pressButton(t('player.disposition.confirm'));
    await tickOptions('oxygen', 'lmwh');
    await app.saveFullScreenshot('player-5-plan');
    await app.pressButton(t('player.management.confirm', { count: 2 }));
    await app.saveFullScreenshot('player-6-event');
    await chooseOption('rescue-thrombolysis');
    await app.pressButton(t('player.event.confirm'));
    await app.saveScreenshot('player-6-event-outcome');
  });
});
