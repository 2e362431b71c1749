import { storeRow } from '../../dev/fakeApi/state';
import { buildCaseAttempt, buildCaseDetail } from '../../dev/testing/caseBuilders';
import { buildSheetNote } from '../../dev/testing/sheetBuilders';
import { createTestServer } from '../../dev/testing/testDevice';
import type { Interceptor } from '../../dev/testing/testNetwork';
import {
  restartOffline,
  runBackgroundTasks,
  setUpFakeTimers,
  startRuntime,
  startSyncedPhone,
} from '../../dev/testing/testRuntime';
import type { TestRuntime } from '../../dev/testing/testRuntime';

setUpFakeTimers();

const attempt = buildCaseAttempt();
const note = buildSheetNote({ note: 'First text' });

function buildCompletedAttempt(totalScore: number) {
  const completedAt = new Date(totalScore).toISOString();
  return buildCaseAttempt({ status: 'completed', totalScore, completedAt });
}

function interceptNextRequest(phone: TestRuntime, interceptor: Interceptor) {
  phone.network.interceptor = (request, forward) => {
    phone.network.interceptor = undefined;
    return interceptor(request, forward);
  };
}

const loseResponse: Interceptor = async (_, forward) => {
  await forward();
  throw new Error('Lost response.');
};

describe('the queue', () => {
  it('keeps an offline change across a restart', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.records.saveRecord('attempts', attempt);

    const restartedPhone = await restartOffline(phone);

    expect(restartedPhone.records.getRecords('attempts')).toMatchObject([{ id: attempt.id }]);
    expect(restartedPhone.recordState.pendingCount).toBe(1);
  });

  it('sends an offline change on reconnect', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.network.setOnline(false);
    phone.records.saveRecord('attempts', attempt);
    await jest.advanceTimersByTimeAsync(600_000);

    phone.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.getRecords('attempts')).toHaveLength(1);
  });

  it('sends a burst of actions as one request', async () => {
    const phone = await startSyncedPhone(createTestServer());

    for (const currentNodeId of ['history', 'exam', 'investigation']) {
      phone.records.saveRecord('attempts', { ...attempt, currentNodeId });
    }
    await runBackgroundTasks();

    expect(phone.network.requestLog.filter((line) => line.startsWith('PUT'))).toHaveLength(1);
  });

  it.each<[string, Interceptor]>([
    ['is lost', () => Promise.reject(new Error('Lost request.'))],
    ['loses its response', loseResponse],
    ['meets a 500', async () => new Response(null, { status: 500 })],
    ['meets a 502 page', async () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
    ['is throttled', async () => new Response(null, { status: 429 })],
  ])('stores one record when a request %s', async (_, interceptor) => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    interceptNextRequest(phone, interceptor);

    phone.records.saveRecord('attempts', buildCompletedAttempt(70));
    await runBackgroundTasks();

    expect(server.getRecords('attempts')).toHaveLength(1);
    expect(phone.recordState).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  it('also sends a change made while the record was in flight', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    interceptNextRequest(phone, (_, forward) => {
      phone.records.saveRecord('attempts', { ...attempt, currentNodeId: 'exam' });
      return forward();
    });

    phone.records.saveRecord('attempts', attempt);
    await runBackgroundTasks();

    expect(server.getRecords('attempts')).toMatchObject([{ currentNodeId: 'exam' }]);
  });

  it('marks a refused record and sends the others', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    interceptNextRequest(phone, async () => new Response(null, { status: 400 }));

    phone.records.saveRecord('notes', note);
    phone.records.saveRecord('attempts', attempt);
    await runBackgroundTasks();

    expect(phone.recordState).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
    expect(server.getRecords('attempts')).toHaveLength(1);
  });

  it('sends a refused record again on request', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    interceptNextRequest(phone, async () => new Response(null, { status: 400 }));
    phone.records.saveRecord('notes', note);
    await runBackgroundTasks();

    phone.recordState.retryRejected();
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toHaveLength(1);
  });

  it('removes from text the characters that the server would refuse', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);

    phone.records.saveRecord('notes', { ...note, note: 'Cœur\0 🫀\uD83E' });
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ note: 'Cœur 🫀' }]);
  });

  it('resends its records after the server was restored from a backup', async () => {
    const server = createTestServer({ records: { attempts: [attempt], notes: [note] } });
    const phone = await startSyncedPhone(server);
    server.account.rows = [];

    phone.device.enterForeground();
    await runBackgroundTasks();

    expect(server.getRecords('attempts')).toEqual([attempt]);
    expect(server.getRecords('notes')).toEqual([note]);
  });
});

describe('a record that always meets a 500', () => {
  async function startPhoneWithFailingNote() {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.network.interceptor = async (request, forward) =>
      request.url.includes('/notes/') ? new Response(null, { status: 500 }) : forward();
    phone.records.saveRecord('notes', note);
    return { server, phone };
  }

  it('blocks no other record', async () => {
    const { server, phone } = await startPhoneWithFailingNote();

    phone.records.saveRecord('attempts', attempt);
    await runBackgroundTasks();

    expect(server.getRecords('attempts')).toHaveLength(1);
  });

  it('does not block the pull', async () => {
    const { server, phone } = await startPhoneWithFailingNote();

    storeRow(server.account, { kind: 'attempts', id: attempt.id, record: attempt });
    await runBackgroundTasks();

    expect(phone.records.getRecords('attempts')).toEqual([attempt]);
  });
});

describe('two phones', () => {
  async function startTwoPhones() {
    const server = createTestServer({ records: { attempts: [attempt], notes: [note] } });
    return {
      server,
      first: await startSyncedPhone(server),
      second: await startSyncedPhone(server),
    };
  }

  it('pulls on a live update', async () => {
    const { first, second } = await startTwoPhones();
    first.records.deleteRecord('attempts', attempt.id);
    await runBackgroundTasks();

    second.network.sendLiveUpdate('records');
    await runBackgroundTasks();

    expect(second.records.getRecords('attempts')).toEqual([]);
  });

  it('keeps an attempt completed when an older copy is changed later', async () => {
    const { first, second } = await startTwoPhones();
    first.records.saveRecord('attempts', buildCompletedAttempt(70));
    await runBackgroundTasks();

    second.records.saveRecord('attempts', { ...attempt, currentNodeId: 'exam' });
    await runBackgroundTasks();

    expect(second.records.getRecords('attempts')).toMatchObject([{ status: 'completed' }]);
  });

  it('keeps both results of an attempt that each completed differently', async () => {
    const { server, first, second } = await startTwoPhones();

    first.records.saveRecord('attempts', buildCompletedAttempt(70));
    second.records.saveRecord('attempts', buildCompletedAttempt(40));
    await runBackgroundTasks();

    const scores = server.getRecords('attempts').map(({ totalScore }) => totalScore);
    expect(scores.sort()).toEqual([40, 70]);
  });

  it('drops a change to an attempt that the other deleted', async () => {
    const { first, second } = await startTwoPhones();
    first.records.deleteRecord('attempts', attempt.id);
    await runBackgroundTasks();

    second.records.saveRecord('attempts', attempt);
    await runBackgroundTasks();

    expect(second.records.getRecords('attempts')).toEqual([]);
  });

  it('keeps the text of a note when the other only changes its bookmark', async () => {
    const { first, second } = await startTwoPhones();
    first.records.saveRecord('notes', { ...note, note: 'New text' });
    await runBackgroundTasks();

    second.records.saveRecord('notes', { ...note, bookmarked: true });
    await runBackgroundTasks();

    expect(second.records.getRecords('notes')).toMatchObject([
      { note: 'New text', bookmarked: true },
    ]);
  });

  it('keeps both texts of a note that each changed', async () => {
    const { first, second } = await startTwoPhones();
    first.records.saveRecord('notes', { ...note, note: 'From the ward' });
    await runBackgroundTasks();

    second.records.saveRecord('notes', { ...note, note: 'From the train' });
    await runBackgroundTasks();

    expect(second.records.getRecords('notes')).toMatchObject([
      { note: 'From the train', conflictingNote: 'From the ward' },
    ]);
  });
});

describe('notes', () => {
  it('lets an edit win after the clock was set back', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.records.saveRecord('notes', note);
    await runBackgroundTasks();
    jest.setSystemTime(Date.now() - 3_600_000);

    phone.records.saveRecord('notes', { ...note, note: 'Second text', bookmarked: true });
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ note: 'Second text', bookmarked: true }]);
  });

  it.each([
    ['a deletion', ''],
    ['an edit', 'Second text'],
  ])('applies %s made after a lost response, with no conflict', async (_, text) => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.network.interceptor = loseResponse;
    phone.records.saveRecord('notes', note);
    await runBackgroundTasks();
    const restartedPhone = await restartOffline(phone);

    restartedPhone.records.saveRecord('notes', { ...note, note: text });
    restartedPhone.network.interceptor = undefined;
    restartedPhone.network.setOnline(true);
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ note: text, conflictingNote: null }]);
  });

  it('sends an edit of a refused text', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.network.interceptor = async (request, forward) => {
      const isRefused = (await request.clone().text()).includes(note.note);
      return isRefused ? new Response(null, { status: 400 }) : forward();
    };
    phone.records.saveRecord('notes', note);
    await runBackgroundTasks();

    phone.records.saveRecord('notes', { ...note, note: 'Second text' });
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ note: 'Second text' }]);
  });

  it('dismisses a conflict on the server', async () => {
    const server = createTestServer({
      records: { notes: [{ ...note, conflictingNote: 'Other' }] },
    });
    const phone = await startSyncedPhone(server);

    phone.records.saveRecord('notes', { ...note, conflictingNote: null });
    await runBackgroundTasks();

    expect(server.getRecords('notes')).toMatchObject([{ conflictingNote: null }]);
  });
});

describe('storage', () => {
  it('evicts content to save a record when it is full', async () => {
    const clinicalCase = buildCaseDetail();
    const phone = await startSyncedPhone(createTestServer({ library: { cases: [clinicalCase] } }));
    await phone.session.caseDetailStore
      .getState()
      .openCase({ caseId: clinicalCase.id, language: 'en' });
    phone.device.storage.capacity = phone.device.storage.getSize();

    phone.records.saveRecord('attempts', attempt);
    const restartedPhone = await restartOffline(phone);

    expect(restartedPhone.records.getRecords('attempts')).toHaveLength(1);
  });

  it('reports a record that it cannot write, and still sends it', async () => {
    const server = createTestServer();
    const phone = await startSyncedPhone(server);
    phone.device.storage.capacity = 0;

    phone.records.saveRecord('attempts', attempt);
    await runBackgroundTasks();

    expect(phone.recordState.hasStorageFailure).toBe(true);
    expect(server.getRecords('attempts')).toHaveLength(1);
  });

  function corruptAttempt({ device }: TestRuntime) {
    const { values } = device.storage;
    const key = [...values.keys()].find((candidate) => candidate.endsWith(attempt.id))!;
    values.set(key, '{"value":');
  }

  it('pulls a corrupt record again', async () => {
    const phone = await startSyncedPhone(createTestServer({ records: { attempts: [attempt] } }));
    await phone.closeRuntime();
    corruptAttempt(phone);

    const restartedPhone = await startRuntime(phone.device);
    await runBackgroundTasks();

    expect(restartedPhone.records.getRecords('attempts')).toEqual([attempt]);
  });

  it('recovers from a corrupt record that the server never received', async () => {
    const phone = await startSyncedPhone(createTestServer());
    phone.records.saveRecord('attempts', attempt);
    await phone.closeRuntime();
    corruptAttempt(phone);
    const recoveredPhone = await startRuntime(phone.device);
    await runBackgroundTasks();

    const restartedPhone = await restartOffline(recoveredPhone);

    expect(restartedPhone.recordState.hasHistory).toBe(true);
  });
});
