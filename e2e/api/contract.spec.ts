import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { test as base, expect } from '@playwright/test';

import logins from '../../dev/accounts.json';
import { createFakeApi } from '../../dev/fakeApi/fakeApi';
import { createSeededState } from '../../dev/fakeApi/seededState';
import { createFakeReceipt } from '../../dev/fakeBilling/fakeReceipt';
import { buildCaseAttempt } from '../../dev/testing/caseBuilders';
import { playCase } from '../../dev/testing/playCase';
import type { SheetNoteRequest } from '../../src/schemas/api';
import { libraryApiUrl } from '../support/environment';
import {
  createApi,
  createLogin,
  fetchItems,
  signInLearner,
  signUpLearner,
} from '../support/learners';
import type { Learner } from '../support/learners';
import { takeMail } from '../support/mailbox';

interface Server {
  url: string;
  takeCode: (email: string) => Promise<string>;
}

const test = base.extend<{ serverName: string; server: Server; learner: Learner }>({
  serverName: ['Django', { option: true }],
  server: async ({ serverName }, provide) => {
    if (serverName === 'Django') {
      await provide({
        url: libraryApiUrl,
        takeCode: async (email) => (await takeMail(email)).code,
      });
      return;
    }
    const state = createSeededState();
    const listener = serve({
      fetch: createFakeApi(state).fetch,
      hostname: '127.0.0.1',
      port: 0,
      overrideGlobalObjects: false,
    });
    await once(listener, 'listening');
    await provide({
      url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
      takeCode: async () => state.sentCodes.at(-1)!.code,
    });
    listener.close();
  },
  learner: async ({ server }, provide) => provide(await signUpLearner(server.url)),
});

const EARLIER = '2027-03-01T08:00:00.000Z';
const LATER = '2027-03-01T09:00:00.000Z';
const SHEET_ID = '00000000-0000-4000-8000-0000000000b1';
const attempt = buildCaseAttempt({ updatedAt: EARLIER });

function putNote({ api }: Learner, request: Partial<SheetNoteRequest>) {
  const defaults = { bookmarked: false, note: '', baseNote: '', updatedAt: EARLIER };
  return api.putRecord('notes', SHEET_ID, { ...defaults, ...request });
}

function defineAccountTests() {
  test('signs in whatever the case of the address', async ({ server, learner }) => {
    const login = { email: ` ${learner.email.toUpperCase()}`, password: learner.password };

    expect(await createApi(server.url).signIn(login)).toEqual({
      token: expect.any(String),
      user: learner.user,
      passwordRemoved: false,
    });
  });

  test('refuses a wrong password', async ({ server, learner }) => {
    const signIn = createApi(server.url).signIn({ email: learner.email, password: 'wrong' });

    await expect(signIn).rejects.toMatchObject({ status: 400, code: 'invalid_credentials' });
  });

  test('refuses a second sign-up with one address', async ({ server, learner }) => {
    const signUp = createApi(server.url).signUp({
      email: learner.email,
      password: learner.password,
    });

    await expect(signUp).rejects.toMatchObject({ fields: { email: ['email_taken'] } });
  });

  test('refuses a short password', async ({ server }) => {
    const signUp = createApi(server.url).signUp({ ...createLogin(), password: 'x7!q' });

    await expect(signUp).rejects.toMatchObject({ fields: { password: ['password_too_short'] } });
  });

  test('accepts a mailed code once', async ({ server }) => {
    const api = createApi(server.url);
    const { email } = createLogin();
    await api.requestMagicLink({ email });
    const request = { email, code: (await server.takeCode(email)).toLowerCase() };

    const { user } = await api.verifyCode(request);

    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false });
    await expect(api.verifyCode(request)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('refuses a revoked token', async ({ learner }) => {
    await learner.api.revokeToken();

    await expect(learner.api.fetchUser()).rejects.toMatchObject({ status: 401 });
  });
}

function defineContentTests() {
  const metadataKeys = ['id', 'locked', 'premium', 'specialty', 'updatedAt'];

  for (const [kind, expectedKeys] of [
    ['vignettes', metadataKeys],
    ['questions', metadataKeys],
    ['sheets', [...metadataKeys, 'title']],
  ] as const) {
    test(`lists locked ${kind} as metadata`, async ({ learner }) => {
      const lockedItem = (await fetchItems(learner, kind)).find(({ locked }) => locked)!;

      expect(new Set(Object.keys(lockedItem))).toEqual(new Set(expectedKeys));
    });
  }

  test('gives only the summary of a locked case', async ({ learner }) => {
    const summary = (await fetchItems(learner, 'cases')).find(({ locked }) => locked)!;

    expect(await learner.api.fetchCase({ caseId: summary.id, language: 'en' })).toEqual(summary);
  });

  test('gives a premium case to a subscriber, in the requested language', async ({ server }) => {
    const subscriber = await signInLearner(server.url, logins.premium);
    const summary = (await fetchItems(subscriber, 'cases')).find(({ premium }) => premium)!;

    const clinicalCase = await subscriber.api.fetchCase({ caseId: summary.id, language: 'fr' });

    expect(clinicalCase).toMatchObject({ locked: false, language: 'fr', startNodeId: 'history' });
  });

  test('answers 404 for an unknown case', async ({ learner }) => {
    const fetchCase = learner.api.fetchCase({ caseId: crypto.randomUUID(), language: 'en' });

    await expect(fetchCase).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  test('answers 304 for an unchanged page', async ({ learner }) => {
    const cachedPages = await learner.api.fetchPages('sheets', 'en');

    const pages = await learner.api.fetchPages('sheets', 'en', cachedPages);

    expect(pages[0]).toBe(cachedPages[0]);
  });
}

function defineRecordTests() {
  test('returns an attempt as it was sent', async ({ learner: { api } }) => {
    const completedAttempt = playCase().attempt;

    expect(await api.putRecord('attempts', attempt.id, completedAttempt)).toEqual(completedAttempt);
  });

  test('keeps the later of two copies', async ({ learner: { api } }) => {
    const laterCopy = { ...attempt, currentNodeId: 'exam', updatedAt: LATER };
    await api.putRecord('attempts', attempt.id, laterCopy);

    expect(await api.putRecord('attempts', attempt.id, attempt)).toEqual(laterCopy);
  });

  test('keeps a completed attempt over a later open copy', async ({ learner: { api } }) => {
    await api.putRecord('attempts', attempt.id, { ...playCase().attempt, updatedAt: EARLIER });

    const stored = await api.putRecord('attempts', attempt.id, { ...attempt, updatedAt: LATER });

    expect(stored).toMatchObject({ status: 'completed' });
  });

  test('abandons the older of two open attempts on a case', async ({ learner: { api } }) => {
    const id = crypto.randomUUID();
    await api.putRecord('attempts', attempt.id, attempt);

    await api.putRecord('attempts', id, { ...attempt, id, updatedAt: LATER });

    const { attempts } = await api.fetchChanges(null);
    expect(attempts).toContainEqual({ ...attempt, status: 'abandoned' });
  });

  test('keeps a deleted attempt deleted', async ({ learner: { api } }) => {
    await api.deleteRecord('attempts', attempt.id);

    const putRecord = api.putRecord('attempts', attempt.id, attempt);

    await expect(putRecord).rejects.toMatchObject({ status: 410, code: 'record_deleted' });
  });

  test('lists only the changes after the cursor', async ({ learner }) => {
    await putNote(learner, { note: 'Before the cursor' });
    const { cursor } = await learner.api.fetchChanges(null);

    await learner.api.deleteRecord('attempts', attempt.id);

    expect(await learner.api.fetchChanges(cursor)).toMatchObject({
      notes: [],
      deletions: [{ kind: 'attempts', id: attempt.id }],
    });
  });

  test('keeps the text of a note when only its bookmark changes', async ({ learner }) => {
    await putNote(learner, { note: 'Ward' });

    const stored = await putNote(learner, { bookmarked: true, updatedAt: LATER });

    expect(stored).toMatchObject({ note: 'Ward', bookmarked: true });
  });

  test('keeps the older text of a note that two phones changed', async ({ learner }) => {
    await putNote(learner, { note: 'Ward' });

    const stored = await putNote(learner, { note: 'Train', updatedAt: LATER });

    expect(stored).toMatchObject({ note: 'Train', conflictingNote: 'Ward' });
  });
}

function defineBillingTests() {
  const createReceipt = () => createFakeReceipt('premium_monthly', crypto.randomUUID());
  const postReceipt = ({ api }: Learner, receipt: string) =>
    api.client.post('/entitlements/receipt', { store: 'google', receipt });

  test('records one entitlement for a receipt sent twice', async ({ learner }) => {
    const receipt = createReceipt();
    await postReceipt(learner, receipt);

    const { data } = await postReceipt(learner, receipt);

    expect(data.results).toEqual([
      {
        productId: 'premium_monthly',
        status: 'active',
        source: 'store',
        store: 'google',
        expiresAt: expect.any(String),
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('moves a purchase to the account that presents it', async ({ server, learner }) => {
    const receipt = createReceipt();
    await postReceipt(learner, receipt);

    await postReceipt(await signUpLearner(server.url), receipt);

    expect(await learner.api.fetchEntitlements()).toEqual([]);
  });

  test('refuses an unknown receipt', async ({ learner }) => {
    const expected = { status: 400, code: 'invalid_receipt' };

    await expect(postReceipt(learner, 'unknown')).rejects.toMatchObject(expected);
  });
}

for (const serverName of ['Django', 'The in-memory stand-in']) {
  test.describe(serverName, () => {
    test.use({ serverName });
    defineAccountTests();
    defineContentTests();
    defineRecordTests();
    defineBillingTests();
  });
}
