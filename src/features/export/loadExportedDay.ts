import type { TrackFileDay } from '@core/trackFile/types';
import type { DaysStore } from '@state/daysStore';

/** Downloads the track if this device lacks it. Returns null for a deleted day. */
export async function loadExportedDay(
  daysStore: DaysStore,
  dayId: string,
): Promise<TrackFileDay | null> {
  const { readDay, loadPoints } = daysStore.getState();
  const day = await readDay(dayId);
  return (
    day && {
      points: Array.from(await loadPoints(dayId)),
      name: day.title || null,
      utcOffsetMin: day.utcOffsetMin,
      edits: day.analysis.edits,
    }
  );
}
