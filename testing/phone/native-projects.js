// CI runs this right after the phone export, before another Metro run blanks its styles. It needs no phone SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');
const { after, before, describe, test } = require('node:test');
const { runInThisContext } = require('node:vm');
const { default: plist } = require('@expo/plist');
const { dependencies } = require('../../package.json');
const compileStyles = require('./compile-styles');

const JAPANESE_NAME = 'バドミントンスコア分析';
const HERMES_MAGIC = 'c61fbc03c103191f';

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} export`, () => {
    test('is Hermes bytecode', () => {
      const { fileMetadata } = JSON.parse(readFileSync('.output/phones/metadata.json'));
      const bundle = readFileSync(join('.output/phones', fileMetadata[platform].bundle));
      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    });

    test('has the styles that the tests lay out', async () => {
      // The export keeps three decimals, and no empty values.
      const tidy = (_, value) =>
        typeof value === 'number' ? Math.round(value * 1000) : (value ?? undefined);
      const plain = (styles) => JSON.parse(JSON.stringify(styles, tidy));
      const shipped = readFileSync(`node_modules/react-native-css-interop/.cache/${platform}.js`, 'utf8');
      assert.deepEqual(plain(await compileStyles(platform)), plain(runInThisContext(shipped)));
    });
  });
}

describe('the native projects', () => {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  const android = (path) => readFileSync(join(copy, 'android', path), 'utf8');
  const ios = (path) => readFileSync(join(copy, 'ios/BadmintonScoreAnalysis', path), 'utf8');

  before(() => {
    for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(path, join(copy, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', copy, '--no-install'], { stdio: 'pipe' });
  });
  after(() => rmSync(copy, { recursive: true }));

  test('Android asks only to vibrate, whatever its libraries ask for', () => {
    const named = (xml, ending) =>
      [...xml.matchAll(new RegExp(`<uses-permission[^>]*permission\\.(\\w+)"${ending}`, 'g'))].map(
        ([, name]) => name,
      );
    const manifest = android('app/src/main/AndroidManifest.xml');
    const libraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    const removed = named(manifest, '[^>]*tools:node="remove"');
    const asked = new Set([manifest, ...libraries].flatMap((xml) => named(xml, '')));
    assert.deepEqual(
      [...asked].filter((name) => !removed.includes(name)),
      ['VIBRATE'],
    );
  });

  test('a debug build on Android can reach Metro', () => {
    assert.match(android('app/src/debug/AndroidManifest.xml'), /permission\.INTERNET"\/>/);
  });

  test('Android turns, follows the theme, takes the back button and has room for its data', () => {
    const manifest = android('app/src/main/AndroidManifest.xml');
    assert.match(manifest, /screenOrientation="unspecified"/);
    assert.match(manifest, /enableOnBackInvokedCallback="false"/);
    assert.match(android('app/src/main/res/values/strings.xml'), /user_interface_style".*>automatic</);
    assert.match(android('gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  test('iOS asks for nothing, turns, follows the theme and keeps the data in its backups', () => {
    const info = plist.parse(ios('Info.plist'));
    assert.deepEqual(
      Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
      [],
    );
    assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'));
    assert.equal(info.UIUserInterfaceStyle, 'Automatic');
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
    assert.deepEqual(info.CFBundleLocalizations, ['en', 'ja']);
  });

  test('both have the Japanese name', () => {
    assert.ok(android('app/src/main/res/values-b+ja/strings.xml').includes(`"app_name">${JAPANESE_NAME}<`));
    assert.ok(ios('Supporting/ja.lproj/InfoPlist.strings').includes(`DisplayName" = "${JAPANESE_NAME}"`));
  });

  test("both have the app's own splash, light and dark", () => {
    assert.match(android('app/src/main/res/values/styles.xml'), /AnimatedIcon">@drawable\/splashscreen_logo/);
    assert.match(android('app/src/main/res/values-night/colors.xml'), /splashscreen_background/);
    assert.match(ios('SplashScreen.storyboard'), /image="SplashScreenLogo"/);
    assert.match(ios('Images.xcassets/SplashScreenBackground.colorset/Contents.json'), /"dark"/);
  });
});
