import { buildCaseAttempt } from '../../dev/testing/caseBuilders';
import { MemoryStorage } from '../../dev/testing/memoryStorage';
import { buildSheetNote } from '../../dev/testing/sheetBuilders';
import { TestNetwork } from '../../dev/testing/testNetwork';
import { createLocalDatabase } from '../../src/db/localDatabase';
import { openRecordRepository } from '../../src/db/recordRepository';
import type { RecordRepository } from '../../src/db/recordRepository';
import { isTransientError } from '../../src/domain/apiError';
import { getFinishTime } from '../../src/domain/sync/recordEntry';
import type { LearnerRecord, RecordByKind } from '../../src/domain/sync/recordEntry';
import { queueChange, queueDeletion } from '../../src/domain/sync/transitions';
import type { RecordKind } from '../../src/schemas/api';
import { createHttpClient } from '../../src/services/api/httpClient';
import { createRecordApi } from '../../src/services/api/recordApi';
import { getPendingEntries, syncRecords } from '../../src/services/sync/recordSync';
import { apiUrl } from '../support/environment';
import type { Learner } from '../support/learners';

export const EXERCISE_KINDS = ['attempts', 'flashSessions', 'quizAttempts'] as const;
export const FAULTS = [
  'none',
  'lostRequest',
  'lostResponse',
  'serverError',
  'editInFlight',
] as const;

type ExerciseKind = (typeof EXERCISE_KINDS)[number];
type Fault = (typeof FAULTS)[number];

const getItemId = (itemIndex: number) => `00000000-0000-4000-8000-00000000000${itemIndex}`;

/** The app's real storage and sync code, with a network and a clock that the test controls. */
export class SimulatedPhone {
  declare repository: RecordRepository;
  completions: { id: string; time: string }[] = [];
  deletedIds: string[] = [];
  deletedFinishTimes: (string | null)[] = [];
  writtenNotes: string[] = [];
  /** The texts that were on screen when the learner wrote another. */
  replacedNotes: string[] = [];
  private learner: Learner;
  private storage = new MemoryStorage();
  private network = new TestNetwork(fetch);
  private clockMs: number;

  constructor(learner: Learner, phoneIndex: number) {
    this.learner = learner;
    // One phone's times are even and the other's odd, so a finish time identifies one completion.
    this.clockMs = Date.parse('2027-03-01T08:00:00Z') + phoneIndex;
  }

  async startApp() {
    await this.repository?.flushWrites();
    this.repository = await openRecordRepository(
      createLocalDatabase(this.storage),
      this.learner.user.id,
    );
  }

  shiftClock(offsetMs: number) {
    this.clockMs += offsetMs;
  }

  advanceExercise(kind: ExerciseKind, itemIndex: number) {
    const exercise = this.getOpenExercise(kind, itemIndex);
    const question = { at: this.readClock(), nodeId: 'history', optionIds: [], freeText: 'Où ?' };
    this.saveRecord(
      kind,
      'actions' in exercise ? { ...exercise, actions: [...exercise.actions, question] } : exercise,
    );
  }

  finishExercise(kind: ExerciseKind, itemIndex: number) {
    const exercise = this.getOpenExercise(kind, itemIndex);
    const time = this.readClock();
    this.completions.push({ id: exercise.id, time });
    this.saveRecord(
      kind,
      'status' in exercise
        ? { ...exercise, status: 'completed', totalScore: 50, completedAt: time }
        : { ...exercise, finishedAt: time },
    );
  }

  deleteExercise(kind: ExerciseKind) {
    const [exercise] = this.repository.getRecords(kind);
    if (!exercise) return;
    this.deletedIds.push(exercise.id);
    this.deletedFinishTimes.push(getFinishTime(exercise));
    this.repository.setEntries([queueDeletion(kind, exercise.id)]);
  }

  writeNote(itemIndex: number) {
    const note = this.getNote(itemIndex);
    const text = `Written at ${this.readClock()}`;
    this.replacedNotes.push(note.note);
    this.writtenNotes.push(text);
    this.saveRecord('notes', { ...note, note: text });
  }

  toggleBookmark(itemIndex: number) {
    const note = this.getNote(itemIndex);
    this.saveRecord('notes', { ...note, bookmarked: !note.bookmarked });
  }

  /** Runs one sync, in which the nth request meets the nth fault. */
  async syncWithFaults(faults: readonly Fault[]) {
    const remainingFaults = [...faults];
    this.network.interceptor = async (_, forward) => {
      const fault = remainingFaults.shift();
      if (fault === 'lostRequest') throw new Error('Lost request.');
      if (fault === 'serverError') return new Response(null, { status: 503 });
      if (fault === 'editInFlight') {
        this.advanceExercise('attempts', 0);
        this.writeNote(0);
      }
      const response = await forward();
      if (fault === 'lostResponse') throw new Error('Lost response.');
      return response;
    };
    const client = createHttpClient(
      { apiUrl, httpAdapter: this.network.httpAdapter },
      { getToken: () => this.learner.token },
    );
    try {
      const { repository } = this;
      await syncRecords({
        api: createRecordApi(client),
        repository,
        createId: () => crypto.randomUUID(),
      });
    } catch (error) {
      if (faults.length === 0 || !isTransientError(error)) throw error;
    }
  }

  async syncUntilIdle() {
    do await this.syncWithFaults([]);
    while (getPendingEntries(this.repository).length > 0);
  }

  listFinishTimes() {
    return EXERCISE_KINDS.flatMap((kind) => this.repository.getRecords(kind).map(getFinishTime));
  }

  private readClock() {
    this.clockMs += 2;
    return new Date(this.clockMs).toISOString();
  }

  private saveRecord(kind: RecordKind, record: LearnerRecord) {
    const previous = this.repository.getEntry(kind, record.id);
    this.repository.setEntries([queueChange(kind, record, previous, new Date(this.readClock()))]);
  }

  private getNote(itemIndex: number) {
    const id = getItemId(itemIndex);
    return this.repository.getRecord('notes', id) ?? buildSheetNote({ id, note: '' });
  }

  private getOpenExercise(kind: ExerciseKind, itemIndex: number): RecordByKind[ExerciseKind] {
    const caseId = getItemId(itemIndex);
    const openExercise = this.repository
      .getRecords(kind)
      .find((record) =>
        'status' in record
          ? record.status === 'in_progress' && record.caseId === caseId
          : record.finishedAt === null,
      );
    if (openExercise) return openExercise;

    const startedAt = this.readClock();
    const common = { id: crypto.randomUUID(), startedAt, updatedAt: startedAt };
    const session = { ...common, answers: [], finishedAt: null };
    return {
      attempts: buildCaseAttempt({ ...common, caseId }),
      flashSessions: { ...session, vignetteIds: [caseId] },
      quizAttempts: { ...session, questionIds: [caseId], results: [], correctCount: 0 },
    }[kind];
  }
}
