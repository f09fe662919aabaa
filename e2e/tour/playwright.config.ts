import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844, deviceScaleFactor: 2 },
  { width: 320, height: 568, deviceScaleFactor: 2 },
  { width: 820, height: 1180, deviceScaleFactor: 1 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../../test-results/screenshots',
  projects: VIEWPORTS.map(({ deviceScaleFactor, ...viewport }) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor },
  })),
  webServer: [baseConfig.webServer!].flat().map((server) => ({ ...server, cwd: '../..' })),
});
