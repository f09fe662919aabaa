import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../providers/ServicesProvider';
import type { Services } from '../../services/services';
import { verifyDatabaseExists } from '../../storage/recovery';
import { openStorage, type Storage } from '../../storage/storage';
import { loadSettingsStore, type SettingsStore } from '../../stores/settingsStore';

type OpenState =
  | { status: 'opening' }
  | { status: 'open'; storage: Storage; settingsStore: SettingsStore }
  | { status: 'failed'; error: unknown };

/** Sets the state to open or failed. Corruption that a later statement finds also fails it. */
async function connectStorage(
  services: Services,
  setState: (state: OpenState) => void,
): Promise<void> {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);
  let storage: Storage | undefined;
  let hasFailed = false;

  async function handleFailure(error: unknown): Promise<void> {
    if (hasFailed) return;
    hasFailed = true;
    reportError(error);
    await storage?.database.close().catch(reportError);
    setState({ status: 'failed', error });
  }

  try {
    await verifyDatabaseExists(services);
    storage = await openStorage(services, (error) => void handleFailure(error));
    const settingsStore = await loadSettingsStore(storage.database, reportError);
    setState({ status: 'open', storage, settingsStore });
  } catch (error) {
    await handleFailure(error);
  }
}

export function useOpenStorage(): { state: OpenState; reopenStorage: () => Promise<void> } {
  const services = useServices();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const pendingOpen = useRef<Promise<void>>(null);

  // A second call joins the first, because two connections would not share a write queue.
  const startOpen = useCallback(() => {
    pendingOpen.current ??= connectStorage(services, setState).finally(() => {
      pendingOpen.current = null;
    });
    return pendingOpen.current;
  }, [services]);

  useEffect(() => void startOpen(), [startOpen]);
  return { state, reopenStorage: startOpen };
}
