import { FSRSAlgorithm, Rating, type FSRSState } from 'ts-fsrs';

import { getLocalDayIndex } from '../timestamps';
import { buildAnswerHistory } from './answerHistory';
import type { ItemBank } from './items';
import { FLASH_VIGNETTE_COUNT } from './run';
import type { PracticeAnswer, PracticeMode, PracticeRun } from './run';

const MAX_REVIEW_ITEM_COUNTS: Record<PracticeMode, number> = {
  flash: FLASH_VIGNETTE_COUNT,
  quiz: 20,
};

// Without fuzz, every phone derives the same schedule from the same answers.
const algorithm = new FSRSAlgorithm({ enable_fuzz: false });

// Keyed by an item's latest answer, so that a new record replays only the items that it holds.
const scheduleCache = new WeakMap<
  PracticeAnswer,
  { itemAnswers: readonly PracticeAnswer[]; dueDayIndex: number | null }
>();

/** Replays the answers to one item, from earliest to latest. Null if none of them is wrong. */
function computeDueDayIndex(itemAnswers: readonly PracticeAnswer[]): number | null {
  if (itemAnswers.every(({ correct }) => correct)) return null;

  let memoryState: FSRSState | null = null;
  let lastDayIndex = 0;
  for (const { answeredAt, correct } of itemAnswers) {
    // A change of UTC offset can move the local date back, and FSRS rejects negative elapsed days.
    const dayIndex = Math.max(getLocalDayIndex(new Date(answeredAt)), lastDayIndex);
    const elapsedDays: number = memoryState ? dayIndex - lastDayIndex : 0;
    const rating = correct ? Rating.Good : Rating.Again;
    memoryState = algorithm.next_state(memoryState, elapsedDays, rating);
    lastDayIndex = dayIndex;
  }
  return memoryState && lastDayIndex + algorithm.next_interval(memoryState.stability, 0);
}

function getDueDayIndex(itemAnswers: readonly PracticeAnswer[]): number | null {
  const latestAnswer = itemAnswers.at(-1);
  if (!latestAnswer) return null;

  const cached = scheduleCache.get(latestAnswer);
  if (
    cached?.itemAnswers.length === itemAnswers.length &&
    cached.itemAnswers.every((answer, index) => answer === itemAnswers[index])
  ) {
    return cached.dueDayIndex;
  }
  const dueDayIndex = computeDueDayIndex(itemAnswers);
  scheduleCache.set(latestAnswer, { itemAnswers, dueDayIndex });
  return dueDayIndex;
}

/** Returns the ids of the open items that are due on `dayIndex`, the longest overdue first. */
export function findDueItemIds(
  answers: readonly PracticeAnswer[],
  { itemsById }: ItemBank,
  dayIndex: number,
): string[] {
  const dueItems: { id: string; dueDayIndex: number }[] = [];
  for (const [id, itemAnswers] of buildAnswerHistory(answers)) {
    const dueDayIndex = itemsById.has(id) ? getDueDayIndex(itemAnswers) : null;
    if (dueDayIndex !== null && dueDayIndex <= dayIndex) dueItems.push({ id, dueDayIndex });
  }
  return dueItems
    .sort((first, second) => first.dueDayIndex - second.dueDayIndex)
    .map(({ id }) => id);
}

/** Picks the next review run: vignettes before questions. Null if nothing is due. */
export function planReviewRun(
  dueIdsByMode: Record<PracticeMode, readonly string[]>,
): Pick<PracticeRun, 'mode' | 'itemIds'> | null {
  const mode = dueIdsByMode.flash.length > 0 ? 'flash' : 'quiz';
  const itemIds = dueIdsByMode[mode].slice(0, MAX_REVIEW_ITEM_COUNTS[mode]);
  return itemIds.length > 0 ? { mode, itemIds } : null;
}
