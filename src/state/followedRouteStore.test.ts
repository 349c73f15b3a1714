import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { buildPlannedRoute } from '@test/factories/plannedRoutes';

const ROUTE = buildPlannedRoute();

beforeEach(() => jest.useFakeTimers());

async function followSavedRoute(phone = createTestPhone()) {
  const { account } = await launchSignedIn(phone);
  const id = await account.plannedRoutesStore.getState().saveRoute(ROUTE);
  await account.followedRouteStore.getState().setFollowedRoute({ ...ROUTE, id });
  return { ...account, id };
}

test('a saved route is still followed after a lapse of Pro and a restart', async () => {
  const phone = createTestPhone();
  phone.billingData.grantPro(phone.user.id);
  const { id } = await followSavedRoute(phone);
  phone.billingData.revokePro(phone.user.id);

  const { account } = await launchSignedIn(phone);
  await account.entitlementStore.getState().refreshEntitlement();

  expect(account.followedRouteStore.getState().route).toMatchObject({ id, steps: ROUTE.steps });
});

test('an unsaved route is still followed after a restart', async () => {
  const phone = createTestPhone();
  const route = { areaId: ROUTE.areaId, name: 'To the hut', steps: ROUTE.steps };
  const firstLaunch = await launchSignedIn(phone);
  await firstLaunch.account.followedRouteStore.getState().setFollowedRoute(route);

  const { account } = await launchSignedIn(phone);

  expect(account.followedRouteStore.getState().route).toEqual(route);
});

test('a change to the saved route applies to the followed route', async () => {
  const { followedRouteStore, plannedRoutesStore, id } = await followSavedRoute();

  await plannedRoutesStore.getState().renameRoute(id, 'Last lap');

  expect(followedRouteStore.getState().route?.name).toBe('Last lap');
});

test('a deleted route is no longer followed', async () => {
  const { followedRouteStore, plannedRoutesStore, id } = await followSavedRoute();

  await plannedRoutesStore.getState().deleteRoute(id);

  expect(followedRouteStore.getState().route).toBeNull();
});
