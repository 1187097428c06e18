import { getErrorCode } from '@hockey/core/sync/ApiError';
import { runTransaction } from '../data/database/database';
import {
  acknowledgeOutboxPage,
  countQueuedRecords,
  readOutboxPage,
  type OutboxPage,
} from '../data/sync/outbox';
import { updateTeamLink } from '../data/sync/teamLinks';
import type { TeamPosition } from './pullTeam';
import { commitChange, commitSilently, type SyncRun } from './SyncRun';

/** Sends the records that are queued at its start, and returns the team's position after them. */
export async function pushTeam(run: SyncRun, initialPosition: TeamPosition): Promise<TeamPosition> {
  const { teamId } = initialPosition;
  const queuedCount = await countQueuedRecords(run.database, teamId);
  let position = initialPosition;
  let maxAcceptedPageSize = Infinity;
  let sentCount = 0;

  while (sentCount < queuedCount) {
    const pageSize = Math.min(run.getPageSize(), maxAcceptedPageSize);
    if (queuedCount > pageSize)
      run.onProgress({ direction: 'upload', fraction: sentCount / queuedCount });
    const page = await runTransaction(run.database, (transaction) =>
      readOutboxPage(transaction, teamId, pageSize),
    );
    const recordCount = page.records.length;
    if (recordCount === 0) break;
    try {
      position = await pushPage(run, position, page);
    } catch (error) {
      if (getErrorCode(error) !== 'request_too_large') throw error;
      if (recordCount > 1) {
        maxAcceptedPageSize = Math.ceil(recordCount / 2);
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
