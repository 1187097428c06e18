import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useLiveSync, useOptionalSyncClient } from '../../state/SyncProvider';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { EndedGameView } from './EndedGameView';
import { LiveGameView } from './LiveGameView';
import { useLiveGame } from './useLiveGame';

export function LiveEntryScreen({ route }: ScreenProps<'LiveEntry'>): ReactNode {
  const gameKey = route.params;
  const query = useLiveGame(gameKey);
  useFocusEffect(useServices().keepScreenAwake);
  useLiveSync(!query.data?.detail.result);
  // A tap waits for the sync page that is being stored.
  const syncClient = useOptionalSyncClient();
  useFocusEffect(useCallback(() => syncClient?.limitPageSize(), [syncClient]));

  if (!query.data || query.isError) return <QueryFallbackScreen query={query} isScoreboard />;
  if (query.data.detail.result) return <EndedGameView detail={query.data.detail} />;
  return <LiveGameView liveGame={query.data} />;
}
