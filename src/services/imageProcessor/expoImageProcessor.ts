import { Mutex } from 'async-mutex';
import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { FileSystem } from '../fileSystem/fileSystem';
import { computeScaledSize } from './computeScaledSize';
import type { ImageProcessor } from './imageProcessor';

type EncodeOptions = SaveOptions & { maxEdgePixels: number };

async function encodeImage(
  sourceUri: string,
  { maxEdgePixels, ...saveOptions }: EncodeOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let scaled: ImageRef | undefined;
  try {
    // A picker can report 0×0, so the size comes from the decoded image.
    original = await context.renderAsync();
    const size = computeScaledSize(original, maxEdgePixels);
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (size[longEdge] < original[longEdge]) {
      // Given one edge, `resize` keeps the aspect ratio.
      scaled = await context.resize({ [longEdge]: size[longEdge] }).renderAsync();
    }
    return await (scaled ?? original).saveAsync(saveOptions);
  } finally {
    scaled?.release();
    original?.release();
    context.release();
  }
}

/** Processes one image at a time, because a 48 MP photo decodes to 190 MB. */
export function createExpoImageProcessor(
  fileSystem: Pick<FileSystem, 'deleteTemporaryFile'>,
): ImageProcessor {
  const mutex = new Mutex();

  function encodeFile(sourceUri: string, options: EncodeOptions): Promise<ImageResult> {
    return mutex.runExclusive(() => encodeImage(sourceUri, options));
  }

  async function encodeBase64(sourceUri: string, options: EncodeOptions): Promise<string> {
    const { uri, base64 } = await encodeFile(sourceUri, { ...options, base64: true });
    await fileSystem.deleteTemporaryFile(uri);
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return base64;
  }

  return {
    encodeJpegFile: (uri, { maxEdgePixels, quality }) =>
      encodeFile(uri, { maxEdgePixels, format: SaveFormat.JPEG, compress: quality }),
    encodeJpegBase64: (uri, { maxEdgePixels, quality }) =>
      encodeBase64(uri, { maxEdgePixels, format: SaveFormat.JPEG, compress: quality }),
    encodePngFile: (uri, { maxEdgePixels }) =>
      encodeFile(uri, { maxEdgePixels, format: SaveFormat.PNG }),
    encodePngBase64: (uri, { maxEdgePixels }) =>
      encodeBase64(uri, { maxEdgePixels, format: SaveFormat.PNG }),
  };
}
