import type { GameSummary } from '../../data/gameSummaries';
import { useAppNavigation } from '../../navigation/routes';

const SCREENS_BY_STATUS = {
  draft: 'GameEdit',
  live: 'LiveEntry',
  finished: 'GameStatistics',
} as const;

/** Returns the function that opens a game on the screen for its status. */
export function useOpenGame(): (game: GameSummary) => void {
  const navigation = useAppNavigation();
  return ({ teamId, id, status }) =>
    navigation.navigate(SCREENS_BY_STATUS[status], { teamId, gameId: id });
}
