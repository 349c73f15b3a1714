import type { Entitlement, Plan, PlanId, StoreId } from '@core/entitlement/types';

interface StorePurchase {
  store: StoreId;
  purchaseToken: string;
}

/** Our server. Both methods throw `ApiError` or `ServerUnreachableError`. */
export interface BillingBackend {
  verifyPurchase(purchase: StorePurchase): Promise<Entitlement>;
  fetchEntitlement(): Promise<Entitlement>;
}

export type PurchaseOutcome = 'purchased' | 'canceled' | 'refused' | 'pending' | 'storeUnavailable';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'canceled' | 'storeUnavailable';

/** Errors of the backend propagate to the caller. */
export interface BillingService {
  /** Rejects when the store is unreachable. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(store: StoreId): Promise<void>;
}

export interface BillingAccount {
  userId: string;
  backend: BillingBackend;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}

export type BillingFactory = (account: BillingAccount) => BillingService;
