import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/megohm',
  UPLOAD_KEY: '0123456789abcdef',
  PUBLIC_URL: 'https://handover.example/',
  PORT: '8080',
};

describe('parseConfig', () => {
  it('normalises the origin and trusts no proxy by default', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      PUBLIC_URL: 'https://handover.example',
      PORT: 8080,
      TRUSTED_PROXY_COUNT: 0,
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/megohm'],
    ['UPLOAD_KEY', 'too-short'],
    ['PUBLIC_URL', 'handover.example'],
    ['PUBLIC_URL', 'http://handover.example'],
    ['PUBLIC_URL', 'https://handover.example/megohm'],
    ['PORT', ''],
    ['PORT', '65536'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['API_REQUESTS_PER_MINUTE', '0'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });
});
