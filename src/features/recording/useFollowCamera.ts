import { useMemo, useState } from 'react';

import { toCoordinate } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import type { CameraTarget, MapViewport } from '@services/mapView';

const FOLLOW_ZOOM = 13.5;

interface FollowCamera {
  cameraTarget: CameraTarget | null;
  isFollowing: boolean;
  resumeFollowing: () => void;
  handleViewportChange: (viewport: MapViewport) => void;
}

/** Keeps `position` centered until the user moves the map. */
export function useFollowCamera(position: LatLon | null): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  const cameraTarget = useMemo(
    () => (isFollowing && position ? { center: toCoordinate(position), zoom: FOLLOW_ZOOM } : null),
    [isFollowing, position],
  );
  return {
    cameraTarget,
    isFollowing,
    resumeFollowing: () => setIsFollowing(true),
    handleViewportChange({ isUserInteraction }) {
      if (isUserInteraction) {
        setIsFollowing(false);
      }
    },
  };
}
