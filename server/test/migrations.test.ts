import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdmin.js';
import { migrateDatabase } from '../src/database/migrate.js';

it('migrates an empty database from three instances at once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
