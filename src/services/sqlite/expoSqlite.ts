import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoConnection } from './expoConnection';
import type { Sqlite } from './sqlite';

/** Uses only the asynchronous API, and none of expo-sqlite's transaction helpers, which lack a lock. */
export const expoSqlite: Sqlite = {
  openConnection: async (fileName) => createExpoConnection(await openDatabaseAsync(fileName)),
  async openMemoryConnection(bytes) {
    // Without this option expo-sqlite shares one connection between all in-memory databases.
    const options = { useNewConnection: true };
    const database = bytes
      ? await deserializeDatabaseAsync(bytes, options)
      : await openDatabaseAsync(':memory:', options);
    return {
      ...createExpoConnection(database),
      serializeDatabase: () => database.serializeAsync(),
    };
  },
};
