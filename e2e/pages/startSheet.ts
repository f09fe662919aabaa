import type { Page } from '@playwright/test';

import { RecordsPage } from './recordsPage';

/** Opens a fresh install and starts the sheet for board DB-03 at Plant B. */
export async function startSheet(page: Page, query = '') {
  const records = new RecordsPage(page);
  await records.launchFresh(query);
  return { records, editor: await records.createSheet() };
}
