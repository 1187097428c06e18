import type { ReactNode } from 'react';
import { EventEditScreen } from '../features/events/EventEditScreen';
import { GameEditScreen } from '../features/games/GameEditScreen';
import { GamesScreen } from '../features/games/GamesScreen';
import { GameStatisticsScreen } from '../features/gameStatistics/GameStatisticsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LiveEntryScreen } from '../features/liveEntry/LiveEntryScreen';
import { PlayerEditScreen } from '../features/players/PlayerEditScreen';
import { SeasonEditScreen } from '../features/schedule/SeasonEditScreen';
import { TournamentEditScreen } from '../features/schedule/TournamentEditScreen';
import { TournamentsScreen } from '../features/schedule/TournamentsScreen';
import { TeamDetailScreen } from '../features/teams/TeamDetailScreen';
import { TeamEditScreen } from '../features/teams/TeamEditScreen';
import { accountScreens } from './accountScreens';
import { reportScreens } from './reportScreens';
import { setupScreens } from './setupScreens';
import { Stack } from './Stack';
import { statisticsScreens } from './statisticsScreens';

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
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="EventEdit" component={EventEditScreen} />
      <Stack.Screen name="GameStatistics" component={GameStatisticsScreen} />
      {accountScreens}
      {statisticsScreens}
      {setupScreens}
      {reportScreens}
    </Stack.Navigator>
  );
}
