import { PlayerScreen } from '../features/playerStatistics/PlayerScreen';
import { EntryGapsScreen } from '../features/statistics/EntryGapsScreen';
import { ScopeStatisticsScreen } from '../features/statistics/ScopeStatisticsScreen';
import { Stack } from './Stack';

export const statisticsScreens = (
  <>
    <Stack.Screen name="ScopeStatistics" component={ScopeStatisticsScreen} />
    <Stack.Screen name="Player" component={PlayerScreen} />
    <Stack.Screen name="EntryGaps" component={EntryGapsScreen} />
  </>
);
