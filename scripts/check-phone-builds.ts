// Exports the iOS and Android bundles, which catches imports that only a browser accepts, and checks
// the generated permissions, languages, links and backup rule. It needs neither SDK.
import { deepStrictEqual } from 'node:assert';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@safety/language';
import { APP_LINK_PATHS } from '@safety/server';
import { exportBundles, runExpo } from './expo';

const HOST = 'safety.example.com';
const SETTINGS = { EXPO_PUBLIC_SERVER_URL: `https://${HOST}`, APP_ID: 'com.example.safety' };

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
  // Never asked for. App Store Connect refuses a build with expo-location that lacks it.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface Tag {
  $: Record<string, string>;
}

interface Manifest {
  'uses-permission': Tag[];
  application: [Tag & { activity: [{ 'intent-filter': (Partial<Tag> & { data?: Tag[] })[] }] }];
}

interface Introspected {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: Manifest } };
    };
  };
}

const config = JSON.parse(
  await runExpo(['config', '--type', 'introspect', '--json'], SETTINGS),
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

deepStrictEqual(ios.infoPlist.CFBundleLocalizations, LANGUAGES);

const [application] = android.manifest.manifest.application;
deepStrictEqual(application.$['android:allowBackup'], 'false');
deepStrictEqual(ios.entitlements['com.apple.developer.associated-domains'], [`applinks:${HOST}`]);
deepStrictEqual(
  application.activity[0]['intent-filter']
    .find(({ $ }) => $?.['android:autoVerify'])
    ?.data?.map(({ $ }) => [$['android:host'], $['android:path'] ?? `${$['android:pathPrefix']}*`]),
  APP_LINK_PATHS.map((path) => [HOST, path]),
);

const folder = await mkdtemp(join(tmpdir(), 'safety-bundles-'));
try {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await exportBundles(
    [...platforms, '--no-bytecode', '--no-minify', '--output-dir', folder],
    SETTINGS,
  );
} finally {
  await rm(folder, { recursive: true });
}
console.log('The iOS and Android bundles export, and ask only for the expected permissions.');
