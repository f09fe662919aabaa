import { DEV_PORT, DEV_UPLOAD_KEY } from '../server/dev/settings';
import { UPLOAD_KEY_SECRET } from '../src/services/secretStore/secretStore';
import type { Services } from '../src/services/services';
import { loadSettings, saveSettings } from '../src/storage/settingsRepository';
import { openStorage } from '../src/storage/storage';

const CONNECTED_FLAG = 'hasConnectedDevServer';

/**
 * Points Settings at the server that `npm run dev` starts. Runs once per browser profile, so that
 * a later change in Settings survives a reload.
 */
export async function connectDevServer(services: Services): Promise<void> {
  if (localStorage.getItem(CONNECTED_FLAG)) return;

  const { database } = await openStorage(services);
  await database.write(async (orm) => {
    const settings = await loadSettings(orm);
    await saveSettings(orm, settings, { ...settings, serverUrl: `http://localhost:${DEV_PORT}` });
  });
  await database.close();
  await services.secretStore.setSecret(UPLOAD_KEY_SECRET, DEV_UPLOAD_KEY);
  localStorage.setItem(CONNECTED_FLAG, 'true');
}
