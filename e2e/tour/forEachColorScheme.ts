import type { Page } from '@playwright/test';

import { waitUntilIdle } from './waitUntilIdle';

/** Runs `callback` in the page's current colour scheme, then in the other, and leaves that one set. */
export async function forEachColorScheme(
  page: Page,
  callback: (colorScheme: 'light' | 'dark') => Promise<void>,
) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await callback(isDark ? 'dark' : 'light');

  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  await callback(colorScheme);
}
