import { createHash, randomUUID } from 'node:crypto';

import { inspectBackup } from '../src/backup/inspectBackup';
import { restoreBackup } from '../src/backup/restoreBackup';
import { writeFullBackup, writeSheetFile } from '../src/backup/writeBackup';
import { createIssuedSheet, type Handover } from '../src/domain/handover';
import type { Link } from '../src/domain/link';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import type { Sheet } from '../src/domain/sheet';
import type { Services } from '../src/services/services';
import { listReferencedPaths } from '../src/storage/deletion';
import { handovers as handoverTable } from '../src/storage/schema/handovers';
import { links as linkTable } from '../src/storage/schema/links';
import { restoredCopies } from '../src/storage/schema/restoredCopies';
import { loadSettings, saveSettings } from '../src/storage/settingsRepository';
import { loadSheets, saveSheet } from '../src/storage/sheetRepository';
import { listDocumentFiles, openStorage, type Storage } from '../src/storage/storage';
import { NOW } from './builders';
import { createTestServices, type TestServices } from './services/createTestServices';

export interface Records {
  sheets?: Sheet[];
  handovers?: Handover[];
  links?: Link[];
  settings?: Partial<Settings>;
}

export function buildRevision(sheet: Sheet, revision = 1): Handover {
  const id = randomUUID();
  const filePath = `handovers/${id}.pdf`;
  return {
    id,
    sheetId: sheet.id,
    revision,
    title: sheet.board,
    site: sheet.site,
    issuedAt: NOW,
    sheets: [createIssuedSheet(sheet, revision)],
    contentHash: id,
    filePath,
    sha256: createHash('sha256').update(filePath).digest('hex'),
    byteCount: filePath.length,
    pageCount: 1,
    includesPrices: false,
  };
}

export function buildPack(sheet: Sheet): Handover {
  return { ...buildRevision(sheet), sheetId: null, revision: null, title: 'Stage 1 pack' };
}

export function buildLink(handover: Handover, overrides: Partial<Link> = {}): Link {
  return {
    id: randomUUID(),
    handoverId: handover.id,
    serverUrl: 'https://handover.example',
    url: 'https://handover.example/h/recipient-token',
    managementToken: 'management-token',
    status: 'awaiting',
    acknowledgement: null,
    createdAt: '2027-01-08T00:00:00.000Z',
    checkedAt: '2027-01-08T00:00:00.000Z',
    expiresAt: '2027-02-07T00:00:00.000Z',
    revokedAt: null,
    ...overrides,
  };
}

/** Stores `records`. Each file that they refer to holds its own path as text. */
export async function storeRecords(storage: Storage, records: Records) {
  await storage.database.write(async (orm) => {
    for (const sheet of records.sheets ?? []) await saveSheet(orm, null, sheet);
    for (const row of records.handovers ?? []) await orm.insert(handoverTable).values(row);
    for (const link of records.links ?? []) await orm.insert(linkTable).values(link);
    await saveSettings(orm, DEFAULT_SETTINGS, { ...DEFAULT_SETTINGS, ...records.settings });
  });
  for (const path of await storage.database.read(listReferencedPaths)) {
    await storage.documents.writeBytes(path, Buffer.from(path));
  }
}

/** Returns every record, and the text of every file by path. */
export async function readState({ database, documents }: Storage) {
  const files: Record<string, string> = {};
  for (const path of await listDocumentFiles(documents)) {
    files[path] = Buffer.from(await documents.readBytes(path)).toString('latin1');
  }
  return database.read(async (orm) => ({
    sheets: await loadSheets(orm),
    handovers: (await orm.select().from(handoverTable)).map(
      ({ sequence, sortTime, ...row }) => row,
    ),
    links: await orm.select().from(linkTable),
    copyOrigins: await orm.select().from(restoredCopies),
    settings: await loadSettings(orm),
    files,
  }));
}

export function createBackupJob(services: Services, controller = new AbortController()) {
  return { services, signal: controller.signal, onProgress: jest.fn<void, [number]>() };
}

/** One installation of the app, without its screens. */
export async function createPhone(records: Records = {}, services = createTestServices()) {
  const storage = await openStorage(services);
  await storeRecords(storage, records);
  const { cache } = services.fileSystem;
  const controller = new AbortController();
  const job = createBackupJob(services, controller);

  async function inspectBytes(bytes: Uint8Array) {
    const cachePath = `restore/${randomUUID()}`;
    await cache.writeBytes(cachePath, bytes);
    return inspectBackup(job, storage.database, cachePath);
  }

  return {
    services,
    storage,
    controller,
    job,
    inspectBytes,
    readState: () => readState(storage),
    createBackup: async () => cache.readBytes((await writeFullBackup(job, storage)).file.cachePath),
    createSheetFile: async (sheetIds: string[]) =>
      cache.readBytes((await writeSheetFile(job, storage, sheetIds)).file.cachePath),
    async restoreBytes(bytes: Uint8Array, { includesSettings = false } = {}) {
      const inspection = await inspectBytes(bytes);
      await restoreBackup(job, storage, { inspection, includesSettings });
      return inspection.counts;
    },
  };
}

export async function createBackupOf(records: Records) {
  return (await createPhone(records)).createBackup();
}

export function mockPickedFile({ filePicker, fileSystem }: TestServices, bytes: Uint8Array) {
  filePicker.pickFile.mockImplementation(async (cachePath) => {
    await fileSystem.cache.writeBytes(cachePath, bytes);
    return true;
  });
}
