import { getErrorCode } from '@hockey/core/sync/ApiError';
import type { RemoteTeam } from '@hockey/core/sync/teams';
import type { TeamLink } from '../data/database/schema';
import { hasUnsentChanges } from '../data/sync/outbox';
import { hasTeamTombstone, linkTeam, listTeamLinks } from '../data/sync/teamLinks';
import { removeTeamCopy } from '../data/teams';
import { commitChange, type SyncRun } from './SyncRun';
import { syncTeam } from './syncTeam';

export interface SyncResult {
  /** Other accounts whose unsent records on this phone block the sync of a shared team. */
  blockingUsernames: string[];
  /** One for each team that failed. */
  errors: unknown[];
}

/** Pushes and pulls every team of the account. It rejects only when the teams cannot be listed. */
export async function syncTeams(run: SyncRun): Promise<SyncResult> {
  const result = await syncListedTeams(run);
  const hasStaleEpoch = result.errors.some((error) => getErrorCode(error) === 'epoch_mismatch');
  return hasStaleEpoch ? syncListedTeams(run) : result;
}

async function syncListedTeams(run: SyncRun): Promise<SyncResult> {
  const { teams, invitations } = await run.syncApi.listTeams({});
  run.onInvitations(invitations);
  const links = await listTeamLinks(run.database);
  const result: SyncResult = { blockingUsernames: [], errors: [] };

  for (const teamId of new Set([...links, ...teams].map((team) => team.teamId))) {
    const link = links.find((candidate) => candidate.teamId === teamId);
    const remoteTeam = teams.find((candidate) => candidate.teamId === teamId);
    try {
      if (link?.userId === run.account.id) {
        await syncTeam(run, link, remoteTeam);
      } else if (remoteTeam?.teamState === 'active') {
        const isBlocked = link && (await hasRecordsToSend(run, link, remoteTeam));
        if (isBlocked) result.blockingUsernames.push(link.username);
        else await syncTeam(run, await linkRemoteTeam(run, remoteTeam, link), remoteTeam);
      }
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}

/** After a restore of the server, a copy with an empty outbox can have records that the server lacks. */
async function hasRecordsToSend(
  run: SyncRun,
  link: TeamLink,
  remoteTeam: RemoteTeam,
): Promise<boolean> {
  return link.epoch !== remoteTeam.epoch || hasUnsentChanges(run.database, link.teamId);
}

/** Another account's copy is downloaded again, so that none of its rows is shown or uploaded. */
function linkRemoteTeam(
  run: SyncRun,
  { teamId, role }: RemoteTeam,
  otherAccountLink: TeamLink | undefined,
): Promise<TeamLink> {
  return commitChange(run, async (transaction) => {
    if (otherAccountLink || (await hasTeamTombstone(transaction, teamId))) {
      await removeTeamCopy(transaction, teamId);
    }
    return linkTeam(transaction, run.account, { teamId, role, state: 'active' });
  });
}
