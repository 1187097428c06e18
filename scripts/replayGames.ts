import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { openMemoryDatabase } from '../app/dev/standIns/openMemoryDatabase';
import { compareValues, type ComparedValue } from './replay/compareValues';
import { readGameFile } from './replay/readGameFile';
import { readOfficialValues } from './replay/readOfficialValues';
import { recordGameFile } from './replay/recordGameFile';
import { resolvePathArgument } from './resolvePathArgument';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function listGameFiles(argument: string): Promise<string[]> {
  const inputPath = resolvePathArgument(argument);
  if (!(await stat(inputPath)).isDirectory()) return [inputPath];
  const fileNames = (await readdir(inputPath)).filter((name) => name.endsWith('.json')).sort();
  if (fileNames.length === 0) throw new Error(`Directory ${argument} has no .json file`);
  return fileNames.map((name) => path.join(inputPath, name));
}

async function replayGameFile(filePath: string): Promise<ComparedValue[]> {
  const file = await readGameFile(filePath);
  const database = await openMemoryDatabase();
  const { teamId } = await recordGameFile(database, file);
  const actual = await readOfficialValues(database, teamId);
  console.log(JSON.stringify({ fileName: path.basename(filePath), actual }));
  return file.expected ? compareValues(file.expected, actual) : [];
}

async function replayGames(pathArguments: string[]): Promise<void> {
  if (pathArguments.length === 0) throw new Error('Usage: npm run replay-games -- PATH...');
  let valueCount = 0;
  let matchCount = 0;
  for (const filePath of (await Promise.all(pathArguments.map(listGameFiles))).flat()) {
    const fileName = path.basename(filePath);
    try {
      for (const value of await replayGameFile(filePath)) {
        valueCount += 1;
        if (value.actual === value.expected) matchCount += 1;
        else {
          reportFailure(
            `${fileName}: ${value.path} is ${String(value.expected)}, actual ${String(value.actual)}`,
          );
        }
      }
    } catch (error) {
      reportFailure(`${fileName}: ${describeError(error)}`);
    }
  }
  if (valueCount > 0) console.error(`${matchCount} of ${valueCount} expected values match`);
}

replayGames(process.argv.slice(2)).catch((error: unknown) => reportFailure(describeError(error)));
