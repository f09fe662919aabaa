import { SERVER_CONNECTION_SECRET, type SecretStore } from '../services/secretStore/secretStore';

export interface ServerConnection {
  /** An origin: "https://handover.example.com". */
  serverUrl: string;
  uploadKey: string;
}

/** Neither an origin nor an upload key can contain it. */
const SEPARATOR = ' ';

/** One secret holds both values, so that no change of Settings pairs the key with another server. */
export function saveServerConnection(
  secretStore: SecretStore,
  { serverUrl, uploadKey }: ServerConnection,
): Promise<void> {
  return secretStore.setSecret(SERVER_CONNECTION_SECRET, serverUrl + SEPARATOR + uploadKey);
}

export async function loadServerConnection(
  secretStore: SecretStore,
): Promise<ServerConnection | null> {
  const secret = await secretStore.getSecret(SERVER_CONNECTION_SECRET);
  const [serverUrl, uploadKey] = secret?.split(SEPARATOR) ?? [];
  return serverUrl && uploadKey ? { serverUrl, uploadKey } : null;
}

export function deleteServerConnection(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(SERVER_CONNECTION_SECRET);
}
