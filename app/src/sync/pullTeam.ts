import { ApiError } from '@hockey/core/sync/ApiError';
import type { RouteOutput } from '@hockey/core/sync/routes';
import { parseSyncRecord, type TypedRecord } from '@hockey/core/sync/syncRecords';
import { applyPulledRecords } from '../data/sync/applyPulledRecords';
import { findTeamLink, hasTeamTombstone, updateTeamLink } from '../data/sync/teamLinks';
import { yieldToEventLoop } from '../data/yieldToEventLoop';
import { commitChange, type SyncRun } from './SyncRun';

type Page = RouteOutput<'pullRecords'>;

export interface TeamPosition {
  teamId: string;
  epoch: string;
  /** The last version that this phone has. */
  cursor: number;
  /** The last version that the server is known to have. */
  version: number;
}

/** Downloads the next page while it stores the current one, so at most two are in memory. */
export async function pullTeam(
  run: SyncRun,
  { teamId, epoch, cursor, version }: TeamPosition,
): Promise<void> {
  const hasSeveralPages = version - cursor > run.getPageSize();

  function requestPage(since: number): Promise<Page> {
    if (hasSeveralPages)
      run.onProgress({ direction: 'download', fraction: Math.min(1, since / version) });
    const request = run.syncApi.pullRecords({ teamId, epoch, since, limit: run.getPageSize() });
    // The request can fail before it is awaited, which must not count as an unhandled rejection.
    request.catch(() => undefined);
    return request;
  }

  let nextPage = cursor < version ? requestPage(cursor) : null;
  while (nextPage) {
    const page: Page = await nextPage;
    nextPage = page.hasMore ? requestPage(page.cursor) : null;
    // Yields, so that the request is sent and input is handled before this page blocks the thread.
    if (nextPage) await yieldToEventLoop();
    if (!(await storePage(run, teamId, page))) return;
  }
}

/**
 * Commits a page with its cursor, so that an interrupted download resumes. Returns false when the
 * user has removed the team meanwhile.
 */
function storePage(run: SyncRun, teamId: string, page: Page): Promise<boolean> {
  const records = page.records.map((value) => parsePulledRecord(teamId, value));
  return commitChange(run, async (transaction) => {
    const link = await findTeamLink(transaction, teamId);
    if (!link || (await hasTeamTombstone(transaction, teamId))) return false;
    await applyPulledRecords(transaction, teamId, records);
    await updateTeamLink(transaction, teamId, { cursor: page.cursor });
    return true;
  });
}

function parsePulledRecord(teamId: string, value: unknown): TypedRecord {
  const result = parseSyncRecord(teamId, value);
  if ('record' in result) return result;
  throw new ApiError(
    'invalid_response',
    `A pulled record has an invalid ${result.invalidFieldName}`,
  );
}
