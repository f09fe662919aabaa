import { addCircuits, updateCircuit } from '../../src/domain/circuitEdits';
import type { PhaseCount } from '../../src/domain/conductors';
import { createDefect, type Defect } from '../../src/domain/defect';
import { NO_PROTECTION, type Protection } from '../../src/domain/protection';
import type { Reading, ReadingKind } from '../../src/domain/reading';
import { addReadings } from '../../src/domain/readingEdits';
import { refreshLimits } from '../../src/domain/readingLimit';
import { sortInTestOrder } from '../../src/domain/readingSequence';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Sheet } from '../../src/domain/sheet';
import { createSheet } from '../../src/domain/sheetFactory';
import { planStandardTests } from '../../src/domain/standardTests';
import { createTimestamp } from '../../src/domain/time';

const createId = (): string => crypto.randomUUID();
const READING_CONTEXT = { limits: DEFAULT_SETTINGS.limits, createId };

const PASSING_VALUES: Record<ReadingKind, string[]> = {
  continuity: ['0.21', '0.41', '0.18', '0.32'],
  insulationResistance: ['>999', '480', '>999', '250'],
  polarity: [''],
  earthLoop: ['0.42', '0.38', '0.46'],
  rcdTrip: ['24', '31', '28'],
};
const CIRCUIT_NAMES = ['Packing lights', 'Compressor', 'Office power', 'Hot water', 'Dock door'];
const C20_RCBO: Protection = {
  ...NO_PROTECTION,
  deviceType: 'C',
  ratingA: 20,
  rcdType: 'general',
  rcdRatingMa: 30,
};

function createIsolatedSheet(fields: Partial<Sheet>): Sheet {
  const now = createTimestamp();
  return {
    ...createSheet({ settings: DEFAULT_SETTINGS, now, createId }),
    technician: 'Sam Okafor',
    standard: 'asnzs3000',
    permitNo: 'PTW-0418',
    lockoutRef: 'LOTO-22',
    isolationConfirmedAt: now,
    locksAppliedAt: now,
    zeroEnergyAt: now,
    testerProved: true,
    ...fields,
  };
}

function addStandardTests(sheet: Sheet, phaseCount: PhaseCount): Sheet {
  const tests = planStandardTests(sheet, phaseCount);
  return refreshLimits(sheet, addReadings(sheet, tests, READING_CONTEXT));
}

/** Enters passing values in test order. `exceptions` gives other values by index. */
function enterValues(
  sheet: Sheet,
  count = Infinity,
  exceptions: Record<number, string> = {},
): Sheet {
  const readings = sortInTestOrder(sheet).map((reading, index): Reading => {
    if (index >= count) return reading;
    if (reading.kind === 'polarity') return { ...reading, passFail: 'pass' };
    const values = PASSING_VALUES[reading.kind];
    return { ...reading, valueText: exceptions[index] ?? values[index % values.length] ?? '' };
  });
  return { ...sheet, readings };
}

function completeQa(sheet: Sheet, fields: Partial<Sheet>): Sheet {
  return {
    ...sheet,
    qaItems: sheet.qaItems.map((item) => ({ ...item, answer: 'yes' })),
    reviewer: 'Priya Raman',
    ...fields,
  };
}

function createSampleDefect(fields: Partial<Defect>): Defect {
  return { ...createDefect(createId()), ...fields };
}

export function createFailedCircuitSheet(): Sheet {
  const sheet = createIsolatedSheet({
    site: 'Plant B',
    location: 'Level 1 switchroom',
    board: 'DB-03',
    circuit: 'Circuit 12',
    assetTag: 'PB-DB03-12',
    ratingA: 20,
    voltageV: 230,
    zeroEnergyAt: null,
    testerProved: false,
    recommendation: 'hold',
    defects: [
      createSampleDefect({
        description: 'N–E insulation resistance is 0.4 MΩ',
        severity: 'critical',
        action: 'Circuit left locked out. Tracing the fault.',
      }),
      createSampleDefect({
        description: 'Gland plate not bonded',
        severity: 'major',
        action: 'Fitted 6 mm² bond and retested.',
        status: 'rectified',
      }),
    ],
    labourHours: 3,
    labourRate: 90,
    parts: [{ id: createId(), description: '20 mm cable gland', qty: 2, unitCost: 12.5 }],
    holdPointAffected: true,
    delayDays: 1,
  });
  return enterValues(addStandardTests(sheet, 1), 6, { 3: '0.4' });
}

export function createMotorSheet(): Sheet {
  const sheet = createIsolatedSheet({
    site: 'Riverside pump station',
    client: 'Riverside Water',
    jobNo: 'J-2291',
    equipmentType: 'motorCircuit',
    testType: 'preEnergisation',
    board: 'MCC-1',
    circuit: 'Pump P-204',
    assetTag: 'RPS-M-204',
    ratingA: 32,
    voltageV: 400,
    protection: { ...NO_PROTECTION, deviceType: 'D', ratingA: 32 },
    labelStatus: 'fitted',
    labelText: 'P-204 DUTY PUMP',
    drawingNo: 'E-204',
    drawingRev: 'C',
    asBuiltUpdated: true,
  });
  const tested = enterValues(addStandardTests(sheet, 3));
  return completeQa(tested, { recommendation: 'accept', status: 'ready' });
}

export function createSwitchboardSheet(): Sheet {
  const sheet = createIsolatedSheet({
    site: 'Northgate cold store',
    client: 'Northgate Logistics',
    equipmentType: 'switchboard',
    board: 'MSB',
    circuit: 'Incomer',
    assetTag: 'NG-MSB-01',
    voltageV: 400,
    labelStatus: 'incorrect',
  });
  return completeQa(enterValues(addStandardTests(sheet, 3)), {
    recommendation: 'acceptConditional',
    conditions: 'Fit the permanent circuit label before energisation.',
    status: 'ready',
  });
}

/** A 24-way board on which the fitter has reached the earth loop tests. */
export function createBoardSheet(): Sheet {
  const empty = createIsolatedSheet({ site: 'Plant B', board: 'DB-07', assetTag: 'PB-DB07' });
  const design = { phaseCount: 1, cableSizeMm2: 2.5, protection: C20_RCBO } as const;
  let sheet = addCircuits(empty, { count: 24, design }, READING_CONTEXT);
  for (const [index, { id }] of sheet.circuits.entries()) {
    const changes = { description: CIRCUIT_NAMES[index] ?? '', isSpare: index === 5 };
    sheet = updateCircuit(sheet, id, changes, READING_CONTEXT);
  }
  return enterValues(refreshLimits(empty, sheet), 71, { 70: '1.72' });
}
