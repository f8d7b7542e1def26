import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns the string, or the array of strings, that `key` has in an XML property list. */
function getPlistStrings(plist: string, key: string): string[] {
  const valuePattern = new RegExp(
    `<key>${key}</key>\\s*(<array>.*?</array>|<string>.*?</string>)`,
    's',
  );
  const value = valuePattern.exec(plist)?.[1] ?? '';
  return [...value.matchAll(/<string>(.*?)<\/string>/g)].flatMap((match) => match[1] ?? []);
}

function assertPlistIncludes(plist: string, key: string, expectedValues: string[]): void {
  const values = getPlistStrings(plist, key);
  for (const expected of expectedValues) {
    assert.ok(values.includes(expected), `${key} must include ${expected}, got [${values}]`);
  }
}

export function assertIosProject(projectDirectory: string): void {
  const readAppFile = (name: string): string =>
    readFileSync(path.join(projectDirectory, 'ios/Porchline', name), 'utf8');

  const infoPlist = readAppFile('Info.plist');
  assertPlistIncludes(infoPlist, 'UIBackgroundModes', ['audio', 'processing', 'voip']);
  assertPlistIncludes(infoPlist, 'CFBundleURLSchemes', ['porchline']);
  assertPlistIncludes(infoPlist, 'UIUserInterfaceStyle', ['Automatic']);
  assertPlistIncludes(infoPlist, 'BGTaskSchedulerPermittedIdentifiers', [
    'com.expo.modules.backgroundtask.processing',
  ]);
  for (const key of USAGE_DESCRIPTION_KEYS) {
    assert.match(
      getPlistStrings(infoPlist, key).join(),
      /^Porchline /,
      `${key} is not the app's own text`,
    );
  }
  assert.doesNotMatch(infoPlist, /NSLocation/, 'Info.plist must not request location');

  const entitlements = readAppFile('Porchline.entitlements');
  assertPlistIncludes(entitlements, 'aps-environment', ['development']);
  assert.doesNotMatch(
    entitlements,
    /NSFileProtectionComplete</,
    'files must stay readable on a locked phone',
  );

  assertPlistIncludes(readAppFile('PrivacyInfo.xcprivacy'), 'NSPrivacyAccessedAPITypeReasons', [
    'E174.1',
  ]);
}
