import type { LocationObject } from 'expo-location';

import type { TrackFix } from '@core/day/types';

/** iOS marks invalid coordinates with a negative accuracy. */
function hasValidCoordinates({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

/** The native modules report an unknown value as a negative number on iOS and as 0 on Android. */
function convertToFix({ timestamp, coords }: LocationObject): TrackFix {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed } = coords;
  const hasAltitude = altitude !== 0 && (altitudeAccuracy === null || altitudeAccuracy >= 0);
  return {
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    altM: hasAltitude ? altitude : null,
    accuracyM: accuracy === 0 ? null : accuracy,
    speedMs: speed !== null && speed >= 0 ? speed : null,
  };
}

export function convertToFixes(locations: readonly LocationObject[]): TrackFix[] {
  return locations.filter(hasValidCoordinates).map(convertToFix);
}
