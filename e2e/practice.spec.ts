import type { Page } from '@playwright/test';

import { expect, openSignedIn, test } from './support/fixtures';
import { signInLearner } from './support/learners';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startRun(page: Page, tabName: 'Flash' | 'MCQ') {
  await page.getByRole('tab', { name: tabName }).click();
  await pressButton(page, /^Start (session|quiz)$/);
}

async function answerQuestion(page: Page, ...optionLabels: string[]) {
  for (const name of optionLabels) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Check answer');
}

test('a new account is offered its first case and has every count at 0', async ({
  page,
  learner,
}) => {
  await openSignedIn(page, learner);
  await expect(page.getByRole('button', { name: 'Start your first case' })).toBeVisible();

  await pressButton(page, 'Progress');

  for (const label of ['Cases', 'Flash', 'Bookmarks', 'MCQ']) {
    await expect(page.getByLabel(`${label}, 0`)).toBeVisible();
  }
});

test('an expired timer counts as wrong in a summary of ten vignettes', async ({
  page,
  learner,
}) => {
  await page.clock.install();
  await openSignedIn(page, learner);
  await startRun(page, 'Flash');
  await expect(page.getByText('Vignette 1 of 10')).toBeVisible();

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Time is up')).toBeVisible();
  await expect(page.getByText('A thunderclap headache is a bleed')).toBeVisible();

  for (let answerCount = 1; answerCount < 10; answerCount += 1) {
    await pressButton(page, 'Next vignette');
    await page.getByRole('radio', { name: 'Subarachnoid haemorrhage' }).click();
  }
  await pressButton(page, 'See summary');

  await expect(page.getByLabel('9 correct of 10')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subarachnoid haemorrhage' })).toHaveCount(10);
  await expect
    .poll(async () => (await learner.api.fetchChanges(null)).flashSessions[0]?.answers)
    .toMatchObject([
      { chosenIndex: null, correct: false, ms: 60_000 },
      ...Array(9).fill({ chosenIndex: 1, correct: true }),
    ]);
});

test('a double tap on Check answer leaves the explanation on screen', async ({ page, learner }) => {
  await openSignedIn(page, learner);
  await startRun(page, 'MCQ');
  await page.getByRole('checkbox', { name: 'Fever' }).click();

  await page.getByRole('button', { name: 'Check answer' }).dblclick();

  await expect(page.getByText('Both suggest a secondary headache.')).toBeVisible();
});

test('a quiz resumes after a restart without the server', async ({ page, learner, apiUrl }) => {
  await openSignedIn(page, learner);
  await startRun(page, 'MCQ');
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await answerQuestion(page, 'Fever', 'Seizure');
  await pressButton(page, 'Next question');
  await answerQuestion(page, 'Yawning');

  await page.goto('/');
  await page.getByRole('tab', { name: 'MCQ' }).click();
  await pressButton(page, 'Resume');
  await answerQuestion(page, 'Fever', 'Seizure');
  await pressButton(page, 'See results');

  await expect(page.getByLabel('2 correct of 3')).toBeVisible();
});

test('a missed question is reviewed the next day on another phone', async ({
  page,
  otherPage,
  learner,
  apiUrl,
}) => {
  await page.clock.install({ time: '2027-01-04T12:00' });
  await otherPage.clock.install({ time: '2027-01-05T08:00' });
  await openSignedIn(page, learner);
  await startRun(page, 'MCQ');
  await answerQuestion(page, 'Yawning');
  await openSignedIn(otherPage, await signInLearner(apiUrl, learner));

  await pressButton(otherPage, 'To review, 1');
  await answerQuestion(otherPage, 'Fever', 'Seizure');
  await pressButton(otherPage, 'See results');
  await pressButton(otherPage, 'Done');

  await expect(otherPage.getByLabel('To review, 0')).toBeVisible();
});
