// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import buildSettings from '../app/buildSettings.json';
import { parseBuildSettings } from '../app/src/api/parseBuildSettings';
import { checkApiBundle } from './bundles/checkApiBundle';
import { checkBundleExecution } from './bundles/checkBundleExecution';
import { checkAutolinking, checkCodegen } from './bundles/checkNativeModules';
import { checkReleaseBundle } from './bundles/checkReleaseBundle';
import { PLATFORMS } from './bundles/runReactNativeCli';

async function checkBundles(outputDirectory: string): Promise<void> {
  parseBuildSettings(buildSettings, { isRelease: true });
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
    checkReleaseBundle(platform, outputDirectory);
  }
  checkBundleExecution(outputDirectory);
  await checkApiBundle(outputDirectory);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hockey-bundles-'));
void checkBundles(outputDirectory).finally(() => rmSync(outputDirectory, { recursive: true }));
