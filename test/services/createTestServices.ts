import { createHash, randomUUID } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';
import type { Database } from 'sql.js';

import type { PageSetup } from '../../src/services/pdfRenderer/pdfRenderer';
import type { PickResult } from '../../src/services/photoPicker/photoPicker';
import type { Services } from '../../src/services/services';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createMemoryFileSystem, type MemoryFileSystem } from './memoryFileSystem';
import { createMemoryDatabaseFiles, createMemorySqlite } from './memorySqlite';
import { TEST_JPEG } from './testImages';

type MockedServiceName = Exclude<
  keyof Services,
  'cryptography' | 'databaseFiles' | 'fileSystem' | 'sqlite'
>;

export type TestServices = Services & {
  [Name in MockedServiceName]: jest.Mocked<Services[Name]>;
} & { fileSystem: MemoryFileSystem };

async function renderSinglePagePdf(_html: string, page: PageSetup): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage([page.width, page.height]).drawRectangle({ x: 40, y: 40, width: 200, height: 100 });
  // By default pdf-lib yields through setTimeout, which never fires under fake timers.
  return pdf.save({ objectsPerTick: Infinity });
}

/**
 * Returns the services of a fresh install. SQLite, files and cryptography work in memory; every
 * other method is a `jest.fn` that succeeds. Reuse the object to simulate a relaunch.
 */
export function createTestServices(): TestServices {
  const fileSystem = createMemoryFileSystem();

  async function pickPhoto(): Promise<PickResult> {
    return { outcome: 'picked', uris: [fileSystem.createTemporaryFile(TEST_JPEG)] };
  }

  const databases = new Map<string, Database>();
  const secrets = new Map<string, string>();
  const services: Services = {
    clipboard: { copyText: jest.fn(async () => {}) },
    crashReporter: { reportError: jest.fn() },
    cryptography: {
      createId: () => randomUUID(),
      computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    databaseFiles: createMemoryDatabaseFiles(databases, fileSystem),
    filePicker: { pickFile: jest.fn(async () => false) },
    fileSystem,
    haptics: { playFeedback: jest.fn() },
    imageProcessor: createFakeImageProcessor(fileSystem),
    pdfRenderer: { renderPdf: jest.fn(renderSinglePagePdf) },
    photoPicker: {
      takePhoto: jest.fn(pickPhoto),
      pickFromLibrary: jest.fn(pickPhoto),
      getPendingUris: jest.fn(async () => []),
    },
    secretStore: {
      getSecret: jest.fn(async (key) => secrets.get(key) ?? null),
      setSecret: jest.fn(async (key, value) => void secrets.set(key, value)),
      deleteSecret: jest.fn(async (key) => void secrets.delete(key)),
    },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    sqlite: createMemorySqlite(databases),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    uploader: { uploadFile: jest.fn(async () => ({ status: 204, body: '' })) },
  };
  return services as TestServices;
}
