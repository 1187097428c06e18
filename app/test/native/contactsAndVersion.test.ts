import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { APP_VERSION } from '../../src/appVersion';

test.each([
  ['android/app/src/main/AndroidManifest.xml', 'android.permission.READ_CONTACTS'],
  ['ios/HockeyStats/Info.plist', 'NSContactsUsageDescription'],
  ['ios/Podfile', "setup_permissions(['Contacts'])"],
  ['android/app/build.gradle', `versionName "${APP_VERSION}"`],
  ['ios/HockeyStats.xcodeproj/project.pbxproj', `MARKETING_VERSION = ${APP_VERSION};`],
])('%s declares %s', (path, expected) => {
  expect(readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8')).toContain(expected);
});
