import type { TrackFix } from '@core/day/types';
import type { LocationAccess, PermissionStatus } from '@core/recording/access';
import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createFixDispatcher } from '@lib/location/fixDispatcher';
import type { FeedOptions, LocationService } from '@services/location';
import type { SqlDatabase } from '@services/sqlDatabase';

import { FakeClock } from './fakeClock';

export class FakeLocation implements LocationService {
  /** A batch counts as received at the time of its last fix. */
  private readonly receiverClock = new FakeClock();
  private readonly dispatcher = createFixDispatcher(
    (fixes) => appendTrackPoints(this.database, fixes),
    this.receiverClock,
  );

  readonly positionListeners = new Set<(fix: TrackFix) => void>();
  access: LocationAccess = {
    isServiceEnabled: true,
    isPrecise: true,
    foreground: 'granted',
    background: 'granted',
  };
  /** What an undetermined permission becomes when it is requested. */
  promptAnswer: PermissionStatus = 'granted';
  requestedPermissions: string[] = [];
  position: TrackFix | null = null;
  /** The running feed. */
  feed: FeedOptions | null = null;
  startCount = 0;
  startError: Error | null = null;

  constructor(private readonly database: SqlDatabase) {}

  getAccess = async () => ({ ...this.access });
  requestForegroundPermission = () => this.requestPermission('foreground');
  requestBackgroundPermission = () => this.requestPermission('background');
  getLastDelivery = this.dispatcher.getLastDelivery;
  subscribeToDeliveries = this.dispatcher.subscribeToDeliveries;
  /** The feed's registration survives, as on a phone. */
  simulateProcessDeath = this.dispatcher.clearLastDelivery;

  async startFeed(options: FeedOptions) {
    this.startCount += 1;
    if (this.startError) {
      throw this.startError;
    }
    this.feed = options;
  }

  async stopFeed() {
    this.feed = null;
    this.dispatcher.clearLastDelivery();
  }

  async watchPosition(listener: (fix: TrackFix) => void) {
    this.positionListeners.add(listener);
    if (this.position) {
      listener(this.position);
    }
    return () => void this.positionListeners.delete(listener);
  }

  setPosition(position: Pick<TrackFix, 'lat' | 'lon'> & Partial<TrackFix>) {
    const t = this.receiverClock.getTime();
    const fix = { t, altM: null, accuracyM: 5, speedMs: 0, ...position };
    this.position = fix;
    this.positionListeners.forEach((listener) => listener(fix));
  }

  async deliverFixes(fixes: readonly TrackFix[]) {
    const lastFix = fixes.at(-1);
    if (this.feed && lastFix) {
      this.receiverClock.setTime(lastFix.t);
      await this.dispatcher.dispatchFixes(fixes);
    }
  }

  private async requestPermission(scope: 'foreground' | 'background') {
    this.requestedPermissions.push(scope);
    if (this.access[scope] === 'undetermined') {
      this.access[scope] = this.promptAnswer;
    }
  }
}
