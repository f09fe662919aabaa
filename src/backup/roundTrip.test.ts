import fc from 'fast-check';

import { buildPack, buildRevision, createPhone } from '../../test/backupFixture';
import {
  applyEdits,
  buildCircuit,
  buildDefect,
  buildPhoto,
  buildReading,
  buildSheet,
} from '../../test/builders';
import { DEFECT_STATUSES, SEVERITIES } from '../domain/defect';
import { BREAKER_CURVES, STANDARDS } from '../domain/earthLoopLimit';
import { QA_ANSWERS, RECOMMENDATIONS } from '../domain/qa';
import { RCD_MULTIPLES, RCD_TYPES } from '../domain/rcdLimit';
import { PASS_FAIL, READING_KINDS } from '../domain/reading';
import { EQUIPMENT_TYPES, type Sheet } from '../domain/sheet';

const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom("'); DROP TABLE sheets;--", '<b>"&\\\n', '007', 'null'),
);
const anyQuantity = fc.double({ min: 0.001, max: 1e9, noNaN: true });

function generateRows<Row extends { id: string }>(row: fc.Arbitrary<Row>) {
  return fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 5 });
}

const anyProtection = fc.record(
  {
    deviceType: fc.constantFrom(...BREAKER_CURVES, 'other' as const, null),
    ratingA: fc.option(anyQuantity),
    deviceName: anyText,
    earthLoopLimitOhms: fc.option(anyQuantity),
    rcdType: fc.constantFrom(...RCD_TYPES, null),
    rcdRatingMa: fc.option(anyQuantity),
  },
  { noNullPrototype: true },
);

const anyReading = fc.record({
  kind: fc.constantFrom(...READING_KINDS),
  conductor: fc.oneof(anyText, fc.constant('U–E')),
  valueText: fc.oneof(anyText, anyQuantity.map(String), fc.constantFrom('>999', '0,50', 'OL')),
  rcdMultiple: fc.constantFrom(...RCD_MULTIPLES),
  overrideResult: fc.constantFrom(...PASS_FAIL, null),
  note: anyText,
});

const anyDefect = fc.record({
  description: anyText,
  severity: fc.constantFrom(...SEVERITIES),
  status: fc.constantFrom(...DEFECT_STATUSES),
});

const anySheet = fc
  .record({
    site: anyText,
    board: anyText,
    conditions: anyText,
    equipmentType: fc.constantFrom(...EQUIPMENT_TYPES),
    voltageV: fc.constantFrom(null, 0, 24, 230, 400, 11000),
    labourHours: anyQuantity,
    standard: fc.constantFrom(...STANDARDS, null),
    recommendation: fc.constantFrom(...RECOMMENDATIONS, null),
    protection: anyProtection,
    circuits: generateRows(
      fc.record({ number: anyText, protection: anyProtection }).map(buildCircuit),
    ),
    readings: generateRows(anyReading.map(buildReading)),
    defects: generateRows(anyDefect.map(buildDefect)),
    photos: generateRows(fc.record({ caption: anyText }).map(buildPhoto)),
    parts: generateRows(
      fc.record({ id: fc.uuid(), description: anyText, qty: fc.nat(), unitCost: anyQuantity }),
    ),
    qaItems: generateRows(
      fc.record({ id: fc.uuid(), text: anyText, answer: fc.constantFrom(...QA_ANSWERS, null) }),
    ),
  })
  .map((fields) => applyEdits(buildSheet(), (sheet) => ({ ...sheet, ...fields })));

const anySheets = fc.array(anySheet, { maxLength: 4 });
const RUN_OPTIONS = { seed: 6, numRuns: 40 };

async function restoreToNewPhone(sheets: Sheet[]) {
  const handovers = sheets.flatMap((sheet) => [buildRevision(sheet), buildPack(sheet)]);
  const source = await createPhone({ sheets, handovers });
  const backup = await source.createBackup();
  const phone = await createPhone();
  await phone.restoreBytes(backup);
  return { source, handovers, backup, phone };
}

it('restores any sheets with their files', async () => {
  await fc.assert(
    fc.asyncProperty(anySheets, async (sheets) => {
      const { source, handovers, phone } = await restoreToNewPhone(sheets);

      const { settings, links, copyOrigins, ...records } = await phone.readState();
      expect(records).toEqual({ sheets, handovers, files: (await source.readState()).files });
    }),
    RUN_OPTIONS,
  );
});

it('changes nothing when any sheets are restored a second time', async () => {
  await fc.assert(
    fc.asyncProperty(anySheets, async (sheets) => {
      const { backup, phone } = await restoreToNewPhone(sheets);
      const before = await phone.readState();

      await phone.restoreBytes(backup);

      expect(await phone.readState()).toEqual(before);
    }),
    RUN_OPTIONS,
  );
});
