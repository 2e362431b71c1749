import { FSRSAlgorithm, FSRSVersion, Rating, type FSRSState } from 'ts-fsrs';

import { getLocalDayIndex } from '../timestamps';
import { groupAnswers, sortAnswers } from './answerHistory';
import type { PracticeAnswer, PracticeRun } from './run';

interface ItemSchedule {
  itemId: string;
  answerCount: number;
  /** Null if no answer is wrong. */
  dueDayIndex: number | null;
}

/** The due day of every answered item of one mode, with the inputs that it was derived from. */
export interface ReviewSchedule {
  algorithmVersion: string;
  timeZone: string;
  runKeys: readonly string[];
  items: readonly ItemSchedule[];
}

/** Raise the number when `computeDueDayIndex` changes, so that stored schedules are discarded. */
const ALGORITHM_VERSION = `1/${FSRSVersion}`;

// Without fuzz, every phone derives the same schedule from the same answers.
const algorithm = new FSRSAlgorithm({ enable_fuzz: false });

/** Replays the answers to one item, from earliest to latest. Null if none of them is wrong. */
function computeDueDayIndex(itemAnswers: readonly PracticeAnswer[]): number | null {
  if (itemAnswers.every(({ correct }) => correct)) return null;

  let memoryState: FSRSState | null = null;
  let lastDayIndex = 0;
  for (const { answeredAt, correct } of sortAnswers(itemAnswers)) {
    // A change of UTC offset can move the local date back, and FSRS rejects negative elapsed days.
    const dayIndex = Math.max(getLocalDayIndex(new Date(answeredAt)), lastDayIndex);
    const elapsedDays: number = memoryState ? dayIndex - lastDayIndex : 0;
    const rating = correct ? Rating.Good : Rating.Again;
    memoryState = algorithm.next_state(memoryState, elapsedDays, rating);
    lastDayIndex = dayIndex;
  }
  return memoryState && lastDayIndex + algorithm.next_interval(memoryState.stability, 0);
}

/** Identifies the answers of a run. They are only appended, here or on another phone. */
function getRunKey({ id, answers }: PracticeRun): string {
  return `${id}/${answers.length}/${answers.at(-1)?.answeredAt}`;
}

function applyRuns(previous: ReviewSchedule, runs: readonly PracticeRun[]): ReviewSchedule {
  const runKeys = runs.map(getRunKey);
  const previousRunKeys = new Set(previous.runKeys);
  const changedRuns = runs.filter((run) => !previousRunKeys.has(getRunKey(run)));
  if (changedRuns.length === 0 && runs.length === previousRunKeys.size) return previous;

  const changedItemIds = new Set(
    changedRuns.flatMap((run) => run.answers).map(({ itemId }) => itemId),
  );
  const previousItemsById = new Map(previous.items.map((item) => [item.itemId, item]));
  const answers = runs.flatMap((run) => run.answers);
  const items = [...groupAnswers(answers, 'itemId')].map(([itemId, itemAnswers]) => {
    const previousItem = previousItemsById.get(itemId);
    const answerCount = itemAnswers.length;
    // An item outside the changed runs has gained no answer, so an equal count means none is lost.
    return !changedItemIds.has(itemId) && previousItem?.answerCount === answerCount
      ? previousItem
      : { itemId, answerCount, dueDayIndex: computeDueDayIndex(itemAnswers) };
  });
  return { ...previous, runKeys, items };
}

/**
 * Returns the schedule of `runs`, replaying only the items whose answers differ from those of
 * `previous`. Returns `previous` itself if it is up to date. `timeZone` is the phone's.
 */
export function updateReviewSchedule(
  previous: ReviewSchedule | undefined,
  runs: readonly PracticeRun[],
  timeZone: string,
): ReviewSchedule {
  if (previous?.algorithmVersion === ALGORITHM_VERSION && previous.timeZone === timeZone) {
    return applyRuns(previous, runs);
  }
  return applyRuns({ algorithmVersion: ALGORITHM_VERSION, timeZone, runKeys: [], items: [] }, runs);
}
