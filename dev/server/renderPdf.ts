import { Mutex } from 'async-mutex';
import type { Page } from 'playwright-core';

import { findChromium } from './findChromium';

/** Opening a page costs more than printing a sheet, so renders share one and run in turn. */
const pageMutex = new Mutex();
let sharedPage: Page | undefined;

async function openPage(): Promise<Page> {
  // Imported on first use, so that a build does not spend time loading Playwright.
  const { chromium } = await import('playwright-core');
  // Playwright's own handlers for these signals would keep the server process alive.
  const browser = await chromium.launch({
    executablePath: findChromium(),
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.route('**/*', (route) => route.abort());
  return page;
}

/** Renders `html` with JavaScript and the network off. Its `@page` rule sets the page size. */
export function renderPdf(html: string): Promise<Buffer> {
  return pageMutex.runExclusive(async () => {
    if (!sharedPage || sharedPage.isClosed()) sharedPage = await openPage();
    try {
      await sharedPage.setContent(html);
      return await sharedPage.pdf({ preferCSSPageSize: true });
    } catch (error) {
      // A crashed page stays open, and would fail every later render.
      await sharedPage.context().browser()?.close();
      throw error;
    }
  });
}
