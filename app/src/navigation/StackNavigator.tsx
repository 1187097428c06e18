import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountScreen } from '../features/account/AccountScreen';
import { ChangeEmailScreen } from '../features/account/forms/ChangeEmailScreen';
import { ChangePasswordScreen } from '../features/account/forms/ChangePasswordScreen';
import { DeleteFromServerScreen } from '../features/account/forms/DeleteFromServerScreen';
import { RegisterScreen } from '../features/account/forms/RegisterScreen';
import { ResetPasswordScreen } from '../features/account/forms/ResetPasswordScreen';
import { SignInScreen } from '../features/account/forms/SignInScreen';
import { MembersScreen } from '../features/account/sharing/MembersScreen';
import { UploadTeamsScreen } from '../features/account/sharing/UploadTeamsScreen';
import { ActionEditScreen } from '../features/actions/ActionEditScreen';
import { ActionsScreen } from '../features/actions/ActionsScreen';
import { EventEditScreen } from '../features/events/EventEditScreen';
import { GameEditScreen } from '../features/games/GameEditScreen';
import { GamesScreen } from '../features/games/GamesScreen';
import { GameStatisticsScreen } from '../features/gameStatistics/GameStatisticsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LiveEntryScreen } from '../features/liveEntry/LiveEntryScreen';
import { PlayerEditScreen } from '../features/players/PlayerEditScreen';
import { PlayerScreen } from '../features/playerStatistics/PlayerScreen';
import { SentReportScreen } from '../features/reports/SentReportScreen';
import { SentReportsScreen } from '../features/reports/SentReportsScreen';
import { ContactsImportScreen } from '../features/rosterImport/ContactsImportScreen';
import { PlayerNumbersScreen } from '../features/rosterImport/PlayerNumbersScreen';
import { TextImportScreen } from '../features/rosterImport/TextImportScreen';
import { SeasonEditScreen } from '../features/schedule/SeasonEditScreen';
import { TournamentEditScreen } from '../features/schedule/TournamentEditScreen';
import { TournamentsScreen } from '../features/schedule/TournamentsScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TeamSettingsScreen } from '../features/settings/TeamSettingsScreen';
import { EntryGapsScreen } from '../features/statistics/EntryGapsScreen';
import { ScopeStatisticsScreen } from '../features/statistics/ScopeStatisticsScreen';
import { TeamDetailScreen } from '../features/teams/TeamDetailScreen';
import { TeamEditScreen } from '../features/teams/TeamEditScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="TeamEdit" component={TeamEditScreen} />
      <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
      <Stack.Screen name="PlayerEdit" component={PlayerEditScreen} />
      <Stack.Screen name="SeasonEdit" component={SeasonEditScreen} />
      <Stack.Screen name="Tournaments" component={TournamentsScreen} />
      <Stack.Screen name="TournamentEdit" component={TournamentEditScreen} />
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="GameEdit" component={GameEditScreen} />
      <Stack.Screen
        name="LiveEntry"
        component={LiveEntryScreen}
        getId={({ params }) => `${params.teamId} ${params.gameId}`}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="EventEdit" component={EventEditScreen} />
      <Stack.Screen name="GameStatistics" component={GameStatisticsScreen} />
      <Stack.Screen name="ScopeStatistics" component={ScopeStatisticsScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="EntryGaps" component={EntryGapsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
      <Stack.Screen name="Actions" component={ActionsScreen} />
      <Stack.Screen name="ActionEdit" component={ActionEditScreen} />
      <Stack.Screen name="TextImport" component={TextImportScreen} />
      <Stack.Screen name="ContactsImport" component={ContactsImportScreen} />
      <Stack.Screen name="PlayerNumbers" component={PlayerNumbersScreen} />
      <Stack.Screen name="SentReports" component={SentReportsScreen} />
      <Stack.Screen name="SentReport" component={SentReportScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="UploadTeams" component={UploadTeamsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="DeleteFromServer" component={DeleteFromServerScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
    </Stack.Navigator>
  );
}
