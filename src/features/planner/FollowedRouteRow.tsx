import type { ReactNode } from 'react';

export function FollowedRouteRow(_props: { areaId: string | null }): ReactNode {
  return null;
}
