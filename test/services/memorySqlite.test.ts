import { createMemorySqlite } from './memorySqlite';

it('keeps only committed rows when the database is reopened', async () => {
  const sqlite = createMemorySqlite();
  const firstConnection = await sqlite.openConnection('test.db');
  await firstConnection.executeScript(
    "CREATE TABLE sites (name); INSERT INTO sites VALUES ('Plant A'); BEGIN",
  );
  await firstConnection.executeQuery('INSERT INTO sites VALUES (?)', ['Plant B']);

  const secondConnection = await sqlite.openConnection('test.db');

  expect(await secondConnection.executeQuery('SELECT name FROM sites', [])).toEqual([['Plant A']]);
});
