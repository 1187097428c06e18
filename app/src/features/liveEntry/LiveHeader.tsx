import { toggleClock } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { countShootoutGoals, formatScore, type Score } from '@hockey/core/game/score';
import { getPeriodName, joinLabels } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { updateGameClock } from '../../data/games';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useSyncState } from '../../state/SyncProvider';
import { useWrite } from '../../state/useWrite';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DuplicateEventNotice } from '../events/DuplicateEventNotice';
import { Scoreboard } from '../games/Scoreboard';
import { useGameClock } from '../games/useGameClock';
import { useSetStep } from './entryStore';
import { ScoreboardChips } from './ScoreboardChips';
import { useLatestDetail } from './useLatestDetail';

export function LiveHeader({
  detail,
  score,
  isReadOnly,
}: {
  detail: GameDetail;
  score: Score;
  isReadOnly: boolean;
}): ReactNode {
  const { team, game, tournament, clock } = detail;
  const { t } = useTranslation(['liveEntry', 'sync']);
  const hasSyncFailed = useSyncState(({ outcome }) => outcome !== null && outcome !== 'synced');
  useChangeAnnouncement(
    t('scoreAnnouncement', { team: team.name, opponent: game.opponent, ...score }),
  );

  return (
    <Header
      isScoreboard
      subtitle={joinLabels([
        hasSyncFailed ? t('sync:status.failed') : null,
        tournament.name,
        UI_TRANSLATOR.t(game.home ? 'game.home' : 'game.away'),
      ])}
      trailing={
        <>
          <DuplicateEventNotice detail={detail} isChip />
          <HeaderButtons game={game} isReadOnly={isReadOnly} />
        </>
      }
    >
      <LatestScoreboard>
        <Text variant="label" color="onScoreboardMuted" maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {getPeriodName(game, clock.isShootout ? SHOOTOUT_PERIOD : clock.period, UI_TRANSLATOR)}
        </Text>
        {clock.isShootout ? (
          <Text variant="digitsLarge" color="onScoreboard" allowFontScaling={false}>
            {formatScore(countShootoutGoals(detail.events))}
          </Text>
        ) : (
          <ClockButton game={game} clock={clock} isReadOnly={isReadOnly} />
        )}
      </LatestScoreboard>
      <ScoreboardChips detail={detail} isReadOnly={isReadOnly} />
    </Header>
  );
}

function LatestScoreboard({ children }: { children: ReactNode }): ReactNode {
  const detail = useLatestDetail();
  return (
    <Scoreboard detail={detail} translator={UI_TRANSLATOR}>
      {children}
    </Scoreboard>
  );
}

const HeaderButtons = memo(function HeaderButtons({
  game,
  isReadOnly,
}: Pick<GameDetail, 'game'> & { isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'common']);
  const navigation = useAppNavigation();
  const setStep = useSetStep();
  return (
    <>
      <IconButton
        label={t('statistics')}
        icon={ChartColumn}
        color="onScoreboard"
        onPress={() => navigation.navigate('GameStatistics', getGameKey(game))}
      />
      {!isReadOnly && (
        <IconButton
          label={t('common:more')}
          icon={Ellipsis}
          color="onScoreboard"
          onPress={() => setStep({ name: 'menu' })}
        />
      )}
    </>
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

/** Has the screen reader speak `message` each time it changes. */
function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (previousMessageRef.current !== message) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}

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
