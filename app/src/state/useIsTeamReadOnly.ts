import { isTeamReadOnly } from '../data/sync/teamLinks';
import { useScreenQuery } from './useScreenQuery';

/** True after the user lost access to the team. Screens hide editing, and `saveRecord` refuses it. */
export function useIsTeamReadOnly(teamId: string): boolean {
  const query = useScreenQuery(['isTeamReadOnly', teamId], (database) =>
    isTeamReadOnly(database, teamId),
  );
  return query.data ?? false;
}
