import { normalizeTitle } from '@core/day/title';
import { MAX_ROUTE_FEATURE_COUNT, type PlannedRoute } from '@core/plannedRoute/types';
import { incrementChangeCount, selectRows } from '@data/sync/collectionRows';
import type { UserScope } from '@data/sync/types';

/** Without `ids`, lists every route. */
export async function listPlannedRoutes(
  scope: UserScope,
  ids?: readonly string[],
): Promise<PlannedRoute[]> {
  const rows = await selectRows<{ routeJson: string }>(scope, 'plannedRoutes', {
    columns: 'route_json AS routeJson',
    ids,
  });
  return rows.map((row) => JSON.parse(row.routeJson));
}

export async function readPlannedRoute(scope: UserScope, id: string): Promise<PlannedRoute | null> {
  const [route] = await listPlannedRoutes(scope, [id]);
  return route ?? null;
}

export function writePlannedRoute(
  { executor, userId }: UserScope,
  route: PlannedRoute,
): Promise<void> {
  return executor.execute(
    `INSERT INTO planned_routes (user_id, id, route_json) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET route_json = excluded.route_json`,
    [userId, route.id, JSON.stringify(route)],
  );
}

/** Stores a change made on this device. */
export async function savePlannedRoute(scope: UserScope, route: PlannedRoute): Promise<void> {
  if (route.steps.length > MAX_ROUTE_FEATURE_COUNT) {
    throw new RangeError(
      `stepCount=${route.steps.length} exceeds MAX_ROUTE_FEATURE_COUNT=${MAX_ROUTE_FEATURE_COUNT}`,
    );
  }
  await writePlannedRoute(scope, { ...route, name: normalizeTitle(route.name) });
  await incrementChangeCount(scope, 'plannedRoutes', route.id);
}
