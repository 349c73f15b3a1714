import { MS_PER_DAY } from '@core/time/constants';

import type { Entitlement, Plan } from './types';

const MAX_ENTITLEMENT_AGE_MS = 7 * MS_PER_DAY;
const MONTHS_PER_YEAR = 12;

/** Whether the last known `entitlement` unlocks the paid features at `time`. */
export function isProActive(entitlement: Entitlement | null, time: number): boolean {
  if (!entitlement?.pro) {
    return false;
  }
  const { checkedAt, expiresAt, subscription } = entitlement;
  const hasEnded = subscription?.willRenew === false && expiresAt !== null && time >= expiresAt;
  // The absolute value bounds the effect of a device clock that is set back.
  return !hasEnded && Math.abs(time - checkedAt) <= MAX_ENTITLEMENT_AGE_MS;
}

/** The price per month of the yearly plan; null for the monthly plan. */
export function getMonthlyEquivalentPrice({ id, price }: Plan): number | null {
  return id === 'firnline_pro_yearly' && price !== null ? price / MONTHS_PER_YEAR : null;
}
