export const CREATE_ACCOUNT_TABLES = `
  CREATE TABLE active_days (
    user_id TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    state TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    segment_index INTEGER NOT NULL DEFAULT 0,
    segment_started_at INTEGER NOT NULL,
    closed_duration_ms INTEGER NOT NULL DEFAULT 0,
    point_count INTEGER NOT NULL DEFAULT 0
  );
  -- The location task knows no user, so at most one day of a device is recording.
  CREATE UNIQUE INDEX active_days_recording ON active_days (state) WHERE state = 'recording';

  CREATE TABLE active_day_points (
    user_id TEXT NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    alt_m REAL,
    accuracy_m REAL,
    speed_ms REAL,
    segment_index INTEGER NOT NULL,
    PRIMARY KEY (user_id, t)
  ) WITHOUT ROWID;

  CREATE TABLE days (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    unsynced_change_count INTEGER NOT NULL DEFAULT 0,
    is_track_uploaded INTEGER NOT NULL DEFAULT 0,
    awaits_health_export INTEGER NOT NULL DEFAULT 0,
    map_source TEXT NOT NULL DEFAULT 'server',
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    best_runs_json TEXT NOT NULL,
    summary_json TEXT NOT NULL,
    piste_labels_json TEXT NOT NULL,
    -- Last, so that reading the other columns skips its overflow pages.
    day_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX days_by_time ON days (user_id, started_at, ended_at);
  CREATE INDEX days_awaiting_health_export ON days (user_id, started_at) WHERE awaits_health_export;

  CREATE TABLE day_tracks (
    user_id TEXT NOT NULL,
    day_id TEXT NOT NULL,
    content BLOB NOT NULL,
    PRIMARY KEY (user_id, day_id),
    FOREIGN KEY (user_id, day_id) REFERENCES days (user_id, id) ON DELETE CASCADE
  );

  CREATE TABLE planned_routes (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    unsynced_change_count INTEGER NOT NULL DEFAULT 0,
    route_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );

  -- The profile as the server last sent it. profile_changes overlays it.
  CREATE TABLE profiles (user_id TEXT PRIMARY KEY, profile_json TEXT NOT NULL);

  CREATE TABLE profile_changes (
    user_id TEXT NOT NULL,
    field_name TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (user_id, field_name)
  );

  CREATE TABLE unsynced_deletions (
    user_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (user_id, record_type, id)
  );

  CREATE TABLE sync_cursors (
    user_id TEXT NOT NULL,
    record_type TEXT NOT NULL,
    cursor TEXT NOT NULL,
    has_more INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, record_type)
  )
`;
