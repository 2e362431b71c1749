import type { Page } from '@playwright/test';

import type { Language } from '../src/schemas/api';
import { createPlayerDriver } from './support/casePlayer';
import { expect, openSignedIn, test } from './support/fixtures';
import { signInLearner } from './support/learners';
import type { Learner } from './support/learners';

const titles = { en: 'Sudden breathlessness', fr: 'Un essoufflement brutal' };

async function startCase(page: Page, learner: Learner, language: Language = 'en') {
  const player = createPlayerDriver(page, language);
  await openSignedIn(page, learner);
  await player.openCase(titles[language]);
  return player;
}

async function playToRanking(page: Page, learner: Learner) {
  const player = await startCase(page, learner);
  await player.askQuestion('When did this start?');
  await player.examinePatient(['Lungs', 'Calves', 'Ears']);
  await player.orderTests(['CT angiogram']);
  await player.pickDifferentials(['Pneumothorax', 'Pulmonary embolism']);
  return player;
}

async function playToDebrief(page: Page, learner: Learner) {
  const player = await playToRanking(page, learner);
  await player.confirmDiagnosis('Pulmonary embolism');
  await player.confirmPlan('Intensive care', ['Heparin']);
}

function pollAttempts(learner: Learner) {
  return expect.poll(async () => (await learner.api.fetchChanges(null)).attempts);
}

test('a compound question is answered from the case’s keywords and the shared topics', async ({
  page,
  learner,
}) => {
  const player = await startCase(page, learner);

  await player.askQuestion('When did this start, and do you smoke?');

  await expect(page.getByText('Since this morning.')).toBeVisible();
  await expect(page.getByText('I have never smoked.')).toBeVisible();
});

test('an unmatched question asks to rephrase and marks no item', async ({ page, learner }) => {
  const player = await startCase(page, learner);

  await player.askQuestion('xyz');

  await expect(page.getByText('The patient doesn’t understand, rephrase.')).toBeVisible();
  await pollAttempts(learner).toMatchObject([{ actions: [{ freeText: 'xyz', optionIds: [] }] }]);
});

test('the fifteenth reply and the input are in view on a small phone', async ({
  page,
  learner,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const player = await startCase(page, learner);
  for (let count = 0; count < 14; count += 1) await player.askQuestion('Do you smoke?');

  await player.askQuestion('When did this start?');

  await expect(page.getByText('Since this morning.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Your question')).toBeInViewport({ ratio: 1 });
});

test('confirming the examination shows the chosen findings only', async ({ page, learner }) => {
  const player = await startCase(page, learner);
  await player.askQuestion('When did this start?');

  await player.examinePatient(['Lungs', 'Calves', 'Ears']);

  await expect(page.getByText(/Equal breath sounds|Tender left calf|Normal eardrums/)).toHaveCount(
    3,
  );
  await expect(page.getByText('No murmur')).toBeHidden();
});

test('two useful examinations of four and a useless one score 6', async ({ page, learner }) => {
  await playToDebrief(page, learner);

  await expect(page.getByLabel('Examination: 6 of 15')).toBeVisible();
});

test('a correct final diagnosis scores over 25, with a rationale per differential', async ({
  page,
  learner,
}) => {
  await playToDebrief(page, learner);

  await expect(page.getByLabel('Diagnosis: 27 of 30')).toBeVisible();
  await expect(page.getByText('The scan shows the clots.')).toBeVisible();
  await expect(page.getByText('Both lungs are inflated.')).toBeVisible();
});

test('a branching disposition leads through an event to a stored result', async ({
  page,
  learner,
}) => {
  const player = await playToRanking(page, learner);
  await player.confirmDiagnosis('Pulmonary embolism');

  await player.confirmPlan('Medical ward', ['Heparin']);
  await expect(page.getByRole('heading', { name: 'She is getting worse' })).toBeVisible();
  await player.answerEvent('Furosemide');

  await expect(page.getByLabel('Total: 79 of 100')).toBeVisible();
  await pollAttempts(learner).toMatchObject([
    { status: 'completed', totalScore: 79, scoreByStep: { event: -4 } },
  ]);
});

test('a killed app resumes at the same step with its earlier actions', async ({
  page,
  learner,
}) => {
  const player = await startCase(page, learner);
  await player.askQuestion('When did this start?');
  await player.examinePatient(['Lungs']);
  await player.orderTests(['CT angiogram']);

  await page.goto('/');
  await player.openCase(titles.en);

  await expect(page.getByText('Filling defects')).toBeVisible();
  await page.getByRole('button', { name: 'Patient record' }).click();
  await expect(page.getByText('Since this morning.')).toBeVisible();
});

test('a finger drags a differential to another rank', async ({ page, context, learner }) => {
  await playToRanking(page, learner);
  const handle = page.getByRole('button', { name: 'Change the rank of Pneumothorax' });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  const session = await context.newCDPSession(page);

  for (let offset = 0; offset <= height * 1.5; offset += 3) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2, y: y + height / 2 + offset }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('radio', { name: 'Rank 2: Pneumothorax' })).toBeVisible();
  await pollAttempts(learner).toMatchObject([{ differentials: ['embolism', 'pneumothorax'] }]);
});

test('a tap on the handle ranks a differential without dragging', async ({ page, learner }) => {
  await playToRanking(page, learner);

  await page.getByRole('button', { name: 'Change the rank of Pneumothorax' }).tap();
  await page.getByRole('radio', { name: 'Rank 2', exact: true }).tap();

  await expect(page.getByRole('radio', { name: 'Rank 2: Pneumothorax' })).toBeVisible();
});

test('a case finished offline has its debrief, and syncs after reconnecting', async ({
  page,
  context,
  learner,
}) => {
  const player = await playToRanking(page, learner);
  await context.setOffline(true);

  await player.confirmDiagnosis('Pneumothorax');
  await player.confirmPlan('Chest clinic', ['Heparin']);

  await expect(page.getByText('Not indicated. She has no earache.')).toBeVisible();
  await expect(page.getByText('Not indicated. She cannot wait.')).toBeVisible();
  await context.setOffline(false);
  await pollAttempts(learner).toMatchObject([{ status: 'completed' }]);
});

test('finishing on one phone opens the debrief on the other', async ({
  page,
  otherPage,
  learner,
  apiUrl,
}) => {
  const player = await playToRanking(page, learner);
  await player.confirmDiagnosis('Pulmonary embolism');
  await startCase(otherPage, await signInLearner(apiUrl, learner));
  await expect(otherPage.getByText('Where does the patient go?')).toBeVisible();

  await player.confirmPlan('Intensive care', ['Heparin']);

  await expect(otherPage.getByLabel('Total: 93 of 100')).toBeVisible();
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('a question with a keyword gets its reply and marks the item', async ({ page, learner }) => {
    const player = await startCase(page, learner, 'fr');

    await player.askQuestion('Depuis quand avez-vous mal ?');

    await expect(page.getByText('Depuis ce matin.')).toBeVisible();
    await expect(page.getByText('Début', { exact: true })).toBeVisible();
    await pollAttempts(learner).toMatchObject([{ actions: [{ optionIds: ['onset'] }] }]);
  });

  test('a whole case leads through an event to a stored result', async ({ page, learner }) => {
    const player = await startCase(page, learner, 'fr');

    await player.askQuestion('Depuis quand ?');
    await player.examinePatient(['Poumons', 'Mollets', 'Cœur', 'Jugulaires']);
    await player.orderTests(['Angioscanner']);
    await player.pickDifferentials(['Embolie pulmonaire']);
    await player.confirmDiagnosis('Embolie pulmonaire');
    await player.confirmPlan('Service de médecine', ['Héparine']);
    await player.answerEvent('Thrombolyse');

    await expect(page.getByText('Diagnostic exact')).toBeVisible();
    await pollAttempts(learner).toMatchObject([{ language: 'fr', totalScore: 91 }]);
  });
});
