import { waitFor } from '@testing-library/react-native';
import { ErrorCode } from 'expo-iap';

import { ServerUnreachableError } from '@core/errors/requestErrors';
import { FakeDevice } from '@test/fakes/fakeDevice';

import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));
const iap = jest.requireMock('expo-iap');

const PLAN_ID = 'firnline_pro_yearly';
const PURCHASE = {
  store: 'google',
  productId: PLAN_ID,
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
  isAcknowledgedAndroid: false,
};
const ANDROID_PRODUCT = {
  id: PLAN_ID,
  platform: 'android',
  currency: 'EUR',
  subscriptionOffers: [
    {
      displayPrice: 'Free',
      price: 0,
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      displayPrice: '24,99 €',
      price: 24.99,
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};

function createEmitter(addListener: jest.Mock) {
  const listeners = new Set<(event: object) => void>();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event: object) => listeners.forEach((listener) => listener(event));
}

function setUpBilling() {
  Object.values(iap)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  const emitPurchase = createEmitter(iap.purchaseUpdatedListener);
  const emitError = createEmitter(iap.purchaseErrorListener);
  iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
  iap.finishTransaction.mockResolvedValue(undefined);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockImplementation(async () => emitPurchase(PURCHASE));
  const backend = {
    verifyPurchase: jest.fn().mockResolvedValue({ pro: true }),
    fetchEntitlement: jest.fn().mockResolvedValue({ pro: true }),
  };
  const controller = new AbortController();
  const account = { userId: 'user-1', backend, signal: controller.signal };
  const billing = createStoreBilling(new FakeDevice(), account);
  return { billing, backend, controller, emitPurchase, emitError };
}

test('lists the base plan price on Android', async () => {
  const { billing } = setUpBilling();

  expect(await billing.getPlans()).toMatchObject([{ id: PLAN_ID, displayPrice: '24,99 €' }]);
});

test('lists the product price on iOS', async () => {
  const { billing } = setUpBilling();
  const plan = { id: PLAN_ID, displayPrice: '¥3,800', price: 3800, currency: 'JPY' };
  iap.fetchProducts.mockResolvedValue([{ ...plan, platform: 'ios' }]);

  expect(await billing.getPlans()).toMatchObject([plan]);
});

test('attaches the user id to the purchase', async () => {
  const { billing } = setUpBilling();

  await billing.purchase(PLAN_ID);

  expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject({
    apple: { appAccountToken: 'user-1' },
    google: { obfuscatedAccountId: 'user-1' },
  });
});

test('verifies a purchase once when both the call and the listener report it', async () => {
  const { billing, backend, emitPurchase } = setUpBilling();
  iap.requestPurchase.mockImplementation(async () => {
    emitPurchase(PURCHASE);
    return PURCHASE;
  });

  expect(await billing.purchase(PLAN_ID)).toBe('purchased');
  expect(backend.verifyPurchase.mock.calls).toEqual([
    [{ store: 'google', purchaseToken: 'token-1' }],
  ]);
});

test('leaves the transaction unfinished when verification fails', async () => {
  const { billing, backend } = setUpBilling();
  backend.verifyPurchase.mockRejectedValue(new ServerUnreachableError(null));

  await expect(billing.purchase(PLAN_ID)).rejects.toThrow(ServerUnreachableError);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('does not verify a pending purchase', async () => {
  const { billing, backend } = setUpBilling();
  iap.requestPurchase.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

  expect(await billing.purchase(PLAN_ID)).toBe('pending');
  expect(backend.verifyPurchase).not.toHaveBeenCalled();
});

test.each([
  [ErrorCode.UserCancelled, 'canceled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.NetworkError, 'storeUnavailable'],
  [ErrorCode.PurchaseError, 'refused'],
])('maps the store error %s to %s', async (code, expectedOutcome) => {
  const { billing, emitError } = setUpBilling();
  iap.requestPurchase.mockImplementation(async () => emitError({ code }));

  expect(await billing.purchase(PLAN_ID)).toBe(expectedOutcome);
});

test('does not sell a second subscription to one store account', async () => {
  const { billing } = setUpBilling();
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'firnline_pro_monthly' }]);

  expect(await billing.purchase(PLAN_ID)).toBe('purchased');
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test.each([
  ['restored', [PURCHASE]],
  ['nothingToRestore', []],
])('restore reports %s', async (expectedOutcome, purchases) => {
  const { billing } = setUpBilling();
  iap.getAvailablePurchases.mockResolvedValue(purchases);

  expect(await billing.restore()).toBe(expectedOutcome);
});

test('finishes a purchase that is approved later', async () => {
  const { emitPurchase } = setUpBilling();

  emitPurchase(PURCHASE);

  await waitFor(() => expect(iap.finishTransaction).toHaveBeenCalledTimes(1));
});

test('an entitlement check acknowledges an interrupted purchase', async () => {
  const { billing } = setUpBilling();
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  await billing.getEntitlement();

  await waitFor(() => expect(iap.finishTransaction).toHaveBeenCalledTimes(1));
});

test('ignores purchases after sign-out', () => {
  const { backend, controller, emitPurchase } = setUpBilling();

  controller.abort();
  emitPurchase(PURCHASE);

  expect(backend.verifyPurchase).not.toHaveBeenCalled();
});
