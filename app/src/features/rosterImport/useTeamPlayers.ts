import type { Player } from '@hockey/core/records/player';
import type { UseQueryResult } from '@tanstack/react-query';
import { listPlayers } from '../../data/players';
import { findTeam } from '../../data/teams';
import { useScreenQuery } from '../../state/useScreenQuery';

/** The data is null when the team is deleted. */
export function useTeamPlayers(teamId: string): UseQueryResult<Player[] | null> {
  return useScreenQuery(
    ['players', teamId],
    async (database) => (await findTeam(database, teamId)) && listPlayers(database, teamId),
  );
}
