import type { ImageProcessor } from '../../src/services/imageProcessor/imageProcessor';
import type { MemoryFileSystem } from './memoryFileSystem';
import { TEST_IMAGE_SIZE, TEST_JPEG, TEST_PNG } from './testImages';

/** Returns a fixed image for any source that exists in `fileSystem`, and throws for the rest. */
export function createFakeImageProcessor(fileSystem: MemoryFileSystem): ImageProcessor {
  async function encodeFile(sourceUri: string, image: Buffer) {
    fileSystem.readFile(sourceUri);
    return { uri: fileSystem.createTemporaryFile(image), ...TEST_IMAGE_SIZE };
  }

  async function encodeBase64(sourceUri: string, image: Buffer) {
    fileSystem.readFile(sourceUri);
    return image.toString('base64');
  }

  return {
    encodeJpegFile: jest.fn((sourceUri) => encodeFile(sourceUri, TEST_JPEG)),
    encodeJpegBase64: jest.fn((sourceUri) => encodeBase64(sourceUri, TEST_JPEG)),
    encodePngFile: jest.fn((sourceUri) => encodeFile(sourceUri, TEST_PNG)),
    encodePngBase64: jest.fn((sourceUri) => encodeBase64(sourceUri, TEST_PNG)),
  };
}
