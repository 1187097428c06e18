import { useFocusEffect } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useLiveSync, useOptionalSyncClient } from '../../state/SyncProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { LiveGameView } from './LiveGameView';
import { useLiveGame } from './useLiveGame';

export function LiveEntryScreen({ route, navigation }: ScreenProps<'LiveEntry'>): ReactNode {
  const gameKey = route.params;
  const { t } = useTranslation('liveEntry');
  const query = useLiveGame(gameKey);
  useFocusEffect(useServices().keepScreenAwake);
  useLiveSync(!query.data?.detail.result);
  // A tap waits for the sync page that is being stored.
  const syncClient = useOptionalSyncClient();
  useFocusEffect(useCallback(() => syncClient?.limitPageSize(), [syncClient]));

  if (!query.data || query.isError) return <QueryFallbackScreen query={query} isScoreboard />;
  if (query.data.detail.result) {
    return (
      <Screen header={<Header isScoreboard />}>
        <EmptyState icon={Flag} title={t('finished.title')} message={t('finished.message')}>
          <Button
            label={t('finished.action')}
            onPress={() => navigation.replace('GameStatistics', gameKey)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <LiveGameView liveGame={query.data} />;
}
