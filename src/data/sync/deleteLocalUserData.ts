import type { Services } from '@services/services';

const SELECT_USER_TABLES = `
  SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND columns.name = 'user_id'`;

/**
 * Deletes the user's rows from every table with a `user_id` column, and every key-value entry whose
 * key contains `userId`. Abort the account's signal first.
 */
export async function deleteLocalUserData(
  { database, keyValueStore }: Pick<Services, 'database' | 'keyValueStore'>,
  userId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const { name } of await transaction.queryRows<{ name: string }>(SELECT_USER_TABLES)) {
      await transaction.execute(`DELETE FROM "${name}" WHERE user_id = ?`, [userId]);
    }
  });
  const userKeys = (await keyValueStore.getAllKeys()).filter((key) => key.includes(userId));
  await Promise.all(userKeys.map((key) => keyValueStore.removeItem(key)));
}
