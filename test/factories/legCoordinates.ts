import type { Coordinate3d } from '@core/geo/types';

import { buildTrack, type TrackLeg } from './tracks';

/** The geometry of a piste or lift along `leg`, in a track that starts with `previousLegs`. */
export function buildLegCoordinates(
  leg: TrackLeg,
  previousLegs: readonly TrackLeg[] = [],
): Coordinate3d[] {
  return buildTrack([...previousLegs, leg])
    .slice(buildTrack(previousLegs).length - 1)
    .filter((_, index, points) => index % 5 === 0 || index === points.length - 1)
    .map(({ lon, lat, altM }) => [lon, lat, altM ?? 0]);
}
