export const CREATE_AREA_TABLES = `
  CREATE TABLE areas (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL,
    west REAL AS (json ->> '$.bbox[0]') STORED,
    south REAL AS (json ->> '$.bbox[1]') STORED,
    east REAL AS (json ->> '$.bbox[2]') STORED,
    north REAL AS (json ->> '$.bbox[3]') STORED
  );

  CREATE TABLE area_features (
    area_id TEXT PRIMARY KEY,
    data_version INTEGER NOT NULL,
    geojson TEXT NOT NULL
  );

  CREATE TABLE recent_areas (
    sequence_number INTEGER PRIMARY KEY,
    user_id TEXT NOT NULL,
    area_id TEXT NOT NULL,
    UNIQUE (user_id, area_id)
  );

  CREATE TABLE map_layers (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );

  CREATE TABLE forecasts (
    area_id TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    json TEXT NOT NULL
  );
`;
