import { cp } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { test } from '../support/test';
import { defineTour } from './defineTour';
import { forEachColorScheme } from './forEachColorScheme';
import { waitUntilIdle } from './waitUntilIdle';

const MAX_PAGE_COUNT = 3;

const README_IMAGES: Record<string, string> = {
  'screenshots/390x844/light/records-list.png': 'docs/images/records.png',
  'screenshots/390x844/light/board-grid.png': 'docs/images/board.png',
  'screenshots/390x844/light/readings-fail.png': 'docs/images/reading.png',
  'screenshots/390x844/dark/export-ready.png': 'docs/images/export.png',
};

function saveScreenshots(page: Page, name: string) {
  const { project, title } = test.info();
  return forEachColorScheme(page, async (colorScheme) => {
    const path = `screenshots/${project.name}/${colorScheme}/${title}-${name}.png`;
    await page.screenshot({ path });
    if (README_IMAGES[path]) await cp(path, README_IMAGES[path]);
  });
}

/** Returns the element that scrolls at the centre of the viewport, or else the root element. */
function findScrollContainer(page: Page) {
  return page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2)!;
    const isContainer = () =>
      element instanceof HTMLDivElement && getComputedStyle(element).overflowY === 'auto';
    while (element.parentElement && !isContainer()) element = element.parentElement;
    return element;
  });
}

defineTour(async (page, stateName) => {
  await saveScreenshots(page, stateName);

  const container = await findScrollContainer(page);
  const initialOffset = await container.evaluate((element) => element.scrollTop);
  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    const hasScrolled = await container.evaluate((element) => {
      const previousOffset = element.scrollTop;
      element.scrollTop += element.clientHeight - 48;
      return element.scrollTop > previousOffset + 48;
    });
    if (!hasScrolled) break;
    await waitUntilIdle(page);
    await saveScreenshots(page, `${stateName}.page${pageNumber}`);
  }
  await container.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
});
