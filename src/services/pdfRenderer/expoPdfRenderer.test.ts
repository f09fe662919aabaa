import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { expoPdfRenderer } from './expoPdfRenderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const { cache } = expoFileSystem;
const HTML = '<head></head><body>DB-03</body>';
const PAGE = { width: 595, height: 842, margins: { top: 10, right: 20, bottom: 30, left: 40 } };

jest.mocked(printToFileAsync).mockImplementation(async () => {
  await cache.writeBytes('Print/output.pdf', new Uint8Array([37, 80, 68, 70]));
  return { uri: await cache.getUri('Print/output.pdf'), numberOfPages: 1 };
});

it('sets the page through options on iOS and through CSS on Android', async () => {
  await expoPdfRenderer.renderPdf(HTML, PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    Platform.select<object>({
      ios: {
        html: '<head></head><body>DB-03</body>',
        width: 595,
        height: 842,
        margins: { top: 10, right: 20, bottom: 30, left: 40 },
      },
      android: {
        html: '<head><style>@page { size: 595pt 842pt; margin: 10pt 20pt 30pt 40pt; }</style></head><body>DB-03</body>',
        width: 595,
        height: 842,
        textZoom: 100,
      },
    }),
  );
});

it('returns the bytes of the printed file', async () => {
  expect([...(await expoPdfRenderer.renderPdf(HTML, PAGE))]).toEqual([37, 80, 68, 70]);
});

it('deletes the printed file', async () => {
  await expoPdfRenderer.renderPdf(HTML, PAGE);

  expect(await cache.listFiles('Print')).toEqual([]);
});
