import { cors } from 'hono/cors';
import { DatabaseError } from 'pg';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createServices } from '../src/services.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { DEV_DATABASE_URL, DEV_PORT, DEV_UPLOAD_KEY } from './settings.js';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The browser preview calls the API from another port. A phone needs no CORS. */
const allowLocalOrigins = cors({
  origin: (origin) => (LOCAL_ORIGIN_PATTERN.test(origin) ? origin : null),
});

const port = process.env.PORT ?? String(DEV_PORT);
const config = parseConfig({
  DATABASE_URL: DEV_DATABASE_URL,
  UPLOAD_KEY: DEV_UPLOAD_KEY,
  PUBLIC_URL: `http://localhost:${port}`,
  PORT: port,
  API_REQUESTS_PER_MINUTE: '1000000',
  PAGE_REQUESTS_PER_MINUTE: '1000000',
  LOG_LEVEL: 'warn',
  ...process.env,
  // The test key is public, so only loopback connections are accepted.
  HOST: '127.0.0.1',
});

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { host } = new URL(config.DATABASE_URL);
  console.log(
    error instanceof DatabaseError
      ? `Handover server not started: PostgreSQL at ${host} answered "${error.message}". Set DATABASE_URL to a role that can create databases (see docs/server.md).`
      : `Handover server not started: start PostgreSQL at ${host} or set DATABASE_URL (see docs/server.md).`,
  );
  // Exit code 0 keeps the app's preview running beside this process.
  process.exit(0);
}

const services = createServices(config, createLogger(config.LOG_LEVEL));
const server = await startServer(createApp(services, [allowLocalOrigins]), services);
console.log(`Handover server listening on http://localhost:${server.port}`);

await waitForShutdownSignal();
await server.stop();
