import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectArea } from '@core/area/selectArea';
import type { MapFeature, SkiArea } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { MS_PER_MINUTE } from '@core/time/constants';
import { LiveAnalysis, type LiveSnapshot } from '@core/track/live/liveAnalysis';
import type { AccountContext } from '@data/accountContext';
import type { Unsubscribe } from '@services/subscription';
import type { AccountData } from '@state/accountData';

const AREA_LOOKUP_INTERVAL_MS = 2 * MS_PER_MINUTE;

interface LiveTrackState {
  /** Null until the stored points of the active day have been analyzed. */
  snapshot: LiveSnapshot | null;
  /** The area that the skier was last in. */
  areaMap: { area: SkiArea; features: MapFeature[] } | null;
  /** Analyzes the stored points and each new one. Nothing is analyzed without an observer. */
  observeTrack(): Unsubscribe;
}

export type LiveTrackStore = StoreApi<LiveTrackState>;

export function createLiveTrackStore(
  { services: { clock, location } }: AccountContext,
  { activeDayStore, areaCatalog }: AccountData,
): LiveTrackStore {
  const mutex = new Mutex();
  let analysis = new LiveAnalysis();
  let lastPointT: number | undefined;
  let lastAreaLookupAt = -Infinity;

  function enqueueTask(task: () => void | Promise<void>): void {
    mutex.runExclusive(task).catch(console.error);
  }

  function resetAnalysis(features?: readonly MapFeature[]): void {
    analysis = new LiveAnalysis(features);
    lastPointT = undefined;
  }

  async function loadAreaAt(position: LatLon): Promise<void> {
    lastAreaLookupAt = clock.getTime();
    const { matches } = await areaCatalog.findNearestAreas(position);
    const nearbyAreas = matches.map(({ area }) => area);
    const area = selectArea([position], nearbyAreas);
    if (area) {
      const features = await areaCatalog.getFeatures(area.id);
      enqueueTask(() => {
        store.setState({ areaMap: { area, features } });
        resetAnalysis(features);
        return analyzeNewPoints();
      });
    }
  }

  function needsAreaLookup(position: LatLon): boolean {
    const { areaMap } = store.getState();
    const isInArea = areaMap !== null && selectArea([position], [areaMap.area]) !== null;
    return !isInArea && clock.getTime() - lastAreaLookupAt >= AREA_LOOKUP_INTERVAL_MS;
  }

  async function analyzeNewPoints(): Promise<void> {
    const points = await activeDayStore.getState().readPoints(lastPointT);
    lastPointT = points.at(-1)?.t ?? lastPointT;
    analysis.appendPoints(points);
    const snapshot = analysis.getSnapshot();
    store.setState({ snapshot });
    if (snapshot.position && needsAreaLookup(snapshot.position)) {
      // The figures do not wait for the network. A failed lookup is repeated after the interval.
      loadAreaAt(snapshot.position).catch(console.warn);
    }
  }

  function clearTrack(): void {
    resetAnalysis();
    lastAreaLookupAt = -Infinity;
    store.setState({ snapshot: null, areaMap: null });
  }

  const store: LiveTrackStore = createStore<LiveTrackState>(() => ({
    snapshot: null,
    areaMap: null,
    observeTrack() {
      enqueueTask(analyzeNewPoints);
      return location.subscribeToDeliveries(() => enqueueTask(analyzeNewPoints));
    },
  }));

  activeDayStore.subscribe(({ activeDay }, previousState) => {
    if (activeDay && activeDay.id !== previousState.activeDay?.id) {
      enqueueTask(clearTrack);
    }
  });
  return store;
}
