import { getYearlySavingRatio } from './subscriptions';
import type { BillingPeriod } from './subscriptions';

function buildProduct(period: BillingPeriod, price: number) {
  return { id: period, period, price, displayPrice: String(price) };
}

test.each([
  [49.99, 6.99, 0.4],
  [96, 10, 0.2],
  [96.5, 10, 0.19],
  [130, 10, 0],
])('%d a year against %d a month saves %d', (yearlyPrice, monthlyPrice, expected) => {
  const products = [buildProduct('yearly', yearlyPrice), buildProduct('monthly', monthlyPrice)];

  expect(getYearlySavingRatio(products)).toBe(expected);
});

test('a yearly plan that is sold alone saves nothing', () => {
  expect(getYearlySavingRatio([buildProduct('yearly', 50)])).toBe(0);
});
