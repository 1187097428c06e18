import type { GameDetail } from '@hockey/core/game/gameDetail';
import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { getPeriodAbbreviation } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import type { GameAnalysis } from '@hockey/core/statistics/analyzeGame';
import { computeScoreSheet, type ScoreSheetEntry } from '@hockey/core/statistics/scoreSheet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LiveGame } from '../../data/liveGames';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';
import { EventRow } from '../events/EventRow';
import { useUndoEntry } from './useUndoEntry';

interface RecentEventsProps extends Pick<LiveGame, 'detail' | 'lastEntry'> {
  analysis: GameAnalysis;
}

/** This device's last entry stays on top with Undo. The other events follow, latest first. */
export function RecentEvents({ detail, analysis, lastEntry }: RecentEventsProps): ReactNode {
  const { game, clock, players, actions } = detail;
  const { t } = useTranslation('liveEntry');
  const undoEntry = useUndoEntry(game);
  const entries = computeScoreSheet(analysis, detail.actions).reverse();
  const pinnedEntry = entries.find(({ event }) => event.id === lastEntry?.eventId);

  function renderRow(entry: ScoreSheetEntry): ReactElement {
    const { period } = entry.event;
    const isEarlierPeriod =
      period !== SHOOTOUT_PERIOD && (period !== clock.period || clock.isShootout);
    return (
      <RecentEventRow
        {...entry}
        game={game}
        players={players}
        actions={actions}
        isScoreVisible={entry.strength !== null && entry !== pinnedEntry}
        periodLabel={
          isEarlierPeriod ? getPeriodAbbreviation(game, period, UI_TRANSLATOR) : undefined
        }
      />
    );
  }

  if (entries.length === 0) {
    return (
      <Card style={[styles.card, layout.center]}>
        <Text color="textMuted" align="center">
          {t('noEvents')}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {pinnedEntry && (
        <>
          <View style={styles.pinnedRow}>
            <View style={layout.fill}>{renderRow(pinnedEntry)}</View>
            <Chip
              label={t(lastEntry?.assistPlayerId ? 'undoAssist' : 'undo')}
              icon={Undo2}
              tone="inverse"
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              onPress={undoEntry}
            />
          </View>
          <Divider />
        </>
      )}
      <FlatList
        data={entries.filter((entry) => entry !== pinnedEntry)}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={4}
        windowSize={3}
      />
    </Card>
  );
}

interface RecentEventRowProps
  extends ScoreSheetEntry, Pick<GameDetail, 'game' | 'players' | 'actions'> {
  isScoreVisible: boolean;
  periodLabel?: string;
}

/** Takes the entry's fields, because every analysis creates new entries for the same events. */
const RecentEventRow = memo(function RecentEventRow({
  game,
  players,
  actions,
  isScoreVisible,
  periodLabel,
  ...entry
}: RecentEventRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EventRow
      entry={entry}
      detail={{ players, actions }}
      translator={UI_TRANSLATOR}
      isScoreVisible={isScoreVisible}
      periodLabel={periodLabel}
      onEdit={() =>
        navigation.navigate('EventEdit', { ...getGameKey(game), eventId: entry.event.id })
      }
    />
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 56, padding: 0, gap: 0, overflow: 'hidden' },
  pinnedRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
});
