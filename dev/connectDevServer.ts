import { DEV_PORT, DEV_UPLOAD_KEY } from '../server/dev/settings';
import { saveServerConnection } from '../src/api/serverConnection';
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

  const serverUrl = `http://localhost:${DEV_PORT}`;
  const { database } = await openStorage(services);
  await database.write(async (orm) => {
    const settings = await loadSettings(orm);
    await saveSettings(orm, settings, { ...settings, serverUrl });
  });
  await database.close();
  await saveServerConnection(services.secretStore, { serverUrl, uploadKey: DEV_UPLOAD_KEY });
  localStorage.setItem(CONNECTED_FLAG, 'true');
}
