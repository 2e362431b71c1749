import { expect, openSignedIn, test } from './support/fixtures';
import { signInLearner } from './support/learners';
import { fetchNoteTexts, getNoteField, openMigraineSheet } from './support/sheets';

test('an opened sheet is readable after a restart without the server', async ({
  page,
  learner,
  apiUrl,
}) => {
  await openSignedIn(page, learner);
  await openMigraineSheet(page);

  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await openMigraineSheet(page);

  await expect(page.getByText('An attack lasts 4 to 72 hours.')).toBeVisible();
});

test('a note written in airplane mode syncs after reconnecting', async ({
  page,
  context,
  learner,
}) => {
  await openSignedIn(page, learner);
  await openMigraineSheet(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await openMigraineSheet(page);
  await getNoteField(page).pressSequentially('Ask about aura');
  await expect(page.getByText('1 change will sync later.').last()).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => fetchNoteTexts(learner)).toEqual(['Ask about aura']);
});

test('a note written on two phones keeps both texts', async ({
  page,
  context,
  otherPage,
  learner,
  apiUrl,
}) => {
  await openSignedIn(page, learner);
  await openMigraineSheet(page);
  await openSignedIn(otherPage, await signInLearner(apiUrl, learner));
  await openMigraineSheet(otherPage);
  await context.setOffline(true);
  await getNoteField(otherPage).fill('Written at home');
  await expect.poll(() => fetchNoteTexts(learner)).toEqual(['Written at home']);
  await getNoteField(page).fill('Written on the ward');

  await context.setOffline(false);

  for (const phonePage of [page, otherPage]) {
    await expect(getNoteField(phonePage)).toHaveValue('Written on the ward');
    await expect(phonePage.getByText('Written at home')).toBeVisible();
  }
});

test('typing during a sync loses no character', async ({ page, learner }) => {
  const text = 'Unilateral, pulsating, with nausea';
  await openSignedIn(page, learner);
  await openMigraineSheet(page);

  await getNoteField(page).pressSequentially(text, { delay: 150 });

  await expect.poll(() => fetchNoteTexts(learner)).toEqual([text]);
  await expect(page.getByText('Another version of this note')).toBeHidden();
});
