import type { User } from '@hockey/core/sync/accounts';
import { ApiError } from '@hockey/core/sync/ApiError';
import type { Member } from '@hockey/core/sync/teams';
import { getCaller } from '../auth/sessions';
import { countAttempt } from '../auth/throttle';
import { findUserByName } from '../auth/users';
import type { Database } from '../database/schema';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { assertOwner, getTeamAccess, runTeamTransaction } from '../teams/teamAccess';
import { describeInvitations } from './describeInvitations';

const MAX_MEMBERS = 100;

export function addMemberRoutes(context: ServerContext): void {
  const { database, sendMail } = context;

  addRoute(context, 'listMembers', async ({ teamId }, request) => {
    await getTeamAccess(database, { ...getCaller(request), teamId });
    return { members: await listMembers(database, teamId) };
  });

  addRoute(context, 'inviteMember', async ({ teamId, username }, request) => {
    const caller = { ...getCaller(request), teamId };
    await countAttempt(database, 'invitation', caller.userId);
    const invitee = await runTeamTransaction(database, caller, (transaction, access) => {
      assertOwner(access);
      return createInvitation(transaction, teamId, username);
    });
    const [invitation] = await describeInvitations(database, [teamId]);
    if (invitee?.email && invitation) {
      const subject = `${invitation.ownerUsername} invited you to ${invitation.teamName ?? 'a team'}`;
      const text = `${subject}.\n\nOpen Hockey Stats and sign in as ${username} to accept or decline.`;
      sendMail?.({ to: invitee.email, subject, text });
    }
    return {};
  });

  addRoute(context, 'removeMember', ({ teamId, userId }, request) => {
    const caller = { ...getCaller(request), teamId };
    return runTeamTransaction(database, caller, async (transaction, access) => {
      if (userId !== caller.userId) assertOwner(access);
      else if (access.isOwner) throw new ApiError('owner_cannot_leave', 'userId is the owner');
      await transaction
        .deleteFrom('membership')
        .where('teamId', '=', teamId)
        .where('userId', '=', userId)
        .execute();
      return {};
    });
  });

  addRoute(context, 'acceptInvitation', async ({ teamId }, request) => {
    const membership = await database
      .updateTable('membership')
      .set({ isAccepted: true })
      .where('teamId', '=', teamId)
      .where('userId', '=', getCaller(request).userId)
      .returning('teamId')
      .executeTakeFirst();
    if (!membership) throw new ApiError('invitation_not_found', `No invitation to team ${teamId}`);
    return {};
  });

  addRoute(context, 'declineInvitation', async ({ teamId }, request) => {
    await database
      .deleteFrom('membership')
      .where('teamId', '=', teamId)
      .where('userId', '=', getCaller(request).userId)
      .where('isAccepted', '=', false)
      .execute();
    return {};
  });
}

async function listMembers(database: Database, teamId: string): Promise<Member[]> {
  const rows = await database
    .selectFrom('membership')
    .innerJoin('account', 'account.id', 'membership.userId')
    .innerJoin('team_state', 'team_state.teamId', 'membership.teamId')
    .select(['userId', 'username', 'isAccepted', 'ownerId'])
    .where('membership.teamId', '=', teamId)
    .orderBy('username')
    .execute();
  return rows.map(({ userId, username, isAccepted, ownerId }) => {
    if (userId === ownerId) return { userId, username, role: 'owner' };
    return { userId, username, role: isAccepted ? 'member' : 'invited' };
  });
}

/** Returns the invitee, or null when the invitation exists already. */
async function createInvitation(
  transaction: Database,
  teamId: string,
  username: string,
): Promise<User | null> {
  const user = await findUserByName(transaction, username);
  if (!user) throw new ApiError('user_not_found', 'No account has this username');
  const members = await listMembers(transaction, teamId);
  const member = members.find(({ userId }) => userId === user.id);
  if (member?.role === 'invited') return null;
  if (member) throw new ApiError('already_a_member', 'username is a member of the team');
  if (members.length >= MAX_MEMBERS)
    throw new ApiError('limit_reached', `A team has at most ${MAX_MEMBERS} members`);
  await transaction
    .insertInto('membership')
    .values({ teamId, userId: user.id, isAccepted: false })
    .execute();
  return user;
}
