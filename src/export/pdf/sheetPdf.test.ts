import { PDFDocument } from '@cantoo/pdf-lib';

import { buildCircuit, buildPhoto, buildSheet } from '../../../test/builders';
import { createExportFixture } from '../../../test/exportFixture';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { issueRevision } from '../issueRevision';

function buildPhotoSheet(photoCount: number) {
  return buildSheet({ photos: Array.from({ length: photoCount }, () => buildPhoto()) });
}

describe('the PDF of a sheet', () => {
  it.each([
    [3, [3]],
    [70, [0, 30, 30, 10]],
  ])('renders %i photos in batches of %j', async (photoCount, expected) => {
    const sheet = buildPhotoSheet(photoCount);
    const { job, services } = await createExportFixture([sheet]);

    await issueRevision(job, sheet.id);

    const { calls } = services.pdfRenderer.renderPdf.mock;
    expect(calls.map(([markup]) => markup.split('<img').length - 1)).toEqual(expected);
  });

  it('encodes a detailed photo again, smaller, to keep a batch under 8 MB', async () => {
    const sheet = buildPhotoSheet(30);
    const { job, services } = await createExportFixture([sheet]);
    services.imageProcessor.encodeJpegBase64.mockImplementation(async (_uri, { maxEdgePixels }) =>
      'A'.repeat(maxEdgePixels ** 2 / 2),
    );

    await issueRevision(job, sheet.id);

    expect(services.pdfRenderer.renderPdf.mock.lastCall?.[0].length).toBeLessThan(8_000_000);
  });

  it('renders the schedule in landscape', async () => {
    const sheet = buildSheet({ circuits: [buildCircuit()] });
    const { job, services } = await createExportFixture([sheet]);

    await issueRevision(job, sheet.id);

    expect(services.pdfRenderer.renderPdf.mock.calls.map(([, page]) => page.width)).toEqual([
      595, 842,
    ]);
  });

  it('notes a missing photo and keeps the numbers of the others', async () => {
    const photos = [buildPhoto({ fileUri: 'photos/lost.jpg' }), buildPhoto({ caption: 'Gland' })];
    const sheet = buildSheet({ photos });
    const { job, storage, listRenderedTexts } = await createExportFixture([sheet]);
    await storage.documents.deleteFile('photos/lost.jpg');

    await issueRevision(job, sheet.id);

    expect(listRenderedTexts()[0]).toMatch(
      /Photo 1 is left out because its file is missing.*Photo 2 Gland/,
    );
  });

  it('names a photo that cannot be decoded', async () => {
    const sheet = buildPhotoSheet(2);
    const { job, services } = await createExportFixture([sheet]);
    services.imageProcessor.encodeJpegBase64
      .mockResolvedValueOnce('AAAA')
      .mockRejectedValueOnce(new Error('Bad JPEG'));

    await expect(issueRevision(job, sheet.id)).rejects.toMatchObject({ photoNumber: 2 });
  });

  it("prints the licence under its holder's name on another technician's sheet", async () => {
    const sheet = buildSheet({ technician: 'Lee Wong' });
    const { job, listRenderedTexts } = await createExportFixture([sheet]);
    const company = { ...DEFAULT_SETTINGS.company, licenceNo: 'EL-48213' };
    const settings = { ...DEFAULT_SETTINGS, company, defaultTechnician: 'Sam Okafor' };

    await issueRevision({ ...job, settings }, sheet.id);

    expect(listRenderedTexts()[0]).toContain('Licence EL-48213, held by Sam Okafor');
  });

  it.each([
    ['no pages', false],
    ['one empty page', true],
  ])('refuses a rendered PDF with %s', async (_name, addDefaultPage) => {
    const sheet = buildSheet();
    const { job, services } = await createExportFixture([sheet]);
    const emptyPdf = await PDFDocument.create();
    services.pdfRenderer.renderPdf.mockResolvedValue(await emptyPdf.save({ addDefaultPage }));

    await expect(issueRevision(job, sheet.id)).rejects.toThrow('no page with content');
  });
});
