import { sampleItems } from '../shuffle';
import { compareTimestamps } from '../timestamps';
import type { PracticeItem } from './items';
import type { PracticeAnswer } from './run';

function getLastAnswerTimes(answers: readonly PracticeAnswer[]): Map<string, string> {
  const timesByItemId = new Map<string, string>();
  for (const { itemId, answeredAt } of answers) {
    if (answeredAt > (timesByItemId.get(itemId) ?? '')) timesByItemId.set(itemId, answeredAt);
  }
  return timesByItemId;
}

/** Draws up to `count` distinct ids: unseen items in the order of `seed`, then the oldest seen. */
export function drawItemIds(
  items: readonly PracticeItem[],
  answers: readonly PracticeAnswer[],
  count: number,
  seed: string,
): string[] {
  const lastAnswerTimes = getLastAnswerTimes(answers);
  const unseenIds = items.map(({ id }) => id).filter((id) => !lastAnswerTimes.has(id));
  const drawnIds = sampleItems(unseenIds, count, seed);
  if (drawnIds.length === count) return drawnIds;

  const seenIds = items
    .map(({ id }) => ({ id, answeredAt: lastAnswerTimes.get(id) ?? '' }))
    .filter(({ answeredAt }) => answeredAt !== '')
    .sort((first, second) => compareTimestamps(first.answeredAt, second.answeredAt))
    .map(({ id }) => id);
  return [...drawnIds, ...seenIds].slice(0, count);
}

export function countUnseenItems(
  items: readonly PracticeItem[],
  answers: readonly PracticeAnswer[],
): number {
  const seenIds = new Set(answers.map(({ itemId }) => itemId));
  return items.filter(({ id }) => !seenIds.has(id)).length;
}
