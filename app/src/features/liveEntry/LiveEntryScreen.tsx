import { getClockTime } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getPeriodEnd } from '@hockey/core/game/gameTime';
import { analyzeGame } from '@hockey/core/statistics/analyzeGame';
import { useFocusEffect } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findGameDetail } from '../../data/gameDetails';
import { isTeamReadOnly } from '../../data/sync/teamLinks';
import { findUndoEntry } from '../../data/undoEntries';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useLiveSync, useOptionalSyncClient } from '../../state/SyncProvider';
import { useScreenQuery } from '../../state/useScreenQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { layout, Row } from '../../ui/layout';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { CONTENT_COLUMN, SPACING } from '../../ui/theme';
import { TeamNotice } from '../account/sharing/TeamNotice';
import { ActionGrid } from './ActionGrid';
import { EntrySheet } from './EntrySheet';
import { createEntryStore, EntryStoreContext, useSetStep } from './entryStore';
import { LiveHeader } from './LiveHeader';
import { RecentEvents } from './RecentEvents';

export function LiveEntryScreen({ route, navigation }: ScreenProps<'LiveEntry'>): ReactNode {
  const gameKey = route.params;
  const { t } = useTranslation('liveEntry');
  const [entryStore] = useState(createEntryStore);
  const query = useScreenQuery([gameKey], async (database) => {
    const detail = await findGameDetail(database, gameKey);
    const isReadOnly = await isTeamReadOnly(database, gameKey.teamId);
    const undoEntry = isReadOnly ? null : await findUndoEntry(database, gameKey);
    return detail && { detail, isReadOnly, undoEntry };
  });
  useFocusEffect(useServices().keepScreenAwake);
  useLiveSync(!query.data?.detail.result);
  // A tap waits for the sync page that is being stored.
  const syncClient = useOptionalSyncClient();
  useFocusEffect(useCallback(() => syncClient?.limitPageSize(), [syncClient]));

  if (!query.data || query.isError) return <QueryFallbackScreen query={query} isScoreboard />;
  const { detail, isReadOnly, undoEntry } = query.data;
  if (detail.result) {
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

  const analysis = analyzeGame(detail);
  return (
    <EntryStoreContext value={entryStore}>
      <Screen
        header={<LiveHeader detail={detail} analysis={analysis} />}
        footer={
          isReadOnly ? <TeamNotice teamId={gameKey.teamId} /> : <EndButtons detail={detail} />
        }
      >
        <View style={styles.body}>
          <RecentEvents detail={detail} analysis={analysis} undoEntry={undoEntry} />
          {!isReadOnly && <ActionGrid detail={detail} />}
        </View>
      </Screen>
      {!isReadOnly && <EntrySheet detail={detail} />}
    </EntryStoreContext>
  );
}

function EndButtons({ detail: { game, clock } }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const { getNow } = useServices();
  const setStep = useSetStep();

  function endPeriod(): void {
    if (clock.period < game.periods) setStep({ name: 'endPeriod' });
    else setStep({ name: 'endGame', time: getPeriodEnd(game, clock.period) });
  }

  return (
    <Row>
      {!clock.isShootout && (
        <Button
          label={t('endPeriod')}
          tone="neutral"
          isCompact
          onPress={endPeriod}
          style={layout.fill}
        />
      )}
      <Button
        label={t('endGame')}
        tone="neutral"
        isCompact
        onPress={() => setStep({ name: 'endGame', time: getClockTime(game, clock, getNow()) })}
        style={layout.fill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
