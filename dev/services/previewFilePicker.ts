import type { FilePicker } from '../../src/services/filePicker/filePicker';
import { createFile } from './opfs';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export const previewFilePicker: FilePicker = {
  async pickFile(cachePath) {
    const file = await chooseFile();
    if (file) await createFile(`cache/${cachePath}`, file);
    return file !== undefined;
  },
};
