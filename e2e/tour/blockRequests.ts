import type { Page } from '@playwright/test';

/** Keeps the requests that match `urlPattern` pending until the returned function is called. */
export async function blockRequests(page: Page, urlPattern: string) {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await release;
    await route.continue();
  });
  return releaseRequests;
}
