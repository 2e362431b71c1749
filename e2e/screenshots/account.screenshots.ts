import type { Page } from '@playwright/test';

import { previewUrl } from '../support/environment';
import { openSignedIn } from '../support/fixtures';
import { takeMail } from '../support/mailbox';
import { test } from './support/fixtures';

/** Opens the preview's counterpart of `ausculta://verify`, a path that its file server lacks. */
async function openMailLink(page: Page, parameters: Record<string, string>) {
  await page.route(`${previewUrl}/verify*`, (route) => route.continue({ url: `${previewUrl}/` }));
  await page.goto(`/verify?${new URLSearchParams(parameters)}`);
}

test('sign-in @tablet', async ({ page, context, app, app: { t }, learner }) => {
  await page.goto('/');
  await app.waitForText(t('account.signIn.newHere'));
  await app.saveFullScreenshot('sign-in');
  await app.fillField(t('account.fields.email'), learner.email);
  await app.fillField(t('account.fields.password'), 'wrong password');
  await app.pressButton(t('account.signIn.submit'));
  await app.waitForText(t('errors.api.invalid_credentials'));
  await app.saveScreenshot('sign-in-error');
  await context.setOffline(true);
  await app.pressButton(t('account.signIn.submit'));
  await app.saveScreenshot('sign-in-offline');
});

test('sign-up', async ({ page, app, app: { t } }) => {
  await page.goto('/');
  await app.pressButton(t('account.signUp.title'));
  await app.saveScreenshot('sign-up');
  await app.pressButton(t('account.signUp.submit'));
  await app.saveFullScreenshot('sign-up-error');
});

test('sign-in with a code', async ({ page, app, app: { t }, learner }) => {
  await takeMail(learner.email);
  await page.goto('/');
  await app.pressRadio(t('account.signIn.linkMethod'));
  await app.fillField(t('account.fields.email'), learner.email);
  await app.saveScreenshot('sign-in-link');
  await app.pressButton(t('account.signIn.sendLink'));
  await app.fillField(t('account.fields.code'), (await takeMail(learner.email)).code);
  await app.saveScreenshot('sign-in-code');
  await app.pressButton(t('account.signIn.submit'));
  await app.waitForText(t('account.passwordRemoved.title'));
  await app.saveScreenshot('password-removed');
});

test('password reset', async ({ page, app, app: { t }, learner }) => {
  await page.goto('/');
  await app.fillField(t('account.fields.email'), learner.email);
  await app.pressButton(t('account.signIn.forgotPassword'));
  await app.saveScreenshot('password-forgotten');
  await app.pressButton(t('account.code.send'));
  await app.waitForText(t('account.fields.code'));
  await app.saveFullScreenshot('password-reset');
  await app.fillField(t('account.fields.code'), 'AAAAA-AAAAA');
  await app.fillField(t('account.fields.newPassword'), 'a longer passphrase');
  await app.pressButton(t('account.reset.submit'));
  await app.waitForText(t('errors.api.invalid_code'));
  await app.saveScreenshot('password-reset-error');
});

test('password change', async ({ page, app, app: { t }, learner }) => {
  await takeMail(learner.email);
  await openSignedIn(page, learner);
  await app.pressButton(t('settings.title'));
  await app.pressRow(t('account.reset.title'));
  await app.pressButton(t('account.code.send'));
  await app.fillField(t('account.fields.code'), (await takeMail(learner.email)).code);
  await app.fillField(t('account.fields.newPassword'), 'a longer passphrase');
  await app.pressButton(t('account.reset.submit'));
  await app.waitForText(t('account.reset.savedTitle'));
  await app.saveScreenshot('password-saved');
});

test('e-mail confirmation', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.pressRow(t('account.verify.confirmTitle'));
  await app.saveScreenshot('email-confirmation');
  await app.pressButton(t('account.code.resend'));
  await app.waitForText(t('account.code.resent'));
  await app.saveScreenshot('email-confirmation-resent');
});

test('mail links', async ({ page, app, app: { t }, learner }) => {
  const { code } = await takeMail(learner.email);
  await openSignedIn(page, learner);
  await openMailLink(page, {});
  await app.waitForText(t('account.link.incompleteTitle'));
  await app.saveScreenshot('mail-link-incomplete');
  await openMailLink(page, { email: 'other@example.org', code });
  await app.waitForText(t('account.link.otherAccountTitle'));
  await app.saveScreenshot('mail-link-other-account');
  await openMailLink(page, { email: learner.email, code });
  await app.waitForText(t('account.verify.confirmedTitle'));
  await app.saveScreenshot('mail-link-confirmed');
});

test('expired session', async ({ page, app, app: { t }, learner }) => {
  await learner.api.revokeToken();
  await openSignedIn(page, learner);
  await app.waitForText(t('account.notices.sessionExpired'));
  await app.saveScreenshot('sign-in-expired');
});
