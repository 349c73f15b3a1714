import type { Sample } from '../samples';
import type { TimeRange, TrackPoint } from '../types';
import { smoothAltitudes } from './altitude';
import { dropJumps, splitIntoSegments } from './filter';
import { markMovement } from './movement';

/** Returns the kept samples of each segment, with movement and altitude. None is empty. */
export function prepareSegments(points: readonly TrackPoint[], trim: TimeRange | null): Sample[][] {
  const trimmedPoints = trim
    ? points.filter(({ t }) => t >= trim.startT && t <= trim.endT)
    : points;
  return splitIntoSegments(trimmedPoints).map((segmentPoints) => {
    const samples = dropJumps(segmentPoints);
    markMovement(samples);
    smoothAltitudes(samples);
    return samples;
  });
}
