import { describe, expect, vi } from 'vitest';
import { DEV_UPLOAD_KEY } from '../dev/settings.js';
import { it } from './support/fixtures.js';
import { readError, readPage } from './support/responses.js';

const ONE_REQUEST = { API_REQUESTS_PER_MINUTE: '1', PAGE_REQUESTS_PER_MINUTE: '1' };

function testConnection({ client }, headers = {}) {
  return client.send('/api/connection', { token: DEV_UPLOAD_KEY, headers });
}

describe('the rate limit', () => {
  it('counts requests with a wrong key and says when to retry', async ({ startInstance }) => {
    const instance = await startInstance(ONE_REQUEST);
    await instance.client.send('/api/connection', { token: 'wrong' });
    vi.setSystemTime('2027-01-08T02:00:45Z');

    const response = await testConnection(instance);
    expect(response.headers.get('Retry-After')).toBe('15');
    expect(await readError(response)).toEqual({ status: 429, code: 'rate_limited' });
  });

  it('resets in the next minute', async ({ startInstance }) => {
    const instance = await startInstance(ONE_REQUEST);
    await testConnection(instance);
    vi.setSystemTime('2027-01-08T02:01:00Z');
    expect((await testConnection(instance)).status).toBe(200);
  });

  it('limits pages separately from the API', async ({ startInstance }) => {
    const instance = await startInstance(ONE_REQUEST);
    await instance.client.send('/h/first');

    const page = await readPage(instance.client.send('/h/second/pdf'));
    expect(page.status).toBe(429);
    expect(page.getTexts('h1')).toEqual(['Too many visits at once']);
    expect((await testConnection(instance)).status).toBe(200);
  });

  it('holds across instances under concurrent requests', async ({ startInstance }) => {
    const environment = { API_REQUESTS_PER_MINUTE: '45' };
    const instances = [await startInstance(environment), await startInstance(environment)];
    const responses = await Promise.all(
      Array.from({ length: 120 }, (_, index) => testConnection(instances[index % 2])),
    );
    expect(responses.filter((response) => response.ok)).toHaveLength(45);
  });

  it.for([
    ['ignores X-Forwarded-For by default', undefined, '192.0.2.1', '192.0.2.2', 429],
    ['separates clients behind a trusted proxy', '1', '192.0.2.1', '192.0.2.2', 200],
    ['ignores entries that the client prepended', '1', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['reads past two trusted proxies', '2', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 200],
    ['ignores an entry that is not an address', '1', 'first', 'second', 429],
    ['counts an IPv6 /64 as one client', '1', '2001:db8::1', '2001:db8::ffff:2', 429],
    ['separates IPv6 networks', '1', '2001:db8::1', '2001:db8:0:1::1', 200],
    ['separates IPv4-mapped addresses', '1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ])('%s', async ([, proxyCount, firstHeader, secondHeader, expectedStatus], { startInstance }) => {
    const instance = await startInstance({ ...ONE_REQUEST, TRUSTED_PROXY_COUNT: proxyCount });
    await testConnection(instance, { 'X-Forwarded-For': firstHeader });
    const response = await testConnection(instance, { 'X-Forwarded-For': secondHeader });
    expect(response.status).toBe(expectedStatus);
  });

  it('has the counters of past minutes deleted', async ({ instance, pool }) => {
    await testConnection(instance);
    vi.setSystemTime('2027-01-08T02:01:00Z');
    await instance.client.send('/h/unknown');
    await instance.runCleanup();
    expect((await pool.query('select key from rate_limit_counters')).rows).toEqual([
      { key: 'page:127.0.0.1' },
    ]);
  });
});
