import { describe, expect, test } from 'vitest';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, FONT_FILE_NAMES, hasFile, readBytes, readText } from './projectFiles';

const ASSET_DIRECTORY = 'ios/HockeyStats/Images.xcassets';
const infoPlist = readText('ios/HockeyStats/Info.plist');
const privacyManifest = readText('ios/HockeyStats/PrivacyInfo.xcprivacy');
const project = readText('ios/HockeyStats.xcodeproj/project.pbxproj');

describe('Info.plist', () => {
  // App Store Connect requires the second, because the contacts and share pods link Photos.
  test('has usage strings for Contacts and Photos', () => {
    expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      'Contacts',
      'PhotoLibrary',
    ]);
  });

  test('has no empty string', () => {
    expect(infoPlist).not.toMatch(/<string\/>|<string>\s*<\/string>/);
  });

  test('registers every font file', () => {
    expect(findCaptures(infoPlist, /<string>(.+\.ttf)</g)).toEqual(FONT_FILE_NAMES);
  });

  test('allows no cleartext traffic', () => {
    expect(findCaptures(infoPlist, /<key>NSAllows\w+<\/key>\s*<(\w+)/g)).toEqual([
      'false',
      'false',
    ]);
  });

  test('lets the StatusBar component set the status bar style', () => {
    expect(infoPlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<false/);
  });
});

describe('the Xcode project', () => {
  test.each([
    ...FONT_FILE_NAMES,
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', (fileName) => {
    expect(findCaptures(project, /\/\* (\S+) in Resources \*\/,/g)).toContain(fileName);
  });

  test('refers only to files that exist', () => {
    const paths = findCaptures(project, /path = "?((?:HockeyStats|\.\.)\/[^";]+)/g);

    expect(paths.filter((file) => !hasFile(`ios/${file}`))).toEqual([]);
  });

  test('defines every object id that it refers to', () => {
    expect(new Set(findCaptures(project, /\b([\dA-F]{24})\b/g))).toEqual(
      new Set(findCaptures(project, /^\t\t([\dA-F]{24}) /gm)),
    );
  });

  test('has the version that Rollbar receives, in Debug and Release', () => {
    expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });
});

describe('the privacy manifest', () => {
  test('declares the disk space API that SQLite calls', () => {
    expect(privacyManifest).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
  });

  test('lists the data that the server and Rollbar receive', () => {
    expect(
      findCaptures(privacyManifest, /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g),
    ).toEqual([
      'UserID',
      'EmailAddress',
      'Name',
      'OtherUserContent',
      'DeviceID',
      'CrashData',
      'OtherDiagnosticData',
    ]);
  });
});

describe('the asset catalog', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('has every image of %s', (setName) => {
    const directory = `${ASSET_DIRECTORY}/${setName}`;
    const fileNames = findCaptures(readText(`${directory}/Contents.json`), /"([^"]+\.png)"/g);

    expect(fileNames.filter((fileName) => !hasFile(`${directory}/${fileName}`))).toEqual([]);
  });

  test('has a 1024 px icon without alpha', () => {
    const png = readBytes(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    // PNG color type 2 is RGB.
    expect(header).toEqual({ width: 1024, height: 1024, colorType: 2 });
  });
});

test('the Podfile compiles the Contacts permission handler', () => {
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Contacts'])");
});

test('AppDelegate starts the component that index.js registers', () => {
  expect(
    findCaptures(readText('ios/HockeyStats/AppDelegate.swift'), /withModuleName: "(.+)"/g),
  ).toEqual([appName]);
});
