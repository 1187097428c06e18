import { getClockTime, type ClockState } from '@hockey/core/game/clockState';
import { formatScoreboardClock } from '@hockey/core/game/clockText';
import { getPeriodSeconds, type GameTime } from '@hockey/core/game/gameTime';
import type { GameFormat } from '@hockey/core/records/game';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';

const POLL_INTERVAL_MS = 100;

interface GameClockReading {
  time: GameTime;
  /** What the rink's scoreboard shows. */
  clockText: string;
  isRunning: boolean;
  isPeriodOver: boolean;
}

/** Renders the calling component once a second while the clock runs, so call it in a leaf. */
export function useGameClock(format: GameFormat, clock: ClockState): GameClockReading {
  const { getNow } = useServices();
  const { clockDirection } = useSettings();
  const shouldPoll = useIsFocused() && clock.startedAt !== null;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = shouldPoll ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [shouldPoll],
  );
  const clockSeconds = useSyncExternalStore(
    subscribe,
    () => getClockTime(format, clock, getNow()).clockSeconds,
  );

  const time = { period: clock.period, clockSeconds };
  const isPeriodOver = clockSeconds === getPeriodSeconds(format, clock.period);
  return {
    time,
    clockText: formatScoreboardClock(format, time, clockDirection),
    isRunning: clock.startedAt !== null && !isPeriodOver,
    isPeriodOver,
  };
}
