import { useMemo, useState } from 'react';

import type { Piste } from '@core/area/pistes';
import { getBoundingBox } from '@core/geo/boundingBox';
import type { SkiMapProps } from '@features/skiMap/SkiMap';
import type { AreaMap } from '@features/skiMap/useAreaMap';
import { getPisteColor } from '@ui/pisteColor';
import { mapColors } from '@ui/tokens';

interface PisteMap {
  mapProps: Omit<SkiMapProps, 'padding'>;
  selectedPiste?: Piste;
  selectPiste: (pisteId?: string) => void;
}

/** Draws `remainingPistes` over the dimmed area, and moves the camera to the selected one. */
export function usePisteMap(
  areaMap?: AreaMap | null,
  remainingPistes?: readonly Piste[],
): PisteMap {
  const [selectedPisteId, selectPiste] = useState<string>();
  const selectedPiste = remainingPistes?.find(({ id }) => id === selectedPisteId);
  const area = areaMap?.area;

  const trackLines = useMemo(
    () =>
      area &&
      remainingPistes
        ?.flatMap(({ parts }) => parts)
        .map(({ geometry, properties }) => ({
          coordinates: geometry.coordinates,
          color: getPisteColor(properties, area.difficultyConvention),
        })),
    [area, remainingPistes],
  );
  const bands = useMemo(
    () =>
      selectedPiste?.parts.map(({ geometry }) => ({
        coordinates: geometry.coordinates,
        color: mapColors.highlight,
      })),
    [selectedPiste],
  );
  const cameraTarget = useMemo(() => {
    const bounds = bands ? getBoundingBox(bands.flatMap((band) => band.coordinates)) : area?.bbox;
    return bounds ? { bounds } : null;
  }, [area, bands]);

  return {
    selectedPiste,
    selectPiste,
    mapProps: {
      ...areaMap,
      trackLines,
      bands,
      cameraTarget,
      onPress: (feature) =>
        selectPiste(
          remainingPistes?.find(({ parts }) => parts.some((part) => part === feature))?.id,
        ),
    },
  };
}
