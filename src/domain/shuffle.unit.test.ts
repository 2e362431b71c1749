import { array, assert, integer, property, string } from 'fast-check';

import { shuffleItems } from './shuffle';

it('keeps every item', () => {
  const keepsItems = property(array(integer()), string(), (items, seed) => {
    expect(shuffleItems(items, seed).sort()).toEqual([...items].sort());
  });

  assert(keepsItems, { seed: 1 });
});

it('gives the same order for the same seed', () => {
  const items = [1, 2, 3, 4, 5, 6, 7, 8];

  expect(shuffleItems(items, 'seed')).toEqual(shuffleItems(items, 'seed'));
});

it('gives each order of four items about equally often over similar seeds', () => {
  const countByOrder = new Map();

  for (let index = 0; index < 24_000; index += 1) {
    const order = shuffleItems([0, 1, 2, 3], `attempt-${index}`).join();
    countByOrder.set(order, (countByOrder.get(order) ?? 0) + 1);
  }

  expect(countByOrder.size).toBe(24);
  expect(Math.min(...countByOrder.values())).toBeGreaterThan(880);
  expect(Math.max(...countByOrder.values())).toBeLessThan(1120);
});
