import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, describe, it } from 'node:test';

import { ScratchProject } from './scratch-project';

const ANDROID = 'android/app/src/main';
const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
const INFO_PLIST = 'ios/Rebond/Info.plist';
const APP_DELEGATE = 'ios/Rebond/AppDelegate.swift';
const XCODE_PROJECT = 'ios/Rebond.xcodeproj/project.pbxproj';
const IOS_IMAGES = 'ios/Rebond/Images.xcassets';

const project = new ScratchProject();

function assertHolds(file: string, ...texts: string[]) {
  const contents = project.read(file);
  for (const text of texts) assert.ok(contents.includes(text), `${file} lacks ${text}`);
}

function assertExists(file: string) {
  assert.ok(fs.existsSync(project.pathOf(file)), `${file} is missing`);
}

async function mergedPermissions() {
  const files = [project.pathOf(MANIFEST), ...project.libraryManifests()];
  const manifests = await Promise.all(files.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

before(() => project.prebuild());
after(() => project.remove());

describe('the generated Android project', () => {
  it('asks, libraries included, only for permissions granted without a prompt', async () => {
    assert.deepEqual(await mergedPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  // They come with androidx.biometric, whose manifest only Gradle downloads.
  it("removes the biometric permissions of the secure store's dependency", () => {
    assertHolds(
      MANIFEST,
      '"android.permission.USE_BIOMETRIC" tools:node="remove"',
      '"android.permission.USE_FINGERPRINT" tools:node="remove"',
    );
  });

  it('runs no background service and allows no plain HTTP', () => {
    assert.doesNotMatch(project.read(MANIFEST), /<service|usesCleartextTraffic="true"/);
  });

  it('keeps the data out of cloud backups and transfers to another device', () => {
    const everything = ['root', 'file', 'database', 'sharedpref', 'external']
      .map((domain) => `<exclude domain="${domain}" path="."/>`)
      .join('');
    assertHolds(
      MANIFEST,
      'android:allowBackup="false"',
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    assertHolds(
      `${ANDROID}/res/xml/data_extraction_rules.xml`,
      `<cloud-backup>${everything}</cloud-backup>`,
      `<device-transfer>${everything}</device-transfer>`,
    );
  });

  it('raises the storage cap, under the name that AsyncStorage reads', () => {
    assert.match(project.read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
    assertHolds(
      'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
      "'AsyncStorage_db_size_in_MB'",
    );
  });

  it('turns with the device without restarting', () => {
    assertHolds(MANIFEST, 'android:screenOrientation="unspecified"');
    assert.match(project.read(MANIFEST), /android:configChanges="[^"]*orientation\|screenSize/);
  });

  it("has Rebond's name, identifier, scheme and languages", () => {
    assertHolds(`${ANDROID}/res/values/strings.xml`, '<string name="app_name">Rebond</string>');
    assertHolds('android/app/build.gradle', "applicationId 'app.rebond.scorer'");
    assertHolds(MANIFEST, '<data android:scheme="rebond"/>');
    assertHolds(`${ANDROID}/res/xml/locales_config.xml`, 'android:name="en"', 'android:name="fr"');
  });

  it("has Rebond's icon and splash", () => {
    assertHolds(
      `${ANDROID}/res/values/colors.xml`,
      '<color name="iconBackground">#002B5B</color>',
      '<color name="splashscreen_background">#002B5B</color>',
    );
    assertExists(`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`);
    assertExists(`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`);
    assertExists(`${ANDROID}/res/drawable-xxxhdpi/splashscreen_logo.png`);
  });
});

describe('the generated iOS project', () => {
  // Built with the iOS 27 SDK, an app with no scene crashes before its first frame.
  it('starts in a scene, and in one only', () => {
    assertHolds(
      INFO_PLIST,
      '<key>UIApplicationSceneManifest</key>',
      '<key>UIApplicationSupportsMultipleScenes</key><false/>',
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    assertHolds(APP_DELEGATE, 'ExpoReactNativeFactoryProvider');
    assert.doesNotMatch(project.read(APP_DELEGATE), /UIWindow\(|startReactNative/);
  });

  it('declares no permission, background mode or entitlement', () => {
    assert.doesNotMatch(project.read(INFO_PLIST), /UsageDescription|UIBackgroundModes/);
    assert.doesNotMatch(project.read('ios/Rebond/Rebond.entitlements'), /<key>/);
  });

  it('allows no plain HTTP beyond the local network', () => {
    assertHolds(INFO_PLIST, '<key>NSAllowsArbitraryLoads</key><false/>');
  });

  it('keeps the data out of iCloud backups', () => {
    assertHolds(INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('runs on iPhone and iPad, whichever way up', () => {
    const everyWay = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']
      .map((way) => `<string>UIInterfaceOrientation${way}</string>`)
      .join('');
    assertHolds(XCODE_PROJECT, 'TARGETED_DEVICE_FAMILY = "1,2"');
    assertHolds(
      INFO_PLIST,
      `<key>UISupportedInterfaceOrientations</key><array>${everyWay}</array>`,
      `<key>UISupportedInterfaceOrientations~ipad</key><array>${everyWay}</array>`,
    );
  });

  it('stays light on a device set to dark', () => {
    assertHolds(INFO_PLIST, '<key>UIUserInterfaceStyle</key><string>Light</string>');
  });

  it("has Rebond's name, identifier, scheme and languages", () => {
    assertHolds(XCODE_PROJECT, 'PRODUCT_BUNDLE_IDENTIFIER = "app.rebond.scorer"');
    assertHolds(
      INFO_PLIST,
      '<key>CFBundleDisplayName</key><string>Rebond</string>',
      '<key>CFBundleURLSchemes</key><array><string>rebond</string>',
      '<key>CFBundleLocalizations</key><array><string>en</string><string>fr</string></array>',
    );
  });

  it("has Rebond's icon and splash", () => {
    assertExists(`${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
    assertExists(`${IOS_IMAGES}/SplashScreenLogo.imageset/image@3x.png`);
    assertHolds('ios/Rebond/SplashScreen.storyboard', 'image="SplashScreenLogo"');
  });
});
