import { CONNECTION, waitForAbort } from '../../test/fakeHandoverServer';
import { createLinkFixture } from '../../test/linkFixture';
import { getHandoverStatus, testConnection, uploadPdf } from './client';

afterEach(() => jest.useRealTimers());

describe('testConnection', () => {
  it('sends the key as a bearer token and follows no redirect', async () => {
    const { server } = await createLinkFixture();

    const { data } = await testConnection(CONNECTION);

    const [request] = server.fetch.mock.lastCall!;
    expect(data?.service).toBe('megohm');
    expect(request.url).toBe('https://handover.example.com/api/connection');
    expect(request.headers.get('Authorization')).toBe('Bearer test-upload-key-0001');
    expect(request.redirect).toBe('manual');
  });

  it.each([
    [401, '{"error":{"code":"invalid_upload_key"}}', 'wrongKey'],
    [400, '{"error":{"code":"invalid_request"}}', 'refused'],
    [429, '{"error":{"code":"rate_limited"}}', 'rateLimited'],
    [503, '{"error":{"code":"database_unavailable"}}', 'serverError'],
    [413, '<h1>Request Entity Too Large</h1>', 'tooLarge'],
    [502, '<h1>Bad Gateway</h1>', 'serverError'],
    [504, '<h1>Gateway Timeout</h1>', 'timeout'],
    [404, '<h1>Not Found</h1>', 'unknownService'],
    [302, '', 'unknownService'],
    [200, '<h1>Sign in to Wi-Fi</h1>', 'unknownService'],
    [200, '{"service":"other"}', 'unknownService'],
  ])('reports %i %s as %s', async (status, body, expected) => {
    const { server } = await createLinkFixture();
    server.fetch.mockResolvedValue(new Response(body, { status }));

    expect(await testConnection(CONNECTION)).toEqual({ failure: expected });
  });

  it('reports a network error as offline', async () => {
    const { server } = await createLinkFixture();
    server.isOffline = true;

    expect(await testConnection(CONNECTION)).toEqual({ failure: 'offline' });
  });

  it('times out after 15 seconds', async () => {
    const { server } = await createLinkFixture();
    server.fetch.mockImplementation(waitForAbort);
    jest.useFakeTimers();

    const result = testConnection(CONNECTION);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ failure: 'timeout' });
  });
});

describe('getHandoverStatus', () => {
  it('sends the management token to the server of the link', async () => {
    const { server, addLink } = await createLinkFixture();
    const link = await addLink({ id: 'a', serverUrl: 'https://old.example', managementToken: 'b' });

    await getHandoverStatus(link);

    const [request] = server.fetch.mock.lastCall!;
    expect(request.url).toBe('https://old.example/api/handovers/a');
    expect(request.headers.get('Authorization')).toBe('Bearer b');
  });
});

describe('uploadPdf', () => {
  const upload = {
    fileUri: 'file:///a.pdf',
    signal: new AbortController().signal,
    onProgress() {},
  };

  it('times out after a minute with no progress', async () => {
    const { services, addLink } = await createLinkFixture();
    const link = await addLink();
    services.uploader.uploadFile.mockImplementation(waitForAbort);
    jest.useFakeTimers();

    const result = uploadPdf(services.uploader, link, upload);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toEqual({ failure: 'timeout' });
  });

  it('lets an upload that makes progress run for 25 minutes', async () => {
    const { services, server, addLink } = await createLinkFixture();
    const link = await addLink();
    jest.useFakeTimers();
    services.uploader.uploadFile.mockImplementation(async (request) => {
      for (let sentByteCount = 1; sentByteCount <= 30; sentByteCount += 1) {
        jest.advanceTimersByTime(50_000);
        request.signal.throwIfAborted();
        request.onProgress(sentByteCount, 30);
      }
      return server.receiveUpload(request);
    });

    const { data } = await uploadPdf(services.uploader, link, upload);

    expect(data?.status).toBe('awaiting');
  });
});
