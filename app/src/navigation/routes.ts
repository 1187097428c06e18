import type { RecordKey } from '@hockey/core/records/fields';
import type { GameKey } from '@hockey/core/records/game';
import type { PlayerGroup } from '@hockey/core/statistics/columnDefinitions';
import type { EntryGap } from '@hockey/core/statistics/entryNotes';
import type { ScopeFilter } from '@hockey/core/statistics/scope';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TeamTab = 'players' | 'seasons' | 'statistics';
export type GameTab = 'single' | 'game' | 'sheet';
export type ScoreSheetFilter = 'all' | 'goals' | 'penalties' | 'incomplete';

/** An edit screen without the record's id creates a new record. */
export type Routes = {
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
  /** Without `filter`, this screen and Player show the active season. */
  ScopeStatistics: { teamId: string; filter?: ScopeFilter };
  Player: { teamId: string; playerId: string; filter?: ScopeFilter; group?: PlayerGroup };
  /** `playerId` limits the list to that player's games. */
  EntryGaps: { teamId: string; filter: ScopeFilter; gap: EntryGap; playerId?: string };
  Settings: undefined;
  About: undefined;
  TeamSettings: { teamId: string };
  Actions: { teamId: string };
  ActionEdit: { teamId: string; actionId?: string };
  TextImport: { teamId: string };
  ContactsImport: { teamId: string };
  PlayerNumbers: { teamId: string; playerIds: string[] };
  SentReports: undefined;
  SentReport: RecordKey;
  Account: undefined;
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { username: string };
  UploadTeams: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  DeleteFromServer: { target: 'remoteData' | 'account' };
  Members: { teamId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
