import { getPenalizedSide, getScoringSide } from '@hockey/core/game/builtInActions';
import { getClockTime } from '@hockey/core/game/clockState';
import { formatDuration } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { hasEventTimes } from '@hockey/core/game/gameLog';
import { getPeriodSeconds, type GameTime } from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import {
  listManpowerPhases,
  type ManpowerPhase,
} from '@hockey/core/game/manpower/listManpowerPhases';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import { joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useStableCallback } from '../../state/useStableCallback';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useClockValue } from '../games/useGameClock';
import { useSetStep } from './entryStore';

/** Three chips share one row, which leaves little room for larger text. */
const MAX_FONT_SCALE = 1.1;

/** In a narrower window, the icons would truncate the goalie's name during a power play. */
const MIN_WIDTH_FOR_ICONS = 385;

const MemoizedChip = memo(Chip);

/** The goalie in net, the manpower countdown and the clock editor. */
export function ScoreboardChips({
  detail,
  isReadOnly,
}: {
  detail: GameDetail;
  isReadOnly: boolean;
}): ReactNode {
  const { t } = useTranslation(['liveEntry', 'events']);
  const setStep = useSetStep();
  const { getNow } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * Math.min(fontScale, MAX_FONT_SCALE);
  const getTime = (): GameTime => getClockTime(detail.game, detail.clock, getNow());
  const changeGoalie = useStableCallback(() => setStep({ name: 'goalie', time: getTime() }));
  const editClock = useStableCallback(() => setStep({ name: 'clock', time: getTime() }));
  const changeTime = useLastChangeTime(detail);
  const { goalieId, isEmptyNet } = getNetState(detail, changeTime);
  const noGoalieLabel = t(isEmptyNet ? 'events:emptyNet' : 'goalie.choose');
  const goalieLabel = goalieId ? joinPlayerNames([goalieId], detail.players) : noGoalieLabel;

  return (
    <View style={styles.row}>
      <MemoizedChip
        label={goalieLabel}
        accessibilityLabel={t('goalie.change', { name: goalieLabel })}
        icon={hasIcons ? Shield : undefined}
        tone={isEmptyNet ? 'opponent' : 'scoreboard'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={isReadOnly ? undefined : changeGoalie}
        style={layout.shrink}
      />
      {!detail.clock.isShootout && <SituationChip detail={detail} changeTime={changeTime} />}
      {!isReadOnly && (
        <MemoizedChip
          label={t('clock.chip')}
          accessibilityLabel={t('clock.edit')}
          icon={hasIcons ? Pencil : undefined}
          tone="scoreboard"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={editClock}
        />
      )}
    </View>
  );
}

/** Returns the time of the period's latest goal, penalty or goalie change, or else its start. */
function useLastChangeTime({ game, clock, events }: GameDetail): GameTime {
  const changeSeconds = events
    .filter(
      ({ period, actionTypeId: id }) =>
        period === clock.period &&
        (getScoringSide(id) || getPenalizedSide(id) || id === 'goalie_change'),
    )
    .map((event) => event.clockSeconds);
  const clockSeconds = useClockValue(game, clock, (currentSeconds) =>
    Math.max(0, ...changeSeconds.filter((seconds) => seconds <= currentSeconds)),
  );
  return { period: clock.period, clockSeconds };
}

function SituationChip({
  detail,
  changeTime,
}: {
  detail: GameDetail;
  changeTime: GameTime;
}): ReactNode {
  const { game, clock, events } = detail;
  const { t } = useTranslation('liveEntry');
  const phases = listManpowerPhases(game, events, changeTime);
  const periodSeconds = getPeriodSeconds(game, clock.period);
  const phase = useClockValue(game, clock, (seconds) =>
    phases.find(({ endClockSeconds }) => seconds < endClockSeconds),
  );
  const isPeriodOver = useClockValue(game, clock, (seconds) => seconds === periodSeconds);
  const hasPeriodStarted = useClockValue(
    game,
    clock,
    (seconds) => seconds > 0 || clock.startedAt !== null,
  );

  if (phase && (hasPeriodStarted || hasEventTimes(events)))
    return <CountdownChip detail={detail} phase={phase} />;
  if (hasPeriodStarted && !isPeriodOver) return null;
  return (
    <Chip
      label={t(isPeriodOver ? 'clock.periodOver' : 'clock.suggestion')}
      tone="scoreboardHint"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}

function CountdownChip({
  detail: { game, clock },
  phase: { skaterCounts, endClockSeconds },
}: {
  detail: GameDetail;
  phase: ManpowerPhase;
}): ReactNode {
  const { t } = useTranslation('liveEntry');
  const remainingSeconds = useClockValue(game, clock, (seconds) =>
    Math.max(0, endClockSeconds - seconds),
  );
  const { labelKey, tone } = getSituation(skaterCounts.us - skaterCounts.opponent);
  return (
    <Chip
      label={joinLabels([
        t(`manpower.${labelKey}`, skaterCounts),
        formatDuration(remainingSeconds),
      ])}
      tone={tone}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}

function getSituation(skaterAdvantage: number): {
  labelKey: 'powerPlay' | 'shortHanded' | 'even';
  tone: 'gold' | 'opponent' | 'scoreboardInverse';
} {
  if (skaterAdvantage > 0) return { labelKey: 'powerPlay', tone: 'gold' };
  if (skaterAdvantage < 0) return { labelKey: 'shortHanded', tone: 'opponent' };
  return { labelKey: 'even', tone: 'scoreboardInverse' };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
