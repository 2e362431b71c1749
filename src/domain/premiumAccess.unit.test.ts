import { buildSheet } from '../../dev/testing/sheetBuilders';
import type { Entitlement } from '../schemas/api';
import { hasPremiumAccess, lockPremiumItems } from './premiumAccess';

const now = new Date('2027-03-10T12:00:00Z');

it.each([
  ['active without an expiry', 'active', null, true],
  ['active until tomorrow', 'active', '2027-03-11T12:00:00Z', true],
  ['cached as active, six days past its expiry', 'active', '2027-03-04T12:00:00Z', true],
  ['cached as active, eight days past its expiry', 'active', '2027-03-02T12:00:00Z', false],
  ['expired on the server yesterday', 'expired', '2027-03-09T12:00:00Z', false],
  ['revoked', 'revoked', null, false],
])('decides access for an entitlement that is %s', (_, status, expiresAt, expected) => {
  expect(hasPremiumAccess([{ status, expiresAt } as Entitlement], now)).toBe(expected);
});

it('locks only the premium items', () => {
  const items = lockPremiumItems([buildSheet({ premium: true }), buildSheet({ premium: false })]);

  expect(items).toMatchObject([{ locked: true }, { locked: false }]);
});
