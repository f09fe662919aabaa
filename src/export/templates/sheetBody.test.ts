import {
  buildCircuit,
  buildCompleteSheet,
  buildDefect,
  buildPhoto,
  buildReading,
  buildSignature,
  NOW,
} from '../../../test/builders';
import { extractText } from '../../../test/exportFixture';
import type { Sheet } from '../../domain/sheet';
import { renderSheetBody } from './sheetBody';

const REPORT = {
  letterhead: { name: '', contactLine: '', licenceLine: '', logoPath: null },
  missingPhotoIds: [],
  revision: 1,
  issuedAt: NOW,
};
const ESTIMATE = {
  labourHours: 3,
  labourRate: 90,
  parts: [{ id: 'part', description: 'Gland', qty: 2, unitCost: 12.5 }],
  holdPointAffected: true,
  delayDays: 1,
};

function printSheet(overrides: Partial<Sheet>, costCurrency: string | null = '$') {
  const report = { ...REPORT, costCurrency, sheet: buildCompleteSheet(overrides) };
  return extractText(renderSheetBody(report, null).markup);
}

describe('renderSheetBody', () => {
  it.each([
    'site',
    'location',
    'client',
    'jobNo',
    'board',
    'circuit',
    'assetTag',
    'technician',
    'permitNo',
    'lockoutRef',
    'supplyRestoredBy',
    'labelText',
    'drawingNo',
    'drawingRev',
    'estimateNote',
    'conditions',
    'reviewer',
  ])('prints all 500 characters of %s as text', (field) => {
    const value = '<b>&"'.repeat(100);

    expect(printSheet({ supplyRestoredAt: NOW, [field]: value })).toContain(value);
  });

  it('headlines an incomplete sheet and lists what is missing', () => {
    const text = printSheet({ zeroEnergyAt: null });

    expect(text).toContain('QA recommendation Incomplete Provisional recommendation: Accept');
    expect(text).toContain('Confirm zero energy verified');
  });

  it('prints each time with the offset at which it was taken', () => {
    expect(printSheet({ locksAppliedAt: '2027-01-08T23:30:00.000-03:30' })).toContain(
      'Locks/tags applied 8 Jan 2027 23:30 UTC-03:30',
    );
  });

  it('says so if live tests have no record of the supply being restored', () => {
    const readings = [buildReading({ kind: 'rcdTrip', valueText: '35' })];

    expect(printSheet({ readings })).toContain('Supply restored for live tests Not recorded');
  });

  it('prints an override with the computed result and the reason', () => {
    const readings = [buildReading({ valueText: '0.4', overrideResult: 'pass', note: 'Heater' })];

    expect(printSheet({ readings })).toContain(
      '0.4 MΩ min 1 MΩ (default) ✓ Pass Overridden Computed: Fail. Reason: Heater',
    );
  });

  it('prints the superseded value of a circuit above its retest', () => {
    const circuit = buildCircuit();
    const failed = buildReading({ circuitId: circuit.id, valueText: '0.4' });
    const retest = { ...failed, id: 'retest', valueText: '250', retestOfId: failed.id };

    expect(printSheet({ circuits: [circuit], readings: [failed, retest] })).toMatch(
      /Circuit 1 .* 0\.4 MΩ .* Fail Superseded .* 250 MΩ .* Pass Retest/,
    );
  });

  it('flags calibration that had expired on the test date', () => {
    const instrument = {
      id: 'tester',
      model: 'MFT1741',
      serialNo: '1019',
      calibrationDueDate: '2027-01-07',
    };

    expect(printSheet({ instruments: [instrument] })).toContain(
      'MFT1741 1019 7 Jan 2027 ✗ Calibration expired',
    );
  });

  it('refers a defect to the number of its photo', () => {
    const photos = [buildPhoto(), buildPhoto({ id: 'linked' })];

    expect(printSheet({ photos, defects: [buildDefect({ photoId: 'linked' })] })).toContain(
      'Gland plate not bonded Minor – ✗ Open 2',
    );
  });

  it('prints the parts lines and the total', () => {
    expect(printSheet(ESTIMATE)).toContain(
      'Labour 3 h $90.00 $270.00 Gland 2 $12.50 $25.00 Labour $270.00 · Parts $25.00 Total $295.00',
    );
  });

  it('keeps the hold point when the costs are left out', () => {
    const text = printSheet(ESTIMATE, null);

    expect(text).not.toMatch(/90\.00|12\.50|295/);
    expect(text).toContain('Hold point Affected Delay 1 day');
  });

  it('prints who signed and when', () => {
    expect(printSheet({ signatures: [buildSignature()] })).toContain(
      'Signatures Technician Sam Okafor 8 Jan 2027 09:12 UTC+10:00',
    );
  });
});
