import type { Sharing } from '../../src/services/sharing/sharing';
import { showNote } from '../shell/showNote';
import { readFile } from './opfs';

export const previewSharing: Sharing = {
  async shareFile({ cachePath }) {
    const file = await readFile(`cache/${cachePath}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  },
  async shareText(text) {
    showNote('On a phone, the share sheet opens with this text', text);
  },
};
