import { createMemoryDatabase } from '@test/fakes/memoryDatabase';

import { migrateDatabase } from './migrate';

const CREATE_TABLE = "CREATE TABLE items (name); INSERT INTO items VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size DEFAULT 1';

test('applies only the migrations that the database lacks', async () => {
  const database = createMemoryDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.queryRows('SELECT * FROM items')).toEqual([{ name: 'kept', size: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const database = createMemoryDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await expect(migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN, 'INVALID'])).rejects.toThrow();

  expect(await database.queryRows('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
});

test('refuses a database written by a later release', async () => {
  const database = createMemoryDatabase();
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow('user_version=2');
});
