import type { Services } from '@services/services';

const STORAGE_KEY = 'serverClockOffsetMs';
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
  let offsetMs = Number(await keyValueStore.getItem(STORAGE_KEY));

  return {
    getTime: () => clock.getTime() + offsetMs,
    synchronize(serverTime) {
      const measuredOffsetMs = serverTime - clock.getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
        offsetMs = measuredOffsetMs;
        // A full disk must not fail the request: an upload is what frees the user to delete data.
        keyValueStore.setItem(STORAGE_KEY, String(offsetMs)).catch(console.error);
      }
    },
  };
}
