import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { scheduleCleanup } from './cleanup.js';
import { migrateDatabase } from './database/migrate.js';
import { UPLOAD_TIMEOUT_MS } from './domain/limits.js';
import type { AppEnv, Services } from './services.js';

const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface RunningServer {
  port: number;
  /** Lets requests in progress finish for up to SHUTDOWN_TIMEOUT_MS, then closes the pool. */
  stop: () => Promise<void>;
}

/** `close` alone leaves open a keep-alive connection whose request was still in progress. */
async function closeHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Migrates the database, then listens and schedules the cleanup. */
export async function startServer(app: Hono<AppEnv>, services: Services): Promise<RunningServer> {
  const { config, database, logger } = services;
  await migrateDatabase(config.DATABASE_URL);

  const server = serve({
    fetch: app.fetch,
    port: config.PORT,
    hostname: config.HOST,
    // Node's default of five minutes is too short for a large PDF on a slow mobile connection.
    serverOptions: { requestTimeout: UPLOAD_TIMEOUT_MS },
  }) as Server;
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  const stopCleanup = scheduleCleanup(services);
  logger.info({ port }, 'Server listening');

  async function stop(): Promise<void> {
    await Promise.all([closeHttpServer(server), stopCleanup()]);
    await database.$client.end();
    logger.info('Server stopped');
  }

  return { port, stop };
}

/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored, since npm forwards duplicates. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
