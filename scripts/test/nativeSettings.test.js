// What `expo prebuild` writes from app.config.js. It needs neither Xcode nor Android's SDK, and nothing is compiled.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../run.js';
import { expo, MOBILE, requireInApp, scratchFolder } from './expo.js';

const { AndroidConfig } = requireInApp('expo/config-plugins');
const SETTINGS = {
  APP_ID: 'com.example.trips',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

// In a copy, so that a developer's own ios/ and android/ are left alone.
const folder = scratchFolder();
const app = join(folder, 'mobile');
for (const name of ['app.config.js', 'package.json', 'assets'])
  cpSync(join(MOBILE, name), join(app, name), { recursive: true });
symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
symlinkSync(join(MOBILE, 'node_modules'), join(app, 'node_modules'), 'junction');
await expo(['prebuild', '--no-install'], SETTINGS, app);

const read = (path) => readFileSync(join(app, path), 'utf8');
const info = requireInApp('@expo/plist').default.parse(read('ios/WineTastingBooking/Info.plist'));
const appDelegate = read('ios/WineTastingBooking/AppDelegate.swift');
const android = await AndroidConfig.Manifest.readAndroidManifestAsync(
  join(app, 'android/app/src/main/AndroidManifest.xml'),
);

test('iOS starts the app from a scene, with a delegate that Expo has', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = readFileSync(
    join(requireInApp.resolve('expo/package.json'), '../ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    'utf8',
  );
  assert.ok(delegate.includes(`@objc(${scene.UISceneDelegateClassName})`));
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test('each platform gets the app id and its own Maps key', () => {
  assert.match(
    read('ios/WineTastingBooking.xcodeproj/project.pbxproj'),
    /IDENTIFIER = "?com\.example\.trips"?;/,
  );
  assert.match(read('android/app/build.gradle'), /applicationId 'com\.example\.trips'/);
  assert.match(appDelegate, /provideAPIKey\("ios-key"\)/);
  assert.match(read('ios/Podfile'), /pod 'react-native-maps\/Google'/);
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(android, 'com.google.android.geo.API_KEY'),
    'android-key',
  );
});

test('the passkey and card pages can link back to the app', () => {
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('winetasting')));
  assert.ok(AndroidConfig.Scheme.hasScheme('winetasting', android));
});

test('the app asks only for what it uses', () => {
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      // The development client's, for finding the bundler.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.equal(info.UIBackgroundModes, undefined);

  // Gradle adds those of the libraries' own manifests, such as the camera's.
  const permissions = android.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("plain http to the internet, and Android's cloud backup, are off", () => {
  const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(android);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  assert.equal(application['android:allowBackup'], 'false');
});

test('both run Hermes, and iOS is new enough for ML Kit', () => {
  assert.match(read('android/gradle.properties'), /^hermesEnabled=true$/m);
  const properties = JSON.parse(read('ios/Podfile.properties.json'));
  assert.equal(properties['expo.jsEngine'], 'hermes');

  const podspec = join(
    requireInApp.resolve('@react-native-ml-kit/text-recognition/package.json'),
    '../RNMLKitTextRecognition.podspec',
  );
  const [, needed] = /:ios => "([\d.]+)"/.exec(readFileSync(podspec, 'utf8'));
  const [, usual] = /^platform :ios, .*'([\d.]+)'$/m.exec(read('ios/Podfile'));
  assert.ok(parseFloat(properties['ios.deploymentTarget'] ?? usual) >= parseFloat(needed));
});
