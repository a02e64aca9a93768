// Exports the iOS and Android bundles, which catches imports that only a browser accepts, and checks
// that the builds ask for no permission beyond those listed here. It needs neither platform's SDK.
import { deepStrictEqual } from 'node:assert';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

const ANDROID = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const IOS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface Introspected {
  _internal: {
    modResults: {
      ios: { infoPlist: object };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

const config = JSON.parse(
  await runExpo(['config', '--type', 'introspect', '--json']),
) as Introspected;
const { ios, android } = config._internal.modResults;
deepStrictEqual(
  {
    android: android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort(),
    ios: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  },
  { android: ANDROID, ios: IOS },
);

const folder = await mkdtemp(join(tmpdir(), 'safety-bundles-'));
try {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpo(['export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', folder], {
    EXPO_PUBLIC_SERVER_URL: 'https://safety.example.com',
  });
} finally {
  await rm(folder, { recursive: true });
}
console.log('The iOS and Android bundles export, and ask only for the expected permissions.');
