import type { Browser } from 'playwright-core';

import { findChromium } from './findChromium';

let sharedBrowser: Promise<Browser> | undefined;

async function launchBrowser(): Promise<Browser> {
  try {
    // Imported on first use, so that a build does not spend time loading Playwright.
    const { chromium } = await import('playwright-core');
    // Playwright's own handlers for these signals would keep the server process alive.
    const browser = await chromium.launch({
      executablePath: findChromium(),
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    return browser.on('disconnected', () => (sharedBrowser = undefined));
  } catch (error) {
    sharedBrowser = undefined;
    throw error;
  }
}

/** Renders `html` with JavaScript and the network off. Its `@page` rule sets the page size. */
export async function renderPdf(html: string): Promise<Buffer> {
  sharedBrowser ??= launchBrowser();
  const page = await (await sharedBrowser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}
