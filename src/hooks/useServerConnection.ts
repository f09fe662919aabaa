import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteServerConnection,
  loadServerConnection,
  saveServerConnection,
  type ServerConnection,
} from '../api/serverConnection';
import { useServices } from '../providers/ServicesProvider';
import { useSetting, useSettingsActions } from '../providers/SettingsProvider';

const QUERY_KEY = ['serverConnection'];

/** Null unless Settings names a server and the phone holds the key that was saved for it. */
export function useServerConnection(): ServerConnection | null {
  const { secretStore } = useServices();
  const serverUrl = useSetting('serverUrl');
  const { data: connection } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadServerConnection(secretStore),
    enabled: serverUrl !== null,
  });
  return connection?.serverUrl === serverUrl ? connection : null;
}

/** Returns a function that saves a connection, or removes the saved one if given null. */
export function useSetServerConnection(): (connection: ServerConnection | null) => Promise<void> {
  const { secretStore } = useServices();
  const { updateSettings } = useSettingsActions();
  const queryClient = useQueryClient();
  return async (connection) => {
    if (connection) await saveServerConnection(secretStore, connection);
    else await deleteServerConnection(secretStore);
    queryClient.setQueryData(QUERY_KEY, connection);
    updateSettings({ serverUrl: connection?.serverUrl ?? null });
  };
}
