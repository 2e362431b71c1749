import type { Page } from '@playwright/test';

import { expect, openSignedIn, test } from './support/fixtures';
import { createApi, createLogin, signInLearner } from './support/learners';
import { takeMail } from './support/mailbox';
import { fetchNoteTexts, getNoteField, openMigraineSheet } from './support/sheets';

const NEW_PASSWORD = 'another long password';

const getHomeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function signInWithTypedCode(page: Page, email: string) {
  await page.getByRole('radio', { name: 'E-mail link' }).click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send me a link').click();
  const { code } = await takeMail(email);
  await getField(page, 'Code from the e-mail').fill(code.toLowerCase().replace('-', ' '));
  await getButton(page, 'Sign in').click();
}

/** Opens the mail's web page, then the preview at the path of that page's app link. */
async function followMailLink(page: Page, email: string) {
  const { text } = await takeMail(email);
  const linkPage = await page.context().newPage();
  // On a touch device the page redirects to the app's scheme, so its load event never fires.
  await linkPage.goto(/http\S+/.exec(text)![0], { waitUntil: 'commit' });
  const appLink = await linkPage.getByRole('link').getAttribute('href');
  await linkPage.close();
  await page.goto(appLink!.replace('ausculta://', '/'));
}

async function submitNewPassword(page: Page, email: string) {
  await getButton(page, 'Send me a code').click();
  await getField(page, 'Code from the e-mail').fill((await takeMail(email)).code);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
}

async function openSettings(page: Page) {
  await getHomeTab(page).click();
  await getButton(page, 'Settings').click();
}

async function deleteAccount(page: Page) {
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test('a new learner signs up and stays signed in after a restart', async ({ page }) => {
  const { email, password } = createLogin();
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
  await getHomeTab(page).waitFor();

  await page.goto('/');

  await expect(getHomeTab(page)).toBeVisible();
});

test('a mailed code typed in lower case with a space signs in', async ({ page }) => {
  await page.goto('/');

  await signInWithTypedCode(page, createLogin().email);

  await expect(getHomeTab(page)).toBeVisible();
});

test('a magic link signs in an address that contains a plus sign', async ({ page, apiUrl }) => {
  const email = createLogin().email.replace('@', '+ward@');
  await createApi(apiUrl).requestMagicLink({ email });

  await followMailLink(page, email);

  await expect(getHomeTab(page)).toBeVisible();
});

test('the link of the sign-up mail confirms the address', async ({ page, learner }) => {
  await openSignedIn(page, learner);

  await followMailLink(page, learner.email);

  await expect(page.getByText('E-mail confirmed')).toBeVisible();
});

test.describe('with an existing account', () => {
  // Removes the sign-up mail, so that each test reads the mail that it requests.
  test.beforeEach(({ learner }) => takeMail(learner.email));

  test('a password reset signs out the other phone', async ({ page, otherPage, learner }) => {
    await openSignedIn(otherPage, learner);
    await page.goto('/');
    await getField(page, 'E-mail').fill(learner.email);
    await getButton(page, 'Forgot your password?').click();

    await submitNewPassword(page, learner.email);

    await expect(getHomeTab(page)).toBeVisible();
    await expect(otherPage.getByText('You were signed out.')).toBeVisible();
  });

  test('a new password set in Settings keeps this phone signed in', async ({ page, learner }) => {
    await openSignedIn(page, learner);
    await openSettings(page);
    await getButton(page, 'Set a new password').click();

    await submitNewPassword(page, learner.email);
    await getButton(page, 'Continue').click();

    await expect(page.getByText('Everything is synced')).toBeVisible();
  });

  test('a deleted account is empty at the next sign-in', async ({ page, learner }) => {
    await openSignedIn(page, learner);
    await openMigraineSheet(page);
    await getNoteField(page).fill('Ask about aura');
    await expect.poll(() => fetchNoteTexts(learner)).toEqual(['Ask about aura']);

    await deleteAccount(page);
    await signInWithTypedCode(page, learner.email);

    await expect(getButton(page, 'Start your first case')).toBeVisible();
    await openMigraineSheet(page);
    await expect(getNoteField(page)).toHaveValue('');
  });

  test('account deletion signs out the other phone', async ({
    page,
    otherPage,
    learner,
    apiUrl,
  }) => {
    await openSignedIn(otherPage, await signInLearner(apiUrl, learner));
    await openSignedIn(page, learner);

    await deleteAccount(page);

    await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  });
});
