import { MAX_POINT_COUNT } from '@core/track/types';

import { TrackFileError } from './trackFileError';

/** Applies after decompression, and to each file of an archive separately. */
export const MAX_TRACK_FILE_BYTES = 64 * 1024 * 1024;

/** Bounds the memory of a GPX file, which can hold several days. */
export const MAX_GPX_POINT_COUNT = 3 * MAX_POINT_COUNT;

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_TRACK_FILE_BYTES) {
    throw new TrackFileError(
      'too_large',
      `byteCount=${byteCount} exceeds MAX_TRACK_FILE_BYTES=${MAX_TRACK_FILE_BYTES}`,
    );
  }
}

export function checkPointCount(pointCount: number, maxPointCount = MAX_POINT_COUNT): void {
  if (pointCount > maxPointCount) {
    throw new TrackFileError(
      'too_many_points',
      `pointCount=${pointCount} exceeds maxPointCount=${maxPointCount}`,
    );
  }
}
