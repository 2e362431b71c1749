import { test as base, expect } from '@playwright/test';
import type { BrowserContext, Page } from '@playwright/test';

import { MemoryStorage } from '../../dev/testing/memoryStorage';
import { writeAccount } from '../../src/db/accountRepository';
import { createLocalDatabase } from '../../src/db/localDatabase';
import { apiUrl as fixturesApiUrl } from './environment';
import { signUpLearner } from './learners';
import type { Learner } from './learners';

interface Fixtures {
  apiUrl: string;
  /** A new account on the server. */
  learner: Learner;
  /** A second phone, with its own storage. */
  otherPage: Page;
}

/** Points the preview at `apiUrl`, and returns the list that collects its uncaught errors. */
async function prepareContext(context: BrowserContext, apiUrl: string) {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  await context.addInitScript((url) => {
    if (location.protocol === 'http:') localStorage.setItem('apiUrl', url);
  }, apiUrl);
  return uncaughtErrors;
}

export const test = base.extend<Fixtures>({
  apiUrl: [fixturesApiUrl, { option: true }],
  learner: async ({ apiUrl }, provide) => provide(await signUpLearner(apiUrl)),
  context: async ({ context, apiUrl }, provide) => {
    const uncaughtErrors = await prepareContext(context, apiUrl);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
  otherPage: async ({ browser, apiUrl }, provide) => {
    const context = await browser.newContext();
    const uncaughtErrors = await prepareContext(context, apiUrl);
    await provide(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Opens the app on Home, as a phone on which `learner` has just signed in. */
export async function openSignedIn(page: Page, learner: Learner) {
  const storage = new MemoryStorage();
  await writeAccount(createLocalDatabase(storage), { user: learner.user, pendingChanges: null });
  // Any file of the preview gives access to its origin's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (values) => Object.entries(values).forEach(([key, text]) => localStorage.setItem(key, text)),
    { ...Object.fromEntries(storage.values), token: learner.token },
  );
  await page.goto('/');
}

export { expect };
