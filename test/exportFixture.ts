import { DEFAULT_SETTINGS } from '../src/domain/settings';
import type { Sheet } from '../src/domain/sheet';
import { listHandovers } from '../src/storage/handoverRepository';
import { loadSheet, saveSheet } from '../src/storage/sheetRepository';
import { openStorage } from '../src/storage/storage';
import { createTestServices, type TestServices } from './services/createTestServices';
import { TEST_JPEG } from './services/testImages';

// Jest runs CommonJS, where `import()` throws. Import this file before the code under test.
jest.mock('../src/export/pdf/loadPdfModule', () => ({
  loadPdfModule: async () => jest.requireActual('../src/export/pdf/pdfDocument'),
}));

export type ExportFixture = Awaited<ReturnType<typeof createExportFixture>>;

/** Stores `sheets` with their photo files, and returns an export job over that storage. */
export async function createExportFixture(sheets: Sheet[], services = createTestServices()) {
  const storage = await openStorage(services);
  const { database } = storage;
  for (const sheet of sheets) {
    for (const photo of sheet.photos) await storage.documents.writeBytes(photo.fileUri, TEST_JPEG);
    await database.write((orm) => saveSheet(orm, null, sheet));
  }
  const controller = new AbortController();
  const { signal } = controller;

  return {
    services,
    storage,
    controller,
    job: { services, storage, signal, settings: DEFAULT_SETTINGS, onProgress: jest.fn() },
    readSheet: (sheetId: string) => database.read((orm) => loadSheet(orm, sheetId)),
    readLog: async () => (await database.read((orm) => listHandovers(orm, null))).handovers,
    updateSheet: (sheetId: string, changes: Partial<Sheet>) =>
      database.write(async (orm) => {
        const saved = await loadSheet(orm, sheetId);
        await saveSheet(orm, saved, { ...saved, ...changes });
      }),
    listRenderedTexts: () =>
      services.pdfRenderer.renderPdf.mock.calls.map(([markup]) => extractText(markup)),
  };
}

/** Makes the next render wait until the returned function is called. */
export function suspendNextRender({ pdfRenderer }: TestServices): () => void {
  const renderPdf = pdfRenderer.renderPdf.getMockImplementation()!;
  let resumeRender = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRender = resolve));
  pdfRenderer.renderPdf.mockImplementationOnce((markup, page) =>
    resumption.then(() => renderPdf(markup, page)),
  );
  return resumeRender;
}

/** Returns the visible text of `markup`, with one space between elements. */
export function extractText(markup: string): string {
  return markup
    .replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .trim();
}
