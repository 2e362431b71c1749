import {
  buildAnswer,
  buildAnswers,
  buildItemIds,
  buildPracticeItem,
} from '../../../dev/testing/practiceBuilders';
import { countUnseenItems, drawItemIds } from './draw';

function buildItems(count) {
  return buildItemIds(count).map((id) => buildPracticeItem({ id }));
}

it('draws only unseen items while there are enough', () => {
  expect(drawItemIds(buildItems(5), buildAnswers(3), 2, 'seed').sort()).toEqual([
    'item-4',
    'item-5',
  ]);
});

it('completes the draw with the items whose latest answer is the oldest', () => {
  const answers = [
    buildAnswer({ itemId: 'item-1', answeredAt: '2027-01-08T09:00:00.000Z' }),
    buildAnswer({ itemId: 'item-1', answeredAt: '2027-01-01T09:00:00.000Z' }),
    buildAnswer({ itemId: 'item-2', answeredAt: '2027-01-05T09:00:00.000Z' }),
  ];

  expect(drawItemIds(buildItems(3), answers, 2, 'seed')).toEqual(['item-3', 'item-2']);
});

it('repeats nothing when there are fewer items than requested', () => {
  expect(drawItemIds(buildItems(3), [], 10, 'seed').sort()).toEqual(buildItemIds(3));
});

it('draws in another order with another seed', () => {
  const items = buildItems(20);

  expect(drawItemIds(items, [], 10, 'first')).not.toEqual(drawItemIds(items, [], 10, 'second'));
});

it('counts the items that have no answer', () => {
  expect(countUnseenItems(buildItems(5), [buildAnswer(), buildAnswer()])).toBe(4);
});
