import type { PlannedRoute } from '@core/plannedRoute/types';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';
import { createCollectionSync } from '@data/sync/collectionSync';
import type { RecordSync } from '@data/sync/types';

import { readPlannedRoute, writePlannedRoute } from './plannedRouteRepository';

export function createPlannedRouteSync(context: AccountContext): RecordSync {
  const { api } = context;
  return createCollectionSync<PlannedRoute, PlannedRoute>(context, {
    type: 'plannedRoutes',
    readRecord: readPlannedRoute,
    writeServerRecord: writePlannedRoute,
    uploadRecord: ({ id, ...body }) =>
      unwrapResponse(
        api.PUT('/planned-routes/{route_id}', { params: { path: { route_id: id } }, body }),
      ),
    uploadDeletion: (id) =>
      unwrapResponse(
        api.DELETE('/planned-routes/{route_id}', { params: { path: { route_id: id } } }),
      ),
    fetchChanges: (since) =>
      unwrapResponse(api.GET('/planned-routes', { params: { query: { since } } })),
  });
}
