import { getClockTime } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getPeriodEnd } from '@hockey/core/game/gameTime';
import { analyzeGame } from '@hockey/core/statistics/analyzeGame';
import { useFocusEffect } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventReader } from '../../data/createEventReader';
import { findGameDetail } from '../../data/gameDetails';
import { isTeamReadOnly } from '../../data/sync/teamLinks';
import { findUndoEntry, type UndoEntry } from '../../data/undoEntries';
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
  const [readEvents] = useState(createEventReader);
  const query = useScreenQuery([gameKey], async (database) => {
    const detail = await findGameDetail(database, gameKey, readEvents);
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

  return (
    <EntryStoreContext value={entryStore}>
      <LiveGame {...query.data} />
    </EntryStoreContext>
  );
}

interface LiveGameProps {
  detail: GameDetail;
  isReadOnly: boolean;
  undoEntry: UndoEntry | null;
}

function LiveGame({ detail, isReadOnly, undoEntry }: LiveGameProps): ReactNode {
  const analyzedGame = useMemo(() => ({ detail, analysis: analyzeGame(detail) }), [detail]);
  // The score is painted first. The sheet and the list follow while touches are still blocked.
  const deferredGame = useDeferredValue(analyzedGame);
  const deferredUndoEntry = useDeferredValue(undoEntry);
  return (
    <>
      <Screen
        header={<LiveHeader {...analyzedGame} isReadOnly={isReadOnly} />}
        footer={
          isReadOnly ? (
            <TeamNotice teamId={detail.team.id} />
          ) : (
            <EndButtons game={detail.game} clock={detail.clock} />
          )
        }
      >
        <View style={styles.body}>
          <RecentEvents {...deferredGame} undoEntry={deferredUndoEntry} />
          {!isReadOnly && <ActionGrid detail={detail} />}
        </View>
      </Screen>
      {!isReadOnly && <EntrySheet {...deferredGame} />}
    </>
  );
}

const EndButtons = memo(function EndButtons({
  game,
  clock,
}: Pick<GameDetail, 'game' | 'clock'>): ReactNode {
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
});

const styles = StyleSheet.create({
  body: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
