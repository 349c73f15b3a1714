import type { TrackFix } from '@core/day/types';
import type { FeedMode, LocationAccess } from '@core/recording/access';
import type { StorageProblem } from '@core/recording/feedProblems';

import type { Unsubscribe } from './subscription';

/** Resolves with false when no day is recording. */
export type FixSink = (fixes: readonly TrackFix[]) => Promise<boolean>;

export interface FeedOptions {
  mode: FeedMode;
  /** Android shows it for as long as a background feed runs. */
  notification: { title: string; body: string };
}

/** A batch of fixes after it was passed to the `FixSink`. */
export interface FixDelivery {
  /** Not empty. */
  fixes: readonly TrackFix[];
  /** By the device clock, which can differ from the receiver's. */
  receivedAt: number;
  storageProblem: StorageProblem | null;
}

/** The feed writes to a `FixSink` by itself, so a recording does not depend on a listener. */
export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Replaces a running feed. */
  startFeed(options: FeedOptions): Promise<void>;
  /** Also stops a feed that an earlier process started. */
  stopFeed(): Promise<void>;
  /** Null unless this process has received fixes from the running feed. */
  getLastDelivery(): FixDelivery | null;
  subscribeToDeliveries(listener: (delivery: FixDelivery) => void): Unsubscribe;
  /** Independent of the feed; nothing is stored. Requires the foreground permission. */
  watchPosition(listener: (fix: TrackFix) => void): Promise<Unsubscribe>;
}
