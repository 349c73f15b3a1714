import type { StoreId } from '@core/entitlement/types';

/** Each opens the store app on its own platform, and the store's website on the other. */
export const SUBSCRIPTION_MANAGEMENT_URLS: Record<StoreId, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};
