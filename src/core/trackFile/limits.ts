import { MAX_POINT_COUNT } from '@core/track/types';

import { TrackFileError } from './trackFileError';

const BYTES_PER_MB = 1024 * 1024;

/** Applies after decompression, and to each file of an archive separately. */
export const MAX_TRACK_SIZE_MB = 64;
export const MAX_TRACK_FILE_BYTES = MAX_TRACK_SIZE_MB * BYTES_PER_MB;

/** A ZIP of many days stays compressed in memory while its entries are read one at a time. */
export const MAX_ARCHIVE_SIZE_MB = 512;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_SIZE_MB * BYTES_PER_MB;

/** Bounds the memory of a GPX file, which can hold several days. */
export const MAX_GPX_POINT_COUNT = 3 * MAX_POINT_COUNT;

export function checkByteCount(byteCount: number, maxByteCount = MAX_TRACK_FILE_BYTES): void {
  if (byteCount > maxByteCount) {
    throw new TrackFileError(
      'too_large',
      `byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`,
    );
  }
}

/** Runs before the file is read, so its name selects the limit. */
export function checkFileSize(fileName: string, byteCount: number): void {
  const isArchive = fileName.toLowerCase().endsWith('.zip');
  checkByteCount(byteCount, isArchive ? MAX_ARCHIVE_BYTES : MAX_TRACK_FILE_BYTES);
}

export function checkPointCount(pointCount: number, maxPointCount = MAX_POINT_COUNT): void {
  if (pointCount > maxPointCount) {
    throw new TrackFileError(
      'too_many_points',
      `pointCount=${pointCount} exceeds maxPointCount=${maxPointCount}`,
    );
  }
}
