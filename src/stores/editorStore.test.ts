import { buildCompleteSheet, buildReading, buildSheet } from '../../test/builders';
import { createTestServices } from '../../test/services/createTestServices';
import type { Sheet } from '../domain/sheet';
import { findSheet, saveSheet } from '../storage/sheetRepository';
import { openStorage } from '../storage/storage';
import { createEditorStore } from './editorStore';

async function openEditor(sheet: Sheet, { isNew = false, confirms = true } = {}) {
  const { database } = await openStorage(createTestServices());
  if (!isNew) await database.write((orm) => saveSheet(orm, null, sheet));
  const callbacks = {
    confirmReturnToDraft: jest.fn(async () => confirms),
    onAcceptWithdrawn: jest.fn(),
    onSaveError: jest.fn(),
  };
  const { actions } = createEditorStore({ database, sheet, isNew, ...callbacks }).getState();

  async function readStoredSheet() {
    await actions.flushEdits();
    return database.read((orm) => findSheet(orm, sheet.id));
  }
  return { ...callbacks, actions, readStoredSheet };
}

const renameSite = (sheet: Sheet) => ({ ...sheet, site: 'Plant C' });

it('stores no row for a new sheet that is left untouched', async () => {
  const { readStoredSheet } = await openEditor(buildSheet(), { isNew: true });
  expect(await readStoredSheet()).toBeNull();
});

it('stores a new sheet with its first edit', async () => {
  const { actions, readStoredSheet } = await openEditor(buildSheet(), { isNew: true });
  actions.editSheet(renameSite);
  expect(await readStoredSheet()).toMatchObject({ site: 'Plant C' });
});

it('reports why an edit withdrew Accept', async () => {
  const { actions, onAcceptWithdrawn } = await openEditor(buildCompleteSheet());
  actions.updateFields({ readings: [buildReading({ valueText: '0.4' })] });
  expect(onAcceptWithdrawn).toHaveBeenCalledWith({ failedReadingCount: 1, criticalDefectCount: 0 });
});

describe.each(['ready', 'exported'] as const)('a sheet that is %s', (status) => {
  const sheet = buildCompleteSheet({ status });

  it('takes a confirmed edit and becomes a draft', async () => {
    const { actions, readStoredSheet } = await openEditor(sheet);
    await actions.requestEdit(renameSite);
    expect(await readStoredSheet()).toMatchObject({ site: 'Plant C', status: 'draft' });
  });

  it('is unchanged by a cancelled edit', async () => {
    const { actions, readStoredSheet } = await openEditor(sheet, { confirms: false });
    await actions.requestEdit(renameSite);
    expect(await readStoredSheet()).toEqual(sheet);
  });

  it('asks nothing when a field is set to its current value', async () => {
    const { actions, confirmReturnToDraft } = await openEditor(sheet);
    actions.updateFields({ recommendation: 'accept' });
    expect(confirmReturnToDraft).not.toHaveBeenCalled();
  });
});
