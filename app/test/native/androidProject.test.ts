import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findCaptures, FONT_FILE_NAMES, hasFile, listFiles, readText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${MAIN_DIRECTORY}/java/app/hockeystats/MainActivity.kt`);

describe('Gradle', () => {
  test('every path into node_modules exists', () => {
    const paths = [
      ...findCaptures(readText('android/settings.gradle'), /includeBuild\(["'](.+?)["']\)/g),
      ...findCaptures(buildScript, /(?:Dir|File) = file\("(.+)"\)/g).map((file) => `app/${file}`),
      ...findCaptures(buildScript, /hermesCommand = "\$rootDir\/(.+)%OS-BIN%/g),
    ];

    expect(paths.filter((file) => hasFile(`android/${file}`))).toHaveLength(6);
  });

  test('the namespace, application id and Kotlin packages agree', () => {
    const mainApplication = readText(`${MAIN_DIRECTORY}/java/app/hockeystats/MainApplication.kt`);

    expect([
      ...findCaptures(buildScript, /(?:namespace|applicationId) "(.+)"/g),
      ...findCaptures(mainActivity + mainApplication, /^package (.+)/gm),
    ]).toEqual(Array(4).fill('app.hockeystats'));
  });

  test('the version is the one that Rollbar receives', () => {
    expect(findCaptures(buildScript, /versionName "(.+)"/g)).toEqual([version]);
  });

  test('only the debug build is signed with the debug key', () => {
    expect(findCaptures(buildScript, /(\w+) \{\s+signingConfig\b.*debug/g)).toEqual(['debug']);
  });

  test('every font family of the theme is a packaged asset', () => {
    const [fontDeclarations] = findCaptures(readText('src/ui/theme.ts'), /FONTS = \{(.+?)\}/gs);
    const fileNames = findCaptures(fontDeclarations, /'(.+)'/g).map((family) => `${family}.ttf`);

    expect(buildScript).toContain('main.assets.srcDirs += file("../../assets")');
    expect(fileNames.sort()).toEqual(FONT_FILE_NAMES);
  });

  test.each([
    ['build.gradle', 'targetSdkVersion = 36'],
    ['gradle.properties', 'edgeToEdgeEnabled=true'],
    ['gradle.properties', 'newArchEnabled=true'],
    ['gradle.properties', 'hermesEnabled=true'],
  ])('%s sets %s', (fileName, expected) => {
    expect(readText(`android/${fileName}`)).toContain(expected);
  });
});

describe('the manifest', () => {
  test('requests the network, contacts and vibration', () => {
    expect(findCaptures(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'INTERNET',
      'READ_CONTACTS',
      'VIBRATE',
    ]);
  });

  test('makes mail apps visible', () => {
    const [queries] = findCaptures(manifest, /<queries>(.+)<\/queries>/gs);

    expect(findCaptures(queries, /"(.+)"/g)).toEqual(['android.intent.action.SENDTO', 'mailto']);
  });

  test.each([
    'allowBackup="true"',
    'fullBackupContent="@xml/backup_rules"',
    'dataExtractionRules="@xml/data_extraction_rules"',
    'enableOnBackInvokedCallback="false"',
    // The React Native Gradle Plugin sets this placeholder to false in a release.
    'usesCleartextTraffic="${usesCleartextTraffic}"',
  ])('sets %s', (expected) => {
    expect(manifest).toContain(`android:${expected}`);
  });
});

describe('MainActivity', () => {
  test('starts the component that index.js registers', () => {
    expect(findCaptures(mainActivity, /getMainComponentName.*"(.+)"/g)).toEqual([appName]);
  });

  test('sets the fragment factory before Android restores fragments', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('resources', () => {
  test('every referenced resource is defined', () => {
    const files = listFiles(RESOURCE_DIRECTORY).map((file) => path.parse(file));
    const xml = files
      .filter(({ ext }) => ext === '.xml')
      .map((file) => readText(`${RESOURCE_DIRECTORY}/${path.format(file)}`))
      .join('');
    const definitions = [
      ...files.map(({ dir, name }) => `${dir.split('-')[0]}/${name}`),
      ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`),
    ];

    // AppCompat defines the abc_ resources.
    expect(definitions).toEqual(
      expect.arrayContaining(findCaptures(manifest + xml, /@(\w+\/(?!abc_)\w+)/g)),
    );
  });

  test('the adaptive icon has a monochrome layer', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome ',
    );
  });

  test.each([
    ['full-backup-content', 'backup_rules.xml'],
    ['cloud-backup', 'data_extraction_rules.xml'],
    ['device-transfer', 'data_extraction_rules.xml'],
  ])('%s includes only the database and its WAL files', (tagName, fileName) => {
    const [databaseName] = findCaptures(
      readText('src/platform/openDeviceSqlConnection.ts'),
      /DATABASE_FILE_NAME = '(.+)'/g,
    );
    const [rules] = findCaptures(
      readText(`${RESOURCE_DIRECTORY}/xml/${fileName}`),
      new RegExp(`<${tagName}>(.+)</${tagName}>`, 'gs'),
    );

    expect(findCaptures(rules, /<(.+) \/>/g)).toEqual([
      `include domain="file" path="${databaseName}"`,
      `include domain="file" path="${databaseName}-wal"`,
      `include domain="file" path="${databaseName}-shm"`,
    ]);
  });
});
