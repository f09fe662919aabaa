import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/server/findChromium';
import { PREVIEW_PORT } from './dev/server/previewPort';
import { DATABASE_URL, SERVER_PORT } from './e2e/support/handoverServer';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    { command: 'npm run serve:preview', url: baseURL },
    {
      command: 'npm run --silent dev --prefix server',
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      env: { PORT: String(SERVER_PORT), DATABASE_URL },
      // If PostgreSQL is unreachable, the server says so there.
      stdout: 'pipe',
    },
  ],
});
