// Generates both native projects, which needs no SDK, and checks their permissions and settings.

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';

const PROJECT = 'dist/native';

const PERMISSIONS_IN_USE = [
  // The app lock.
  'DETECT_SCREEN_CAPTURE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // The notice that the cloud drive is unavailable offline.
  'ACCESS_NETWORK_STATE',
  // Reminders, which also have to outlast a restart.
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

rmSync(PROJECT, { recursive: true, force: true });
for (const part of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(part, `${PROJECT}/${part}`, { recursive: true });
execSync(`npm run --silent expo -- prebuild ${PROJECT} --no-install`, { stdio: 'inherit' });

const generated = (file) => readFileSync(`${PROJECT}/${file}`, 'utf8');
const [main, release] = ['main', 'release'].map((variant) =>
  generated(`android/app/src/${variant}/AndroidManifest.xml`),
);
const libraries = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
  .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync)
  .map((file) => readFileSync(file, 'utf8'));

const tags = [main, release, ...libraries].flatMap(
  (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
);
const namesOf = (some) =>
  some.map((tag) => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]);
const removed = namesOf(tags.filter((tag) => tag.includes('tools:node="remove"')));
const granted = new Set(namesOf(tags).filter((name) => !removed.includes(name)));

assert.deepEqual(granted, new Set(PERMISSIONS_IN_USE));
assert(
  removed.includes('INTERNET'),
  'A release must remove INTERNET, whichever library asks for it.',
);
assert.match(main, /android:allowBackup="false"/);
assert(!existsSync(`${PROJECT}/android/app/google-services.json`), 'Push must stay unconfigured.');
assert.doesNotMatch(generated('ios/Monthroom/Monthroom.entitlements'), /<key>/);
assert.deepEqual(generated('ios/Monthroom/Info.plist').match(/NS\w+UsageDescription/g), [
  'NSFaceIDUsageDescription',
]);
assert.match(generated('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=/m);
assert.match(generated('android/app/src/main/res/values/styles.xml'), /useBoundsForWidth.*>false</);

const infoPlist = generated('ios/Monthroom/Info.plist');
assert.match(
  infoPlist,
  /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
  'Info.plist has no scene manifest, without which the iOS 27 SDK crashes the app at launch.',
);

const { version, ios, android } = JSON.parse(generated('app.json')).expo;
assert.equal(version, JSON.parse(generated('package.json')).version);
assert.equal(/CFBundleVersion<\/key>\s*<string>(\d+)/.exec(infoPlist)[1], ios.buildNumber);
assert.equal(
  Number(/versionCode (\d+)/.exec(generated('android/app/build.gradle'))[1]),
  android.versionCode,
);

console.log(
  `A release has no network, push or Android cloud backup. It asks for: ${[...granted].join(', ')}`,
);
