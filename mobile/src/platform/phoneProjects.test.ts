import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LANGUAGES } from '#/i18n/languages';
import { palettes } from '#/theme/colors';

const MOBILE = path.resolve(import.meta.dirname, '../..');
const MODULES = path.join(MOBILE, '../node_modules');
const MAIN = 'android/app/src/main';
const copy = mkdtempSync(path.join(tmpdir(), 'ledger-prebuild-'));
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');

beforeAll(() => {
  for (const entry of ['app.json', 'app.config.js', 'package.json', 'assets', 'src/i18n/locales']) {
    cpSync(path.join(MOBILE, entry), path.join(copy, entry), { recursive: true });
  }
  symlinkSync(MODULES, path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

/** The app's manifest and its libraries', which a build merges. */
function manifests() {
  const { dependencies } = JSON.parse(read('package.json'));
  const libraries = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  return [`${MAIN}/AndroidManifest.xml`, ...libraries]
    .filter((file) => existsSync(path.join(copy, file)))
    .map(read);
}

test('Android is asked only for the permissions that the app uses', () => {
  const tags = manifests().flatMap((manifest) => manifest.match(/<uses-permission[^>]+>/g) ?? []);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !blocked.includes(name)));
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'READ_CONTACTS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('Android links the module that keeps the book out of its recent apps', () => {
  const autolinking = path.join(MODULES, 'expo/bin/autolinking');
  const linked = execFileSync(process.execPath, [autolinking, 'resolve', '--platform', 'android', '--json'], {
    cwd: MOBILE,
  });
  expect(String(linked)).toContain('expo.modules.securewindow.SecureWindowModule');
}, 60_000);

test('Android does not copy the book into its own backups', () => {
  expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
});

test('iOS is asked only for contacts and Face ID, in our own words', () => {
  const reasons = [
    ...read('ios/Ledger/Info.plist').matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g),
  ];
  expect(Object.fromEntries(reasons.map(([, key, text]) => [key, text]))).toEqual({
    NSContactsUsageDescription: expect.stringContaining('customer'),
    NSFaceIDUsageDescription: expect.stringContaining('unlock'),
  });
});

test('iOS starts the app in a scene, without which iOS 27 ends it at launch', () => {
  expect(read('ios/Ledger/Info.plist')).toMatch(
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const delegate = read('ios/Ledger/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('a right-to-left phone does not mirror the app by itself', () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toMatch(/ExpoLocalization_supportsRTL"[^>]*>false</);
  expect(read('ios/Ledger/Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

test('the splash screen and the web page start in the colour of the app', () => {
  const page = read(path.join(MOBILE, 'public/index.html'));
  for (const [folder, { canvas }] of [
    ['values', palettes.light],
    ['values-night', palettes.dark],
  ]) {
    expect(read(`${MAIN}/res/${folder}/colors.xml`)).toContain(`"splashscreen_background">${canvas}<`);
    expect(page).toContain(`background: ${canvas}`);
  }
});

test.each(LANGUAGES)(
  'a phone set to $code shows the name and the permission texts in that language',
  async ({ code, messages }) => {
    const texts = (await messages()).default;
    const androidCode = { id: 'in', he: 'iw', fil: 'tl' }[code] ?? code.replace('-', '+');
    const android = read(`${MAIN}/res/values-b+${androidCode}/strings.xml`).replaceAll('\\', '');
    expect(android).toContain(texts['common.appName']);
    expect(read(`ios/Ledger/Supporting/${code}.lproj/InfoPlist.strings`).split('\n')).toEqual([
      `CFBundleDisplayName = "${texts['common.appName']}";`,
      `NSContactsUsageDescription = "${texts['system.contactsReason']}";`,
      `NSFaceIDUsageDescription = "${texts['system.faceIdReason']}";`,
    ]);
    // Expo does not escape a straight quote, which would end the string.
    for (const key of ['common.appName', 'system.contactsReason', 'system.faceIdReason']) {
      expect(texts[key]).toMatch(/^[^"\\]+$/);
    }
  },
);
