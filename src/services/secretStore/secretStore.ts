/** The key under which the handover server's upload key is stored. */
export const UPLOAD_KEY_SECRET = 'uploadKey';

/** The system keychain. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
