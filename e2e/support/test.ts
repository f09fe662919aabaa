import { type BrowserContext, test as base, expect } from '@playwright/test';

import { PersistentBrowser } from './PersistentBrowser';

interface Fixtures {
  /** The console errors and uncaught exceptions so far. The test fails unless it ends empty. */
  browserErrors: string[];
  persistentBrowser: PersistentBrowser;
}

function recordErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend<Fixtures>({
  browserErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, browserErrors }, provide) => {
    recordErrors(context, browserErrors);
    await provide(context);
  },

  persistentBrowser: async ({ playwright, browserErrors }, provide, testInfo) => {
    const browser = new PersistentBrowser(async () => {
      const profileDirectory = testInfo.outputPath('profile');
      const context = await playwright.chromium.launchPersistentContext(profileDirectory);
      recordErrors(context, browserErrors);
      return context;
    });
    await provide(browser);
    await browser.close();
  },
});

export { expect };
