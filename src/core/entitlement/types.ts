/** The subscription product ids of both stores, in display order. */
export const PLAN_IDS = ['firnline_pro_yearly', 'firnline_pro_monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export type StoreId = 'apple' | 'google';

export interface Plan {
  id: PlanId;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** The same price in major units of `currency`. */
  price: number | null;
  /** ISO 4217. */
  currency: string;
}

export interface Entitlement {
  userId: string;
  pro: boolean;
  expiresAt: number | null;
  /** Server time of the check. */
  checkedAt: number;
  subscription: { store: StoreId; planId: PlanId; willRenew: boolean } | null;
}
