import { addSeconds } from 'date-fns';

import { FLASH_TIMEOUT_SECONDS } from '../../src/domain/practice/run';
import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { storeRun } from './support/studyHistory';

test('a flash session @tablet', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.openTab('flash');
  await app.waitForText(t('practice.flash.introTitle'));
  await app.saveFullScreenshot('flash-start');
  await app.pressButton(t('practice.flash.start'));
  await app.saveScreenshot('flash-vignette');
  for (const optionIndex of [0, 1, 2, 3]) {
    await page.getByRole('radio').nth(optionIndex).click();
    await app.pressButton(t('practice.flash.next'));
  }
  await page.getByRole('radio').first().click();
  await app.saveFullScreenshot('flash-answer');
  await app.pressButton(t('practice.flash.next'));
  await page.clock.setFixedTime(addSeconds(new Date(), FLASH_TIMEOUT_SECONDS));
  await app.waitForText(t('practice.verdicts.timeout'));
  await app.saveScreenshot('flash-timeout');
  await app.pressButton(t('common.actions.close'));
  await app.saveScreenshot('flash-resume');
});

test('a quiz @tablet', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.openTab('quiz');
  await app.waitForText(t('practice.quiz.allSpecialties'));
  await app.saveFullScreenshot('quiz-start');
  await app.pressRadio('40');
  await app.pressRadio(t('common.specialties.cardiology'));
  await app.saveScreenshot('quiz-fewer-available');
  await app.pressButton(t('practice.quiz.start'));
  await app.waitForText(t('practice.quiz.validate'));
  await page.getByRole('radio').or(page.getByRole('checkbox')).first().click();
  await app.saveScreenshot('quiz-question');
  await app.pressButton(t('practice.quiz.validate'));
  await app.saveFullScreenshot('quiz-answer');
  await app.pressButton(t('common.actions.close'));
  await app.saveScreenshot('quiz-resume');
});

test('results @tablet', async ({ page, app, app: { t }, learner }) => {
  await storeRun(learner, 'flash');
  const quizId = await storeRun(learner, 'quiz', { mistakeInterval: 10 });
  await openSignedIn(page, learner);
  await app.pressButton(t('progress.title'));
  await app.pressRow(t('progress.history.flashSession'));
  await app.saveFullScreenshot('flash-summary');
  await app.pressButton(t('common.actions.done'));
  await app.pressRow(t('progress.history.mixedQuiz'));
  await app.saveFullScreenshot('quiz-results');
  await learner.api.deleteRecord('quizAttempts', quizId);
  await app.waitForText(t('practice.deleted.title'));
  await app.saveScreenshot('quiz-deleted');
});

test('results without a mistake', async ({ page, app, app: { t }, learner }) => {
  await storeRun(learner, 'flash', { mistakeInterval: 1 });
  await openSignedIn(page, learner);
  await app.pressButton(t('progress.title'));
  await app.pressRow(t('progress.history.flashSession'));
  await app.waitForText(t('practice.results.noMistake'));
  await app.saveScreenshot('flash-summary-no-mistake');
});

test('results whose items have changed', async ({ page, app, app: { t }, learner }) => {
  await storeRun(learner, 'flash', {
    editItems: ([first, second, ...others]) => [
      { ...first!, id: crypto.randomUUID() },
      { ...second!, updatedAt: new Date(0).toISOString() },
      ...others,
    ],
  });
  await openSignedIn(page, learner);
  await app.pressButton(t('progress.title'));
  await app.pressRow(t('progress.history.flashSession'));
  await app.waitForText(t('practice.results.changed'));
  await app.saveFullScreenshot('flash-summary-changed');
});
