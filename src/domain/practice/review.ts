import type { ItemBank } from './items';
import type { ReviewSchedule } from './reviewSchedule';
import { FLASH_VIGNETTE_COUNT } from './run';
import type { PracticeMode, PracticeRun } from './run';

const MAX_REVIEW_ITEM_COUNTS: Record<PracticeMode, number> = {
  flash: FLASH_VIGNETTE_COUNT,
  quiz: 20,
};

/** Returns the ids of the unlocked items that are due on `dayIndex`, the longest overdue first. */
export function findDueItemIds(
  schedule: ReviewSchedule,
  { itemsById }: ItemBank,
  dayIndex: number,
): string[] {
  const dueItems: { id: string; dueDayIndex: number }[] = [];
  for (const { itemId: id, dueDayIndex } of schedule.items) {
    if (dueDayIndex !== null && dueDayIndex <= dayIndex && itemsById.has(id)) {
      dueItems.push({ id, dueDayIndex });
    }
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
