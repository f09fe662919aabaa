import { execSync } from 'node:child_process';

function runJsonCommand(command: string) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(execSync(`npx ${command} --json`, { encoding: 'utf8', stdio: 'pipe', env }));
}

function listLinkedPackages(platform: string) {
  const command = `expo-modules-autolinking react-native-config --platform ${platform}`;
  return Object.keys(runJsonCommand(command).dependencies);
}

// The native projects' settings as they are after every config plugin has run.
const { modResults } = runJsonCommand('expo config --type introspect')._internal;
const { infoPlist } = modResults.ios;
const { manifest } = modResults.android.manifest;

it('asks for only the camera and the photo library on iOS', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('asks for only the permissions that the app uses on Android', () => {
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
  const names = permissions
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(names.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    // The image picker requests both storage permissions up to Android 12.
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it("keeps the app's data out of Android's cloud backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('declares the scene life cycle that iOS 27 requires', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

it('links react-native-blob-util, which adds Android permissions, on iOS alone', () => {
  expect(listLinkedPackages('ios')).toContain('react-native-blob-util');
  expect(listLinkedPackages('android')).not.toContain('react-native-blob-util');
});
