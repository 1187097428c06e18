import type { RosterPlayer } from '@hockey/core/roster/roster';
import { useTranslation } from 'react-i18next';
import { addPlayers } from '../../data/players';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useWrite } from '../../state/useWrite';
import type { LeaveGuard } from '../../ui/forms/useLeaveGuard';
import { useShowToast } from '../../ui/overlayStore';

type ImportPlayers = (players: RosterPlayer[], nextScreen: 'roster' | 'numbers') => Promise<void>;

/** Returns the function that adds `players` in one transaction and then leaves the screen. */
export function useImportPlayers(teamId: string, guard: LeaveGuard): ImportPlayers {
  const { t } = useTranslation('rosterImport');
  const { generateId } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showToast = useShowToast();

  return async (players, nextScreen) => {
    const newPlayers = players.map((player) => ({
      ...player,
      teamId,
      id: generateId(),
      active: true,
    }));
    if (!(await runWrite((database) => addPlayers(database, newPlayers)))) return;
    if (nextScreen === 'numbers') {
      const playerIds = newPlayers.map((player) => player.id);
      guard.leaveScreen(() => navigation.replace('PlayerNumbers', { teamId, playerIds }));
    } else {
      showToast('success', t('imported', { count: players.length }));
      guard.leaveScreen();
    }
  };
}
