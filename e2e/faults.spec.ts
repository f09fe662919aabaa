import fc from 'fast-check';

import type { EditorPage } from './pages/editorPage';
import { RecordsPage } from './pages/recordsPage';
import { expect, test } from './support/test';

const KILL_RUN_COUNT = Number(process.env.KILL_RUN_COUNT ?? 3);
const MAX_UNSAVED_AGE_MS = 1000;
const TEXT = 'Level 2 east riser cupboard, behind the lift motor room, second door on the left';

/** When each kill happens: after which key, at what typing speed, and whether "Saved" shows first. */
const KILL_MOMENTS = fc.sample(
  fc.record({
    keyCount: fc.integer({ min: 1, max: 60 }),
    keyDelayMs: fc.integer({ min: 0, max: 80 }),
    waitsForSaved: fc.constantFrom(true, false, false),
  }),
  { seed: 6, numRuns: KILL_RUN_COUNT, unbiased: true },
);

/** Reads the field and the save status in one task, so that both belong to the same render. */
function readShownAsSaved(editor: EditorPage) {
  return editor
    .getField('Location')
    .evaluate((field: HTMLInputElement) =>
      /\bSaved\b/.test(document.body.innerText) ? field.value : '',
    );
}

for (const [index, { keyCount, keyDelayMs, waitsForSaved }] of KILL_MOMENTS.entries()) {
  test(`kill ${index + 1}, after key ${keyCount}, loses nothing that was saved`, async ({
    persistentBrowser,
  }) => {
    const page = await persistentBrowser.launch();
    const records = new RecordsPage(page);
    await records.launchFresh();
    const editor = await records.createSheet();
    await editor.waitUntilSaved();
    await editor.getField('Location').focus();

    const keyTimes: number[] = [];
    for (const key of TEXT.slice(0, keyCount)) {
      await page.keyboard.type(key, { delay: keyDelayMs });
      keyTimes.push(Date.now());
    }
    if (waitsForSaved) await editor.waitUntilSaved();
    const savedText = await readShownAsSaved(editor);
    // Typing goes on while the browser dies, so the kill can interrupt a write.
    const typing = Promise.allSettled([page.keyboard.type(TEXT.slice(keyCount))]);
    const oldKeyCount = keyTimes.filter((time) => time < Date.now() - MAX_UNSAVED_AGE_MS).length;
    await persistentBrowser.kill();
    await typing;

    const relaunched = new RecordsPage(await persistentBrowser.launch());
    await relaunched.page.goto('/');
    const storedText = await (
      await relaunched.openSheet('DB-03')
    )
      .getField('Location')
      .inputValue();
    expect(storedText).toBe(TEXT.slice(0, storedText.length));
    expect(storedText.length).toBeGreaterThanOrEqual(Math.max(savedText.length, oldKeyCount));
  });
}

test('a full disk keeps the edit, guards leaving, and saves when space returns', async ({
  page,
}) => {
  const records = new RecordsPage(page);
  await records.launchWithSamples('&simulate=full-disk');
  const editor = await records.createSheet({ board: 'DB-99' });
  await expect(editor.getText('Not saved').first()).toBeVisible();

  await editor.tapButton('Back');
  await editor.getDialog().getByRole('button').last().tap();
  await expect(editor.getField('Board')).toHaveValue('DB-99');

  await page.getByLabel('Disk full').uncheck();
  await editor.waitUntilSaved();
  await page.goto('/');
  await expect(records.getRows().first()).toContainText('DB-99');
});

test('a time zone change shifts neither the test date nor a safety time', async ({
  page,
  context,
}) => {
  const records = new RecordsPage(page);
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.clock.setFixedTime('2027-01-08T00:30:00+13:00');
  await records.launchFresh();
  const editor = await records.createSheet();
  await editor.proveIsolation();
  await editor.waitUntilSaved();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
  await page.reload();

  await expect(records.getRows()).toHaveText([/8 Jan 2027/]);
  await (await records.openSheet('DB-03')).openTab('Safety');
  await expect(editor.getControl('switch', /^Zero-energy/)).toContainText('00:30');
});

test('a sheet edited after the clock was set back is saved and listed first', async ({ page }) => {
  const records = new RecordsPage(page);
  await page.clock.setFixedTime('2027-01-08T09:00:00Z');
  await records.launchFresh();
  await (await records.createSheet({ board: 'DB-01' })).tapButton('Back');
  await (await records.createSheet({ board: 'DB-02' })).tapButton('Back');

  await page.clock.setFixedTime('2020-01-01T09:00:00Z');
  const editor = await records.openSheet('DB-01');
  await editor.fillField('Site', 'Plant C');
  await editor.waitUntilSaved();
  await page.reload();

  await expect(records.getRows()).toHaveText([/DB-01.*Plant C/, /DB-02/]);
});
