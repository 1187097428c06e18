import type { AnyRecord, RecordType } from '@hockey/core/records/recordSchemas';
import type { RouteInput, RouteOutput } from '@hockey/core/sync/routes';
import {
  MAX_PAGE_BYTES,
  MAX_PAGE_RECORDS,
  RECORD_TYPES,
  type SyncRecord,
} from '@hockey/core/sync/syncRecords';
import { CompiledQuery } from 'kysely';
import type { Database, RecordMetadata } from '../database/schema';
import { assertEpoch, getTeamAccess } from '../teams/teamAccess';

/** Leaves room for `cursor` and `hasMore`. */
const MAX_RECORD_BYTES = MAX_PAGE_BYTES - 100;

interface PageEntry {
  type: RecordType;
  version: number;
  row: AnyRecord & RecordMetadata;
}

/**
 * Parameters: teamId, since, the team's version and limit. One statement reads one snapshot. It
 * finds the page's last version from the sizes alone, and reads only the content up to there.
 */
const SELECT_PAGE = `
  with candidate as (
    select version, "byteCount", sum("byteCount") over (order by version) as "totalByteCount"
    from (${buildUnion(
      (type) => `
      select version, "byteCount" from ${type}
      where "teamId" = $1 and version > $2 and version <= $3 order by version limit $4`,
    )}) as change
    order by version limit $4),
  page as (
    select max(version) as "lastVersion" from candidate
    where "totalByteCount" <= greatest(${MAX_RECORD_BYTES}, "byteCount"))
  ${buildUnion(
    (type) => `
    select '${type}' as type, version, row_to_json(${type}) as row from ${type}
    where "teamId" = $1 and version > $2 and version <= (select "lastVersion" from page)`,
  )}
  order by version`;

/** The page ends at the version of the access check, so it has nothing pushed after a removal. */
export async function pullRecords(
  database: Database,
  userId: string,
  { teamId, epoch, since, limit = MAX_PAGE_RECORDS }: RouteInput<'pullRecords'>,
): Promise<RouteOutput<'pullRecords'>> {
  const access = await getTeamAccess(database, { teamId, userId });
  assertEpoch(access, epoch);
  const { rows: entries } = await database.executeQuery<PageEntry>(
    CompiledQuery.raw(SELECT_PAGE, [teamId, since, access.version, limit]),
  );
  const cursor = entries.at(-1)?.version ?? access.version;
  return { records: entries.map(toPulledRecord), cursor, hasMore: cursor < access.version };
}

function toPulledRecord({ type, row }: PageEntry): SyncRecord {
  const { teamId, version, byteCount, id, updatedAt, deleted, ...fields } = row;
  return { type, id, updatedAt, deleted, fields };
}

function buildUnion(buildSelect: (type: RecordType) => string): string {
  return RECORD_TYPES.map((type) => `(${buildSelect(type)})`).join(' union all ');
}
