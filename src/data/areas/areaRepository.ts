import type { MapLayers } from '@core/area/mapLayers';
import type { SkiArea } from '@core/area/types';
import type { BoundingBox } from '@core/geo/types';
import type { SqlExecutor, SqlValue } from '@services/sqlDatabase';

const MAX_RECENT_AREA_COUNT = 8;

interface FeaturesRow {
  dataVersion: number;
  geojson: string;
}

export interface AreaRepository {
  getArea(areaId: string): Promise<SkiArea | null>;
  getAreas(): Promise<SkiArea[]>;
  findAreasInBounds(bbox: BoundingBox): Promise<SkiArea[]>;
  saveAreas(areas: readonly SkiArea[]): Promise<void>;
  getFeatures(areaId: string): Promise<FeaturesRow | null>;
  saveFeatures(areaId: string, row: FeaturesRow): Promise<void>;
  getRecentAreas(): Promise<SkiArea[]>;
  saveRecentArea(areaId: string): Promise<void>;
  getMapLayers(): Promise<MapLayers | null>;
  saveMapLayers(mapLayers: MapLayers): Promise<void>;
}

export function createAreaRepository(database: SqlExecutor, userId: string): AreaRepository {
  async function queryJson<Value>(sql: string, parameters?: SqlValue[]): Promise<Value[]> {
    const rows = await database.queryRows<{ json: string }>(sql, parameters);
    return rows.map(({ json }) => JSON.parse(json));
  }

  /** Logs a failure: a full disk must not hide a map that has been downloaded. */
  function writeCache(sql: string, parameters: SqlValue[]): Promise<void> {
    return database.execute(sql, parameters).catch(console.error);
  }

  return {
    async getArea(areaId) {
      const [area] = await queryJson<SkiArea>('SELECT json FROM areas WHERE id = ?', [areaId]);
      return area ?? null;
    },

    getAreas: () => queryJson('SELECT json FROM areas'),

    findAreasInBounds: (bbox) =>
      queryJson(
        'SELECT json FROM areas WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?',
        bbox,
      ),

    saveAreas: (areas) =>
      writeCache("REPLACE INTO areas (id, json) SELECT value ->> 'id', value FROM json_each(?)", [
        JSON.stringify(areas),
      ]),

    async getFeatures(areaId) {
      const [row] = await database.queryRows<FeaturesRow>(
        'SELECT data_version AS dataVersion, geojson FROM area_features WHERE area_id = ?',
        [areaId],
      );
      return row ?? null;
    },

    saveFeatures: (areaId, { dataVersion, geojson }) =>
      writeCache('REPLACE INTO area_features (area_id, data_version, geojson) VALUES (?, ?, ?)', [
        areaId,
        dataVersion,
        geojson,
      ]),

    getRecentAreas: () =>
      queryJson(
        `SELECT json FROM recent_areas JOIN areas ON areas.id = area_id
         WHERE user_id = ? ORDER BY sequence_number DESC LIMIT ?`,
        [userId, MAX_RECENT_AREA_COUNT],
      ),

    saveRecentArea: (areaId) =>
      writeCache('REPLACE INTO recent_areas (user_id, area_id) VALUES (?, ?)', [userId, areaId]),

    async getMapLayers() {
      const [mapLayers] = await queryJson<MapLayers>('SELECT json FROM map_layers');
      return mapLayers ?? null;
    },

    saveMapLayers: (mapLayers) =>
      writeCache('REPLACE INTO map_layers (id, json) VALUES (1, ?)', [JSON.stringify(mapLayers)]),
  };
}
