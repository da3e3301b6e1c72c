import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { joinPath } from '@ms-monitoring/core/api/web';
import { beforeAll, describe, expect, test } from 'vitest';

const APP = resolve(import.meta.dirname, '../../app');
const expoFolder = dirname(createRequire(join(APP, 'package.json')).resolve('expo/package.json'));
const DISEASE = /\bMS\b|sclero|neuro|disease|patient|symptom/i;

async function runExpo(program, args, settings = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(expoFolder, 'bin', program), ...args, '--json'],
    {
      cwd: APP,
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
      maxBuffer: 2 ** 24,
    },
  );
  return JSON.parse(stdout);
}

const introspect = (settings) => runExpo('cli', ['config', '--type', 'introspect'], settings);

/** What Gradle's manifest merger adds from the native libraries that Expo links. */
async function libraryPermissions() {
  const [expoModules, { dependencies }] = await Promise.all([
    runExpo('autolinking', ['search', '--platform', 'android']),
    runExpo('autolinking', ['react-native-config', '--platform', 'android']),
  ]);
  return [...Object.values(expoModules), ...Object.values(dependencies)]
    .map((library) => join(library.path ?? library.root, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

describe('a release build', () => {
  let config, manifest, infoPlist, entitlements;
  beforeAll(async () => {
    config = await introspect({
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: ' https://Checks.example.org/ ',
      APP_ID: 'org.example.clinic',
    });
    manifest = config._internal.modResults.android.manifest.manifest;
    ({ infoPlist, entitlements } = config._internal.modResults.ios);
  });

  test('asks Android only for what the app uses, libraries included', async () => {
    const own = manifest['uses-permission'].map((entry) => entry.$);
    const removed = own.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
    const merged = new Set([...own.map((entry) => entry['android:name']), ...(await libraryPermissions())]);
    const kept = [...merged].filter((name) => !removed.includes(name));
    expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACTIVITY_RECOGNITION',
      // On Android 14 expo-screen-capture registers for screenshots as it loads, which needs this.
      'DETECT_SCREEN_CAPTURE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('asks iOS only for motion, microphone and speech, with no push or background work', () => {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
    for (const key of asked) expect(infoPlist[key]).not.toMatch(/PRODUCT_NAME/);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(Object.keys(entitlements)).toEqual(['com.apple.developer.associated-domains']);
  });

  test('names no disease on the home screen or in a permission prompt', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Home Checks');
    const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const seen = [config.name, config.slug, config.scheme, ...prompts.map((key) => infoPlist[key])];
    expect(seen.join(' ')).not.toMatch(DISEASE);
  });

  test('keeps health data out of backups and phone-to-phone transfers', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');
    const rulesFile = `${application['android:dataExtractionRules'].replace('@', '')}.xml`;
    const rules = readFileSync(join(expoFolder, '../expo-secure-store/android/src/main/res', rulesFile), 'utf8');
    const transfer = rules.slice(rules.indexOf('<device-transfer>'));
    expect([...transfer.matchAll(/<include domain="(\w+)"/g)].map((match) => match[1])).toEqual(['sharedpref']);
  });

  test("ties passkeys and invitation links to the server's host", () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:checks.example.org',
      'webcredentials:checks.example.org',
    ]);
    const verified = manifest.application[0].activity[0]['intent-filter'].filter((f) => f.$?.['android:autoVerify']);
    expect(verified.map((filter) => filter.data[0].$)).toEqual([
      { 'android:scheme': 'https', 'android:host': 'checks.example.org', 'android:pathPrefix': joinPath('') },
    ]);
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['org.example.clinic', 'org.example.clinic']);
  });

  test('does not let Android darken the vision chart by force', () => {
    const theme = config._internal.modResults.android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(theme.item).toContainEqual({ $: { name: 'android:forceDarkAllowed' }, _: 'false' });
  });

  test('allows no plain HTTP and no updates from outside', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
    expect(config.updates).toEqual({ enabled: false });
    expect(config.extra?.eas).toBeUndefined();
  });

  test("carries the project's version and its own pictures", () => {
    expect(config.version).toBe(JSON.parse(readFileSync(join(APP, '../package.json'), 'utf8')).version);
    const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
    expect(new Set(pictures).size).toBe(5);
    for (const picture of pictures) expect(existsSync(join(APP, picture))).toBe(true);
  });
});

describe('the API address', () => {
  test('may be plain HTTP in development only', async () => {
    const settings = { EXPO_PUBLIC_API_URL: 'http://localhost:3000' };
    expect((await introspect(settings)).ios.associatedDomains).toBeUndefined();
    await expect(introspect({ ...settings, NODE_ENV: 'production' })).rejects.toThrow(/must start with https/);
  });

  test('is refused when it is no web address', async () => {
    await expect(introspect({ EXPO_PUBLIC_API_URL: 'checks.example.org' })).rejects.toThrow(/must be an address/);
  });
});
