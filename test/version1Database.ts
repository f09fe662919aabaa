import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SqlConnection } from '../src/services/sqlite/sqlite';
import { MIGRATIONS } from '../src/storage/migrate';

/** Fills an empty database as version 1 of the app left it. */
export async function createVersion1Database(connection: SqlConnection) {
  const rows = readFileSync(join(__dirname, 'fixtures/version1Rows.sql'), 'utf8');
  await connection.executeScript(`${MIGRATIONS[0]}\n${rows}\nPRAGMA user_version = 1`);
}

/** What every later version must read from that database. */
export const VERSION_1_STATE = {
  sheets: [
    {
      id: 'sheet-1',
      number: 'TS-270108-K4Q9',
      status: 'exported',
      createdAt: '2027-01-08T08:00:00.000+10:00',
      updatedAt: '2027-01-08T09:30:00.000+10:00',
      lastExportedAt: '2027-01-08T09:45:00.000+10:00',
      site: 'Plant B',
      location: 'Level 2',
      client: 'Müller & Søn',
      jobNo: 'J-1042',
      equipmentType: 'distributionBoard',
      board: 'DB-03',
      circuit: 'Lighting',
      assetTag: 'A-77',
      ratingA: 63,
      voltageV: 230,
      technician: 'Sam Okafor',
      testDate: '2027-01-08',
      testType: 'periodic',
      permitNo: 'P-19',
      lockoutRef: 'L-4',
      isolationConfirmedAt: '2027-01-08T08:05:00.000+10:00',
      locksAppliedAt: '2027-01-08T08:06:00.000+10:00',
      zeroEnergyAt: '2027-01-08T08:07:00.000+10:00',
      testerProved: true,
      supplyRestoredAt: '2027-01-08T09:00:00.000+10:00',
      supplyRestoredBy: 'Ana Silva',
      standard: 'asnzs3000',
      lastReadingId: 'reading-1',
      labelStatus: 'fitted',
      labelText: 'DB-03 L2',
      drawingNo: 'E-100',
      drawingRev: 'C',
      asBuiltUpdated: true,
      labourHours: 3,
      labourRate: 90,
      holdPointAffected: true,
      delayDays: 2,
      estimateNote: 'Waiting on a gland',
      recommendation: 'acceptConditional',
      conditions: 'Replace the gland',
      reviewer: 'Lee Wong',
      circuits: [
        {
          number: '7',
          description: 'Store lights',
          cableSizeMm2: 2.5,
          protection: { deviceType: 'C', ratingA: 16, rcdType: 'general', rcdRatingMa: 30 },
        },
      ],
      readings: [
        {
          circuitId: 'circuit-1',
          kind: 'insulationResistance',
          conductor: 'L–E',
          valueText: '>999',
          testVoltageV: 500,
          passLimit: { limitType: 'min', limit: 1 },
          note: 'Dry day',
        },
      ],
      defects: [{ description: 'Cracked gland', severity: 'minor', photoId: 'photo-1' }],
      photos: [{ fileUri: 'photos/photo-1.jpg', caption: 'Gland', width: 1600, height: 1200 }],
      parts: [{ description: 'Gland', qty: 2, unitCost: 12.5 }],
      qaItems: [{ text: 'Test links removed', answer: 'yes' }],
      instruments: [{ model: 'MFT-1', serialNo: 'SN-5', calibrationDueDate: '2027-06-30' }],
      signatures: [{ role: 'reviewer', name: 'Lee Wong', pathData: 'M60 200h0L160 80' }],
    },
  ],
  handovers: [
    {
      sheetId: 'sheet-1',
      revision: 1,
      filePath: 'handovers/handover-1.pdf',
      sha256: 'decade',
      sheets: [{ number: 'TS-270108-K4Q9', isIncomplete: false }],
    },
  ],
  settings: { currency: '£' },
};
