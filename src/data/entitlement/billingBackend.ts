import type { Entitlement } from '@core/entitlement/types';
import { unwrapResponse, type ApiClient } from '@data/api/client';
import type { BillingBackend } from '@services/billing';

/** `onVerified` also reports purchases that the store delivers outside the paywall. */
export function createBillingBackend(
  api: ApiClient,
  onVerified: (entitlement: Entitlement) => void,
): BillingBackend {
  return {
    async verifyPurchase(purchase) {
      const entitlement = await unwrapResponse(api.POST('/me/purchases', { body: purchase }));
      onVerified(entitlement);
      return entitlement;
    },
    fetchEntitlement: () => unwrapResponse(api.GET('/me/entitlement')),
  };
}
