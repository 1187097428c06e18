import type { GameDetail } from '@hockey/core/game/gameDetail';
import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../../data/records/saveRecord';
import { useAppNavigation } from '../../../navigation/routes';
import { useWrite } from '../../../state/useWrite';
import type { Confirmation } from '../../../ui/ConfirmationPage';
import type { LeaveGuard } from '../../../ui/forms/useLeaveGuard';

/** Returns the `deletion` of the game's `FormScreen`, or null for a game that is not stored yet. */
export function useGameDeletion(detail: GameDetail | null, guard: LeaveGuard): Confirmation | null {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  if (!detail) return null;
  const { game, events } = detail;

  /** Closes the form, and the screens below it that show the same game. */
  function closeGameScreens(): void {
    const { routes } = navigation.getState();
    const gameRoutes = routes.filter(
      ({ params }) => params && 'gameId' in params && params.gameId === game.id,
    );
    navigation.pop(gameRoutes.length);
  }

  return {
    title: t('deletion.title'),
    message: t('deletion.message', { opponent: game.opponent, count: events.length }),
    confirmLabel: t('deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((database) => deleteRecord(database, 'game', game));
      if (isDeleted) guard.leaveScreen(closeGameScreens);
    },
  };
}
