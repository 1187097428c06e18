import { getErrorCode } from '@hockey/core/sync/ApiError';
import { runTransaction } from '../data/database/database';
import {
  acknowledgeOutboxPage,
  countQueuedRecords,
  readOutboxPage,
  type OutboxPage,
  type OutboxRange,
} from '../data/sync/outbox';
import { updateTeamLink } from '../data/sync/teamLinks';
import { yieldToEventLoop } from '../data/yieldToEventLoop';
import type { TeamPosition } from './pullTeam';
import { commitChange, commitSilently, type SyncRun } from './SyncRun';

/**
 * Sends the records that are queued at its start, and returns the team's position after them. It
 * reads the next page during a request, and sends that page only after the acknowledgement.
 */
export async function pushTeam(run: SyncRun, initialPosition: TeamPosition): Promise<TeamPosition> {
  const { teamId } = initialPosition;
  const queuedCount = await countQueuedRecords(run.database, teamId);
  let position = initialPosition;
  let maxAcceptedPageSize = Infinity;
  let sentCount = 0;
  let nextPage: Promise<OutboxPage> | null = null;

  while (sentCount < queuedCount) {
    const pageSize = Math.min(run.getPageSize(), maxAcceptedPageSize);
    if (queuedCount > pageSize)
      run.onProgress({ direction: 'upload', fraction: sentCount / queuedCount });
    const page: OutboxPage = await (nextPage ??
      readPage(run, { teamId, pageSize, afterSequence: 0 }));
    const recordCount = page.records.length;
    if (recordCount === 0) break;
    const isLastPage = sentCount + recordCount >= queuedCount;
    const nextRange = { teamId, pageSize, afterSequence: Math.max(...page.sequences) };
    nextPage = isLastPage ? null : prefetchPage(run, nextRange);
    try {
      position = await pushPage(run, position, page);
    } catch (error) {
      if (getErrorCode(error) !== 'request_too_large') throw error;
      if (recordCount > 1) {
        maxAcceptedPageSize = Math.ceil(recordCount / 2);
        nextPage = null;
        continue;
      }
      await commitChange(run, (transaction) =>
        acknowledgeOutboxPage(transaction, page, [
          { index: 0, code: 'too_large', fieldName: null },
        ]),
      );
    }
    sentCount += recordCount;
  }
  return position;
}

function readPage(run: SyncRun, range: OutboxRange): Promise<OutboxPage> {
  return runTransaction(run.database, (transaction) => readOutboxPage(transaction, range));
}

/** Yields first, so that the current request is sent before this read blocks the thread. */
function prefetchPage(run: SyncRun, range: OutboxRange): Promise<OutboxPage> {
  const page = yieldToEventLoop().then(() => readPage(run, range));
  // After a failed request nothing awaits `page`, which must not count as an unhandled rejection.
  page.catch(() => undefined);
  return page;
}

async function pushPage(
  run: SyncRun,
  position: TeamPosition,
  page: OutboxPage,
): Promise<TeamPosition> {
  const { teamId, epoch } = position;
  const { rejected, previousVersion, version } = await run.syncApi.pushRecords({
    teamId,
    epoch,
    records: page.records,
  });
  // When nobody else has written since the cursor, the new versions are this page's own records.
  const cursor = previousVersion === position.cursor ? version : position.cursor;
  const commit = rejected.length > 0 ? commitChange : commitSilently;
  await commit(run, async (transaction) => {
    await acknowledgeOutboxPage(transaction, page, rejected);
    await updateTeamLink(transaction, teamId, { cursor });
  });
  return { teamId, epoch, cursor, version };
}
