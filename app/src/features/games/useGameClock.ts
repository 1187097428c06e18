import { getClockTime, type ClockState } from '@hockey/core/game/clockState';
import { formatScoreboardClock } from '@hockey/core/game/clockText';
import { getPeriodSeconds } from '@hockey/core/game/gameTime';
import type { GameFormat } from '@hockey/core/records/game';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';

const POLL_INTERVAL_MS = 100;

interface GameClockReading {
  /** What the rink's scoreboard shows. */
  clockText: string;
  isRunning: boolean;
}

/** Renders the calling component only when the result of `select` changes, by `Object.is`. */
export function useClockValue<Value>(
  format: GameFormat,
  clock: ClockState,
  select: (clockSeconds: number) => Value,
): Value {
  const { getNow } = useServices();
  const shouldPoll = useIsFocused() && clock.startedAt !== null;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = shouldPoll ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [shouldPoll],
  );
  return useSyncExternalStore(subscribe, () =>
    select(getClockTime(format, clock, getNow()).clockSeconds),
  );
}

/** Renders the calling component once a second while the clock runs, so call it in a leaf. */
export function useGameClock(format: GameFormat, clock: ClockState): GameClockReading {
  const { period, startedAt } = clock;
  const { clockDirection } = useSettings();
  const clockSeconds = useClockValue(format, clock, (seconds) => seconds);
  return {
    clockText: formatScoreboardClock(format, { period, clockSeconds }, clockDirection),
    isRunning: startedAt !== null && clockSeconds < getPeriodSeconds(format, period),
  };
}
