import type { QuizResult } from '../../schemas/api';
import { compareTimestamps } from '../timestamps';
import type { ItemBank, PracticeItem } from './items';

export type PracticeMode = 'flash' | 'quiz';

export const FLASH_VIGNETTE_COUNT = 10;
export const FLASH_TIMEOUT_SECONDS = 60;
const FLASH_TIMEOUT_MS = FLASH_TIMEOUT_SECONDS * 1000;
export const QUIZ_QUESTION_COUNTS = [10, 20, 40] as const;

export interface PracticeAnswer extends Omit<QuizResult, 'questionId'> {
  itemId: string;
  /** Authored option indexes. Empty after a timeout. */
  chosenIndexes: number[];
  /** Only a flash session stores it. It is 0 in a run read from a quiz attempt. */
  durationMs: number;
}

/** A flash session or a quiz attempt. `answers[i]` belongs to `itemIds[i]`. */
export interface PracticeRun {
  id: string;
  mode: PracticeMode;
  itemIds: string[];
  answers: PracticeAnswer[];
  startedAt: string;
  finishedAt: string | null;
  updatedAt: string;
}

export interface Submission {
  item: PracticeItem;
  chosenIndexes: readonly number[];
  /** Time since the item appeared. */
  elapsedMs: number;
}

export function createRun(
  fields: Pick<PracticeRun, 'id' | 'mode' | 'itemIds'>,
  now: Date,
): PracticeRun {
  const startedAt = now.toISOString();
  return { ...fields, answers: [], startedAt, finishedAt: null, updatedAt: startedAt };
}

/** Returns the items still to be answered, without those that are withdrawn or locked. */
export function getRemainingItems(run: PracticeRun, { itemsById }: ItemBank): PracticeItem[] {
  if (run.finishedAt !== null) return [];
  return run.itemIds.slice(run.answers.length).flatMap((id) => itemsById.get(id) ?? []);
}

/** Returns the most recently updated run that has a remaining item. */
export function findResumableRun(
  runs: readonly PracticeRun[],
  bank: ItemBank,
): PracticeRun | undefined {
  return runs
    .filter((run) => getRemainingItems(run, bank).length > 0)
    .sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt))[0];
}

/** Ends the run and drops its unanswered items. Returns `run` itself if it is finished. */
export function finishRun(run: PracticeRun, now: Date): PracticeRun {
  if (run.finishedAt !== null) return run;
  const itemIds = run.answers.map(({ itemId }) => itemId);
  return { ...run, itemIds, finishedAt: now.toISOString() };
}

/** `elapsedMs` is negative after the clock was set back, and unbounded after a suspension. */
function clampToFlashTimeout(elapsedMs: number): number {
  return Math.min(Math.max(elapsedMs, 0), FLASH_TIMEOUT_MS);
}

export function getRemainingSeconds(elapsedMs: number): number {
  return Math.ceil((FLASH_TIMEOUT_MS - clampToFlashTimeout(elapsedMs)) / 1000);
}

function gradeSubmission(mode: PracticeMode, submission: Submission, now: Date): PracticeAnswer {
  const { item, elapsedMs } = submission;
  const hasTimedOut = mode === 'flash' && elapsedMs >= FLASH_TIMEOUT_MS;
  const chosenIndexes = hasTimedOut
    ? []
    : [...submission.chosenIndexes].sort((first, second) => first - second);
  return {
    itemId: item.id,
    chosenIndexes,
    correct:
      chosenIndexes.length === item.correctIndexes.length &&
      chosenIndexes.every((index) => item.correctIndexes.includes(index)),
    durationMs: clampToFlashTimeout(elapsedMs),
    specialty: item.specialty,
    answeredAt: now.toISOString(),
    itemUpdatedAt: item.updatedAt,
  };
}

export function findAnswer(run: PracticeRun, itemId: string): PracticeAnswer | undefined {
  return run.answers.find((answer) => answer.itemId === itemId);
}

/**
 * Appends the graded answer, drops the items that `bank` cannot open, and finishes the run if none
 * remains. Returns `run` itself if it is finished or the item is already answered.
 */
export function applySubmission(
  run: PracticeRun,
  submission: Submission,
  bank: ItemBank,
  now: Date,
): PracticeRun {
  if (run.finishedAt !== null || findAnswer(run, submission.item.id)) return run;

  const answers = [...run.answers, gradeSubmission(run.mode, submission, now)];
  const remainingIds = getRemainingItems(run, bank)
    .map(({ id }) => id)
    .filter((id) => id !== submission.item.id);
  if (remainingIds.length === 0) return finishRun({ ...run, answers }, now);
  return { ...run, answers, itemIds: [...answers.map(({ itemId }) => itemId), ...remainingIds] };
}

export function getMeanDurationSeconds(answers: readonly PracticeAnswer[]): number {
  const totalMs = answers.reduce((sum, { durationMs }) => sum + durationMs, 0);
  return answers.length === 0 ? 0 : Math.round(totalMs / answers.length / 1000);
}
