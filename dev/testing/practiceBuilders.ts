import { convertToPracticeItem } from '../../src/domain/practice/items';
import type { PracticeAnswer, PracticeRun } from '../../src/domain/practice/run';
import { convertToFlashSession, convertToQuizAttempt } from '../../src/domain/practice/runRecords';
import type { CaseAttempt, Question, Vignette } from '../../src/schemas/api';
import { buildCaseAttempt } from './caseBuilders';

const ITEM_UPDATED_AT = '2027-01-01T09:00:00.000Z';

/** Noon on 9 January 2027, in the time zone of the test run. */
export const PRACTICE_TIME = new Date('2027-01-09T12:00');

const sharedItemFields = {
  specialty: 'neurology',
  premium: false,
  locked: false,
  relatedSheetId: null,
  sourceCitation: 'Headache guideline, 2021',
  reviewedAt: null,
  updatedAt: ITEM_UPDATED_AT,
} as const;

export function buildVignette(overrides: Partial<Vignette> = {}): Vignette {
  return {
    ...sharedItemFields,
    id: 'item-1',
    text: 'A headache peaks within seconds.',
    choices: ['Migraine', 'Haemorrhage', 'Sinusitis', 'Glaucoma'],
    correctIndex: 1,
    mustNotMiss: true,
    explanation: 'A thunderclap headache is a bleed.',
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    ...sharedItemFields,
    id: 'item-1',
    stem: 'Which are red flags?',
    options: ['Fever', 'Yawning', 'Seizure', 'Hunger'],
    correctIndexes: [0, 2],
    multi: true,
    explanation: 'Both suggest a secondary headache.',
    ...overrides,
  };
}

export function buildPracticeItem(overrides: Partial<Question> = {}) {
  return convertToPracticeItem(buildQuestion(overrides));
}

/** Returns "item-1" to "item-`count`". */
export function buildItemIds(count: number) {
  return Array.from({ length: count }, (_, index) => `item-${index + 1}`);
}

export function buildVignettes(count: number, overrides: Partial<Vignette> = {}) {
  return buildItemIds(count).map((id) =>
    buildVignette({ id, text: `Text of ${id}`, ...overrides }),
  );
}

export function buildQuestions(count: number, overrides: Partial<Question> = {}) {
  return buildItemIds(count).map((id) =>
    buildQuestion({ id, stem: `Stem of ${id}`, ...overrides }),
  );
}

/** A wrong answer, to the default vignette as to the default question. */
export function buildAnswer(overrides: Partial<PracticeAnswer> = {}): PracticeAnswer {
  return {
    itemId: 'item-1',
    chosenIndexes: [3],
    correct: false,
    durationMs: 0,
    specialty: 'neurology',
    answeredAt: PRACTICE_TIME.toISOString(),
    itemUpdatedAt: ITEM_UPDATED_AT,
    ...overrides,
  };
}

export function buildAnswers(count: number, overrides: Partial<PracticeAnswer> = {}) {
  return buildItemIds(count).map((itemId) => buildAnswer({ itemId, ...overrides }));
}

/** The run is unfinished if `itemIds` has more entries than `answers`. */
export function buildRun(overrides: Partial<PracticeRun> = {}): PracticeRun {
  const { answers = [], itemIds = answers.map(({ itemId }) => itemId) } = overrides;
  const updatedAt = answers.at(-1)?.answeredAt ?? PRACTICE_TIME.toISOString();
  return {
    id: 'run-1',
    mode: 'quiz',
    itemIds,
    answers,
    startedAt: updatedAt,
    finishedAt: answers.length < itemIds.length ? null : updatedAt,
    updatedAt,
    ...overrides,
  };
}

export function buildFlashSession(overrides: Partial<PracticeRun>) {
  return convertToFlashSession(buildRun(overrides));
}

export function buildQuizAttempt(overrides: Partial<PracticeRun>) {
  return convertToQuizAttempt(buildRun(overrides));
}

export function buildCompletedAttempt(overrides: Partial<CaseAttempt> = {}) {
  return buildCaseAttempt({
    status: 'completed',
    scoreByStep: { history: 20, exam: 15, investigation: 20, diagnosis: 30, management: 20 },
    totalScore: 100,
    completedAt: PRACTICE_TIME.toISOString(),
    ...overrides,
  });
}

/** Converts a time such as "2027-01-08T23:55", in the time zone of the test run, to UTC. */
export function convertLocalTime(localTime: string) {
  return new Date(localTime).toISOString();
}
