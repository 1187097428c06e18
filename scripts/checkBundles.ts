import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundleExecution } from './bundles/checkBundleExecution';
import { checkReleaseBundle } from './bundles/checkReleaseBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hockey-bundles-'));
try {
  checkReleaseBundle('ios', outputDirectory);
  checkReleaseBundle('android', outputDirectory);
  checkBundleExecution(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
