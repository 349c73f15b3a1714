/** The sync format: gzip of JSON with one delta-encoded integer column for each point field. */
import { gzipSync, strFromU8, strToU8 } from 'fflate';

import type { TrackPoint } from '@core/track/types';

import { decompressGzip } from './compression';
import { checkPointCount } from './limits';
import { runDecoder, TrackFileError } from './trackFileError';

const FORMAT_VERSION = 1;

type ColumnName = keyof TrackPoint;
type Column = (number | null)[];

/** A column's integers are the field's values times this scale. */
const SCALES: Record<ColumnName, number> = {
  t: 1,
  lat: 1e6,
  lon: 1e6,
  altM: 10,
  accuracyM: 10,
  speedMs: 100,
  segmentIndex: 1,
};

function roundToScale(value: number, scale: number): number {
  // Adding 0 turns -0, which JSON and GPX do not preserve, into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Rounds to the precision of the sync format, so that the point survives encoding unchanged. */
export function roundTrackPoint(point: TrackPoint): TrackPoint {
  const { altM, accuracyM, speedMs } = point;
  return {
    t: roundToScale(point.t, SCALES.t),
    lat: roundToScale(point.lat, SCALES.lat),
    lon: roundToScale(point.lon, SCALES.lon),
    altM: altM === null ? null : roundToScale(altM, SCALES.altM),
    accuracyM: accuracyM === null ? null : roundToScale(accuracyM, SCALES.accuracyM),
    speedMs: speedMs === null ? null : roundToScale(speedMs, SCALES.speedMs),
    segmentIndex: point.segmentIndex,
  };
}

function encodeColumn(points: readonly TrackPoint[], name: ColumnName): Column {
  const scale = SCALES[name];
  let previousInteger = 0;
  return points.map((point) => {
    const value = point[name];
    if (value === null) {
      return null;
    }
    const delta = Math.round(value * scale) - previousInteger;
    previousInteger += delta;
    return delta;
  });
}

/** `points` must be strictly increasing in `t`. Equal points always give equal bytes. */
export function encodeTrack(points: readonly TrackPoint[]): Uint8Array {
  checkPointCount(points.length);
  const json = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    t: encodeColumn(points, 't'),
    lat: encodeColumn(points, 'lat'),
    lon: encodeColumn(points, 'lon'),
    altM: encodeColumn(points, 'altM'),
    accuracyM: encodeColumn(points, 'accuracyM'),
    speedMs: encodeColumn(points, 'speedMs'),
    segmentIndex: encodeColumn(points, 'segmentIndex'),
  });
  return gzipSync(strToU8(json), { level: 3, mtime: 0 });
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function decodeColumn(track: Record<string, unknown>, name: ColumnName): Column {
  const deltas = track[name];
  if (!Array.isArray(deltas)) {
    throw new TrackFileError('damaged', `column ${name} is not an array`);
  }
  checkPointCount(deltas.length);
  const scale = SCALES[name];
  let integer = 0;
  return deltas.map((delta: unknown) => {
    if (delta === null) {
      return null;
    }
    if (typeof delta !== 'number') {
      throw new TrackFileError('damaged', `column ${name} holds a ${typeof delta}`);
    }
    integer += delta;
    return integer / scale;
  });
}

function rejectNull(name: ColumnName): never {
  throw new TrackFileError('damaged', `column ${name} holds null`);
}

/** @throws TrackFileError */
export function decodeTrack(bytes: Uint8Array): TrackPoint[] {
  const track = runDecoder<unknown>('JSON', () => JSON.parse(strFromU8(decompressGzip(bytes))));
  if (!isRecord(track) || track.formatVersion !== FORMAT_VERSION) {
    throw new TrackFileError('unsupported_format', `formatVersion is not ${FORMAT_VERSION}`);
  }
  const timestamps = decodeColumn(track, 't');
  const lat = decodeColumn(track, 'lat');
  const lon = decodeColumn(track, 'lon');
  const altM = decodeColumn(track, 'altM');
  const accuracyM = decodeColumn(track, 'accuracyM');
  const speedMs = decodeColumn(track, 'speedMs');
  const segmentIndex = decodeColumn(track, 'segmentIndex');
  const columns = [lat, lon, altM, accuracyM, speedMs, segmentIndex];
  if (columns.some((column) => column.length !== timestamps.length)) {
    throw new TrackFileError('damaged', 'the columns differ in length');
  }
  return timestamps.map((t, index) => ({
    t: t ?? rejectNull('t'),
    lat: lat[index] ?? rejectNull('lat'),
    lon: lon[index] ?? rejectNull('lon'),
    altM: altM[index] ?? null,
    accuracyM: accuracyM[index] ?? null,
    speedMs: speedMs[index] ?? null,
    segmentIndex: segmentIndex[index] ?? rejectNull('segmentIndex'),
  }));
}
