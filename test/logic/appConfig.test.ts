import { execFileSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

it('requests only the Android permissions that the app uses', () => {
  const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'READ_CONTACTS', 'VIBRATE']);
});

it('declares only the iOS permissions that the app uses', () => {
  const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // The development client adds the local network key, and removes it from release builds.
  expect(usageKeys.sort()).toEqual(['NSContactsUsageDescription', 'NSLocalNetworkUsageDescription']);
});

it('declares no iOS background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
