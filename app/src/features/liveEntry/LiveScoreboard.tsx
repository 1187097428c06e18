import { toggleClock } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { countShootoutGoals, formatScore } from '@hockey/core/game/score';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updateGameClock } from '../../data/games';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';
import { useWrite } from '../../state/useWrite';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Scoreboard } from '../games/Scoreboard';
import { useGameClock } from '../games/useGameClock';
import { useLatestDetail } from './useLatestDetail';

export const LiveScoreboard = memo(function LiveScoreboard({
  isReadOnly,
}: {
  isReadOnly: boolean;
}): ReactNode {
  const detail = useLatestDetail();
  const { game, clock, events } = detail;
  return (
    <Scoreboard detail={detail} translator={UI_TRANSLATOR}>
      <PeriodLabel game={game} clock={clock} />
      {clock.isShootout ? (
        <Text variant="digitsLarge" color="onScoreboard" allowFontScaling={false}>
          {formatScore(countShootoutGoals(events))}
        </Text>
      ) : (
        <ClockButton game={game} clock={clock} isReadOnly={isReadOnly} />
      )}
    </Scoreboard>
  );
});

const PeriodLabel = memo(function PeriodLabel({
  game,
  clock,
}: Pick<GameDetail, 'game' | 'clock'>): ReactNode {
  return (
    <Text variant="label" color="onScoreboardMuted" maxFontSizeMultiplier={GRID_FONT_SCALE}>
      {getPeriodName(game, clock.isShootout ? SHOOTOUT_PERIOD : clock.period, UI_TRANSLATOR)}
    </Text>
  );
});

const ClockButton = memo(function ClockButton({
  game,
  clock,
  isReadOnly,
}: Pick<GameDetail, 'game' | 'clock'> & { isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const { colors } = useTheme();
  const { getNow, playHaptic } = useServices();
  const runWrite = useWrite();
  const { clockText, isRunning } = useGameClock(game, clock);
  const Icon = isRunning ? Pause : Play;

  function handlePress(): void {
    const now = getNow();
    playHaptic('selection');
    void runWrite((database) =>
      updateGameClock(database, getGameKey(game), (current) => toggleClock(game, current, now)),
    );
  }

  return (
    <Touchable
      role="button"
      aria-label={t(isRunning ? 'clock.stop' : 'clock.start', { time: clockText })}
      disabled={isReadOnly}
      onPress={handlePress}
      style={[styles.clock, { backgroundColor: colors.scoreboardRaised }]}
    >
      <Icon size={22} color={isRunning ? colors.live : colors.gold} />
      <Text variant="digitsLarge" color="onScoreboard" isTabular allowFontScaling={false}>
        {clockText}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  clock: {
    alignSelf: 'stretch',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    borderRadius: RADII.card,
  },
});
