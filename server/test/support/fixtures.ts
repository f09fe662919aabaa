import { test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.js';
import { DEV_UPLOAD_KEY } from '../../dev/settings.js';
import { createApp } from '../../src/app.js';
import { deleteExpiredData } from '../../src/cleanup.js';
import { parseConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { pdfChunks } from '../../src/database/schema.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createServices } from '../../src/services.js';
import { TestClient } from './client.js';

async function startTestInstance(environment) {
  const config = parseConfig({
    UPLOAD_KEY: DEV_UPLOAD_KEY,
    PUBLIC_URL: 'https://handover.example',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const logLines = [];
  const services = createServices(
    config,
    createLogger('info', { write: (line) => logLines.push(line) }),
  );
  const server = await startServer(createApp(services), services);
  let pendingStop;
  return {
    client: new TestClient(`http://127.0.0.1:${server.port}`),
    logLines,
    countChunks: () => services.database.$count(pdfChunks),
    runCleanup: () => deleteExpiredData(services),
    stop: () => (pendingStop ??= server.stop()),
  };
}

/** Each file gets a migrated database of its own, and each test empty tables and a new instance. */
export const it = test
  .extend('databaseUrl', { scope: 'file' }, async ({}, { onCleanup }) => {
    const databaseUrl = await createTemporaryDatabase();
    onCleanup(() => dropDatabase(databaseUrl));
    await migrateDatabase(databaseUrl);
    return databaseUrl;
  })
  .extend('pool', async ({ databaseUrl }, { onCleanup }) => {
    const pool = connectDatabase(databaseUrl, createLogger('silent')).$client;
    onCleanup(() => pool.end());
    return pool;
  })
  .extend('startInstance', async ({ databaseUrl, pool }, { onCleanup }) => {
    await pool.query('delete from handovers; delete from rate_limit_counters');
    const instances = [];
    onCleanup(() => Promise.all(instances.map((instance) => instance.stop())));
    return async (environment = {}) => {
      const instance = await startTestInstance({ DATABASE_URL: databaseUrl, ...environment });
      instances.push(instance);
      return instance;
    };
  })
  .extend('instance', ({ startInstance }) => startInstance())
  .extend('client', ({ instance }) => instance.client);
