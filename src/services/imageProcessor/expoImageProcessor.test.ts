import { ImageManipulator } from 'expo-image-manipulator';

import { createExpoImageProcessor } from './expoImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/source.heic';
const OPTIONS = { maxEdgePixels: 1600, quality: 0.8 };

function setUpProcessor({ width = 4000, height = 3000 } = {}) {
  const savedFile = { uri: 'file:///cache/output', width: 1600, height: 1200, base64: 'QUJD' };
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => savedFile) };
  const context = {
    release: jest.fn(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
  };
  const manipulate = (ImageManipulator.manipulate as jest.Mock)
    .mockReset()
    .mockReturnValue(context);
  const deleteTemporaryFile = jest.fn();
  const processor = createExpoImageProcessor({ deleteTemporaryFile });
  return { processor, manipulate, context, image, deleteTemporaryFile };
}

it.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('resizes %j by its long edge alone', async (size, expected) => {
  const { processor, context } = setUpProcessor(size);

  await processor.encodeJpegFile(SOURCE_URI, OPTIONS);

  expect(context.resize.mock.calls).toEqual([[expected]]);
});

it('re-encodes a small image without enlarging it', async () => {
  const { processor, context, image } = setUpProcessor({ width: 800, height: 600 });

  await processor.encodeJpegFile(SOURCE_URI, OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('saves a PNG as PNG', async () => {
  const { processor, image } = setUpProcessor();

  await processor.encodePngFile(SOURCE_URI, { maxEdgePixels: 600 });

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

it('deletes the file that comes with a base64 result', async () => {
  const { processor, deleteTemporaryFile } = setUpProcessor();

  expect(await processor.encodeJpegBase64(SOURCE_URI, OPTIONS)).toBe('QUJD');
  expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/output');
});

it('releases both bitmaps and the context when saving fails', async () => {
  const { processor, context, image } = setUpProcessor();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(processor.encodeJpegFile(SOURCE_URI, OPTIONS)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('releases one image before it decodes the next', async () => {
  const { processor, manipulate, context } = setUpProcessor();
  const events: string[] = [];
  context.release.mockImplementation(() => events.push('release'));
  manipulate.mockImplementation(() => {
    events.push('decode');
    return context;
  });

  await Promise.all([
    processor.encodeJpegFile(SOURCE_URI, OPTIONS),
    processor.encodeJpegFile(SOURCE_URI, OPTIONS),
  ]);

  expect(events).toEqual(['decode', 'release', 'decode', 'release']);
});
