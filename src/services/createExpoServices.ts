import { expoClipboard } from './clipboard/expoClipboard';
import { createSentryCrashReporter } from './crashReporter/sentryCrashReporter';
import { expoCryptography } from './cryptography/expoCryptography';
import { expoDatabaseFiles } from './databaseFiles/expoDatabaseFiles';
import { expoFilePicker } from './filePicker/expoFilePicker';
import { excludeDocumentsFromBackup } from './fileSystem/excludeDocumentsFromBackup';
import { expoFileSystem } from './fileSystem/expoFileSystem';
import { expoHaptics } from './haptics/expoHaptics';
import { createExpoImageProcessor } from './imageProcessor/expoImageProcessor';
import { deleteStalePrintFiles, expoPdfRenderer } from './pdfRenderer/expoPdfRenderer';
import { createExpoPhotoPicker } from './photoPicker/expoPhotoPicker';
import { expoSecretStore } from './secretStore/expoSecretStore';
import type { Services } from './services';
import { expoSharing } from './sharing/expoSharing';
import { expoSqlite } from './sqlite/expoSqlite';
import { expoSystemSettings } from './systemSettings/expoSystemSettings';
import { expoUploader } from './uploader/expoUploader';

/** Builds the phone's services and starts their launch tasks, which never block the app. */
export function createExpoServices(): Services {
  const crashReporter = createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

  excludeDocumentsFromBackup().catch(crashReporter.reportError);
  deleteStalePrintFiles().catch(crashReporter.reportError);

  return {
    clipboard: expoClipboard,
    crashReporter,
    cryptography: expoCryptography,
    databaseFiles: expoDatabaseFiles,
    filePicker: expoFilePicker,
    fileSystem: expoFileSystem,
    haptics: expoHaptics,
    imageProcessor: createExpoImageProcessor(expoFileSystem),
    pdfRenderer: expoPdfRenderer,
    photoPicker: createExpoPhotoPicker(),
    secretStore: expoSecretStore,
    sharing: expoSharing,
    sqlite: expoSqlite,
    systemSettings: expoSystemSettings,
    uploader: expoUploader,
  };
}
