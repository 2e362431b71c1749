import type { Page } from '@playwright/test';

import { expect, openSignedIn, test } from './support/fixtures';
import { signInLearner, signUpLearner } from './support/learners';

const getOpeningWords = (page: Page) => page.getByText('The light hurts my eyes.');
const getRestoreButton = (page: Page) => page.getByRole('button', { name: 'Restore' });

async function openPremiumCase(page: Page) {
  await page.getByRole('tab', { name: 'Cases' }).click();
  await page.getByRole('button', { name: 'A stiff neck' }).click();
}

/** `choice` names a button of the test store's payment sheet. */
async function buySubscription(page: Page, choice: string) {
  await page.getByRole('button', { name: 'Subscribe for €49.99 a year' }).click();
  await page.getByRole('button', { name: choice }).click();
}

test.beforeEach(async ({ page, learner }) => {
  await openSignedIn(page, learner);
  await openPremiumCase(page);
});

test('a premium case opens after a purchase', async ({ page, learner }) => {
  await buySubscription(page, 'Succeed');

  await expect(getOpeningWords(page)).toBeVisible();
  expect(await learner.api.fetchEntitlements()).toMatchObject([{ status: 'active' }]);
});

test('a failed purchase leaves the case locked', async ({ page, learner }) => {
  await buySubscription(page, 'Fail');

  await expect(page.getByText('The purchase did not go through.')).toBeVisible();
  expect(await learner.api.fetchEntitlements()).toEqual([]);
});

test('a pending purchase opens the case once it is approved', async ({ page }) => {
  await buySubscription(page, 'Stay pending');

  await expect(page.getByText('waiting for approval')).toBeVisible();
  await expect(getOpeningWords(page)).toBeVisible({ timeout: 60_000 });
});

test('a payment that missed the server is completed at the next launch', async ({
  page,
  learner,
}) => {
  await page.route('**/entitlements/receipt', (route) => route.abort());
  await buySubscription(page, 'Succeed');
  await expect(page.getByText('Your payment went through.')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/');

  await expect.poll(learner.api.fetchEntitlements).toMatchObject([{ status: 'active' }]);
});

test('a purchase opens the case on the other phone', async ({
  page,
  otherPage,
  learner,
  apiUrl,
}) => {
  await openSignedIn(otherPage, await signInLearner(apiUrl, learner));
  await openPremiumCase(otherPage);

  await buySubscription(page, 'Succeed');

  await expect(getOpeningWords(otherPage)).toBeVisible();
});

test('Restore returns Premium to a new account after a deletion', async ({
  page,
  learner,
  apiUrl,
}) => {
  await buySubscription(page, 'Succeed');
  await getOpeningWords(page).waitFor();
  await learner.api.deleteUser();
  await openSignedIn(page, await signUpLearner(apiUrl));
  await openPremiumCase(page);

  await getRestoreButton(page).click();

  await expect(getOpeningWords(page)).toBeVisible();
});

test('Restore says when the store account has no subscription', async ({ page }) => {
  await getRestoreButton(page).click();

  await expect(page.getByText('no active subscription to restore')).toBeVisible();
});

test('Privacy opens the page that the server publishes', async ({ page, context }) => {
  const openedPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Privacy' }).click();

  await expect((await openedPage).getByRole('heading', { level: 1 })).toHaveText('Privacy policy');
});
