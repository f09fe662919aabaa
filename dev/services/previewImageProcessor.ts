import { computeScaledSize } from '../../src/services/imageProcessor/computeScaledSize';
import type {
  ImageFile,
  ImageProcessor,
  ScaleOptions,
} from '../../src/services/imageProcessor/imageProcessor';
import { fetchBlob } from './fetchBlob';

type EncodeOptions = ScaleOptions & { quality?: number };

/** Returns the scaled image with a data URL as its `uri`. */
async function encodeImage(uri: string, type: string, options: EncodeOptions): Promise<ImageFile> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const { width, height } = computeScaledSize(bitmap, options.maxEdgePixels);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { uri: canvas.toDataURL(type, options.quality), width, height };
}

function extractBase64({ uri }: ImageFile): string {
  return uri.slice(uri.indexOf(',') + 1);
}

/** On the web, expo-image-manipulator resizes in JavaScript and leaks a PNG blob for each render. */
export const previewImageProcessor: ImageProcessor = {
  encodeJpegFile: (uri, options) => encodeImage(uri, 'image/jpeg', options),
  encodeJpegBase64: (uri, options) => encodeImage(uri, 'image/jpeg', options).then(extractBase64),
  encodePngFile: (uri, options) => encodeImage(uri, 'image/png', options),
  encodePngBase64: (uri, options) => encodeImage(uri, 'image/png', options).then(extractBase64),
};
