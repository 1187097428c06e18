export const BACKUP_FORMAT = 'hockey-stats-backup';

/** Increase this when a record type or field is added, and keep every earlier version readable. */
export const BACKUP_VERSION = 1;

/** About 60 seasons of 60 games. */
export const MAX_BACKUP_BYTES = 150 * 1024 * 1024;

/** Receives the completed fraction of a long task, which waits for the returned promise. */
export type ProgressListener = (fraction: number) => Promise<void>;

export const INITIAL_CHECKSUM = 0x811c9dc5;

/** Continues a 32-bit FNV-1a hash with the UTF-16 code units of `line`. */
export function updateChecksum(checksum: number, line: string): number {
  // Hermes has no JIT, so it would look up these properties for every character.
  const { imul } = Math;
  const { length } = line;
  let hash = checksum | 0;
  for (let index = 0; index < length; index += 1) {
    hash = imul(hash ^ line.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
