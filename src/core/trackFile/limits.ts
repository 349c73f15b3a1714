import { MAX_POINT_COUNT } from '@core/track/types';

import { TrackFileError } from './trackFileError';

/** Applies after decompression, and to each file of an archive separately. */
export const MAX_TRACK_FILE_BYTES = 64 * 1024 * 1024;

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_TRACK_FILE_BYTES) {
    throw new TrackFileError(
      'too_large',
      `byteCount=${byteCount} exceeds MAX_TRACK_FILE_BYTES=${MAX_TRACK_FILE_BYTES}`,
    );
  }
}

export function checkPointCount(pointCount: number): void {
  if (pointCount > MAX_POINT_COUNT) {
    throw new TrackFileError(
      'too_many_points',
      `pointCount=${pointCount} exceeds MAX_POINT_COUNT=${MAX_POINT_COUNT}`,
    );
  }
}
