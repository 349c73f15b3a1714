import { selectArea } from '@core/area/selectArea';
import type { MapFeature } from '@core/area/types';
import type { TrackFix } from '@core/day/types';
import type { LatLon } from '@core/geo/types';
import { createApiClient } from '@data/api/client';
import { loadServerClock } from '@data/api/serverClock';
import { fetchAreaMatches } from '@data/areas/areaApi';
import { createAreaRepository } from '@data/areas/areaRepository';
import { createFeatureCache } from '@data/areas/featureCache';
import type { Services } from '@services/services';

import { simulateSkiDay } from '../../simulation/simulateSkiDay';
import { simulateThreeDescents } from '../../simulation/simulateThreeDescents';
import { loadReplayFile } from './replayFile';
import type { LocationSettings } from './settings';

export type ReplayServices = Omit<Services, 'billing' | 'location'>;

/** Constant, so that a reload generates the same day again. */
const SIMULATION_SEED = 1;
/** The repository needs a user only for the recent areas, which are not read here. */
const REPLAY_USER_ID = 'replay';

async function loadFeaturesAt(
  services: ReplayServices,
  { lat, lon }: LatLon,
): Promise<MapFeature[] | null> {
  const api = createApiClient(services, await loadServerClock(services), {
    getToken: () => services.tokenStore.readToken(),
  });
  const repository = createAreaRepository(services.database, REPLAY_USER_ID);
  const candidates = services.network.isOnline()
    ? (await fetchAreaMatches(api, { lat, lon })).map(({ area }) => area)
    : await repository.getAreas();
  const area = selectArea([{ lat, lon }], candidates);
  return area && createFeatureCache(api, repository).loadCurrentFeatures(area);
}

/** Null where no area with a lift and a piste can be loaded. */
async function simulateDayAt(
  services: ReplayServices,
  position: LatLon,
): Promise<TrackFix[] | null> {
  try {
    const features = await loadFeaturesAt(services, position);
    const options = { seed: SIMULATION_SEED, startTime: 0, startsAtSummit: true };
    return features && simulateSkiDay(features, options);
  } catch (error) {
    console.warn(error);
    return null;
  }
}

/** The first fix has `t` 0. Three descents replace a track that is unavailable. */
export async function loadReplayTrack(
  services: ReplayServices,
  { replayTrack, position }: LocationSettings,
): Promise<TrackFix[]> {
  const threeDescents = simulateThreeDescents({ lat: position.lat, lon: position.lon }, 0);
  switch (replayTrack) {
    case 'simulatedDay':
      return (await simulateDayAt(services, position)) ?? threeDescents;
    case 'file':
      return (await loadReplayFile()) ?? threeDescents;
    case 'threeDescents':
      return threeDescents;
  }
}
