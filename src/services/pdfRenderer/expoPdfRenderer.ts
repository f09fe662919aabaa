import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoFileSystem } from '../fileSystem/expoFileSystem';
import { addPageRule } from './addPageRule';
import type { PageSetup, PdfRenderer } from './pdfRenderer';

function createPrintOptions(html: string, page: PageSetup): FilePrintOptions {
  const { width, height, margins } = page;
  if (Platform.OS === 'ios') return { html, width, height, margins };
  // Android ignores `margins`, and applies the system font size unless `textZoom` is set.
  return { html: addPageRule(html, page), width, height, textZoom: 100 };
}

export const expoPdfRenderer: PdfRenderer = {
  async renderPdf(html, page) {
    const { uri } = await printToFileAsync(createPrintOptions(html, page));
    try {
      return await new File(uri).bytes();
    } finally {
      await expoFileSystem.deleteTemporaryFile(uri);
    }
  },
};

/** Deletes the output of renders that an earlier launch did not finish. */
export function deleteStalePrintFiles(): Promise<void> {
  return expoFileSystem.cache.deleteDirectory('Print');
}
