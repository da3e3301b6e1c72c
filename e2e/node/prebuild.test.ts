import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { LANGUAGE_CODES } from '@ms-monitoring/core/locales/languages';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');
// Prebuild rewrites package.json, so it runs on a copy.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(ROOT, 'app', name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: {
      PATH: process.env.PATH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://checks.example.org',
    },
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test('the iOS project starts through the scene life cycle', () => {
  expect(generated('ios/HomeChecks/Info.plist')).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  const delegate = generated('ios/HomeChecks/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test("the Android project keeps fast sensors, and gives up the libraries' access to photos", () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('HIGH_SAMPLING_RATE_SENSORS"/>');
  expect(manifest).toContain('READ_MEDIA_IMAGES" tools:node="remove"');
});

test.each(LANGUAGE_CODES)('both projects offer %s, and iOS has its permission prompts', (code) => {
  expect(generated('android/app/src/main/res/xml/locales_config.xml')).toContain(`"${code}"`);
  const prompts = generated(`ios/HomeChecks/Supporting/${code}.lproj/InfoPlist.strings`);
  expect(prompts.match(/^"?NS\w+UsageDescription"? = "[^"]+";$/gm)).toHaveLength(3);
});
