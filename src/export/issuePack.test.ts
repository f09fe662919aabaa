import { buildCompleteSheet, buildDefect, buildCircuit } from '../../test/builders';
import { createExportFixture, type ExportFixture } from '../../test/exportFixture';
import { deleteSheet } from '../storage/deletion';
import { deletePack } from '../storage/handoverRepository';
import { issuePack } from './issuePack';
import { issueRevision } from './issueRevision';

const boardSheet = buildCompleteSheet({
  board: 'DB-1',
  circuits: [buildCircuit()],
  defects: [buildDefect({ description: 'Label faded' })],
});
const incompleteSheet = buildCompleteSheet({
  board: 'DB-2',
  testerProved: false,
  defects: [
    buildDefect({ description: 'Door unbonded', severity: 'major' }),
    buildDefect({ description: 'Loose gland', status: 'rectified' }),
  ],
  holdPointAffected: true,
  delayDays: 2,
});
let fixture: ExportFixture;

function exportPack(title = 'Stage 2') {
  return issuePack(fixture.job, { title, sheetIds: [boardSheet.id, incompleteSheet.id] });
}

async function listLogTitles() {
  return (await fixture.readLog()).map((handover) => handover.title);
}

beforeEach(async () => {
  fixture = await createExportFixture([boardSheet, incompleteSheet]);
});

describe('issuePack', () => {
  it('logs the pack with a revision of each sheet, and marks them Exported', async () => {
    await exportPack();

    expect(await listLogTitles()).toEqual(['Stage 2', 'DB-2', 'DB-1 · 1 circuit']);
    expect(await fixture.readSheet(incompleteSheet.id)).toMatchObject({ status: 'exported' });
  });

  it('logs that the pack includes prices if one sheet does', async () => {
    await fixture.updateSheet(incompleteSheet.id, { labourRate: 90 });

    expect(await exportPack()).toMatchObject({ includesPrices: true });
  });

  it('issues a revision only for the sheet that changed', async () => {
    await exportPack();
    await fixture.updateSheet(incompleteSheet.id, { testerProved: true });

    expect(await exportPack()).toMatchObject({ sheets: [{ revision: 1 }, { revision: 2 }] });
  });

  it('returns the same pack if nothing changed', async () => {
    const first = await exportPack();

    expect(await exportPack()).toEqual(first);
  });

  it('gives a pack with a blank title the default one', async () => {
    expect(await exportPack('  ')).toMatchObject({ title: 'Handover pack', site: 'Plant B' });
  });

  it('numbers the index from the real length of the front pages and of each sheet', async () => {
    await exportPack();

    expect(fixture.listRenderedTexts().at(-1)).toMatch(
      /✓ Accept 2 DB-2 .* ✗ Incomplete Provisional recommendation: Accept 4 /,
    );
  });

  it('registers open defects by severity, then the affected hold points', async () => {
    await exportPack();

    const text = fixture.listRenderedTexts().at(-1);
    expect(text).toMatch(/Door unbonded .* Label faded .* Affected hold points .* DB-2 .* 2 days/);
    expect(text).not.toContain('Loose gland');
  });

  it('reports progress that never goes back', async () => {
    await exportPack();

    const percentages = fixture.job.onProgress.mock.calls.map(([{ fraction }]) =>
      Math.floor(fraction * 100),
    );
    expect(percentages).toEqual([0, 4, 40, 45, 49, 85, 90]);
  });
});

describe('deleting', () => {
  it('keeps a pack when one of its sheets is deleted', async () => {
    const pack = await exportPack();

    await deleteSheet(fixture.storage, boardSheet.id);

    expect(await listLogTitles()).toEqual(['Stage 2', 'DB-2']);
    expect(await fixture.storage.documents.hasFile(pack.filePath)).toBe(true);
  });

  it('deletes a pack with its file and keeps the revisions', async () => {
    const pack = await exportPack();

    await deletePack(fixture.storage, pack.id);

    expect(await listLogTitles()).toEqual(['DB-2', 'DB-1 · 1 circuit']);
    expect(await fixture.storage.documents.hasFile(pack.filePath)).toBe(false);
  });

  it('never deletes a revision as if it were a pack', async () => {
    const revision = await issueRevision(fixture.job, incompleteSheet.id);

    await deletePack(fixture.storage, revision.id);

    expect(await listLogTitles()).toEqual(['DB-2']);
  });
});
