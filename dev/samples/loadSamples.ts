import type { Photo } from '../../src/domain/photo';
import type { Sheet } from '../../src/domain/sheet';
import { createTimestamp } from '../../src/domain/time';
import type { Services } from '../../src/services/services';
import { loadSettings, saveSettings } from '../../src/storage/settingsRepository';
import { countSheets } from '../../src/storage/sheetListRepository';
import { saveSheet } from '../../src/storage/sheetRepository';
import { DIRECTORIES, openStorage, type Storage } from '../../src/storage/storage';
import { drawSamplePhoto } from './drawSamplePhoto';
import {
  createBoardSheet,
  createFailedCircuitSheet,
  createMotorSheet,
  createSwitchboardSheet,
} from './sampleSheets';

const SAMPLE_PHOTOS = [
  { caption: 'Board isolated and locked out', width: 1600, height: 1200 },
  { caption: 'Terminations torqued and marked', width: 1200, height: 1600 },
  { caption: 'Covers refitted', width: 1600, height: 1200 },
];

async function attachPhotos(storage: Storage, sheet: Sheet): Promise<Sheet> {
  const photos: Photo[] = [];
  for (const sample of SAMPLE_PHOTOS) {
    const id = crypto.randomUUID();
    const fileUri = `${DIRECTORIES.photos}/${id}.jpg`;
    const bytes = await drawSamplePhoto({ ...sample, label: sheet.board });
    await storage.documents.writeBytes(fileUri, bytes);
    photos.push({ ...sample, id, fileUri, takenAt: createTimestamp() });
  }
  return { ...sheet, photos };
}

async function saveSamples(storage: Storage): Promise<void> {
  const sheets = [
    createSwitchboardSheet(),
    createBoardSheet(),
    await attachPhotos(storage, createMotorSheet()),
    createFailedCircuitSheet(),
  ];
  await storage.database.write(async (orm) => {
    for (const sheet of sheets) await saveSheet(orm, null, sheet);
    const settings = await loadSettings(orm);
    await saveSettings(orm, settings, { ...settings, disclaimerAccepted: true });
  });
}

/** Adds the sample sheets and accepts the disclaimer, unless there are sheets already. */
export async function loadSamples(services: Services): Promise<void> {
  const storage = await openStorage(services);
  const counts = await storage.database.read((orm) => countSheets(orm, ''));
  if (counts.all === 0) await saveSamples(storage);
  await storage.database.close();
}
