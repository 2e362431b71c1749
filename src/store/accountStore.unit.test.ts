import { createAccount } from '../../dev/fakeApi/state';
import { buildCaseAttempt } from '../../dev/testing/caseBuilders';
import { buildSheetNote } from '../../dev/testing/sheetBuilders';
import { createTestDevice, createTestServer, TEST_LOGIN } from '../../dev/testing/testDevice';
import type { TestServer } from '../../dev/testing/testDevice';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startRuntime,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';
import type { TestRuntime } from '../../dev/testing/testRuntime';

setUpFakeTimers();

const note = buildSheetNote({ note: 'Private text' });
const otherLogin = { email: 'other@example.org', password: 'another password' };

it('shows the whole history on a new phone', async () => {
  const server = createTestServer({ records: { attempts: [buildCaseAttempt()] } });
  const phone = await startRuntime(createTestDevice(server.handleRequest));

  await phone.accountActions.signIn(TEST_LOGIN);
  await runBackgroundTasks();

  expect(phone.records.getRecords('attempts')).toEqual([buildCaseAttempt()]);
});

it('starts signed out when the token cannot be read', async () => {
  const phone = await startSyncedPhone(createTestServer());
  phone.device.tokenStorage.readToken = () => Promise.reject(new Error('Could not decrypt.'));

  const restartedPhone = await restartOffline(phone);

  expect(restartedPhone.session).toBeNull();
});

describe('a 401', () => {
  async function expireSessionWithQueuedNote() {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    server.account.tokens.clear();
    phone.records.saveRecord('notes', note);
    await runBackgroundTasks();
    return { server, phone };
  }

  it('signs out with a notice', async () => {
    const { phone } = await expireSessionWithQueuedNote();

    expect(phone.accountStore.getState()).toMatchObject({
      session: null,
      notice: 'sessionExpired',
    });
  });

  it('keeps the queue for the same user', async () => {
    const { server, phone } = await expireSessionWithQueuedNote();

    await phone.accountActions.signIn(TEST_LOGIN);
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ note: 'Private text' }]);
  });

  it('keeps the queue from another user', async () => {
    const { server, phone } = await expireSessionWithQueuedNote();
    const otherAccount = createAccount(server.state, otherLogin);

    await phone.accountActions.signIn(otherLogin);
    await runBackgroundTasks();

    expect(phone.records.getRecords('notes')).toEqual([]);
    expect(otherAccount.rows).toEqual([]);
  });
});

describe('signing out', () => {
  it('leaves only the pending changes on the phone', async () => {
    const server = createTestServer({ records: { attempts: [buildCaseAttempt()] } });
    const phone = await startSyncedPhone(server);
    phone.records.saveRecord('notes', note);

    await phone.accountActions.signOut();
    await runBackgroundTasks();

    expect(await phone.device.storage.getAllKeys()).toEqual([expect.stringContaining(note.id)]);
    expect(phone.device.tokenStorage.token).toBeNull();
  });

  it('is completed at the next start after an interruption', async () => {
    const phone = await startSyncedPhone(createTestServer({ records: { notes: [note] } }));
    const { storage } = phone.device;
    const removeKeys = storage.multiRemove.bind(storage);
    jest
      .spyOn(storage, 'multiRemove')
      .mockImplementationOnce(removeKeys)
      .mockRejectedValueOnce(new Error('The app was killed.'));
    await phone.accountActions.signOut();

    await restartOffline(phone);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('stores no response that arrives afterwards', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.network.interceptor = async (_, forward) => {
      const response = await forward();
      await phone.accountActions.signOut();
      return response;
    };

    phone.device.enterForeground();
    await runBackgroundTasks();

    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });

  it('stops all syncing after two simultaneous sign-ins', async () => {
    const phone = await startRuntime(createTestDevice(createTestServer().handleRequest));
    const { signIn, signOut } = phone.accountActions;
    await Promise.all([signIn(TEST_LOGIN), signIn(TEST_LOGIN)]);

    await signOut();
    await runBackgroundTasks();

    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });

  it('is not undone by a code that was being verified', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    const { requestMagicLink, verifyCode, signOut } = phone.accountActions;
    await requestMagicLink(TEST_LOGIN);

    await Promise.all([verifyCode(server.state.sentCodes[0]!), signOut()]);

    expect(phone.session).toBeNull();
  });

  it('revokes the token', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);

    await phone.accountActions.signOut();
    await runBackgroundTasks();

    expect(server.account.tokens.size).toBe(0);
  });
});

describe('deleting the account', () => {
  it('erases the pending changes too', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.records.saveRecord('notes', note);

    await phone.accountActions.deleteAccount();
    await runBackgroundTasks();

    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });

  it('leads to Sign-in when the token was revoked', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    server.account.tokens.clear();

    await expect(phone.accountActions.deleteAccount()).rejects.toMatchObject({ status: 401 });
    await runBackgroundTasks();

    expect(phone.accountStore.getState().notice).toBe('sessionExpired');
  });

  it('is refused offline, and the learner stays signed in', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.network.setOnline(false);

    await expect(phone.accountActions.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(phone.session).not.toBeNull();
  });
});

it('revokes the token that confirming the address replaces', async () => {
  const server = createTestServer({ user: { emailConfirmed: false } });
  const phone = await startSyncedPhone(server);
  await phone.accountActions.requestMagicLink(TEST_LOGIN);

  await phone.accountActions.verifyCode(server.state.sentCodes[0]!);
  await runBackgroundTasks();

  expect([...server.account.tokens]).toEqual([phone.device.tokenStorage.token]);
});

describe('setting a new password', () => {
  async function setNewPassword({ accountActions }: TestRuntime, server: TestServer) {
    await accountActions.requestPasswordReset(TEST_LOGIN);
    const { email, code } = server.state.sentCodes[0]!;
    await accountActions.confirmPasswordReset({ email, code, password: 'a new password' });
  }

  it('keeps the session', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    const { session } = phone;

    await setNewPassword(phone, server);
    phone.device.enterForeground();
    await runBackgroundTasks();

    expect(phone.session).toBe(session);
  });

  it('keeps the session when the old token is refused before the new one arrives', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    const { session } = phone;
    phone.network.interceptor = async (request, forward) => {
      const response = await forward();
      if (request.url.endsWith('/confirm')) {
        await session.contentListStore.getState().refreshList('cases', 'en');
      }
      return response;
    };

    await setNewPassword(phone, server);
    await runBackgroundTasks();

    expect(phone.session).toBe(session);
  });
});
