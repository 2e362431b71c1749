import type { Page } from '@playwright/test';
import { addSeconds } from 'date-fns';

import { buildItemBank } from '../../src/domain/practice/items';
import type { PracticeItem } from '../../src/domain/practice/items';
import { createRun, FLASH_TIMEOUT_SECONDS } from '../../src/domain/practice/run';
import { convertToQuizAttempt } from '../../src/domain/practice/runRecords';
import type { Language } from '../../src/schemas/api';
import { openSignedIn } from '../support/fixtures';
import { fetchItems } from '../support/learners';
import type { Learner } from '../support/learners';
import { test } from './support/fixtures';
import { storeRun } from './support/studyHistory';

async function fetchUnlockedItems(
  learner: Learner,
  kind: 'vignettes' | 'questions',
  language: Language,
) {
  return [...buildItemBank(await fetchItems(learner, kind, language)).itemsById.values()];
}

async function answerVignette(page: Page, vignettes: PracticeItem[], isCorrect: boolean) {
  await page.getByRole('radio', { disabled: false }).first().waitFor();
  const pageText = await page.locator('body').innerText();
  const { options, correctIndexes } = vignettes.find(({ stem }) => pageText.includes(stem))!;
  const label = options.find((_, index) => correctIndexes.includes(index) === isCorrect)!;
  await page.getByRole('radio').getByText(label, { exact: true }).click();
}

test('a flash session @tablet', async ({ page, app, app: { t }, learner }) => {
  const vignettes = await fetchUnlockedItems(learner, 'vignettes', app.language);
  await openSignedIn(page, learner);
  await app.openTab('flash');
  await app.waitForText(t('practice.flash.introTitle'));
  await app.saveFullScreenshot('flash-start');
  await app.pressButton(t('practice.flash.start'));
  await app.saveScreenshot('flash-vignette');
  for (const isCorrect of [true, true, false, true]) {
    await answerVignette(page, vignettes, isCorrect);
    await app.pressButton(t('practice.flash.next'));
  }
  await answerVignette(page, vignettes, true);
  await app.saveScreenshot('flash-correct');
  await app.pressButton(t('practice.flash.next'));
  await answerVignette(page, vignettes, false);
  await app.saveFullScreenshot('flash-wrong');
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

test('an incomplete answer', async ({ page, app, app: { t }, learner }) => {
  const questions = await fetchUnlockedItems(learner, 'questions', app.language);
  const { id, options, correctIndexes } = questions.find((item) => item.correctIndexes.length > 1)!;
  const run = createRun({ id: crypto.randomUUID(), mode: 'quiz', itemIds: [id] }, new Date());
  await learner.api.putRecord('quizAttempts', run.id, convertToQuizAttempt(run));
  await openSignedIn(page, learner);
  await app.openTab('quiz');
  await app.pressButton(t('practice.resume'));
  await page.getByRole('checkbox', { name: options[correctIndexes[0]!] }).click();
  await app.pressButton(t('practice.quiz.validate'));
  await app.saveFullScreenshot('quiz-answer-incomplete');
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
