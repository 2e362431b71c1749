import type { FlashAnswer, FlashSession, QuizAttempt, QuizResult } from '../../schemas/api';
import type { PracticeAnswer, PracticeRun } from './run';

/** The record kind that stores each mode's runs, and the content kind of its items. */
export const KINDS_BY_MODE = {
  flash: { recordKind: 'flashSessions', contentKind: 'vignettes' },
  quiz: { recordKind: 'quizAttempts', contentKind: 'questions' },
} as const;

// A record is replaced, never mutated, so each version is converted once for all screens.
const runsByRecord = new WeakMap<FlashSession | QuizAttempt, PracticeRun>();

function readAnswer(
  { correct, specialty, answeredAt, itemUpdatedAt }: FlashAnswer | QuizResult,
  itemId: string,
  chosenIndexes: number[],
  durationMs = 0,
): PracticeAnswer {
  return { itemId, chosenIndexes, durationMs, correct, specialty, answeredAt, itemUpdatedAt };
}

function readFlashSession({ vignetteIds, answers, ...sharedFields }: FlashSession): PracticeRun {
  return {
    ...sharedFields,
    mode: 'flash',
    itemIds: vignetteIds,
    answers: answers.map((answer) =>
      readAnswer(
        answer,
        answer.vignetteId,
        answer.chosenIndex === null ? [] : [answer.chosenIndex],
        answer.ms,
      ),
    ),
  };
}

function readQuizAttempt(attempt: QuizAttempt): PracticeRun {
  const { questionIds, answers, results, correctCount, ...sharedFields } = attempt;
  return {
    ...sharedFields,
    mode: 'quiz',
    itemIds: questionIds,
    answers: results.map((result, index) =>
      readAnswer(result, result.questionId, answers[index] ?? []),
    ),
  };
}

export function readRun(record: FlashSession | QuizAttempt): PracticeRun {
  const run =
    runsByRecord.get(record) ??
    ('vignetteIds' in record ? readFlashSession(record) : readQuizAttempt(record));
  runsByRecord.set(record, run);
  return run;
}

export function convertToFlashSession(run: PracticeRun): FlashSession {
  const { mode, itemIds, answers, ...sharedFields } = run;
  return {
    ...sharedFields,
    vignetteIds: itemIds,
    answers: answers.map(({ itemId, chosenIndexes, durationMs, ...verdict }) => ({
      ...verdict,
      vignetteId: itemId,
      chosenIndex: chosenIndexes[0] ?? null,
      ms: durationMs,
    })),
  };
}

export function convertToQuizAttempt(run: PracticeRun): QuizAttempt {
  const { mode, itemIds, answers, ...sharedFields } = run;
  return {
    ...sharedFields,
    questionIds: itemIds,
    answers: answers.map(({ chosenIndexes }) => chosenIndexes),
    results: answers.map(({ itemId, chosenIndexes, durationMs, ...verdict }) => ({
      ...verdict,
      questionId: itemId,
    })),
    correctCount: answers.filter(({ correct }) => correct).length,
  };
}
