import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoFilePicker } from './expoFilePicker';

function mockPicker(result: File | null) {
  (jest.spyOn(File, 'pickFileAsync') as jest.Mock).mockResolvedValue({ result, canceled: !result });
}

it("stores the picked file in the cache, and leaves Android's original in place", async () => {
  const pickedFile = new File(Paths.document, 'picked.megohm');
  pickedFile.write('contents');
  mockPicker(pickedFile);

  expect(await expoFilePicker.pickFile('restore/a')).toBe(true);

  expect(await new File(Paths.cache, 'restore/a').text()).toBe('contents');
  expect(new File(Paths.document, 'picked.megohm').exists).toBe(Platform.OS === 'android');
});

it('resolves to false on cancel', async () => {
  mockPicker(null);

  expect(await expoFilePicker.pickFile('restore/b')).toBe(false);
});
