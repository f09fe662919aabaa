import {
  buildCircuit,
  buildCompleteSheet,
  buildDefect,
  buildPhoto,
  buildProtection,
  buildReading,
  buildSignature,
  NOW,
  SHEET_CONTEXT,
} from '../../test/builders';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { createSheet, duplicateSheet } from './sheetFactory';

describe('createSheet', () => {
  function createSheetWith(settings: Partial<Settings>) {
    return createSheet({ ...SHEET_CONTEXT, settings: { ...DEFAULT_SETTINGS, ...settings } });
  }

  it('numbers the sheet from its local date and its id', () => {
    const createId = () => '13041709-0000-4000-8000-000000000000';
    expect(createSheet({ ...SHEET_CONTEXT, createId }).number).toBe('TS-270108-K4Q9');
  });

  it('takes the default technician', () => {
    expect(createSheetWith({ defaultTechnician: 'Sam' }).technician).toBe('Sam');
  });

  it('leaves blank template items out of the checklist', () => {
    expect(createSheetWith({ qaTemplate: ['Torqued ', ' '] }).qaItems).toMatchObject([
      { text: 'Torqued', answer: null },
    ]);
  });

  it('uses the standard checklist when the template is empty', () => {
    expect(createSheetWith({ qaTemplate: [] }).qaItems).toHaveLength(7);
  });

  it('preselects the instruments used last', () => {
    const instruments = ['a', 'b'].map((id) => ({
      id,
      model: 'MFT1741',
      serialNo: id,
      calibrationDueDate: null,
    }));
    expect(createSheetWith({ instruments, lastInstrumentIds: ['b'] }).instruments).toMatchObject([
      { id: 'b' },
    ]);
  });
});

describe('duplicateSheet', () => {
  it('copies identity, label and drawing fields', () => {
    const fields = {
      assetTag: 'T-1',
      ratingA: 20,
      labelStatus: 'fitted',
      drawingNo: 'E-2',
    } as const;
    expect(duplicateSheet(buildCompleteSheet(fields), SHEET_CONTEXT)).toMatchObject(fields);
  });

  it('carries over no evidence', () => {
    const source = buildCompleteSheet({
      status: 'exported',
      lastExportedAt: NOW,
      testDate: '2026-03-01',
      permitNo: 'PTW-1',
      labourHours: 3,
      reviewer: 'Priya',
      defects: [buildDefect()],
      photos: [buildPhoto()],
      signatures: [buildSignature()],
      qaItems: [{ id: '1', text: 'Safe', answer: 'yes' }],
    });
    expect(duplicateSheet(source, SHEET_CONTEXT)).toMatchObject({
      status: 'draft',
      lastExportedAt: null,
      testDate: '2027-01-08',
      permitNo: '',
      zeroEnergyAt: null,
      testerProved: false,
      labourHours: 0,
      recommendation: null,
      reviewer: '',
      readings: [],
      defects: [],
      photos: [],
      signatures: [],
      qaItems: [{ text: 'Safe', answer: null }],
    });
  });

  it('copies circuits with their limits and without their values', () => {
    const protection = buildProtection({ deviceType: 'D', ratingA: 32 });
    const source = buildCompleteSheet({
      standard: 'asnzs3000',
      circuits: [buildCircuit({ id: 'circuit', protection })],
      readings: [buildReading({ circuitId: 'circuit', kind: 'earthLoop', valueText: '0.3' })],
    });
    expect(duplicateSheet(source, SHEET_CONTEXT).readings.at(-1)).toMatchObject({
      kind: 'earthLoop',
      valueText: '',
      passLimit: { limit: 0.6 },
    });
  });
});
