import type { Page } from '@playwright/test';

import type { EditorPage } from './pages/editorPage';
import { ExportPage } from './pages/exportPage';
import { startSheet } from './pages/startSheet';
import { expect, test } from './support/test';

/** Counts the touches that the page itself receives during `performSteps`. */
async function countTaps(page: Page, performSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('touchstart', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}

async function addCircuits(editor: EditorPage, count: number) {
  await editor.openTab('Readings');
  await editor.tapButton('Add circuits');
  await editor.chooseOption('Number of circuits', String(count));
  await editor.chooseOption('Breaker curve', 'C');
  await editor.tapButton('AS/NZS 3000');
  await editor.chooseOption('Device rating', '20');
  await editor.chooseOption('RCD', 'General');
  await editor.chooseOption('RCD rated current', '30');
  await editor.chooseOption('Cable size', '2.5');
  await editor.tapButton(`Add ${count} circuits`);
}

test('24 like circuits are set up in at most 15 taps', async ({ page }) => {
  const { editor } = await startSheet(page);

  const tapCount = await countTaps(page, () => addCircuits(editor, 24));

  await expect(editor.getText('0 of 120 tested')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(15);
});

test('a reading takes its digits plus one tap; a polarity or a repeat takes one', async ({
  page,
}) => {
  const { editor } = await startSheet(page);
  await addCircuits(editor, 3);
  await editor.tapButton('Start continuity at circuit 1');
  const enterValues = (...values: string[]) =>
    countTaps(page, async () => {
      for (const value of values) {
        await editor.tapKeys(value);
        await editor.tapButton(/^(Next|Done)$/);
      }
    });
  const tapRepeatedly = (name: string, repeatCount: number) =>
    countTaps(page, async () => {
      for (let index = 0; index < repeatCount; index += 1)
        await page.getByLabel(name, { exact: true }).tap();
    });

  const tapCounts = {
    continuity: await enterValues('.21', '.18', '.32'),
    firstInsulation: await enterValues('>999'),
    repeatedInsulation: await tapRepeatedly('Repeat >999', 2),
    polarity: await tapRepeatedly('Correct', 3),
    earthLoop: await enterValues('.88', '.91', '1.2'),
    rcdTrip: await enterValues('24', '28', '31'),
  };

  await expect(editor.getText('15 of 15 tested')).toBeVisible();
  expect(tapCounts).toEqual({
    continuity: 12,
    firstInsulation: 5,
    repeatedInsulation: 2,
    polarity: 3,
    earthLoop: 12,
    rcdTrip: 9,
  });
});

test('a double tap on Correct passes one circuit only', async ({ page }) => {
  const { editor } = await startSheet(page);
  await addCircuits(editor, 2);
  await editor.tapButton(/^Circuit 1, Polarity/);
  const correct = editor.getControl('radio', 'Correct');
  await expect(correct).toBeEnabled();

  // Both taps are sent from within the page, so a busy machine cannot separate them.
  await correct.evaluate(async (element: HTMLElement) => {
    const interval = new Promise((resolve) => setTimeout(resolve, 120));
    element.click();
    await interval;
    element.click();
  });
  await editor.tapButton('Close');

  await expect(editor.getText('1 of 10 tested')).toBeVisible();
});

test('a reopened board offers to continue where the fitter stopped', async ({ page }) => {
  const { editor, records } = await startSheet(page);
  await addCircuits(editor, 3);
  await editor.tapButton(/^Circuit 2, Earth loop/);
  await editor.tapKeys('.9');
  await editor.tapButton('Close');
  await editor.waitUntilSaved();

  await page.reload();
  await records.openSheet('DB-03');
  await editor.openTab('Readings');

  await expect(editor.getButton('Continue earth loop at circuit 3')).toBeVisible();
});

test('changing the breaker turns a pass into a fail', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.addReading('Earth loop', '0.9');
  await expect(editor.getButton('Earth loop L–E, 0.9 Ω, Pass')).toBeVisible();

  await editor.tapButton('Protective device');
  await editor.chooseOption('Breaker curve', 'D');
  await editor.tapButton('AS/NZS 3000');
  await editor.chooseOption('Device rating', '32');
  await editor.tapButton('Done');

  await expect(editor.getButton('Earth loop L–E, 0.9 Ω, Fail')).toContainText(
    'max 0.6 Ω (D32, AS/NZS 3000)',
  );
});

test('a repaired motor is accepted with its failed value on the record', async ({ page }) => {
  const { editor } = await startSheet(page);
  await editor.tapButton(/^Equipment type/);
  await editor.getControl('radio', 'Motor circuit').tap();
  await editor.proveIsolation();
  await editor.openTab('Readings');
  await editor.tapButton('Three-phase');
  await editor.tapButton(/^Insulation resistance U–E/);
  await editor.tapKeys('2.2');
  await editor.tapButton('Retest');
  await editor.tapKeys('480');
  await editor.tapButton('Close');
  await editor.answerChecklist();
  await editor.chooseOption('Recommendation', 'Accept');
  await editor.tapButton('Mark ready');
  await editor.tapButton('Next: Export');

  const { pageTexts } = await new ExportPage(page).createPdf();

  expect(pageTexts[0]).toMatch(/QA recommendation .*Accept/);
  expect(pageTexts.join(' ')).toMatch(/2\.2 MΩ .*Superseded.* 480 MΩ .*Pass/);
});
