import { BACKUP_FORMAT, BACKUP_VERSION, INITIAL_CHECKSUM, updateChecksum } from './backupFile';

interface BackupWriter {
  /** `line` is a result of `serializePage`. */
  addLine: (line: string) => void;
  /** Returns the file: the header, the added lines, and the checksum of both. */
  getText: () => string;
}

/** Hashes each line as it is added, because hashing a whole file would block the screen. */
export function createBackupWriter(exportedAt: number): BackupWriter {
  const lines: string[] = [];
  let checksum = INITIAL_CHECKSUM;

  function addLine(line: string): void {
    lines.push(line);
    checksum = updateChecksum(checksum, line);
  }

  addLine(JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt }));
  return { addLine, getText: () => [...lines, JSON.stringify({ checksum })].join('\n') };
}
