import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

/** Never reads the clipboard back, because iOS prompts the user on a read. */
export const expoClipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('setStringAsync did not write to the clipboard');
  },
};
