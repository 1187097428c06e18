import { formatDuration } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { hasEventTimes } from '@hockey/core/game/gameLog';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import { computeManpower } from '@hockey/core/game/manpower/computeManpower';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import { joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useGameClock } from '../games/useGameClock';
import { useSetStep } from './entryStore';

/** Three chips share one row, which leaves little room for larger text. */
const MAX_FONT_SCALE = 1.1;

/** The goalie in net, the manpower countdown and the clock editor. */
export function ScoreboardChips({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'events']);
  const setStep = useSetStep();
  const { time, isRunning, isPeriodOver } = useGameClock(detail.game, detail.clock);
  const { goalieId, isEmptyNet } = getNetState(detail, time);
  const noGoalieLabel = t(isEmptyNet ? 'events:emptyNet' : 'goalie.choose');
  const goalieLabel = goalieId ? joinPlayerNames([goalieId], detail.players) : noGoalieLabel;

  return (
    <View style={styles.row}>
      <Chip
        label={goalieLabel}
        accessibilityLabel={t('goalie.change', { name: goalieLabel })}
        icon={Shield}
        tone={isEmptyNet ? 'opponent' : 'scoreboard'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={() => setStep({ name: 'goalie', time })}
        style={layout.shrink}
      />
      {!detail.clock.isShootout && (
        <SituationChip
          detail={detail}
          time={time}
          isRunning={isRunning}
          isPeriodOver={isPeriodOver}
        />
      )}
      <Chip
        label={t('clock.chip')}
        accessibilityLabel={t('clock.edit')}
        icon={Pencil}
        tone="scoreboard"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={() => setStep({ name: 'clock', time })}
      />
    </View>
  );
}

interface SituationChipProps {
  detail: GameDetail;
  time: GameTime;
  isRunning: boolean;
  isPeriodOver: boolean;
}

function SituationChip({
  detail: { game, events },
  time,
  isRunning,
  isPeriodOver,
}: SituationChipProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const hasPeriodStarted = isRunning || time.clockSeconds > 0;
  const { skaterCounts, secondsUntilChange } = computeManpower(game, events, time);

  if (secondsUntilChange !== null && (hasPeriodStarted || hasEventTimes(events))) {
    const { labelKey, tone } = getSituation(skaterCounts.us - skaterCounts.opponent);
    return (
      <Chip
        label={joinLabels([
          t(`manpower.${labelKey}`, skaterCounts),
          formatDuration(secondsUntilChange),
        ])}
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
    );
  }
  if (hasPeriodStarted && !isPeriodOver) return null;
  return (
    <Chip
      label={t(isPeriodOver ? 'clock.periodOver' : 'clock.suggestion')}
      tone="scoreboardHint"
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
