import { z } from 'zod';
import { timestampSchema } from '../records/fields';
import { teamSchema, type Team } from '../records/team';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  INITIAL_CHECKSUM,
  updateChecksum,
  type ProgressListener,
} from './backupFile';
import { parsePage, type BackupPage } from './backupPage';

/** `format` is the first property, so a truncated file still has it within this many characters. */
const SIGNATURE_LENGTH = 100;

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const headerSchema = z.object({ exportedAt: timestampSchema });
const trailerSchema = z.object({ checksum: z.int() });

export type BackupRefusal = 'notBackup' | 'newerVersion' | 'damaged';

/** Validated records that belong to a new team. */
export interface Backup {
  team: Team;
  exportedAt: number;
  pages: BackupPage[];
}

type ParseResult = Backup | { refusal: BackupRefusal };

/** Validates every record and assigns it to `teamId`. All other ids are kept. */
export async function parseBackup(
  text: string,
  teamId: string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  if (!text.slice(0, SIGNATURE_LENGTH).includes(BACKUP_FORMAT)) return { refusal: 'notBackup' };
  // An editor or a mail program can add a byte order mark, carriage returns and blank lines.
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  try {
    return await parseLines(lines, teamId, onProgress);
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return { refusal: 'damaged' };
    throw error;
  }
}

async function parseLines(
  lines: string[],
  teamId: string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  const headerLine = lines[0] ?? '';
  const pageLines = lines.slice(1, -1);
  const trailerLine = lines.at(-1) ?? '';

  const header: unknown = JSON.parse(headerLine);
  if (versionSchema.parse(header).version > BACKUP_VERSION) return { refusal: 'newerVersion' };
  const { exportedAt } = headerSchema.parse(header);
  const expectedChecksum = trailerSchema.parse(JSON.parse(trailerLine)).checksum;

  let checksum = updateChecksum(INITIAL_CHECKSUM, headerLine);
  const pages: BackupPage[] = [];
  for (const line of pageLines) {
    checksum = updateChecksum(checksum, line);
    pages.push(parsePage(line, teamId));
    await onProgress?.(pages.length / pageLines.length);
  }
  if (checksum !== expectedChecksum) return { refusal: 'damaged' };

  const teams = pages.filter(({ type }) => type === 'team').flatMap(({ records }) => records);
  const [team] = z.tuple([teamSchema]).parse(teams);
  return team.deleted ? { refusal: 'damaged' } : { team, exportedAt, pages };
}
