import { setImmediate as flushPromises } from 'node:timers/promises';

import { MS_PER_DAY } from '@core/time/constants';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { addBillingRoutes } from '@test/server/billingRoutes';
import { InMemoryServer } from '@test/server/inMemoryServer';

import { loadEntitlementStore } from './entitlementStore';

const PLAN_ID = 'firnline_pro_yearly';

async function setUpPhone({ isSubscribed = false } = {}) {
  const server = new InMemoryServer();
  const subscriptions = addBillingRoutes(server);
  const user = server.addUser();
  const services = createTestServices(server);
  const { billing } = services;
  if (isSubscribed) {
    subscriptions.grantPro(user.id);
  }

  async function launchApp({ id, token } = user) {
    const context = await createTestAccountContext(services, { userId: id, token });
    const store = await loadEntitlementStore(context);
    await flushPromises();
    return store;
  }

  const { getState } = await launchApp();
  return { server, subscriptions, user, services, billing, launchApp, getState };
}

test('fetches the entitlement at launch', async () => {
  const { getState } = await setUpPhone({ isSubscribed: true });

  expect(getState().isPro).toBe(true);
});

test('detects a lapse when the app enters the foreground', async () => {
  const { getState, services, subscriptions, user } = await setUpPhone({ isSubscribed: true });
  services.device.setInForeground(false);
  subscriptions.revokePro(user.id);

  services.device.setInForeground(true);
  await flushPromises();

  expect(getState().isPro).toBe(false);
});

test.each([
  [7 * MS_PER_DAY, true],
  [7 * MS_PER_DAY + 1, false],
])('after %d ms offline, isPro is %s at a cold start', async (durationMs, expectedIsPro) => {
  const { launchApp, services } = await setUpPhone({ isSubscribed: true });
  services.network.setOnline(false);
  services.clock.advanceTime(durationMs);

  expect((await launchApp()).getState().isPro).toBe(expectedIsPro);
});

test('a running app applies the 7-day limit at a failed refresh', async () => {
  const { getState, services } = await setUpPhone({ isSubscribed: true });
  services.network.setOnline(false);
  services.clock.advanceTime(8 * MS_PER_DAY);

  await getState().refreshEntitlement();

  expect(getState().isPro).toBe(false);
});

test('a server error keeps the last known entitlement', async () => {
  const { getState, server } = await setUpPhone({ isSubscribed: true });
  server.failures.add({ status: 503, code: 'service_unavailable' });

  await getState().refreshEntitlement();

  expect(getState().isPro).toBe(true);
});

test('another user does not inherit the cached entitlement', async () => {
  const { launchApp, server, services } = await setUpPhone({ isSubscribed: true });
  services.network.setOnline(false);

  expect((await launchApp(server.addUser())).getState().isPro).toBe(false);
});

test.each([
  ['ready', 'success', true],
  ['empty', 'noPlans', true],
  ['failed', 'success', false],
] as const)('reports the plans as %s', async (expectedStatus, outcome, isOnline) => {
  const { billing, getState, services } = await setUpPhone();
  billing.setOutcome(outcome);
  services.network.setOnline(isOnline);

  await getState().loadPlans();

  expect(getState().plansStatus).toBe(expectedStatus);
});

test('pro is active when a purchase resolves, so the paid action can continue', async () => {
  const { getState } = await setUpPhone();

  expect(await getState().purchasePlan(PLAN_ID)).toBe('purchased');
  expect(getState().isPro).toBe(true);
});

test.each(['canceled', 'refused', 'pending'] as const)(
  'a %s purchase grants nothing',
  async (outcome) => {
    const { billing, getState } = await setUpPhone();
    billing.setOutcome(outcome);

    expect(await getState().purchasePlan(PLAN_ID)).toBe(outcome);
    expect(getState()).toMatchObject({ isPro: false, activeOperation: null });
  },
);

test('concurrent calls start one purchase', async () => {
  const { getState, server } = await setUpPhone();

  await Promise.all([getState().purchasePlan(PLAN_ID), getState().purchasePlan(PLAN_ID)]);

  expect(server.requestLines.filter((line) => line === 'POST /me/purchases')).toHaveLength(1);
});

test.each([
  ['unreachable', 'verificationDelayed'],
  [{ status: 503, code: 'store_unavailable' }, 'verificationDelayed'],
  [{ status: 422, code: 'invalid_purchase' }, 'refused'],
] as const)('maps the verification failure %j to %s', async (failure, expectedOutcome) => {
  const { getState, server } = await setUpPhone();
  server.failures.add(failure);

  expect(await getState().purchasePlan(PLAN_ID)).toBe(expectedOutcome);
});

test('a late refresh response does not overwrite a purchase', async () => {
  const { getState, server } = await setUpPhone();
  const heldReply = server.failures.holdNextReply(/entitlement/);
  const refresh = getState().refreshEntitlement();
  const releaseReply = await heldReply;
  await getState().purchasePlan(PLAN_ID);

  releaseReply();
  await refresh;

  expect(getState().isPro).toBe(true);
});

test('restores a purchase whose verification failed', async () => {
  const { getState, server } = await setUpPhone();
  server.failures.add('unreachable', { count: 1 });
  await getState().purchasePlan(PLAN_ID);

  expect(await getState().restorePurchases()).toBe('restored');
  expect(getState().isPro).toBe(true);
});

test('reports nothing to restore without a purchase', async () => {
  const { getState } = await setUpPhone();

  expect(await getState().restorePurchases()).toBe('nothingToRestore');
});

test('does not restore the purchase of another account', async () => {
  const { getState, launchApp, server } = await setUpPhone();
  await getState().purchasePlan(PLAN_ID);
  const otherStore = await launchApp(server.addUser());

  expect(await otherStore.getState().restorePurchases()).toBe('ownedByAnotherAccount');
});

test('opens the management page of the store that bills the subscription', async () => {
  const { getState, services } = await setUpPhone({ isSubscribed: true });

  await getState().openSubscriptionManagement();

  expect(services.device.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});
