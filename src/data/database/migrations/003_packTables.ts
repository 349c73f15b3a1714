export const CREATE_PACK_TABLES = `
  CREATE TABLE offline_packs (
    user_id TEXT NOT NULL,
    area_id TEXT NOT NULL,
    record_json TEXT NOT NULL,
    PRIMARY KEY (user_id, area_id)
  );
`;
