import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './support/test';
import { defineTour } from './tour/defineTour';
import { forEachColorScheme } from './tour/forEachColorScheme';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROLS = ['a, button, input, textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

async function listSeriousViolations(page: Page) {
  // Legacy mode opens no second page for each run. It skips only cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** An input inside a label has the whole label as its target. */
function listSmallTargets(page: Page) {
  return page
    .locator(`:is(${CONTROLS.join()}):not(.preview-toggle *)`)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall ? [`${control.ariaLabel ?? control.textContent}: ${width}x${height}`] : [];
        }),
      MIN_TARGET_SIZE,
    );
}

defineTour(async (page, stateName) => {
  expect.soft(await listSmallTargets(page), `small targets in ${stateName}`).toEqual([]);
  await forEachColorScheme(page, async (colorScheme) => {
    const violations = await listSeriousViolations(page);
    expect.soft(violations, `violations in ${stateName}, ${colorScheme}`).toEqual([]);
  });
});
