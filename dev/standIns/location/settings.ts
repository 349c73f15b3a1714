import type { LatLon } from '@core/geo/types';

export const SIMULATED_PERMISSIONS = [
  'granted',
  'denied',
  'grantOnRequest',
  'denyOnRequest',
] as const;
export const REPLAY_TRACKS = ['simulatedDay', 'threeDescents', 'file'] as const;
export const GPS_SIGNALS = ['good', 'weak', 'none'] as const;
export const MAX_REPLAY_SPEED = 120;

export type SimulatedPermission = (typeof SIMULATED_PERMISSIONS)[number];
export type SimulatedPosition = LatLon & { altM?: number | null };

export interface LocationSettings {
  /** Replaces the phone's receiver. The preview always replays. */
  isReplayOnPhone: boolean;
  isLocationServiceEnabled: boolean;
  isLocationPrecise: boolean;
  foregroundPermission: SimulatedPermission;
  backgroundPermission: SimulatedPermission;
  shouldFeedStartFail: boolean;
  gpsSignal: (typeof GPS_SIGNALS)[number];
  /** Where the skier stands before a replay. It selects the area of the simulated day. */
  position: SimulatedPosition;
  replayTrack: (typeof REPLAY_TRACKS)[number];
  replayFileName: string | null;
  /** From 1 to `MAX_REPLAY_SPEED`. */
  replaySpeed: number;
  /** Written by the replay, so that it continues after a pause or a reload. */
  replayProgress: { elapsedMs: number; position: SimulatedPosition; isFinished: boolean } | null;
}

export const DEFAULT_LOCATION_SETTINGS: LocationSettings = {
  isReplayOnPhone: false,
  isLocationServiceEnabled: true,
  isLocationPrecise: true,
  foregroundPermission: 'granted',
  backgroundPermission: 'granted',
  shouldFeedStartFail: false,
  gpsSignal: 'good',
  // The top station of Mount Firn's gondola.
  position: { lat: 45.6146, lon: 14.72064, altM: 1610 },
  replayTrack: 'simulatedDay',
  replayFileName: null,
  replaySpeed: 20,
  replayProgress: null,
};
