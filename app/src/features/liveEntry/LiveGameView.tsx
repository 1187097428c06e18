import { analyzeGame } from '@hockey/core/statistics/analyzeGame';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveGame } from '../../data/liveGames';
import { useTrailingValue } from '../../state/useTrailingValue';
import { Screen } from '../../ui/Screen';
import { CONTENT_COLUMN, SPACING } from '../../ui/theme';
import { TeamNotice } from '../account/sharing/TeamNotice';
import { ActionGrid } from './ActionGrid';
import { EndButtons } from './EndButtons';
import { EntrySheet } from './EntrySheet';
import { createEntryStore, EntryStoreContext } from './entryStore';
import { LiveHeader } from './LiveHeader';
import { RecentEvents } from './RecentEvents';
import { LatestDetailContext } from './useLatestDetail';

/** Draws a change in three frames: the scoreboard, then the sheet, then what lies behind it. */
export function LiveGameView({ liveGame }: { liveGame: LiveGame }): ReactNode {
  const [entryStore] = useState(createEntryStore);
  const deferredLiveGame = useDeferredValue(liveGame);
  const trailingLiveGame = useTrailingValue(deferredLiveGame);
  return (
    <EntryStoreContext value={entryStore}>
      <LatestDetailContext value={liveGame.detail}>
        <LiveGameLayout {...trailingLiveGame} />
      </LatestDetailContext>
      {!liveGame.isReadOnly && <EntrySheet detail={deferredLiveGame.detail} />}
    </EntryStoreContext>
  );
}

const LiveGameLayout = memo(function LiveGameLayout({
  detail,
  isReadOnly,
  lastEntry,
}: LiveGame): ReactNode {
  const analysis = analyzeGame(detail);
  return (
    <Screen
      header={<LiveHeader detail={detail} score={analysis.score} isReadOnly={isReadOnly} />}
      footer={
        isReadOnly ? (
          <TeamNotice teamId={detail.team.id} />
        ) : (
          <EndButtons game={detail.game} clock={detail.clock} />
        )
      }
    >
      <View style={styles.body}>
        <RecentEvents detail={detail} analysis={analysis} lastEntry={lastEntry} />
        {!isReadOnly && <ActionGrid />}
      </View>
    </Screen>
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
