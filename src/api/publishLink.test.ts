import { buildSheet } from '../../test/builders';
import { CONNECTION, createErrorResponse, waitForAbort } from '../../test/fakeHandoverServer';
import { createLinkFixture } from '../../test/linkFixture';
import { createIssuedSheet, type Handover } from '../domain/handover';
import { ALL_LINKS } from '../storage/linkRepository';
import { refreshLinks } from './linkOperations';
import { findExceededLimit, publishLink } from './publishLink';

async function createUploadFixture(handoverChanges: Partial<Handover> = {}) {
  const fixture = await createLinkFixture(handoverChanges);
  const controller = new AbortController();
  const job = { ...fixture, connection: CONNECTION, signal: controller.signal, onProgress() {} };
  return {
    ...fixture,
    controller,
    uploadFile: fixture.services.uploader.uploadFile,
    startUpload: () => publishLink(job, fixture.handover),
  };
}

afterEach(() => jest.restoreAllMocks());

it('returns the URL and stores the link as awaiting', async () => {
  const { startUpload, readLinks } = await createUploadFixture();

  expect(await startUpload()).toEqual({ data: 'https://handover.example.com/h/link-1' });
  expect(await readLinks()).toMatchObject([
    { handoverId: 'handover-1', serverUrl: 'https://handover.example.com', status: 'awaiting' },
  ]);
});

it('sends only the details that the recipient’s page shows', async () => {
  const { server, startUpload } = await createUploadFixture();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-600);

  await startUpload();

  expect(await server.fetch.mock.lastCall![0].json()).toEqual({
    title: 'DB-03',
    site: 'Plant B',
    sheets: [
      {
        sheetNumber: 'TS-270108-K4Q9',
        revision: 1,
        title: 'DB-03',
        recommendation: 'accept',
        resultCounts: { pass: 1, fail: 0, notTested: 0, overridden: 0 },
        isIncomplete: false,
      },
    ],
    sha256: 'file-hash',
    sizeBytes: 240_000,
    expiresInDays: 30,
    utcOffsetMinutes: 600,
  });
});

it.each([
  [['Plant A', 'Plant B', 'Plant A', ''], 'Plant A · Plant B'],
  [['A', 'B', 'C', 'D', 'E', 'F'], 'A · B · C · D · and 2 more'],
])('sends the sites %j of a pack as "%s"', async (sites, expected) => {
  const sheets = sites.map((site) => createIssuedSheet(buildSheet({ site }), 1));
  const { server, startUpload } = await createUploadFixture({ site: '', sheets });

  await startUpload();

  expect(await server.fetch.mock.lastCall![0].json()).toMatchObject({ site: expected });
});

it('uploads nothing if the link cannot be stored', async () => {
  const { database, uploadFile, startUpload } = await createUploadFixture();
  jest.spyOn(database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await expect(startUpload()).rejects.toThrow('database or disk is full');
  expect(uploadFile).not.toHaveBeenCalled();
});

it('keeps the token after a lost response, and revokes with it once online', async () => {
  const { server, database, uploadFile, startUpload, readLinks } = await createUploadFixture();
  uploadFile.mockImplementation(async (request) => {
    await server.receiveUpload(request);
    server.isOffline = true;
    throw new Error('Connection lost');
  });

  expect(await startUpload()).toEqual({ failure: 'offline' });
  expect(await readLinks()).toMatchObject([{ status: 'uploading' }]);

  server.isOffline = false;
  await refreshLinks(database, ALL_LINKS);

  expect(server.listStatuses()).toEqual(['revoked']);
  expect(await readLinks()).toEqual([]);
});

it.each(['is in progress', 'has just arrived'])(
  'revokes an upload that %s when it is cancelled',
  async (stage) => {
    const { server, controller, uploadFile, startUpload } = await createUploadFixture();
    uploadFile.mockImplementation((request) => {
      const response = (stage === 'is in progress' ? waitForAbort : server.receiveUpload)(request);
      controller.abort();
      return response;
    });

    expect(await startUpload()).toBeNull();
    expect(server.listStatuses()).toEqual(['revoked']);
  },
);

it('is not revoked by a refresh during the upload', async () => {
  const { server, database, uploadFile, startUpload, readLinks } = await createUploadFixture();
  uploadFile.mockImplementation(async (request) => {
    await refreshLinks(database, ALL_LINKS);
    return server.receiveUpload(request);
  });

  await startUpload();

  expect(await readLinks()).toMatchObject([{ status: 'awaiting', revokedAt: null }]);
});

it('reports a checksum mismatch as a damaged PDF', async () => {
  const { uploadFile, startUpload } = await createUploadFixture();
  uploadFile.mockResolvedValue(createErrorResponse(422, 'checksum_mismatch'));

  expect(await startUpload()).toEqual({ failure: 'damagedPdf' });
});

it('makes no request if the PDF is missing', async () => {
  const { server, storage, handover, startUpload } = await createUploadFixture();
  await storage.documents.deleteFile(handover.filePath);

  expect(await startUpload()).toEqual({ failure: 'damagedPdf' });
  expect(server.fetch).not.toHaveBeenCalled();
});

it.each([
  [104_857_600, 1000, undefined],
  [104_857_601, 1, 'tooLarge'],
  [1, 1001, 'tooManySheets'],
])('finds that %i bytes in %i sheets exceed %s', async (byteCount, sheetCount, expected) => {
  const { handover } = await createLinkFixture({ byteCount });
  const sheets = Array(sheetCount).fill(handover.sheets[0]);

  expect(findExceededLimit({ ...handover, sheets })).toBe(expected);
});
