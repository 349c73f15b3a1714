import { ErrorCode } from 'expo-iap';

import type { PurchaseOutcome } from '@services/billing';

const UNAVAILABLE_ERROR_CODES = [
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.ItemUnavailable,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SkuNotFound,
];

export function hasErrorCode(error: unknown, codes: readonly ErrorCode[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some((code) => code === error.code)
  );
}

export function classifyStoreError(error: unknown): PurchaseOutcome {
  if (hasErrorCode(error, [ErrorCode.UserCancelled])) {
    return 'canceled';
  }
  if (hasErrorCode(error, [ErrorCode.DeferredPayment, ErrorCode.Pending])) {
    return 'pending';
  }
  return hasErrorCode(error, UNAVAILABLE_ERROR_CODES) ? 'storeUnavailable' : 'refused';
}
