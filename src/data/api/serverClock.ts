import { createDeviceEntry } from '@data/keyValueEntry';
import type { Services } from '@services/services';

/** Smaller changes are network latency, not clock error. */
const MIN_CORRECTION_MS = 2000;

/** The device clock, corrected by the offset seen in the server's latest reply. */
export interface ServerClock {
  getTime(): number;
  synchronize(serverTime: number): void;
}

export async function loadServerClock({
  clock,
  keyValueStore,
}: Pick<Services, 'clock' | 'keyValueStore'>): Promise<ServerClock> {
  const offsetEntry = createDeviceEntry<number>(keyValueStore, 'serverClockOffsetMs');
  let offsetMs = (await offsetEntry.readValue()) ?? 0;

  return {
    getTime: () => clock.getTime() + offsetMs,
    synchronize(serverTime) {
      const measuredOffsetMs = serverTime - clock.getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
        offsetMs = measuredOffsetMs;
        // A full disk must not fail the request: an upload is what frees the user to delete data.
        offsetEntry.writeValue(offsetMs).catch(console.error);
      }
    },
  };
}
