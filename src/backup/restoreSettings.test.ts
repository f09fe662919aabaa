import { createBackupOf, createPhone } from '../../test/backupFixture';
import { NOW } from '../../test/builders';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

const COMPANY = { name: 'Volt Co', contactLine: '', licenceNo: 'EL-1', logoPath: 'logos/a.png' };
const SETTINGS = {
  currency: '£',
  company: COMPANY,
  serverUrl: 'https://backup.example',
  pendingPhoto: { sheetId: 'a', defectId: null },
  lastBackupAt: NOW,
};

async function restoreSettings(
  phone: Awaited<ReturnType<typeof createPhone>>,
  includesSettings = true,
) {
  await phone.restoreBytes(await createBackupOf({ settings: SETTINGS }), { includesSettings });
  return phone.readState();
}

it('restores no setting and no logo unless asked', async () => {
  const { settings, files } = await restoreSettings(await createPhone(), false);

  expect(settings).toEqual(DEFAULT_SETTINGS);
  expect(files).toEqual({});
});

it('restores the settings and the logo, without the state of the other installation', async () => {
  const { settings, files } = await restoreSettings(await createPhone());

  expect(settings).toEqual({
    ...DEFAULT_SETTINGS,
    currency: '£',
    company: COMPANY,
    serverUrl: 'https://backup.example',
  });
  expect(files).toEqual({ 'logos/a.png': 'logos/a.png' });
});

it('keeps the server address that the phone has', async () => {
  const phone = await createPhone({ settings: { serverUrl: 'https://phone.example' } });

  expect((await restoreSettings(phone)).settings.serverUrl).toBe('https://phone.example');
});

it('fills the nested settings that an earlier version did not store', async () => {
  const settings = {
    company: { name: 'Volt Co' },
    limits: { continuity: { limitType: 'max', limit: 0.4 } },
  } as Settings;
  const phone = await createPhone({ settings });

  expect((await phone.readState()).settings).toMatchObject({
    company: { name: 'Volt Co', licenceNo: '', logoPath: null },
    limits: { continuity: { limit: 0.4 }, rcdTrip: { limit: 300 } },
  });
});
