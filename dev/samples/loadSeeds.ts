import type { Sheet } from '../../src/domain/sheet';
import type { Services } from '../../src/services/services';
import { countSheets } from '../../src/storage/sheetListRepository';
import { saveSheet } from '../../src/storage/sheetRepository';
import { openStorage, type Storage } from '../../src/storage/storage';
import { drawNoisyPhotos, storePhotos } from './seedPhotos';
import { createHistorySheet, createTestedBoard, createTestedList } from './seedSheets';

type GenerateSheets = (count: number, storage: Storage) => AsyncIterable<Sheet>;

const PHOTOS_PER_SHEET = 10;

/** The kinds of the `seed` URL parameter. */
const GENERATORS: Record<string, GenerateSheets> = {
  async *history(sheetCount) {
    for (let index = 0; index < sheetCount; index += 1) yield createHistorySheet(index, sheetCount);
  },
  async *board(readingCount) {
    yield createTestedBoard(`Board of ${readingCount}`, readingCount);
  },
  async *list(readingCount) {
    yield createTestedList(`List of ${readingCount}`, readingCount);
  },
  async *photos(photoCount, storage) {
    const photos = await storePhotos(storage, await drawNoisyPhotos(photoCount));
    yield { ...createTestedList(`Photos of ${photoCount}`, 5), photos };
  },
  async *megabytes(megabyteCount, storage) {
    const jpegs = await drawNoisyPhotos(PHOTOS_PER_SHEET);
    const bytesPerSheet = jpegs.reduce((total, bytes) => total + bytes.length, 0);
    const sheetCount = Math.round((megabyteCount * 1e6) / bytesPerSheet);
    for (let index = 0; index < sheetCount; index += 1) {
      yield { ...createHistorySheet(index, sheetCount), photos: await storePhotos(storage, jpegs) };
    }
  },
};

function parseSeed(seed: string): { generateSheets: GenerateSheets; count: number } {
  const [, kind = '', count] = /^(\w+):(\d+)$/.exec(seed.trim()) ?? [];
  const generateSheets = GENERATORS[kind];
  if (!generateSheets) {
    const kinds = Object.keys(GENERATORS).join(', ');
    throw new Error(`Invalid seed "${seed}". Expected kind:count, with a kind from: ${kinds}`);
  }
  return { generateSheets, count: Number(count) };
}

/** Fills an empty app from a list such as "history:10000,board:500". */
export async function loadSeeds(services: Services, seedList: string): Promise<void> {
  const seeds = seedList.split(',').map(parseSeed);
  const storage = await openStorage(services);
  await storage.database.write(async (orm) => {
    if ((await countSheets(orm, '')).all > 0) return;
    for (const { generateSheets, count } of seeds) {
      for await (const sheet of generateSheets(count, storage)) await saveSheet(orm, null, sheet);
    }
  });
  await storage.database.close();
}
