import { createAccount } from '../../dev/fakeApi/state';
import { buildCaseAttempt } from '../../dev/testing/caseBuilders';
import { buildSheetNote } from '../../dev/testing/sheetBuilders';
import { createTestDevice, createTestServer, TEST_LOGIN } from '../../dev/testing/testDevice';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startRuntime,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';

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

  it('is refused offline, and the learner stays signed in', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.network.setOnline(false);

    await expect(phone.accountActions.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(phone.session).not.toBeNull();
  });
});

it('stays signed in after setting a new password', async () => {
  const server = createTestServer();
  const phone = await startSyncedPhone(server);
  const { session } = phone;
  await phone.accountActions.requestPasswordReset(TEST_LOGIN);

  await phone.accountActions.confirmPasswordReset({
    ...server.state.sentCodes[0]!,
    password: 'a new password',
  });
  phone.device.enterForeground();
  await runBackgroundTasks();

  expect(phone.session).toBe(session);
});
