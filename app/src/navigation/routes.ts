import type { GameKey } from '@hockey/core/records/game';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { ReportRoutes } from './reportRoutes';
import type { SetupRoutes } from './setupRoutes';
import type { StatisticsRoutes } from './statisticsRoutes';

export type TeamTab = 'players' | 'seasons' | 'statistics';
export type GameTab = 'single' | 'game' | 'sheet';
export type ScoreSheetFilter = 'all' | 'goals' | 'penalties' | 'incomplete';

/** An edit screen without the record's id creates a new record. */
export type Routes = AccountRoutes &
  StatisticsRoutes &
  SetupRoutes &
  ReportRoutes & {
    Home: undefined;
    TeamEdit: { teamId?: string };
    TeamDetail: { teamId: string; tab?: TeamTab };
    PlayerEdit: { teamId: string; playerId?: string };
    SeasonEdit: { teamId: string; seasonId?: string };
    Tournaments: { teamId: string; seasonId: string };
    TournamentEdit: { teamId: string; seasonId: string; tournamentId?: string };
    Games: { teamId: string; tournamentId: string };
    GameEdit: { teamId: string; tournamentId?: string; gameId?: string };
    LiveEntry: GameKey;
    EventEdit: GameKey & { eventId?: string };
    GameStatistics: GameKey & { tab?: GameTab; filter?: ScoreSheetFilter };
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
