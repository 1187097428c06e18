import { getErrorCode } from '@hockey/core/sync/ApiError';
import type { RemoteTeam } from '@hockey/core/sync/teams';
import type { TeamLink } from '../data/database/schema';
import { clearOutbox, hasUnsentChanges, queueAllRecords } from '../data/sync/outbox';
import { hasTeamTombstone, updateTeamLink } from '../data/sync/teamLinks';
import { findTeam, removeTeamCopy } from '../data/teams';
import { pullTeam, type TeamPosition } from './pullTeam';
import { pushTeam } from './pushTeam';
import { commitChange, commitSilently, type SyncRun } from './SyncRun';

/** `remoteTeam` is undefined when the server does not list the team for this account. */
export async function syncTeam(
  run: SyncRun,
  link: TeamLink,
  remoteTeam: RemoteTeam | undefined,
): Promise<void> {
  try {
    if (await hasTeamTombstone(run.database, link.teamId)) {
      return await pushTeamDeletion(run, link, remoteTeam);
    }
    const team = shouldCreateTeam(link, remoteTeam)
      ? await createRemoteTeam(run, link)
      : remoteTeam;
    if (team?.teamState !== 'active')
      return await deactivateLink(run, link, team?.teamState ?? 'revoked');
    await pullTeam(run, await pushTeam(run, await activateLink(run, link, team)));
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'not_a_member') await deactivateLink(run, link, 'revoked');
    else if (code === 'team_deleted') await deactivateLink(run, link, 'deleted');
    else if (code === 'team_purged') await deactivateLink(run, link, 'purged');
    else throw error;
  }
}

/** The tombstone stays, so that the deletion is repeated after a restore of the server. */
async function pushTeamDeletion(
  run: SyncRun,
  { teamId }: TeamLink,
  remoteTeam: RemoteTeam | undefined,
): Promise<void> {
  if (remoteTeam?.teamState === 'active') await run.syncApi.deleteTeam({ teamId });
  if (await hasUnsentChanges(run.database, teamId)) {
    await commitSilently(run, (transaction) => clearOutbox(transaction, teamId));
  }
}

function shouldCreateTeam(link: TeamLink, remoteTeam: RemoteTeam | undefined): boolean {
  if (link.state === 'pending') return remoteTeam?.teamState !== 'active';
  // An owned team that the server lacks is newer than the backup that the server was restored from.
  return link.state === 'active' && link.role === 'owner' && !remoteTeam;
}

async function createRemoteTeam(run: SyncRun, { teamId, state }: TeamLink): Promise<RemoteTeam> {
  const { epoch } = await run.syncApi.createTeam({ teamId, shouldReactivate: state === 'pending' });
  return { teamId, epoch, role: 'owner', teamState: 'active', version: 0 };
}

/** Resets the cursor and queues every record when `epoch` differs or the cursor exceeds `version`. */
async function activateLink(
  run: SyncRun,
  link: TeamLink,
  { teamId, role, epoch, version }: RemoteTeam,
): Promise<TeamPosition> {
  const hasOtherHistory = link.epoch !== epoch || link.cursor > version;
  const cursor = hasOtherHistory ? 0 : link.cursor;
  if (hasOtherHistory || link.state !== 'active') {
    await commitChange(run, async (transaction) => {
      await updateTeamLink(transaction, teamId, { state: 'active', role, epoch, cursor });
      if (hasOtherHistory) await queueAllRecords(transaction, teamId);
    });
  }
  return { teamId, epoch, cursor, version };
}

/** Keeps the local copy, except that of a deleted team without unsent work. */
async function deactivateLink(
  run: SyncRun,
  link: TeamLink,
  reason: 'revoked' | 'deleted' | 'purged',
): Promise<void> {
  const { teamId } = link;
  const state = reason === 'purged' && link.role === 'member' ? 'revoked' : reason;
  // An inactive link keeps its local copy, whatever the later state of the remote team.
  if (link.state !== 'active' && link.state !== 'pending') return;
  await commitChange(run, async (transaction) => {
    const shouldKeepCopy =
      (await findTeam(transaction, teamId)) !== null &&
      (state !== 'deleted' || (await hasUnsentChanges(transaction, teamId)));
    if (shouldKeepCopy) await updateTeamLink(transaction, teamId, { state });
    else await removeTeamCopy(transaction, teamId);
  });
}
