import { Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Keeps the documents directory, which also holds the database, out of iCloud backups. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  // The library prepends `file://` itself.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
