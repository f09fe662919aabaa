import { openDatabaseAsync } from 'expo-sqlite';

import { expoSqlite } from './expoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Plant B', 63]] })),
    finalizeAsync: jest.fn(),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync: async () => statement });
  return { connection: await expoSqlite.openConnection('test.db'), statement };
}

it('binds the parameters and returns raw rows', async () => {
  const { connection, statement } = await openMockedConnection();

  const rows = await connection.executeQuery('SELECT site, rating FROM sheets WHERE id = ?', ['a']);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a']);
  expect(rows).toEqual([['Plant B', 63]]);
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
