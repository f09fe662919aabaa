import { createTestServices } from '../../test/services/createTestServices';
import { createFileName, deleteSharedFiles, shareBytes } from './sharedFiles';

const FILE = { fileName: 'readings.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) };

describe('createFileName', () => {
  it.each([
    [['Plant B', 'DB/1'], 'Plant-B_DB-1.pdf'],
    [['Café Zürich', 'rev1'], 'Cafe-Zurich_rev1.pdf'],
    [['../../x', '配电箱 ⚡', 'rev1'], 'x_rev1.pdf'],
    [['a'.repeat(500)], `${'a'.repeat(40)}.pdf`],
  ])('makes a safe name of %j', (parts, expected) => {
    expect(createFileName(parts, 'pdf')).toBe(expected);
  });
});

describe('shared copies', () => {
  it('keeps an earlier copy of the same name, which its recipient may still be reading', async () => {
    const services = createTestServices();

    await shareBytes(services, FILE);
    await shareBytes(services, FILE);

    expect(services.fileSystem.listAllFiles()).toHaveLength(2);
  });

  it('deletes every copy', async () => {
    const services = createTestServices();
    await shareBytes(services, FILE);

    await deleteSharedFiles(services.fileSystem);

    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });
});
