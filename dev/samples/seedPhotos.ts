import type { Photo } from '../../src/domain/photo';
import { createTimestamp } from '../../src/domain/time';
import { DIRECTORIES, type Storage } from '../../src/storage/storage';
import { drawSamplePhoto } from './drawSamplePhoto';

const SIZE = { width: 1600, height: 1200 };
const NOISE_EDGE_PIXELS = 640;
const NOISE_ALPHA = 48;

function createNoise(): Promise<ImageBitmap> {
  const pixels = Uint8ClampedArray.from({ length: NOISE_EDGE_PIXELS ** 2 * 4 }, (_, index) =>
    index % 4 === 3 ? NOISE_ALPHA : Math.random() * 256,
  );
  return createImageBitmap(new ImageData(pixels, NOISE_EDGE_PIXELS));
}

/** Returns distinct JPEGs. Noise gives them the size of a stored camera photo, about 400 kB. */
export async function drawNoisyPhotos(photoCount: number): Promise<Uint8Array[]> {
  const canvas = new OffscreenCanvas(SIZE.width, SIZE.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const sample = await drawSamplePhoto({ ...SIZE, label: 'DB-07' });
  const board = await createImageBitmap(new Blob([sample.slice()]));
  const noise = await createNoise();
  const jpegs: Uint8Array[] = [];
  for (let index = 0; index < photoCount; index += 1) {
    context.drawImage(board, 0, 0);
    context.drawImage(noise, 0, 0, SIZE.width + index, SIZE.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    jpegs.push(new Uint8Array(await blob.arrayBuffer()));
  }
  return jpegs;
}

export async function storePhotos(storage: Storage, jpegs: Uint8Array[]): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const [index, bytes] of jpegs.entries()) {
    const id = crypto.randomUUID();
    const fileUri = `${DIRECTORIES.photos}/${id}.jpg`;
    await storage.documents.writeBytes(fileUri, bytes);
    photos.push({ ...SIZE, id, fileUri, caption: `Way ${index + 1}`, takenAt: createTimestamp() });
  }
  return photos;
}
