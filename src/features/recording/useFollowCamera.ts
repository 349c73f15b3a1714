import { useMemo, useState } from 'react';

import { toCoordinate } from '@core/geo/distance';
import type { BoundingBox, LatLon } from '@core/geo/types';
import type { CameraTarget } from '@services/mapView';

const FOLLOW_ZOOM = 13;

interface FollowCamera {
  cameraTarget: CameraTarget | null;
  isFollowing: boolean;
  startFollowing: () => void;
  stopFollowing: () => void;
}

/** Keeps `position` centered. Shows `fallbackBounds` while the position is unknown. */
export function useFollowCamera(
  position: LatLon | null,
  fallbackBounds?: BoundingBox,
): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  // Depends on `isFollowing`, because only a new object moves the camera back after a gesture.
  const cameraTarget = useMemo(() => {
    if (isFollowing && position) {
      return { center: toCoordinate(position), zoom: FOLLOW_ZOOM };
    }
    return isFollowing && fallbackBounds ? { bounds: fallbackBounds } : null;
  }, [isFollowing, position, fallbackBounds]);
  return {
    cameraTarget,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}
