import type { AnyRecord, RecordType } from '@hockey/core/records/recordSchemas';
import type { RouteInput, RouteOutput } from '@hockey/core/sync/routes';
import { groupRecordsByType, parsePushedRecords } from '@hockey/core/sync/syncRecords';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { assertEpoch, runTeamTransaction } from '../teams/teamAccess';

export function pushRecords(
  database: Database,
  userId: string,
  { teamId, epoch, records }: RouteInput<'pushRecords'>,
): Promise<RouteOutput<'pushRecords'>> {
  const { accepted, rejected } = parsePushedRecords(teamId, records, Date.now());
  return runTeamTransaction(database, { teamId, userId }, async (transaction, access) => {
    assertEpoch(access, epoch);
    let { version } = access;
    for (const [type, group] of groupRecordsByType(accepted)) {
      version = await upsertRecords(transaction, type, selectLatestEdits(group), version);
    }
    if (version !== access.version) {
      await transaction
        .updateTable('team_state')
        .set({ version })
        .where('teamId', '=', teamId)
        .execute();
    }
    return { rejected, previousVersion: access.version, version };
  });
}

/** One upsert cannot change a row twice. */
function selectLatestEdits(records: AnyRecord[]): AnyRecord[] {
  const recordsById = new Map<string, AnyRecord>();
  for (const record of records) {
    if (record.updatedAt > (recordsById.get(record.id)?.updatedAt ?? -1))
      recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/**
 * Stores the records that are newer than their rows, and returns the team's new version. A record's
 * JSON includes `teamId`, so its length exceeds that of the transmitted form.
 */
async function upsertRecords(
  transaction: Database,
  type: RecordType,
  records: AnyRecord[],
  teamVersion: number,
): Promise<number> {
  const table = sql.table(type);
  const fieldNames = Object.keys(records[0] ?? {});
  const columns = [...fieldNames, 'version', 'byteCount'].map((name) => sql.id(name));
  const { rows } = await sql<{ version: number | null }>`
    with changed as (
      insert into ${table} (${sql.join(columns)})
      select ${sql.join(fieldNames.map((name) => sql.id('record', name)))},
        ${teamVersion}::bigint + element.ordinality, octet_length(element.value::text)
      from json_array_elements(${JSON.stringify(records)}::json) with ordinality as element,
        json_populate_record(null::${table}, element.value) as record
      on conflict ("teamId", id) do update
        set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
        where excluded."updatedAt" > ${table}."updatedAt"
      returning version)
    select max(version) as version from changed`.execute(transaction);
  return rows[0]?.version ?? teamVersion;
}
