import { fetchProducts, type ProductOrSubscription } from 'expo-iap';

import { PLAN_IDS, type Plan, type PlanId } from '@core/entitlement/types';

export interface StorePlan extends Plan {
  /** Google Play requires it for a purchase. Null on iOS. */
  offerToken: string | null;
}

function createStorePlan(id: PlanId, product: ProductOrSubscription): StorePlan | null {
  const { currency } = product;
  if (product.platform === 'ios') {
    const { displayPrice, price = null } = product;
    return { id, currency, displayPrice, price, offerToken: null };
  }
  // The base plan has one pricing phase. A trial or an introductory offer has more.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    return null;
  }
  const { displayPrice, price, offerTokenAndroid } = basePlan;
  return { id, currency, displayPrice, price, offerToken: offerTokenAndroid };
}

/** Omits plans that the store does not sell to this user. */
export async function fetchStorePlans(): Promise<StorePlan[]> {
  const products: ProductOrSubscription[] =
    (await fetchProducts({ skus: [...PLAN_IDS], type: 'subs' })) ?? [];
  return PLAN_IDS.flatMap((planId) => {
    const product = products.find(({ id }) => id === planId);
    return (product && createStorePlan(planId, product)) ?? [];
  });
}
