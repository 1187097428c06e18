import { ApiError } from '@hockey/core/sync/ApiError';
import type { Database } from '../database/schema';

export interface TeamCaller {
  teamId: string;
  userId: string;
}

interface TeamAccess {
  isOwner: boolean;
  epoch: string;
  version: number;
}

/** Throws unless the user is a member of an active team. A non-member cannot tell whether it exists. */
export async function getTeamAccess(
  database: Database,
  { teamId, userId }: TeamCaller,
): Promise<TeamAccess> {
  const team = await database
    .selectFrom('team_state')
    .innerJoin('membership', 'membership.teamId', 'team_state.teamId')
    .select(['ownerId', 'teamState', 'epoch', 'version'])
    .where('team_state.teamId', '=', teamId)
    .where('userId', '=', userId)
    .where('isAccepted', '=', true)
    .executeTakeFirst();
  if (!team) throw new ApiError('not_a_member', `The caller is not a member of team ${teamId}`);
  if (team.teamState !== 'active')
    throw new ApiError(`team_${team.teamState}`, `Team ${teamId} is ${team.teamState}`);
  return { isOwner: team.ownerId === userId, epoch: team.epoch, version: team.version };
}

/** Runs `work` while holding the team's row lock, so that versions commit in their order. */
export function runTeamTransaction<Result>(
  database: Database,
  caller: TeamCaller,
  work: (transaction: Database, access: TeamAccess) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('team_state')
      .select('teamId')
      .where('teamId', '=', caller.teamId)
      .forUpdate()
      .execute();
    // This must be a separate statement. The locking statement's snapshot would still contain a
    // member who was removed while it waited.
    return work(transaction, await getTeamAccess(transaction, caller));
  });
}

export function assertOwner(access: TeamAccess): void {
  if (!access.isOwner) throw new ApiError('not_the_owner', 'The caller does not own the team');
}

export function assertEpoch(access: TeamAccess, epoch: string): void {
  if (access.epoch !== epoch)
    throw new ApiError('epoch_mismatch', `epoch ${epoch} is not the team's epoch`);
}
