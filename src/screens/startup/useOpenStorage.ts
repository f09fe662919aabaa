import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../providers/ServicesProvider';
import type { Services } from '../../services/services';
import { openStorage, type Storage } from '../../storage/storage';
import { loadSettingsStore, type SettingsStore } from '../../stores/settingsStore';

type OpenState =
  | { status: 'opening' }
  | { status: 'open'; storage: Storage; settingsStore: SettingsStore }
  | { status: 'failed'; error: unknown };

async function tryOpenStorage(services: Services): Promise<OpenState> {
  const reportError = (error: unknown): void => services.crashReporter.reportError(error);
  let storage: Storage | undefined;
  try {
    storage = await openStorage(services);
    const settingsStore = await loadSettingsStore(storage.database, reportError);
    return { status: 'open', storage, settingsStore };
  } catch (error) {
    reportError(error);
    await storage?.database.close().catch(reportError);
    return { status: 'failed', error };
  }
}

export function useOpenStorage(): { state: OpenState; retryOpen: () => void } {
  const services = useServices();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const startOpen = useCallback(() => void tryOpenStorage(services).then(setState), [services]);
  useEffect(startOpen, [startOpen]);
  return { state, retryOpen: startOpen };
}
