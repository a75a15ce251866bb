import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import config from '@/app.config';
import { IOS_WIDGET } from '@/domain/widgets/snapshot';

/** Each permission that we ask for, and what its text must speak of. */
const PERMISSIONS = {
  NSCameraUsageDescription: /^Twopurse .*receipts/,
  NSFaceIDUsageDescription: /^Twopurse .*unlock/,
  NSPhotoLibraryUsageDescription: /^Twopurse .*receipt/,
};

const keysOf = (plist: string) => (plist.match(/(?<=<key>)[^<]+/g) ?? []).sort();

/** A key's string, or the first of its list. */
const valueOf = (plist: string, key: string) =>
  new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>([^<]*)`).exec(plist)?.[1] ?? '';

export function checkIosProject(folder: string) {
  const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
  const info = read('Twopurse/Info.plist');

  assert.deepEqual(
    keysOf(info).filter((key) => key.endsWith('UsageDescription')),
    Object.keys(PERMISSIONS),
  );
  for (const [key, text] of Object.entries(PERMISSIONS)) assert.match(valueOf(info, key), text);
  assert.equal(valueOf(info, 'CFBundleURLSchemes'), 'twopurse');

  const [groupKey, group] = [
    'com.apple.security.application-groups',
    `group.${config.ios?.bundleIdentifier}`,
  ];
  for (const target of ['Twopurse', 'ExpoWidgetsTarget']) {
    const entitlements = read(`${target}/${target}.entitlements`);
    assert.deepEqual(keysOf(entitlements), [groupKey]);
    assert.equal(valueOf(entitlements, groupKey), group);
    assert.equal(valueOf(read(`${target}/Info.plist`), 'ExpoWidgetsAppGroupIdentifier'), group);
  }

  assert.match(
    read(`ExpoWidgetsTarget/${IOS_WIDGET}.swift`),
    /\[\.systemSmall, \.systemMedium, \.systemLarge]/,
  );
  assert.match(read('Twopurse.xcodeproj/project.pbxproj'), /ExpoWidgetsTarget\.appex/);
  assert.match(read('Podfile.properties.json'), /"ios\.deploymentTarget": "16\.4"/);
  assert.match(read('Podfile'), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'/m);
}
