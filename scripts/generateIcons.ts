import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import appConfig from '../app.json';
import { findChromium } from '../dev/server/findChromium';

const BACKGROUND = `background: ${appConfig.expo.primaryColor}`;

const ICONS = [
  { path: 'assets/icon.png', size: 1024, style: BACKGROUND },
  // Android's launcher masks can crop all but the central 66 of 108 units.
  { path: 'assets/adaptive-icon.png', size: 1024, style: 'scale: 0.62' },
  { path: 'assets/splash-icon.png', size: 1024, style: '' },
  { path: 'dev/public/favicon.png', size: 64, style: `${BACKGROUND}; border-radius: 22%` },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { path, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; ${style} }</style>${logo}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
