import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

let infoPlist;
let manifestPermissions;
let applicationAttributes;

/** Lists the permissions that Gradle merges into the app from a library's own manifest. */
function readLibraryPermissions(packageName) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifestPermissions = android.manifest.manifest['uses-permission'].map((element) => element.$);
  applicationAttributes = android.manifest.manifest.application[0].$;
});

test('iOS shows only our usage descriptions', () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: 'Tintling uses the camera when you take a photo to turn into a coloring page.',
    NSPhotoLibraryUsageDescription: 'Tintling opens only the photo you pick, to turn it into a coloring page.',
    NSMicrophoneUsageDescription:
      'Tintling records the idea you say, to write it down for you. The recording is not kept.',
    NSUserTrackingUsageDescription:
      'Tintling adds an ID to crash reports so we can fix problems faster. It is never used for ads.',
    // expo-dev-client adds this key and removes it from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('iOS declares no background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('iOS refuses plain HTTP outside the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
});

test('iOS backups include the persisted state', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('Android backups are on, with no rules that exclude the artworks', () => {
  const backupAttributes = Object.entries(applicationAttributes).filter(([name]) => /Backup|dataExtraction/.test(name));

  expect(backupAttributes).toEqual([['android:allowBackup', 'true']]);
});

test('Android requests exactly the expected permissions', () => {
  const getName = (attributes) => attributes['android:name'];
  const removedNames = manifestPermissions.filter((attributes) => attributes['tools:node'] === 'remove').map(getName);
  const names = new Set([
    ...manifestPermissions.map(getName),
    ...Object.keys(dependencies).flatMap(readLibraryPermissions),
  ]);

  expect([...names].filter((name) => !removedNames.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});
