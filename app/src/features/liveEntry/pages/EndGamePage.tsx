import { createStoppedClock } from '@hockey/core/game/clockState';
import { formatDuration } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import {
  compareGameTimes,
  getPeriodEnd,
  isOvertime,
  type GameTime,
} from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import { countGoals, countShootoutGoals, formatScore, getOutcome } from '@hockey/core/game/score';
import type { Side } from '@hockey/core/game/side';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { finishGame, updateGameClock, type GameEnd } from '../../../data/games';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useWrite } from '../../../state/useWrite';
import { IconBadge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { FieldError } from '../../../ui/forms/Field';
import { layout, Row } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/ListRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SheetPage } from '../../../ui/Sheet';
import { useSetStep } from '../entryStore';
import { useGameStateWrite } from '../useGameStateWrite';

interface EndGamePageProps {
  detail: GameDetail;
  time: GameTime;
}

export function EndGamePage({ detail, time }: EndGamePageProps): ReactNode {
  return detail.clock.isShootout ? (
    <ShootoutWinnerPage detail={detail} />
  ) : (
    <EndOfPlayPage detail={detail} time={time} />
  );
}

function EndOfPlayPage({ detail, time }: EndGamePageProps): ReactNode {
  const { game } = detail;
  const { t } = useTranslation('liveEntry');
  const runWrite = useGameStateWrite(game);
  const setStep = useSetStep();
  const endGame = useEndGame(detail);
  const score = countGoals(detail.events);
  const isTied = getOutcome(score) === 'tie';
  const isInOvertime = isOvertime(game, time.period);
  const canContinue = isTied && time.period >= game.periods;
  const fullTime = getPeriodEnd(game, Math.max(time.period, game.periods));
  const hasTimeLeft = compareGameTimes(time, fullTime) < 0;
  const [isFullTime, setIsFullTime] = useState(!hasTimeLeft);
  const end: GameEnd = {
    endPeriod: isFullTime ? fullTime.period : time.period,
    endClockSeconds: isFullTime ? null : time.clockSeconds,
    shootoutWinner: null,
  };

  async function startShootout(): Promise<void> {
    const clock = { ...createStoppedClock(fullTime), isShootout: true };
    const isSaved = await runWrite((database) =>
      updateGameClock(database, getGameKey(game), () => clock),
    );
    if (!isSaved) return;
    setStep(getNetState(detail, fullTime).isEmptyNet ? { name: 'goalie', time: fullTime } : null);
  }

  return (
    <SheetPage
      title={t(canContinue ? 'gameEnd.tiedTitle' : 'gameEnd.title', { score: formatScore(score) })}
      subtitle={t(canContinue ? 'gameEnd.tiedSubtitle' : 'gameEnd.subtitle')}
      leading={<IconBadge icon={Flag} size={42} />}
      footer={
        <>
          {canContinue && (
            <Row>
              <Button
                label={t('gameEnd.overtime')}
                tone="primaryTint"
                onPress={() => setStep({ name: isInOvertime ? 'endPeriod' : 'overtime' })}
                style={layout.fill}
              />
              <Button
                label={t('gameEnd.shootout')}
                tone="primaryTint"
                onPress={startShootout}
                style={layout.fill}
              />
            </Row>
          )}
          <Button label={t('endGame')} onPress={() => endGame(end)} />
        </>
      }
    >
      {hasTimeLeft && (isTied || !isInOvertime) && (
        <RowCard>
          <SwitchRow
            title={t('gameEnd.fullTime')}
            subtitle={t('gameEnd.fullTimeHint', {
              period: getPeriodName(game, time.period, UI_TRANSLATOR).toLowerCase(),
              time: formatDuration(time.clockSeconds),
            })}
            value={isFullTime}
            onChange={setIsFullTime}
          />
        </RowCard>
      )}
    </SheetPage>
  );
}

const WINNERS_BY_OUTCOME = { win: 'us', loss: 'opponent', tie: null } as const;

function ShootoutWinnerPage({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const endGame = useEndGame(detail);
  const [shootoutWinner, setShootoutWinner] = useState<Side | null>(
    WINNERS_BY_OUTCOME[getOutcome(countShootoutGoals(detail.events))],
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);

  async function submitWinner(): Promise<void> {
    setWasSubmitted(true);
    if (!shootoutWinner) return;
    await endGame({ endPeriod: detail.clock.period, endClockSeconds: null, shootoutWinner });
  }

  return (
    <SheetPage
      title={t('gameEnd.winner')}
      subtitle={t('gameEnd.subtitle')}
      leading={<IconBadge icon={Flag} size={42} />}
      footer={<Button label={t('endGame')} onPress={submitWinner} />}
    >
      <SegmentedControl<Side>
        label={t('gameEnd.winner')}
        options={[
          { value: 'us', label: detail.team.name },
          { value: 'opponent', label: detail.game.opponent },
        ]}
        value={shootoutWinner}
        onChange={setShootoutWinner}
      />
      {wasSubmitted && !shootoutWinner && <FieldError message={t('gameEnd.missingWinner')} />}
    </SheetPage>
  );
}

function useEndGame({ game }: GameDetail): (end: GameEnd) => Promise<void> {
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const setStep = useSetStep();
  return async (end) => {
    if (!(await runWrite((database) => finishGame(database, getGameKey(game), end)))) return;
    setStep(null);
    // The user may have left during the write. This would then replace another screen.
    if (navigation.isFocused()) navigation.replace('GameStatistics', getGameKey(game));
  };
}
