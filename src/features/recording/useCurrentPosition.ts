import type { TrackFix } from '@core/day/types';

export interface CurrentPosition {
  position: TrackFix | null;
  /** Asks for foreground permission. Resolves with false when it is denied or location is off. */
  requestPosition: () => Promise<boolean>;
}

/** Follows the position while the calling screen is visible. Never asks for permission by itself. */
export function useCurrentPosition(): CurrentPosition {
  return { position: null, requestPosition: async () => false };
}
