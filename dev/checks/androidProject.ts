import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ANDROID_WIDGETS } from '@/domain/widgets/snapshot';
import { dependencies } from '@/package.json';
import { ROOT } from '../stack/settings';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Each permission that we ask for, and what needs it. */
const PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': 'the offline badge',
  'android.permission.CAMERA': 'scanning receipts',
  'android.permission.DETECT_SCREEN_CAPTURE': 'expo-screen-capture, which uses it as it starts',
  'android.permission.INTERNET': 'sync',
  'android.permission.USE_BIOMETRIC': 'the lock',
  'android.permission.USE_FINGERPRINT': 'the lock, before Android 9',
  'android.permission.VIBRATE': 'haptics',
  'com.android.vending.BILLING': 'Plus',
};

/** 100,000 entries of 700 bytes, in the mirror and again in the outbox. */
const MEGABYTES_NEEDED = (2 * 100_000 * 700) / 2 ** 20;

/** What Gradle would merge from the app and its packages' sources, less what the app removes. */
async function permissionsAskedFor(appManifest: string) {
  const files = Object.keys(dependencies)
    .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file) && readFileSync(file).includes('uses-permission'));
  const asked = (await Promise.all([appManifest, ...files].map(readAndroidManifestAsync)))
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(asked.map((each) => each['android:name']));
  for (const each of asked) if (each['tools:node'] === 'remove') names.delete(each['android:name']);
  return [...names].sort();
}

export async function checkAndroidProject(folder: string) {
  const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
  const property = (name: string) =>
    new RegExp(`^${name}=(.*)`, 'm').exec(read('gradle.properties'))?.[1];
  const manifestFile = path.join(folder, 'app/src/main/AndroidManifest.xml');
  const manifest = await readAndroidManifestAsync(manifestFile);
  const application = getMainApplicationOrThrow(manifest);

  assert.deepEqual(await permissionsAskedFor(manifestFile), Object.keys(PERMISSIONS));
  assert(AndroidConfig.Scheme.hasScheme('twopurse', manifest), 'Android lacks the URL scheme.');
  assert.equal(application.$['android:allowBackup'], 'false', 'Android would back up the ledgers.');
  assert(
    Number(property('AsyncStorage_db_size_in_MB')) >= MEGABYTES_NEEDED,
    'AsyncStorage is too small for 100,000 entries.',
  );
  assert.match(read('app/src/main/res/values/strings.xml'), /_supportsRTL"[^>]*>false</);
  assert(
    existsSync(path.join(folder, 'app/src/main/res/drawable-xxxhdpi/notification.png')),
    'Android lacks the notification icon.',
  );

  const activity = await AndroidConfig.Paths.getMainActivityAsync(path.dirname(folder));
  assert.match(activity.contents, /LAUNCHED_FROM_HISTORY.*shortcut_data.*super\.onCreate/s);

  const repositories = JSON.parse(property('android.extraMavenRepos') ?? '[]') as { url: string }[];
  assert(
    repositories.some(({ url }) =>
      existsSync(path.resolve(folder, 'app', url, 'app/notifee/core')),
    ),
    'Gradle would not find Notifee’s core.',
  );

  const manifestText = readFileSync(manifestFile, 'utf8');
  assert(
    /RNWidgetImageProvider"[^>]*tools:node="remove"/.test(manifestText) &&
      manifestText.includes('"app.twopurse.widgets.PrivateWidgetImages"') &&
      existsSync(
        path.join(folder, 'app/src/main/java/app/twopurse/widgets/PrivateWidgetImages.java'),
      ),
    'Any app could read the widgets’ pictures.',
  );
  for (const name of Object.values(ANDROID_WIDGETS)) {
    assert(
      application.receiver?.some(({ $ }) => $['android:name'].endsWith(`.${name}`)),
      `Android lacks the ${name} widget.`,
    );
    assert.match(
      read(`app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  }
}
