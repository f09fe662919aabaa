/** The key of the secret that holds the handover server's address and upload key. */
export const SERVER_CONNECTION_SECRET = 'uploadKey';

/** The system keychain. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
