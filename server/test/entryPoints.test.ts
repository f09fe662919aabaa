import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { describe, expect, onTestFinished } from 'vitest';
import { dropDatabase } from '../dev/databaseAdmin.js';
import { DEV_UPLOAD_KEY } from '../dev/settings.js';
import { TestClient } from './support/client.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { it } from './support/fixtures.js';

/** Runs `entryPoint` in a child process and resolves on its first line, which holds its port. */
async function spawnServer(entryPoint, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  const lines = [];
  await once(
    createInterface(child.stdout).on('line', (line) => lines.push(line)),
    'line',
  );
  const port = lines[0].match(/(?:localhost|"port"):(\d+)/)?.[1];
  return { child, exitCode, lines, client: new TestClient(`http://127.0.0.1:${port}`) };
}

async function getAllowedOrigin(client, origin) {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'POST' };
  const response = await client.send('/api/handovers', { method: 'OPTIONS', headers });
  return response.headers.get('Access-Control-Allow-Origin');
}

describe('the dev entry point', () => {
  it('creates and migrates its database', async ({ databaseUrl }) => {
    const missingDatabaseUrl = new URL(databaseUrl);
    missingDatabaseUrl.pathname += '_dev';
    onTestFinished(() => dropDatabase(missingDatabaseUrl.href));

    const { client } = await spawnServer('dev/index.ts', { DATABASE_URL: missingDatabaseUrl.href });
    expect((await client.openLink(await client.publishHandover())).status).toBe(200);
  });

  it('allows cross-origin requests from localhost only', async ({ databaseUrl }) => {
    const { client } = await spawnServer('dev/index.ts', { DATABASE_URL: databaseUrl });
    expect(await getAllowedOrigin(client, 'http://localhost:8081')).toBe('http://localhost:8081');
    expect(await getAllowedOrigin(client, 'http://localhost.example')).toBeNull();
  });

  it('lets the preview read an error response', async ({ databaseUrl }) => {
    const { client } = await spawnServer('dev/index.ts', { DATABASE_URL: databaseUrl });
    const response = await client.send('/api/connection', {
      headers: { Origin: 'http://localhost:8081' },
    });
    expect(response.status).toBe(401);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('http://localhost:8081');
  });

  it('prints one line and exits 0 when PostgreSQL is unreachable', async ({ databaseUrl }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.dropConnections();

    const { exitCode, lines } = await spawnServer('dev/index.ts', { DATABASE_URL: proxy.url });
    expect(await exitCode).toBe(0);
    expect(lines).toEqual([expect.stringContaining('start PostgreSQL')]);
  });
});

describe('the production entry point', () => {
  const spawnProductionServer = (databaseUrl) =>
    spawnServer('src/index.ts', {
      DATABASE_URL: databaseUrl,
      UPLOAD_KEY: DEV_UPLOAD_KEY,
      PUBLIC_URL: 'http://localhost',
      HOST: '127.0.0.1',
    });

  it('allows no cross-origin requests', async ({ databaseUrl }) => {
    const { client } = await spawnProductionServer(databaseUrl);
    expect(await getAllowedOrigin(client, 'http://localhost:8081')).toBeNull();
  });

  it('exits 0 on SIGTERM', async ({ databaseUrl }) => {
    const { child, client, exitCode } = await spawnProductionServer(databaseUrl);
    await client.send('/health');
    child.kill('SIGTERM');
    expect(await exitCode).toBe(0);
  });
});
