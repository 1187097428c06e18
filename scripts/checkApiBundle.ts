// Checks the release's build settings, and that Apollo and Rollbar work when Metro bundles them.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import buildSettings from '../app/buildSettings.json';
import { parseBuildSettings } from '../app/src/api/parseBuildSettings';
import { buildBundle } from './bundles/buildBundle';

async function checkApiBundle(filePath: string): Promise<void> {
  parseBuildSettings(buildSettings, { isRelease: true });
  buildBundle('android', 'test/native/apiBundleProbe.ts', filePath);

  const requestedUrls: string[] = [];
  async function recordRequest(url: string): Promise<Response> {
    requestedUrls.push(new URL(url).href);
    return Response.json({ teams: [], invitations: [] });
  }
  // React Native defines these globals, and Hermes has no FinalizationRegistry.
  const context = vm.createContext({
    console,
    setTimeout,
    clearTimeout,
    queueMicrotask,
    AbortController,
    FinalizationRegistry: undefined,
    fetch: recordRequest,
  });
  vm.runInContext(readFileSync(filePath, 'utf8'), context, { filename: filePath });
  await context.probeCompletion;

  assert.deepEqual(requestedUrls, ['https://sync.invalid/teams', 'https://rollbar.invalid/item']);
  console.log('A Metro bundle of Apollo and Rollbar executes');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hockey-api-bundle-'));
void checkApiBundle(path.join(outputDirectory, 'probe.js')).finally(() =>
  rmSync(outputDirectory, { recursive: true }),
);
