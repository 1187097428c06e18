import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { buildBundle } from './buildBundle';

/** Executes a Metro bundle of Apollo and Rollbar, with a stub for `fetch`. */
export async function checkApiBundle(outputDirectory: string): Promise<void> {
  const filePath = path.join(outputDirectory, 'apiProbe.js');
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
