import type { Plan } from '@core/entitlement/types';
import { SUBSCRIPTION_MANAGEMENT_URLS } from '@lib/billing/managementUrls';
import type { BillingFactory } from '@services/billing';
import type { Services } from '@services/services';

export const SIMULATED_BILLING_OUTCOMES = [
  'success',
  'canceled',
  'refused',
  'pending',
  'noPlans',
] as const;
export type SimulatedBillingOutcome = (typeof SIMULATED_BILLING_OUTCOMES)[number];

const PLANS: Plan[] = [
  { id: 'firnline_pro_yearly', displayPrice: '€24.99', price: 24.99, currency: 'EUR' },
  { id: 'firnline_pro_monthly', displayPrice: '€5.99', price: 5.99, currency: 'EUR' },
];
/** One per device, like a store account. */
const PURCHASE_STORAGE_KEY = 'dev.purchaseToken';

/** A simulated store. Only the verifier of the dev server accepts its purchase tokens. */
export function createBillingStandIn(
  { device, keyValueStore, network }: Pick<Services, 'device' | 'keyValueStore' | 'network'>,
  getOutcome: () => SimulatedBillingOutcome,
): BillingFactory {
  return ({ userId, backend }) => ({
    async getPlans() {
      if (!network.isOnline()) {
        throw new Error('The simulated store is unreachable');
      }
      return getOutcome() === 'noPlans' ? [] : PLANS;
    },

    async purchase(planId) {
      const outcome = getOutcome();
      if (!network.isOnline() || outcome === 'noPlans') {
        return 'storeUnavailable';
      }
      if (outcome !== 'success') {
        return outcome;
      }
      const purchaseToken = `${planId}:${userId}`;
      await keyValueStore.setItem(PURCHASE_STORAGE_KEY, purchaseToken);
      const entitlement = await backend.verifyPurchase({ store: 'apple', purchaseToken });
      return entitlement.pro ? 'purchased' : 'refused';
    },

    async restore() {
      if (!network.isOnline()) {
        return 'storeUnavailable';
      }
      const purchaseToken = await keyValueStore.getItem(PURCHASE_STORAGE_KEY);
      if (purchaseToken === null) {
        return 'nothingToRestore';
      }
      const entitlement = await backend.verifyPurchase({ store: 'apple', purchaseToken });
      return entitlement.pro ? 'restored' : 'nothingToRestore';
    },

    getEntitlement: () => backend.fetchEntitlement(),
    openSubscriptionManagement: (store) => device.openUrl(SUBSCRIPTION_MANAGEMENT_URLS[store]),
  });
}
