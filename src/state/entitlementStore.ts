import { createStore, type StoreApi } from 'zustand/vanilla';

import { isProActive } from '@core/entitlement/entitlement';
import type { Entitlement, Plan, PlanId } from '@core/entitlement/types';
import { ApiError, ignoreRequestError, isRequestError } from '@core/errors/requestErrors';
import type { AccountContext } from '@data/accountContext';
import { createBillingBackend } from '@data/entitlement/billingBackend';
import { createUserEntry } from '@data/keyValueEntry';
import type { PurchaseOutcome, RestoreOutcome } from '@services/billing';

import { subscribeToResume } from './subscribeToResume';

/** `verificationDelayed`: the store has the purchase, and a later refresh verifies it. */
export type PaywallOutcome =
  PurchaseOutcome | RestoreOutcome | 'verificationDelayed' | 'ownedByAnotherAccount';

interface EntitlementState {
  /** Gates the paid features. Unlike `entitlement.pro`, it applies the 7-day offline limit. */
  isPro: boolean;
  /** The last known value. */
  entitlement: Entitlement | null;
  plans: Plan[];
  plansStatus: 'loading' | 'ready' | 'empty' | 'failed';
  activeOperation: 'purchase' | 'restore' | null;
  /** The action that opened the paywall. It runs when `isPro` becomes true there. */
  deferredAction: (() => void) | null;
  setDeferredAction(action: (() => void) | null): void;
  /** Keeps the last known value when the request fails. */
  refreshEntitlement(): Promise<void>;
  loadPlans(): Promise<void>;
  purchasePlan(planId: PlanId): Promise<PaywallOutcome>;
  restorePurchases(): Promise<PaywallOutcome>;
  openSubscriptionManagement(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

function classifyVerificationError(error: unknown): PaywallOutcome {
  if (!isRequestError(error)) {
    throw error;
  }
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'purchase_owned_by_another_account') {
    return 'ownedByAnotherAccount';
  }
  return code === 'invalid_purchase' ? 'refused' : 'verificationDelayed';
}

/** Resolves with the cached entitlement, and refreshes it in the background. */
export async function loadEntitlementStore(context: AccountContext): Promise<EntitlementStore> {
  const { api, serverClock, services, signal, userId } = context;
  const cacheEntry = createUserEntry<Entitlement>(context, 'entitlement');
  const cachedEntitlement = await cacheEntry.readValue();
  let verificationCount = 0;
  const backend = createBillingBackend(api, (entitlement) => {
    verificationCount += 1;
    applyEntitlement(entitlement);
  });
  const billing = services.billing({ userId, backend, signal });

  function applyEntitlement(entitlement: Entitlement): void {
    if (!signal.aborted) {
      store.setState({ entitlement, isPro: entitlement.pro });
      // A full disk must not fail a purchase.
      cacheEntry.writeValue(entitlement).catch(console.error);
    }
  }

  async function refreshEntitlement(): Promise<void> {
    store.setState(({ entitlement }) => ({
      isPro: isProActive(entitlement, serverClock.getTime()),
    }));
    const initialVerificationCount = verificationCount;
    const entitlement = await billing.getEntitlement().catch(ignoreRequestError);
    // Closing the payment sheet starts a refresh, whose response can predate the purchase.
    if (entitlement && verificationCount === initialVerificationCount) {
      applyEntitlement(entitlement);
    }
  }

  async function runOperation(
    activeOperation: 'purchase' | 'restore',
    operation: () => Promise<PaywallOutcome>,
  ): Promise<PaywallOutcome> {
    if (store.getState().activeOperation !== null) {
      return 'canceled';
    }
    store.setState({ activeOperation });
    try {
      return await operation();
    } catch (error) {
      return classifyVerificationError(error);
    } finally {
      store.setState({ activeOperation: null });
    }
  }

  const store = createStore<EntitlementState>((setState, getState) => ({
    isPro: isProActive(cachedEntitlement, serverClock.getTime()),
    entitlement: cachedEntitlement,
    plans: [],
    plansStatus: 'loading',
    activeOperation: null,
    deferredAction: null,
    setDeferredAction: (deferredAction) => setState({ deferredAction }),
    refreshEntitlement,

    async loadPlans() {
      setState({ plansStatus: 'loading' });
      try {
        const plans = await billing.getPlans();
        setState({ plans, plansStatus: plans.length > 0 ? 'ready' : 'empty' });
      } catch {
        setState({ plans: [], plansStatus: 'failed' });
      }
    },

    purchasePlan: (planId) => runOperation('purchase', () => billing.purchase(planId)),
    restorePurchases: () => runOperation('restore', () => billing.restore()),

    async openSubscriptionManagement() {
      const subscription = getState().entitlement?.subscription;
      if (subscription) {
        await billing.openSubscriptionManagement(subscription.store);
      }
    },
  }));

  subscribeToResume(context, () => void refreshEntitlement());
  void refreshEntitlement();
  return store;
}
