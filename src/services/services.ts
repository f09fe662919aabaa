import type { Clipboard } from './clipboard/clipboard';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { Cryptography } from './cryptography/cryptography';
import type { DatabaseFiles } from './databaseFiles/databaseFiles';
import type { FilePicker } from './filePicker/filePicker';
import type { FileSystem } from './fileSystem/fileSystem';
import type { Haptics } from './haptics/haptics';
import type { ImageProcessor } from './imageProcessor/imageProcessor';
import type { PdfRenderer } from './pdfRenderer/pdfRenderer';
import type { PhotoPicker } from './photoPicker/photoPicker';
import type { SecretStore } from './secretStore/secretStore';
import type { Sharing } from './sharing/sharing';
import type { Sqlite } from './sqlite/sqlite';
import type { SystemSettings } from './systemSettings/systemSettings';
import type { Uploader } from './uploader/uploader';

/** Everything that touches the device. The entry point builds these and passes them to the app. */
export interface Services {
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  databaseFiles: DatabaseFiles;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  secretStore: SecretStore;
  sharing: Sharing;
  sqlite: Sqlite;
  systemSettings: SystemSettings;
  uploader: Uploader;
}
