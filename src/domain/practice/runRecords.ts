import type { FlashSession, QuizAttempt } from '../../schemas/api';
import type { PracticeRun } from './run';

/** The record kind that stores each mode's runs, and the content kind of its items. */
export const KINDS_BY_MODE = {
  flash: { recordKind: 'flashSessions', contentKind: 'vignettes' },
  quiz: { recordKind: 'quizAttempts', contentKind: 'questions' },
} as const;

function readFlashSession({ vignetteIds, answers, ...sharedFields }: FlashSession): PracticeRun {
  return {
    ...sharedFields,
    mode: 'flash',
    itemIds: vignetteIds,
    answers: answers.map(({ vignetteId, chosenIndex, ms, ...verdict }) => ({
      ...verdict,
      itemId: vignetteId,
      chosenIndexes: chosenIndex === null ? [] : [chosenIndex],
      durationMs: ms,
    })),
  };
}

function readQuizAttempt(attempt: QuizAttempt): PracticeRun {
  const { questionIds, answers, results, correctCount, ...sharedFields } = attempt;
  return {
    ...sharedFields,
    mode: 'quiz',
    itemIds: questionIds,
    answers: results.map(({ questionId, ...verdict }, index) => ({
      ...verdict,
      itemId: questionId,
      chosenIndexes: answers[index] ?? [],
      durationMs: 0,
    })),
  };
}

export function readRun(record: FlashSession | QuizAttempt): PracticeRun {
  return 'vignetteIds' in record ? readFlashSession(record) : readQuizAttempt(record);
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
