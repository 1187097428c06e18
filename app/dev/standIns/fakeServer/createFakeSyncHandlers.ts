import type { Team } from '@hockey/core/records/team';
import { ApiError } from '@hockey/core/sync/ApiError';
import type { RouteOutput, SYNC_ROUTES } from '@hockey/core/sync/routes';
import { MAX_PAGE_RECORDS, parsePushedRecords, toSyncRecord } from '@hockey/core/sync/syncRecords';
import type { Member } from '@hockey/core/sync/teams';
import { v4 as createUuidV4 } from 'uuid';
import type { FakeHandlers, FakeRequest, FakeTeam } from './FakeServerState';

export function eraseFakeTeam(team: FakeTeam, teamState: 'deleted' | 'purged'): undefined {
  Object.assign(team, {
    teamState,
    rows: {},
    members: team.members.filter(({ role }) => role !== 'invited'),
  });
}

export function createFakeSyncHandlers({
  state,
  getCaller,
}: FakeRequest): FakeHandlers<keyof typeof SYNC_ROUTES> {
  const findTeam = (teamId: string): FakeTeam | undefined =>
    state.teams.find((team) => team.teamId === teamId);
  const findMembership = (team?: FakeTeam): Member | undefined =>
    team?.members.find(({ userId }) => userId === getCaller().id);

  function getTeam(teamId: string, { isOwnerRequired = false, epoch = '' } = {}): FakeTeam {
    const team = findTeam(teamId);
    const role = findMembership(team)?.role;
    if (!team || !role || role === 'invited') throw new ApiError('not_a_member');
    if (team.teamState !== 'active') throw new ApiError(`team_${team.teamState}`);
    if (isOwnerRequired && role !== 'owner') throw new ApiError('not_the_owner');
    if (epoch && epoch !== team.epoch) throw new ApiError('epoch_mismatch');
    return team;
  }

  return {
    listTeams() {
      const output: RouteOutput<'listTeams'> = { teams: [], invitations: [] };
      for (const team of state.teams) {
        const role = findMembership(team)?.role;
        const { teamId, rows, members } = team;
        const teamName = (rows[`team:${teamId}`]?.record.fields as Team | undefined)?.name ?? null;
        if (role === 'invited')
          output.invitations.push({ teamId, teamName, ownerUsername: members[0]?.username ?? '' });
        else if (role) output.teams.push({ ...team, role });
      }
      return output;
    },
    createTeam({ teamId, shouldReactivate }) {
      const team = findTeam(teamId);
      const { id: userId, username } = getCaller();
      const emptyTeam = {
        teamId,
        teamState: 'active',
        epoch: createUuidV4(),
        version: 0,
        rows: {},
      } as const;
      if (!team) state.teams.push({ ...emptyTeam, members: [{ userId, username, role: 'owner' }] });
      else if (
        shouldReactivate &&
        team.teamState === 'purged' &&
        findMembership(team)?.role === 'owner'
      )
        Object.assign(team, emptyTeam);
      return getTeam(teamId, { isOwnerRequired: true });
    },
    deleteTeam: ({ teamId }) =>
      eraseFakeTeam(getTeam(teamId, { isOwnerRequired: true }), 'deleted'),
    pushRecords({ teamId, epoch, records }) {
      const team = getTeam(teamId, { epoch });
      const previousVersion = team.version;
      const { accepted, rejected } = parsePushedRecords(teamId, records, Date.now());
      for (const { type, record } of accepted) {
        const key = `${type}:${record.id}`;
        if (record.updatedAt <= (team.rows[key]?.record.updatedAt ?? -1)) continue;
        team.version += 1;
        team.rows[key] = { version: team.version, record: toSyncRecord(type, record) };
      }
      return { rejected, previousVersion, version: team.version };
    },
    pullRecords({ teamId, epoch, since, limit = MAX_PAGE_RECORDS }) {
      const { rows, version } = getTeam(teamId, { epoch });
      const page = Object.values(rows)
        .filter((row) => row.version > since)
        .sort((first, second) => first.version - second.version)
        .slice(0, limit);
      const cursor = page.at(-1)?.version ?? version;
      return { records: page.map((row) => row.record), cursor, hasMore: cursor < version };
    },
    listMembers: ({ teamId }) => getTeam(teamId),
    inviteMember({ teamId, username }) {
      const { members } = getTeam(teamId, { isOwnerRequired: true });
      const user = state.users.find((candidate) => candidate.username === username);
      if (!user) throw new ApiError('user_not_found');
      const member = members.find(({ userId }) => userId === user.id);
      if (!member) members.push({ userId: user.id, username, role: 'invited' });
      else if (member.role !== 'invited') throw new ApiError('already_a_member');
    },
    removeMember({ teamId, userId }) {
      const isLeaving = userId === getCaller().id;
      const team = getTeam(teamId, { isOwnerRequired: !isLeaving });
      if (isLeaving && findMembership(team)?.role === 'owner')
        throw new ApiError('owner_cannot_leave');
      team.members = team.members.filter((member) => member.userId !== userId);
    },
    acceptInvitation({ teamId }) {
      const membership = findMembership(findTeam(teamId));
      if (!membership) throw new ApiError('invitation_not_found');
      if (membership.role === 'invited') membership.role = 'member';
    },
    declineInvitation({ teamId }) {
      const team = findTeam(teamId);
      const membership = findMembership(team);
      if (team && membership?.role === 'invited')
        team.members = team.members.filter((member) => member !== membership);
    },
  };
}
