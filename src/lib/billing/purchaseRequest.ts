import {
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import type { StorePlan } from './storePlans';

/** Shows the payment sheet. expo-iap reports through the call, its listeners, or both. */
export async function requestStorePurchase(
  { id: sku, offerToken }: StorePlan,
  userId: string,
): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      function handlePurchase(purchase: Purchase): void {
        if (purchase.productId === sku) {
          resolve(purchase);
        }
      }

      listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: userId },
          google: {
            skus: [sku],
            obfuscatedAccountId: userId,
            subscriptionOffers: offerToken === null ? [] : [{ sku, offerToken }],
          },
        },
      }).then((result) => [result ?? []].flat().forEach(resolve), reject);
    });
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}
