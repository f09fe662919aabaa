import { openDatabaseAsync } from 'expo-sqlite';

import { expoSqlite } from './expoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Plant B', 63]] })),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return { connection: await expoSqlite.openConnection('test.db'), database, statement };
}

it('binds the parameters and returns raw rows', async () => {
  const { connection, statement } = await openMockedConnection();

  const rows = await connection.executeQuery('SELECT site, rating FROM sheets WHERE id = ?', ['a']);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a']);
  expect(rows).toEqual([['Plant B', 63]]);
});

it('prepares a repeated statement once', async () => {
  const { connection, database } = await openMockedConnection();

  await connection.executeQuery('SELECT ?', [1]);
  await connection.executeQuery('SELECT ?', [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('has finalised every statement once the connection is closed', async () => {
  const { connection, statement } = await openMockedConnection();
  for (let index = 0; index < 40; index += 1) await connection.executeQuery(`SELECT ${index}`, []);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(40);
});

it('finalises a statement that fails', async () => {
  const { connection, statement } = await openMockedConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.executeQuery('DELETE FROM sheets', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('gives each in-memory database a connection of its own', async () => {
  await expoSqlite.openMemoryConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', { useNewConnection: true });
});
