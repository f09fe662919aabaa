export interface Cryptography {
  /** Returns a random version 4 UUID. */
  createId: () => string;
  /** Returns the SHA-256 digest of `bytes` in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
