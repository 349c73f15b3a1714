import { bisector } from 'd3-array';

import type { TrackFix } from '@core/day/types';
import { FIX_INTERVAL_MS } from '@core/recording/sampling';
import type { Clock } from '@services/clock';
import type { Unsubscribe } from '@services/subscription';

import type { DevSettings } from '../../devSettings';

/** At the highest speed a tick covers 30 s, which is within the app's timeout for fixes. */
const TICK_INTERVAL_MS = 250;

const timeBisector = bisector((fix: TrackFix) => fix.t);

export type ReplaySettings = Pick<DevSettings, 'clockOffsetMs' | 'replaySpeed' | 'replayProgress'>;

interface ReplayOptions {
  /** Includes `clockOffsetMs`. */
  clock: Pick<Clock, 'getTime'>;
  devSettings: { getState(): ReplaySettings; setState(changes: Partial<ReplaySettings>): void };
  onFixes(fixes: TrackFix[]): Promise<void>;
}

/**
 * Plays `track` from `replayProgress`. A fix is due when the clock reaches it, and the speed only
 * advances the clock. After the last fix the skier stands still in real time.
 */
export function startReplay(
  track: readonly TrackFix[],
  { clock, devSettings, onFixes }: ReplayOptions,
): Unsubscribe {
  let playedMs = devSettings.getState().replayProgress?.elapsedMs ?? -1;
  const trackStartTime = clock.getTime() - playedMs;
  let isStopped = false;

  function advanceReplay(): TrackFix[] {
    const { clockOffsetMs, replaySpeed, replayProgress } = devSettings.getState();
    if (!replayProgress?.isFinished) {
      devSettings.setState({ clockOffsetMs: clockOffsetMs + (replaySpeed - 1) * TICK_INTERVAL_MS });
    }
    const elapsedMs = clock.getTime() - trackStartTime;
    const endIndex = timeBisector.right(track, elapsedMs);
    const position = track[endIndex - 1];
    if (!position || elapsedMs - playedMs < FIX_INTERVAL_MS) {
      return [];
    }
    const dueFixes = track.slice(timeBisector.right(track, playedMs), endIndex);
    const isFinished = endIndex === track.length;
    playedMs = elapsedMs;
    devSettings.setState({ replayProgress: { elapsedMs, position, isFinished } });
    return replayProgress?.isFinished ? [{ ...position, t: elapsedMs, speedMs: 0 }] : dueFixes;
  }

  async function playTrack(): Promise<void> {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
      if (isStopped) {
        return;
      }
      await onFixes(advanceReplay().map((fix) => ({ ...fix, t: trackStartTime + fix.t })));
    }
  }

  void playTrack();
  return () => {
    isStopped = true;
  };
}
