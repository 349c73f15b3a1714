import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  RADIANS_PER_DEGREE,
} from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import { MS_PER_SECOND } from '@core/time/constants';
import type { TrackPoint } from '@core/track/types';

import { addGpsNoise } from './gpsNoise';

export const TRACK_START_T = Date.UTC(2025, 0, 15, 9);
export const TRACK_ORIGIN = { lat: 46.3, lon: 14.53, altM: 2000 };

const TURN_PERIOD_SEC = 23;

/** A part of a generated track, covered at constant speed. */
export interface TrackLeg {
  durationSec: number;
  distanceM: number;
  altitudeChangeM: number;
  bearingDeg: number;
  /** How far the heading swings to each side of `bearingDeg`. */
  turnDeg: number;
  recording: 'active' | 'noSignal' | 'paused';
}

type LegOptions = Partial<
  Pick<TrackLeg, 'durationSec' | 'distanceM' | 'bearingDeg' | 'turnDeg'>
> & {
  verticalM?: number;
};

export interface TrackOptions {
  startT?: number;
  origin?: LatLon & { altM: number };
  intervalSec?: number;
  /** False omits the receiver's speed and accuracy, like a GPX file. */
  hasReceiverData?: boolean;
  /** Adds correlated GPS noise. */
  noiseSeed?: number;
}

/** Southward. By default 300 m of vertical over 1,200 m in 150 s, which is 28.8 km/h. */
export function buildDescent({ verticalM = 300, ...overrides }: LegOptions = {}): TrackLeg {
  return {
    durationSec: verticalM / 2,
    distanceM: verticalM * 4,
    altitudeChangeM: -verticalM,
    bearingDeg: 180,
    turnDeg: 0,
    recording: 'active',
    ...overrides,
  };
}

/** Northward at 4 m/s, back to the start of a straight descent with the same `verticalM`. */
export function buildLiftRide({ verticalM = 300, ...overrides }: LegOptions = {}): TrackLeg {
  return {
    ...buildDescent({ verticalM, durationSec: verticalM, bearingDeg: 0, ...overrides }),
    altitudeChangeM: verticalM,
  };
}

export function buildStop({ durationSec = 120 } = {}): TrackLeg {
  return buildDescent({ verticalM: 0, durationSec });
}

/** The movement of `leg` without fixes. */
export function buildSignalGap(leg: TrackLeg): TrackLeg {
  return { ...leg, recording: 'noSignal' };
}

/** The movement of `leg` while the recording is paused. */
export function buildPause(leg: TrackLeg): TrackLeg {
  return { ...leg, recording: 'paused' };
}

export function buildTrack(legs: readonly TrackLeg[], options: TrackOptions = {}): TrackPoint[] {
  const { startT = TRACK_START_T, origin = TRACK_ORIGIN, intervalSec = 1 } = options;
  const { hasReceiverData = true, noiseSeed } = options;
  const metersPerDegreeLon = getMetersPerDegreeLon(origin.lat);
  const points: TrackPoint[] = [];
  const state = { ...origin, segmentIndex: 0 };
  let elapsedSec = 0;

  const appendPoint = (speedMs: number) =>
    points.push({
      t: startT + elapsedSec * MS_PER_SECOND,
      lat: state.lat,
      lon: state.lon,
      altM: state.altM,
      accuracyM: hasReceiverData ? 5 : null,
      speedMs: hasReceiverData ? speedMs : null,
      segmentIndex: state.segmentIndex,
    });

  appendPoint(0);
  for (const leg of legs) {
    const stepCount = Math.round(leg.durationSec);
    const stepM = leg.distanceM / stepCount;
    if (leg.recording === 'paused') state.segmentIndex += 1;
    for (let step = 1; step <= stepCount; step += 1) {
      const turnDeg = leg.turnDeg * Math.sin((2 * Math.PI * step) / TURN_PERIOD_SEC);
      const headingRad = (leg.bearingDeg + turnDeg) * RADIANS_PER_DEGREE;
      state.lat += (stepM * Math.cos(headingRad)) / METERS_PER_DEGREE_LAT;
      state.lon += (stepM * Math.sin(headingRad)) / metersPerDegreeLon;
      state.altM += leg.altitudeChangeM / stepCount;
      elapsedSec += 1;
      if (leg.recording === 'active' && elapsedSec % intervalSec === 0) appendPoint(stepM);
    }
  }
  return noiseSeed === undefined ? points : addGpsNoise(points, noiseSeed);
}

/** A noisy day at 1 Hz, 8 h by default. Each 15 min lap is a queue, a lift and two 200 m runs. */
export function buildLongDay({
  pointCount = 28_800,
  ...options
}: Omit<TrackOptions, 'intervalSec'> & { pointCount?: number } = {}): TrackPoint[] {
  const lapLegs = [
    buildStop({ durationSec: 150 }),
    buildLiftRide({ verticalM: 400 }),
    buildStop({ durationSec: 30 }),
    buildDescent({ verticalM: 200, distanceM: 907, durationSec: 90, turnDeg: 40 }),
    buildStop({ durationSec: 90 }),
    buildDescent({ verticalM: 200, distanceM: 907, durationSec: 140, turnDeg: 40 }),
  ];
  const lapSec = lapLegs.reduce((totalSec, leg) => totalSec + leg.durationSec, 0);
  const legs = Array.from({ length: Math.ceil(pointCount / lapSec) }, () => lapLegs).flat();
  return buildTrack(legs, { noiseSeed: 1, ...options }).slice(0, pointCount);
}

/** 50 km/h on a road that falls by 2%, unless overridden. */
export function buildDrive(overrides: LegOptions = {}): TrackLeg {
  return buildDescent({
    verticalM: 100,
    distanceM: 5000,
    durationSec: 360,
    turnDeg: 20,
    ...overrides,
  });
}

export function getTrackTime(elapsedSec: number): number {
  return TRACK_START_T + elapsedSec * MS_PER_SECOND;
}

export function moveNorth(point: TrackPoint, distanceM: number): TrackPoint {
  return { ...point, lat: point.lat + distanceM / METERS_PER_DEGREE_LAT };
}
