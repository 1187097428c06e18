import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../app/package.json';
import { APP_DIRECTORY, runReactNativeCli, type Platform } from './runReactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const NODE_MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../node_modules');
const NATIVE_PACKAGE_NAMES = Object.keys(dependencies).filter((packageName) =>
  ['build.gradle', 'build.gradle.kts'].some((fileName) =>
    existsSync(path.join(NODE_MODULES_DIRECTORY, packageName, 'android', fileName)),
  ),
);

/** Runs the command from which CocoaPods and Gradle take the packages to link. */
export function checkAutolinking(platform: Platform): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const linkedNames = Object.entries(config.dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([packageName]) => packageName);
  assert.deepEqual(new Set(linkedNames), new Set(NATIVE_PACKAGE_NAMES));
  console.log(`${platform}: autolinking finds ${linkedNames.length} packages`);
}

/** Checks the generated headers, because codegen succeeds for a package in which it finds no spec. */
export function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${codegenDirectory}`]);
  const fileNames = readdirSync(codegenDirectory, { recursive: true, withFileTypes: true }).map(
    ({ name }) => name,
  );
  const specNames = NATIVE_PACKAGE_NAMES.flatMap((packageName) => readSpecName(packageName) ?? []);
  const missingNames = specNames.filter((specName) => !fileNames.includes(`${specName}.h`));
  if (missingNames.length > 0) {
    throw new Error(`The ${platform} codegen wrote no header for ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: codegen generates ${specNames.length} specs`);
}

function readSpecName(packageName: string): string | undefined {
  const manifestPath = path.join(NODE_MODULES_DIRECTORY, packageName, 'package.json');
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as {
    codegenConfig?: { name: string };
  };
  return manifest.codegenConfig?.name;
}
