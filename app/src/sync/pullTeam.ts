import { ApiError } from '@hockey/core/sync/ApiError';
import { parseSyncRecord, type TypedRecord } from '@hockey/core/sync/syncRecords';
import { applyPulledRecords } from '../data/sync/applyPulledRecords';
import { findTeamLink, hasTeamTombstone, updateTeamLink } from '../data/sync/teamLinks';
import { commitChange, type SyncRun } from './SyncRun';

export interface TeamPosition {
  teamId: string;
  epoch: string;
  /** The last version that this phone has. */
  cursor: number;
  /** The last version that the server is known to have. */
  version: number;
}

/** Commits each page with its cursor, so that an interrupted download resumes. */
export async function pullTeam(run: SyncRun, position: TeamPosition): Promise<void> {
  const { teamId, epoch, version } = position;
  const hasSeveralPages = version - position.cursor > run.pageSize;
  let { cursor } = position;
  let hasMore = cursor < version;

  while (hasMore) {
    if (hasSeveralPages)
      run.onProgress({ direction: 'download', fraction: Math.min(1, cursor / version) });
    const page = await run.syncApi.pullRecords({
      teamId,
      epoch,
      since: cursor,
      limit: run.pageSize,
    });
    const records = page.records.map((value) => parsePulledRecord(teamId, value));
    hasMore = await commitChange(run, async (transaction) => {
      const isRemoved =
        !(await findTeamLink(transaction, teamId)) || (await hasTeamTombstone(transaction, teamId));
      if (isRemoved) return false;
      await applyPulledRecords(transaction, teamId, records);
      await updateTeamLink(transaction, teamId, { cursor: page.cursor });
      return page.hasMore;
    });
    cursor = page.cursor;
  }
}

function parsePulledRecord(teamId: string, value: unknown): TypedRecord {
  const result = parseSyncRecord(teamId, value);
  if ('record' in result) return result;
  throw new ApiError(
    'invalid_response',
    `A pulled record has an invalid ${result.invalidFieldName}`,
  );
}
