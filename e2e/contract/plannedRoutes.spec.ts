import { expect } from '@playwright/test';

import type { PlannedRoute } from '@core/plannedRoute/types';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';
import { buildPlannedRoute } from '@test/factories/plannedRoutes';

import { describeEachServer, test } from './contractFixture';

const ROUTE = buildPlannedRoute();
const params = { path: { route_id: ROUTE.id } };

function saveRoute({ api }: AccountContext, changes: Partial<PlannedRoute> = {}) {
  return unwrapResponse(
    api.PUT('/planned-routes/{route_id}', { params, body: { ...ROUTE, ...changes } }),
  );
}

function deleteRoute({ api }: AccountContext) {
  return unwrapResponse(api.DELETE('/planned-routes/{route_id}', { params }));
}

function listChanges({ api }: AccountContext, since?: string) {
  return unwrapResponse(api.GET('/planned-routes', { params: { query: { since } } }));
}

describeEachServer(() => {
  test('lists a newer version after the cursor', async ({ account }) => {
    const changes = { name: 'Newer', updatedAt: ROUTE.updatedAt + 1 };
    await saveRoute(account);
    const { cursor } = await listChanges(account);

    await saveRoute(account, changes);

    expect((await listChanges(account, cursor)).records).toEqual([{ ...ROUTE, ...changes }]);
  });

  test('answers an older version with the stored one', async ({ account }) => {
    await saveRoute(account);

    expect(await saveRoute(account, { name: 'Older', updatedAt: 1 })).toEqual(ROUTE);
  });

  test('keeps a deleted route deleted', async ({ account }) => {
    await saveRoute(account);

    await deleteRoute(account);

    await expect(saveRoute(account)).rejects.toMatchObject({ code: 'record_deleted' });
    expect(await listChanges(account)).toMatchObject({ records: [], deletedIds: [ROUTE.id] });
  });

  test("isolates one user's routes from another's", async ({ account, createAccount }) => {
    await saveRoute(account);
    const otherAccount = await createAccount();

    await deleteRoute(otherAccount);

    expect((await listChanges(otherAccount)).records).toEqual([]);
    expect((await listChanges(account)).records).toEqual([ROUTE]);
  });
});
