import type { MapFeature, SkiArea } from '@core/area/types';
import { analyzeTrack } from '@core/track/analyzeTrack';
import { encodeTrack, roundTrackPoint } from '@core/trackFile/trackCodec';
import { unwrapResponse, type ApiClient } from '@data/api/client';
import { fetchAreaMatches, fetchFeaturesGeoJson, parseFeatures } from '@data/areas/areaApi';

import { simulateSkiDay, type SkiDayOptions } from '../simulation/simulateSkiDay';

export const RESORT_UTC_OFFSET_MIN = 60;
const RESORT_NAME = 'Mount Firn';

interface Resort {
  area: SkiArea;
  features: MapFeature[];
}

export interface DayPlan extends SkiDayOptions {
  id: string;
  /** Empty for an untitled day. */
  title: string;
}

export async function fetchResort(api: ApiClient): Promise<Resort> {
  const [match] = await fetchAreaMatches(api, { query: RESORT_NAME });
  if (!match) {
    throw new Error(`The database has no area with name=${RESORT_NAME}`);
  }
  const features = parseFeatures(await fetchFeaturesGeoJson(api, match.area.id));
  return { area: match.area, features };
}

export async function uploadDay(
  api: ApiClient,
  { area, features }: Resort,
  plan: DayPlan,
): Promise<void> {
  const points = simulateSkiDay(features, plan).map(roundTrackPoint);
  const endedAt = points.at(-1)?.t ?? plan.startTime;
  const params = { path: { day_id: plan.id } };
  const body = {
    startedAt: plan.startTime,
    endedAt,
    utcOffsetMin: RESORT_UTC_OFFSET_MIN,
    healthSaved: false,
    title: plan.title,
    titleUpdatedAt: endedAt,
    areaId: area.id,
    areaName: area.name,
    analysis: analyzeTrack(points, { features }),
    analysisUpdatedAt: endedAt,
  };
  await unwrapResponse(api.PUT('/days/{day_id}', { params, body }));

  const form = new FormData();
  form.append('track', new Blob([encodeTrack(points).slice()]));
  // The generated type of a binary field is `string`, so the serializer supplies the content.
  await unwrapResponse(
    api.PUT('/days/{day_id}/track', { params, body: { track: '' }, bodySerializer: () => form }),
  );
}
