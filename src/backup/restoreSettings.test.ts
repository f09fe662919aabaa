import { createBackupOf, createPhone } from '../../test/backupFixture';
import { NOW } from '../../test/builders';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { SERVER_CONNECTION_SECRET } from '../services/secretStore/secretStore';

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

it.each(['https://phone.example', null])(
  'keeps serverUrl %s on a phone with an upload key',
  async (serverUrl) => {
    const phone = await createPhone({ settings: { serverUrl } });
    await phone.services.secretStore.setSecret(SERVER_CONNECTION_SECRET, 'secret-key');

    expect((await restoreSettings(phone)).settings.serverUrl).toBe(serverUrl);
  },
);
