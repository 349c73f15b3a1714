import { useState } from 'react';

import type { CameraTarget, MapCamera } from '@services/mapView';

interface MapCameraControls {
  camera: MapCamera | null;
  /** Moves the camera on behalf of the user. */
  moveCamera: (target: CameraTarget) => void;
  /** Leaves the camera to the user until the target changes. */
  releaseCamera: () => void;
}

/** A new `target` always moves the camera. A new `padding` does only until the user moves the map. */
export function useMapCamera(
  target: CameraTarget | null,
  padding: MapCamera['padding'] | null,
): MapCameraControls {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [abandonedTarget, setAbandonedTarget] = useState<CameraTarget | null>(null);

  const isOutdated = camera?.target !== target || camera.padding !== padding;
  if (target && padding && target !== abandonedTarget && isOutdated) {
    setCamera({ target, padding });
    setAbandonedTarget(null);
  }

  return {
    camera,
    moveCamera(userTarget) {
      setAbandonedTarget(target);
      setCamera(padding && { target: userTarget, padding });
    },
    releaseCamera: () => setAbandonedTarget(target),
  };
}
