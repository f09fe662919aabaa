import { expoClipboard } from '../../src/services/clipboard/expoClipboard';
import { expoCryptography } from '../../src/services/cryptography/expoCryptography';
import { createExpoPhotoPicker } from '../../src/services/photoPicker/expoPhotoPicker';
import type { Services } from '../../src/services/services';
import { expoSqlite } from '../../src/services/sqlite/expoSqlite';
import { showNote } from '../shell/showNote';
import { previewCrashReporter } from './previewCrashReporter';
import { previewDatabaseFiles } from './previewDatabaseFiles';
import { previewFilePicker } from './previewFilePicker';
import { previewFileSystem } from './previewFileSystem';
import { previewImageProcessor } from './previewImageProcessor';
import { previewPdfRenderer } from './previewPdfRenderer';
import { previewSharing } from './previewSharing';
import { previewUploader } from './previewUploader';

/** Uses the phone's adapters where they work in a browser, and stand-ins for the rest. */
export function createPreviewServices(): Services {
  return {
    clipboard: expoClipboard,
    cryptography: expoCryptography,
    photoPicker: createExpoPhotoPicker(),
    sqlite: expoSqlite,

    crashReporter: previewCrashReporter,
    databaseFiles: previewDatabaseFiles,
    filePicker: previewFilePicker,
    fileSystem: previewFileSystem,
    haptics: { playFeedback() {} },
    imageProcessor: previewImageProcessor,
    pdfRenderer: previewPdfRenderer,
    secretStore: {
      getSecret: async (key) => localStorage.getItem(key),
      setSecret: async (key, value) => localStorage.setItem(key, value),
      deleteSecret: async (key) => localStorage.removeItem(key),
    },
    sharing: previewSharing,
    systemSettings: {
      async openAppSettings() {
        showNote('System settings', 'On a phone, this opens Megohm’s page in the system settings.');
      },
    },
    uploader: previewUploader,
  };
}
