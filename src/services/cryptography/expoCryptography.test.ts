import { expoCryptography } from './expoCryptography';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

it('formats a SHA-256 digest as zero-padded lowercase hexadecimal', async () => {
  expect(await expoCryptography.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
