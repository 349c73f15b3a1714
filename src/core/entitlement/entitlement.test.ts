import { MS_PER_DAY } from '@core/time/constants';

import { getMonthlyEquivalentPrice, isProActive } from './entitlement';
import type { Entitlement } from './types';

function buildEntitlement({ willRenew }: { willRenew: boolean }): Entitlement {
  return {
    userId: 'user-1',
    pro: true,
    checkedAt: 0,
    expiresAt: 2 * MS_PER_DAY,
    subscription: { store: 'apple', planId: 'firnline_pro_yearly', willRenew },
  };
}

test('a renewing subscription stays active past its cached expiry', () => {
  expect(isProActive(buildEntitlement({ willRenew: true }), 3 * MS_PER_DAY)).toBe(true);
});

test('a canceled subscription ends at its expiry', () => {
  const entitlement = buildEntitlement({ willRenew: false });

  expect(isProActive(entitlement, 2 * MS_PER_DAY - 1)).toBe(true);
  expect(isProActive(entitlement, 2 * MS_PER_DAY)).toBe(false);
});

test('is inactive when the clock is set more than 7 days before the check', () => {
  expect(isProActive(buildEntitlement({ willRenew: true }), -8 * MS_PER_DAY)).toBe(false);
});

test.each([
  ['firnline_pro_yearly', 2],
  ['firnline_pro_monthly', null],
] as const)('the monthly equivalent of %s at 24 is %s', (id, expectedPrice) => {
  const plan = { id, price: 24, displayPrice: '€24.00', currency: 'EUR' };

  expect(getMonthlyEquivalentPrice(plan)).toBe(expectedPrice);
});
