// Bundles the app for iOS and Android, then generates both native projects in a copy and reads them. It needs no SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { EXPO_QUIET, inRoot, run } from './support/steps.mjs';

const expo = createRequire(inRoot('app/package.json')).resolve('expo/bin/cli');
const env = { ...process.env, ...EXPO_QUIET, CI: '1', APP_ID: 'org.example.check' };

// Inside the project, so that the copy finds the installed packages, and apart from any ios/ or android/ of yours.
mkdirSync(inRoot('.expo'), { recursive: true });
const copy = mkdtempSync(inRoot('.expo/phones-'));
process.on('exit', () => rmSync(copy, { recursive: true, force: true }));

const bundles = path.join(copy, 'bundles');
// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
run(process.execPath, [expo, 'export', ...platforms, ...bytecode, '--output-dir', bundles], {
  cwd: inRoot('app'),
  env,
});

for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(inRoot('app', name), path.join(copy, name), { recursive: true });
}
run(process.execPath, [expo, 'prebuild', '--no-install'], { cwd: copy, env });

/** Each file that must exist, with what it must say. */
const EXPECTED = {
  'ios/GolfScorecardTrips/Info.plist': [
    '<string>golftrips</string>',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    '<string>location</string>',
  ],
  'ios/GolfScorecardTrips.xcodeproj/project.pbxproj': [env.APP_ID],
  'ios/GolfScorecardTrips/Images.xcassets/AppIcon.appiconset/Contents.json': ['.png'],
  'ios/GolfScorecardTrips/SplashScreen.storyboard': ['SplashScreenLogo'],
  'android/app/build.gradle': [env.APP_ID],
  'android/app/src/main/AndroidManifest.xml': [
    'android:scheme="golftrips"',
    'android:allowBackup="false"',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
  ],
  'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml': ['ic_launcher_foreground'],
  'android/app/src/main/res/values/styles.xml': ['splashscreen_logo'],
};

for (const [file, phrases] of Object.entries(EXPECTED)) {
  const text = readFileSync(path.join(copy, file), 'utf8');
  for (const phrase of phrases) assert(text.includes(phrase), `${file} lacks ${phrase}`);
  assert(!text.includes('Allow $(PRODUCT_NAME)'), `${file} has a permission with stock wording`);
}
console.log('Both bundles built, and both native projects have their icons, link scheme and permissions.');
