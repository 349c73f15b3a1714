import { createMemoryDatabase } from '@test/fakes/memoryDatabase';

async function createDatabaseWithTable() {
  const database = createMemoryDatabase();
  await database.executeScript('CREATE TABLE items (value)');
  return database;
}

test('a rollback does not undo a statement issued during the transaction', async () => {
  const database = await createDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.execute('INSERT INTO items VALUES (?)', ['inside']);
      throw new Error('Transaction failed');
    }),
    database.execute('INSERT INTO items VALUES (?)', ['outside']),
  ]);

  expect(await database.queryRows('SELECT value FROM items')).toEqual([{ value: 'outside' }]);
});

test('a transaction on a full disk rejects with the cause', async () => {
  const database = await createDatabaseWithTable();
  await database.executeScript('PRAGMA max_page_count = 3');

  const result = database.runTransaction((transaction) =>
    transaction.execute('INSERT INTO items VALUES (?)', [new Uint8Array(100_000)]),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});
