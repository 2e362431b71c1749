import { shuffleItems } from '../shuffle';
import { compareTimestamps } from '../timestamps';
import { buildAnswerHistory } from './answerHistory';
import type { PracticeItem } from './items';
import type { PracticeAnswer } from './run';

/** Draws up to `count` distinct ids: unseen items in the order of `seed`, then the oldest seen. */
export function drawItemIds(
  items: readonly PracticeItem[],
  answers: readonly PracticeAnswer[],
  count: number,
  seed: string,
): string[] {
  const history = buildAnswerHistory(answers);
  return shuffleItems(items, seed)
    .map(({ id }) => ({ id, lastAnsweredAt: history.get(id)?.at(-1)?.answeredAt ?? '' }))
    .sort((first, second) => compareTimestamps(first.lastAnsweredAt, second.lastAnsweredAt))
    .slice(0, count)
    .map(({ id }) => id);
}

export function countUnseenItems(
  items: readonly PracticeItem[],
  answers: readonly PracticeAnswer[],
): number {
  const seenIds = new Set(answers.map(({ itemId }) => itemId));
  return items.filter(({ id }) => !seenIds.has(id)).length;
}
