import { buildCompleteSheet, buildPhoto, buildSignature } from '../../test/builders';
import { createExportFixture, type ExportFixture } from '../../test/exportFixture';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { MissingPdfError, shareHandover } from './handoverFiles';
import { issueRevision } from './issueRevision';

const photo = buildPhoto();
const sheet = buildCompleteSheet({ number: 'TS-270108-K4Q9', photos: [photo] });
let fixture: ExportFixture;

function exportSheet(settings: Partial<Settings> = {}) {
  return issueRevision(
    { ...fixture.job, settings: { ...DEFAULT_SETTINGS, ...settings } },
    sheet.id,
  );
}

beforeEach(async () => {
  fixture = await createExportFixture([sheet]);
});

describe('issueRevision', () => {
  it('logs revision 1 with the outcome and the checksum of its file', async () => {
    const { filePath } = await exportSheet();

    const bytes = await fixture.storage.documents.readBytes(filePath);
    expect(await fixture.readLog()).toMatchObject([
      {
        revision: 1,
        title: 'DB-03',
        sha256: await fixture.services.cryptography.computeSha256(bytes),
        sheets: [{ recommendation: 'accept', isIncomplete: false, resultCounts: { pass: 1 } }],
      },
    ]);
  });

  it.each([
    [{ labourRate: 90 }, true, true],
    [{ parts: [{ id: 'part-1', description: 'Gland', qty: 1, unitCost: 12 }] }, true, true],
    [{ labourRate: 90 }, false, false],
    [{ labourRate: 0 }, true, false],
  ])(
    'with %j and the cost estimate %s, logs includesPrices %s',
    async (changes, includesCostEstimate, expected) => {
      await fixture.updateSheet(sheet.id, changes);

      await exportSheet({ includesCostEstimate });

      expect(await fixture.readLog()).toMatchObject([{ includesPrices: expected }]);
    },
  );

  it('marks the sheet Exported', async () => {
    const { issuedAt } = await exportSheet();

    expect(await fixture.readSheet(sheet.id)).toMatchObject({
      status: 'exported',
      lastExportedAt: issuedAt,
    });
  });

  it('issues one revision for two exports started together', async () => {
    const [first, second] = await Promise.all([exportSheet(), exportSheet()]);

    expect(second).toEqual(first);
    expect(fixture.services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  it('reuses the revision of a draft whose edit was undone', async () => {
    await exportSheet();
    await fixture.updateSheet(sheet.id, { status: 'draft' });

    expect(await exportSheet()).toMatchObject({ revision: 1 });
    expect(await fixture.readSheet(sheet.id)).toMatchObject({ status: 'exported' });
  });

  it.each([{ labelText: 'DB-03/12' }, { signatures: [buildSignature({ id: 'signature' })] }])(
    'issues revision 2 after the sheet gains %j',
    async (changes) => {
      await exportSheet();
      await fixture.updateSheet(sheet.id, changes);

      expect(await exportSheet()).toMatchObject({ revision: 2 });
    },
  );

  it.each<[Partial<Settings>, number]>([
    [{ includesCostEstimate: false }, 2],
    [{ currency: '£' }, 2],
    [{ company: { ...DEFAULT_SETTINGS.company, name: 'Example Electrical' } }, 2],
    [{ themeMode: 'dark' }, 1],
    [{ defaultTechnician: 'Lee Wong' }, 1],
  ])('after the setting %j returns revision %i', async (settings, revision) => {
    await exportSheet();

    expect(await exportSheet(settings)).toMatchObject({ revision });
  });

  it('issues revision 2 after a photo file goes missing', async () => {
    await exportSheet();
    await fixture.storage.documents.deleteFile(photo.fileUri);

    expect(await exportSheet()).toMatchObject({ revision: 2 });
  });

  it('issues revision 2 after the PDF of revision 1 goes missing', async () => {
    const { filePath } = await exportSheet();
    await fixture.storage.documents.deleteFile(filePath);

    expect(await exportSheet()).toMatchObject({ revision: 2 });
  });

  it('refuses to commit if the sheet was edited during the export', async () => {
    fixture.services.imageProcessor.encodeJpegBase64.mockImplementationOnce(async () => {
      await fixture.updateSheet(sheet.id, { site: 'Plant C' });
      return 'AAAA';
    });

    await expect(exportSheet()).rejects.toThrow('changed during the export');

    expect(await fixture.readSheet(sheet.id)).toMatchObject({ site: 'Plant C', status: 'draft' });
    expect(await fixture.storage.documents.listFiles('handovers')).toEqual([]);
  });
});

describe('shareHandover', () => {
  it('shares the PDF under a readable name', async () => {
    await shareHandover(fixture.services, await exportSheet());

    expect(fixture.services.sharing.shareFile).toHaveBeenCalledWith({
      cachePath: expect.stringMatching(/^shared\/.+\/Plant-B_DB-03_TS-270108-K4Q9_rev1\.pdf$/),
      mimeType: 'application/pdf',
    });
  });

  it('refuses a file that no longer matches its checksum', async () => {
    const handover = await exportSheet();
    await fixture.storage.documents.deleteFile(handover.filePath);
    await fixture.storage.documents.writeBytes(handover.filePath, Uint8Array.of(1));

    await expect(shareHandover(fixture.services, handover)).rejects.toThrow(MissingPdfError);
  });
});
