import type { UseQueryResult } from '@tanstack/react-query';
import { findTeamSharing, type TeamSharing } from '../../../data/sync/teamSharing';
import { useScreenQuery } from '../../../state/useScreenQuery';

export function useTeamSharing(teamId: string): UseQueryResult<TeamSharing | null> {
  return useScreenQuery(['teamSharing', teamId], (database) => findTeamSharing(database, teamId));
}
