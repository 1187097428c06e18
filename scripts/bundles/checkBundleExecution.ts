import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { buildBundle } from './buildBundle';

/** Executes a Metro bundle in a context that has none of Node's or a browser's globals. */
export function checkBundleExecution(outputDirectory: string): void {
  const { filePath } = buildBundle(
    'android',
    'test/native/bundleProbe.ts',
    path.join(outputDirectory, 'probe.js'),
  );
  const context = vm.createContext({ console, setTimeout, clearTimeout });
  vm.runInContext(readFileSync(filePath, 'utf8'), context, { filename: filePath });
  assert.deepEqual(JSON.parse(context.probeResult), {
    scoreFor: 1,
    isEmptyTeamValid: false,
    shotText: '2 shots',
    hasMarker: true,
    sql: 'select "id" from "team"',
  });
  console.log('A Metro bundle of core, ECharts and Kysely executes');
}
