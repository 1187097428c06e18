import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Every path parameter is relative to the app directory.
function resolvePath(relativePath) {
  return path.join(import.meta.dirname, '../..', relativePath);
}

export function hasFile(relativePath) {
  return existsSync(resolvePath(relativePath));
}

export function listFiles(relativePath) {
  return readdirSync(resolvePath(relativePath), { recursive: true });
}

export function readBytes(relativePath) {
  return readFileSync(resolvePath(relativePath));
}

export function readText(relativePath) {
  return readBytes(relativePath).toString();
}

/** Returns the first capture group of each match, and throws if there is no match. */
export function findCaptures(text, pattern) {
  const captures = [...text.matchAll(pattern)].map((match) => match[1]);
  if (captures.length === 0) throw new Error(`No match for pattern ${pattern}`);
  return captures;
}

export const FONT_FILE_NAMES = listFiles('assets/fonts')
  .filter((name) => name.endsWith('.ttf'))
  .sort();
