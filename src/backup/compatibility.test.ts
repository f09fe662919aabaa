import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPhone } from '../../test/backupFixture';
import { VERSION_1_STATE } from '../../test/version1Database';

/** Backup format 1 with schema version 3. It stands for users' files, so never regenerate it. */
const FIXTURE_PATH = join(__dirname, '../../test/fixtures/format1.megohm');

it('restores everything in a frozen backup of format 1', async () => {
  const phone = await createPhone();

  await phone.restoreBytes(readFileSync(FIXTURE_PATH), { includesSettings: true });

  expect(await phone.readState()).toMatchObject({
    sheets: VERSION_1_STATE.sheets,
    handovers: VERSION_1_STATE.handovers,
    links: [
      {
        serverUrl: 'https://handover.example',
        url: 'https://handover.example/h/sample-recipient-token',
        managementToken: 'sample-management-token',
        status: 'received',
        acknowledgement: { decision: 'received', name: 'Dana Whitlock', comment: 'Thanks' },
      },
    ],
    settings: {
      themeMode: 'dark',
      defaultTechnician: 'Sam Okafor',
      currency: '£',
      limits: {
        insulationResistance: { limitType: 'min', limit: 2 },
        continuity: { limitType: 'max', limit: 0.4 },
        rcdTrip: { limitType: 'max', limit: 200 },
        earthLoop: { limitType: 'max', limit: 0.8 },
      },
      standard: 'asnzs3000',
      qaTemplate: ['Test links removed'],
      company: {
        name: 'Volt Co',
        contactLine: 'office@volt.example',
        licenceNo: 'EL-1',
        logoPath: 'logos/logo-1.png',
      },
      instruments: [{ model: 'MFT-1', serialNo: 'SN-5', calibrationDueDate: '2027-06-30' }],
      lastInstrumentIds: ['instrument-1'],
      includesCostEstimate: false,
      serverUrl: 'https://handover.example',
    },
    files: {
      'photos/photo-1.jpg': 'photos/photo-1.jpg',
      'handovers/handover-1.pdf': 'handovers/handover-1.pdf',
      'logos/logo-1.png': 'logos/logo-1.png',
    },
  });
});
