import { parseRoster } from '@hockey/core/roster/parseRoster';
import { MAX_ROSTER_BYTES, type RosterResult } from '@hockey/core/roster/roster';
import { readFileSync, statSync } from 'node:fs';
import { rosterImport } from '../app/src/i18n/en/rosterImport';
import { resolvePathArgument } from './resolvePathArgument';

function parseRosterFile(filePath: string): RosterResult {
  if (statSync(filePath).size > MAX_ROSTER_BYTES) return { refusal: 'tooLarge' };
  return parseRoster(readFileSync(filePath, 'utf8'), { reportLanguage: 'en', teamPlayers: [] });
}

function printRoster(filePath: string | undefined): void {
  if (!filePath) throw new Error('Usage: npm run --silent parse-roster -- FILE');
  const result = parseRosterFile(resolvePathArgument(filePath));
  if ('refusal' in result) throw new Error(rosterImport.refusals[result.refusal]);
  const players = result.validLines.map((line) => line.player);
  const invalidLines = result.invalidLines.map(
    ({ lineNumber, cause, numberText, detail = '' }) => ({
      lineNumber,
      reason: rosterImport.causes[cause]
        .replace('{{numberText}}', () => numberText)
        .replace('{{detail}}', () => detail),
    }),
  );
  console.log(JSON.stringify({ players, invalidLines }, null, 2));
}

try {
  printRoster(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
