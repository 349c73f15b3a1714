import { getUserPacksPath } from '@data/offlinePacks/packPaths';
import type { Services } from '@services/services';

const SELECT_USER_TABLES = `
  SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND columns.name = 'user_id'`;

/**
 * Deletes the user's rows from every table with a `user_id` column, every key-value entry whose
 * key contains `userId`, and the files of the user's packs. Abort the account's signal first.
 */
export async function deleteLocalUserData(
  { database, fileStore, keyValueStore }: Services,
  userId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const { name } of await transaction.queryRows<{ name: string }>(SELECT_USER_TABLES)) {
      await transaction.execute(`DELETE FROM "${name}" WHERE user_id = ?`, [userId]);
    }
  });
  const userKeys = (await keyValueStore.getAllKeys()).filter((key) => key.includes(userId));
  await Promise.all(userKeys.map((key) => keyValueStore.removeItem(key)));
  await fileStore.deleteDirectory(getUserPacksPath(userId));
}
