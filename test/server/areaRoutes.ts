import { intersectsBounds } from '@core/area/areaGeometry';
import { filterAreasByName, rankAreasByDistance } from '@core/area/areaSearch';
import type { MapFeature, SkiArea } from '@core/area/types';
import type { ApiSchemas } from '@data/api/client';
import { buildArea, buildMapLayers } from '@test/factories/areas';
import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';

import type { InMemoryServer } from './inMemoryServer';
import { HttpError } from './routing';

function findMatches(areas: SkiArea[], parameters: URLSearchParams) {
  const query = parameters.get('query');
  const position = parameters.has('lat')
    ? { lat: Number(parameters.get('lat')), lon: Number(parameters.get('lon')) }
    : null;
  if (query !== null) {
    return filterAreasByName(areas, query, position);
  }
  if (position !== null) {
    return rankAreasByDistance(areas, position);
  }
  const [west = NaN, south = NaN, east = NaN, north = NaN] = parameters.getAll('bbox').map(Number);
  return areas
    .filter((area) => intersectsBounds(area, [west, south, east, north]))
    .map((area) => ({ area, distanceM: null }));
}

/** Returns the data behind the routes, which a test may change. It starts without areas. */
export function addAreaRoutes(server: InMemoryServer) {
  const entries = new Map<string, { area: SkiArea; features: MapFeature[] }>();
  const areaData = {
    mapLayers: buildMapLayers(),
    /** By area id. An area without an entry has no forecast data. */
    forecasts: new Map<string, ApiSchemas['ForecastResponse']>(),
    /** Replaces an area with the same id. */
    addArea(
      area = buildArea(),
      features: MapFeature[] = [buildPiste(), buildLift(), buildPointOfInterest()],
    ) {
      entries.set(area.id, { area, features });
      return area;
    },
  };

  function getEntry(areaId: string) {
    const entry = entries.get(areaId);
    if (!entry) {
      throw new HttpError(404, 'not_found');
    }
    return entry;
  }

  server.addRoute('get', '/areas', ({ query }) => {
    const areas = Array.from(entries.values(), ({ area }) => area);
    return findMatches(areas, query);
  });

  server.addRoute(
    'get',
    '/areas/{area_id}',
    ({ getParameter }) => getEntry(getParameter('area_id')).area,
  );

  server.addRoute('get', '/areas/{area_id}/features', ({ getParameter }) => ({
    type: 'FeatureCollection',
    features: getEntry(getParameter('area_id')).features,
  }));

  server.addRoute('get', '/areas/{area_id}/forecast', ({ getParameter }) => {
    const forecast = areaData.forecasts.get(getParameter('area_id'));
    if (!forecast) {
      throw new HttpError(404, 'no_forecast_data');
    }
    return forecast;
  });

  server.addRoute('get', '/map/layers', () => areaData.mapLayers);

  return areaData;
}
