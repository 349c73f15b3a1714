import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import type { PlanId } from '@core/entitlement/types';
import { isRequestError } from '@core/errors/requestErrors';
import type { BillingAccount, BillingService, PurchaseOutcome } from '@services/billing';
import type { DeviceService } from '@services/device';

import { SUBSCRIPTION_MANAGEMENT_URLS } from './managementUrls';
import { requestStorePurchase } from './purchaseRequest';
import { classifyStoreError, hasErrorCode } from './storeErrors';
import { fetchStorePlans, type StorePlan } from './storePlans';

async function getPlans(): Promise<StorePlan[]> {
  await initConnection();
  return fetchStorePlans();
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

export function createStoreBilling(
  device: DeviceService,
  { userId, backend, signal }: BillingAccount,
): BillingService {
  let isPurchasing = false;

  /** A purchase is finished only after verification, so the store redelivers it after a failure. */
  async function submitPurchases(purchases: Purchase[]): Promise<{ isPro: boolean }> {
    let isPro = false;
    for (const purchase of purchases) {
      if (purchase.purchaseState === 'purchased' && purchase.purchaseToken) {
        const entitlement = await backend.verifyPurchase({
          store: purchase.store === 'apple' ? 'apple' : 'google',
          purchaseToken: purchase.purchaseToken,
        });
        isPro = entitlement.pro;
        await finishTransaction({ purchase, isConsumable: false }).catch(console.warn);
      }
    }
    return { isPro };
  }

  /** Google Play does not replay purchases, and refunds an unacknowledged one after 3 days. */
  async function submitMissedPurchases(isPro: boolean): Promise<void> {
    await initConnection();
    const purchases = await getAvailablePurchases();
    await submitPurchases(isPro ? purchases.filter(isUnacknowledged) : purchases);
  }

  async function requestOrFindPurchases(plan: StorePlan): Promise<Purchase[]> {
    // Google Play would bill a second plan beside the one that the store account already has.
    const ownedPurchases = await getAvailablePurchases();
    if (ownedPurchases.length > 0) {
      return ownedPurchases;
    }
    try {
      return [await requestStorePurchase(plan, userId)];
    } catch (error) {
      if (hasErrorCode(error, [ErrorCode.AlreadyOwned])) {
        return getAvailablePurchases();
      }
      throw error;
    }
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    const plan = (await getPlans()).find(({ id }) => id === planId);
    if (!plan) {
      return 'storeUnavailable';
    }
    const purchases = await requestOrFindPurchases(plan);
    if ((await submitPurchases(purchases)).isPro) {
      return 'purchased';
    }
    return purchases.some(({ purchaseState }) => purchaseState === 'pending')
      ? 'pending'
      : 'refused';
  }

  // Receives renewals, approved pending purchases and unfinished iOS transactions.
  const listener = purchaseUpdatedListener((purchase) => {
    if (!isPurchasing) {
      submitPurchases([purchase]).catch(console.warn);
    }
  });
  signal.addEventListener('abort', () => listener.remove());

  return {
    getPlans,

    async purchase(planId) {
      isPurchasing = true;
      try {
        return await purchasePlan(planId);
      } catch (error) {
        if (isRequestError(error)) {
          throw error;
        }
        return classifyStoreError(error);
      } finally {
        isPurchasing = false;
      }
    },

    async restore() {
      try {
        await initConnection();
        await restorePurchases();
        const { isPro } = await submitPurchases(await getAvailablePurchases());
        return isPro ? 'restored' : 'nothingToRestore';
      } catch (error) {
        if (isRequestError(error)) {
          throw error;
        }
        return classifyStoreError(error) === 'canceled' ? 'canceled' : 'storeUnavailable';
      }
    },

    async getEntitlement() {
      const entitlement = await backend.fetchEntitlement();
      // Not awaited: a slow or absent store must not delay the entitlement.
      submitMissedPurchases(entitlement.pro).catch(console.warn);
      return entitlement;
    },

    openSubscriptionManagement: (store) => device.openUrl(SUBSCRIPTION_MANAGEMENT_URLS[store]),
  };
}
