import { Mutex } from 'async-mutex';

import type { MapFeature } from '@core/area/types';
import type { PackContent, PackDirectory, PackRecord } from '@core/offlinePack/types';

import type { PackContext } from './packContext';
import { getFeaturesPath, getPackPath, getUserPacksPath } from './packPaths';

type RecordUpdate = (record: PackRecord | undefined) => PackRecord | undefined;

export interface PackRepository {
  /** In the order of creation. */
  getRecords(): PackRecord[];
  /** Persists the result of `update` in one statement; undefined deletes the record. */
  updateRecord(areaId: string, update: RecordUpdate): Promise<void>;
  /** Deletes the directories that no record references. */
  deleteOrphanedFiles(): Promise<void>;
  readFeatures(content: PackContent): Promise<MapFeature[]>;
}

export function allocateDirectory({ services, serverClock }: PackContext): PackDirectory {
  return { name: services.crypto.createUuid(), createdAt: serverClock.getTime() };
}

export async function loadPackRepository(
  { services: { database, fileStore }, signal, userId }: PackContext,
  onChange: () => void,
): Promise<PackRepository> {
  const rows = await database.queryRows<{ area_id: string; record_json: string }>(
    'SELECT area_id, record_json FROM offline_packs WHERE user_id = ? ORDER BY rowid',
    [userId],
  );
  const records = new Map<string, PackRecord>(
    rows.map((row) => [row.area_id, JSON.parse(row.record_json)]),
  );
  const mutex = new Mutex();

  async function updateRecord(areaId: string, update: RecordUpdate): Promise<void> {
    const record = update(records.get(areaId));
    if (signal.aborted || record === records.get(areaId)) {
      return;
    }
    if (record) {
      await database.execute(
        `INSERT INTO offline_packs (user_id, area_id, record_json) VALUES (?, ?, ?)
         ON CONFLICT (user_id, area_id) DO UPDATE SET record_json = excluded.record_json`,
        [userId, areaId, JSON.stringify(record)],
      );
      records.set(areaId, record);
    } else {
      await database.execute('DELETE FROM offline_packs WHERE user_id = ? AND area_id = ?', [
        userId,
        areaId,
      ]);
      records.delete(areaId);
    }
    onChange();
  }

  async function deleteOrphanedFiles(): Promise<void> {
    const referencedNames = [...records.values()].flatMap(({ content, download }) => [
      content?.directory.name,
      download?.directory.name,
    ]);
    const userPath = getUserPacksPath(userId);
    for (const name of await fileStore.listDirectory(userPath)) {
      // After sign-out `records` can be outdated by a newer session of the same user.
      if (!signal.aborted && !referencedNames.includes(name)) {
        await fileStore.deleteDirectory(`${userPath}/${name}`);
      }
    }
  }

  return {
    getRecords: () => [...records.values()],
    updateRecord: (areaId, update) => mutex.runExclusive(() => updateRecord(areaId, update)),
    deleteOrphanedFiles: () => mutex.runExclusive(deleteOrphanedFiles),

    async readFeatures({ area, directory }) {
      const path = getFeaturesPath(getPackPath(userId, directory), area.dataVersion);
      const collection: { features: MapFeature[] } = JSON.parse(await fileStore.readText(path));
      return collection.features;
    },
  };
}
