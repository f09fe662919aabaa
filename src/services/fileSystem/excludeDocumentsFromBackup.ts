import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/**
 * Keeps the documents directory, which also holds the database, out of iCloud backups. Android
 * relies on `allowBackup: false` in app.json and does not link react-native-blob-util.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library prepends `file://` itself.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
