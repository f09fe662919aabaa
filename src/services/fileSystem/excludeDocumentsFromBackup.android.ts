/**
 * Android relies on `allowBackup: false` in app.json. It needs a module of its own because
 * react-native-blob-util is linked on iOS alone, and throws on import where it is not linked.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {}
