import {
  formatClock,
  formatDuration,
  formatScoreboardClock,
  parseElapsedSeconds,
  type ClockDirection,
} from '@hockey/core/game/clockText';
import { getPeriodSeconds, listPeriods, type GameTime } from '@hockey/core/game/gameTime';
import { getPeriodAbbreviation } from '@hockey/core/locales/gameLabels';
import type { GameFormat } from '@hockey/core/records/game';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useSettings } from '../../state/SettingsProvider';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/forms/Field';
import { TextField } from '../../ui/forms/TextField';

export interface GameTimeInput {
  format: GameFormat;
  period: number;
  text: string;
  direction: ClockDirection;
  /** Null while `text` is not a time within the period. */
  time: GameTime | null;
  isErrorVisible: boolean;
  setPeriod: (period: number) => void;
  setText: (text: string) => void;
  /** Converts `text`, so that `time` stays the same. */
  setDirection: (direction: ClockDirection) => void;
  showError: () => void;
}

/** The state of `GameTimeFields`. The text is what the rink's scoreboard shows. */
export function useGameTimeInput(format: GameFormat, initialTime: GameTime): GameTimeInput {
  const [direction, setDirection] = useState(useSettings().clockDirection);
  const [period, setPeriod] = useState(initialTime.period);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The start of a period stays the start when `period` changes to one of another length.
  const defaultTime = initialTime.clockSeconds === 0 ? { period, clockSeconds: 0 } : initialTime;
  const text = typedText ?? formatScoreboardClock(format, defaultTime, direction);
  const clockSeconds = parseElapsedSeconds(text, getPeriodSeconds(format, period), direction);
  const time = clockSeconds === null ? null : { period, clockSeconds };
  return {
    format,
    period,
    text,
    direction,
    time,
    isErrorVisible: wasSubmitted && !time,
    setPeriod,
    setText: setTypedText,
    setDirection(newDirection) {
      setDirection(newDirection);
      if (time) setTypedText(formatScoreboardClock(format, time, newDirection));
    },
    showError: () => setWasSubmitted(true),
  };
}

export function GameTimeFields({
  input,
  lastPeriod,
}: {
  input: GameTimeInput;
  lastPeriod: number;
}): ReactNode {
  const { format, period, text, time } = input;
  const { t } = useTranslation('events');
  const invalidMessage = t('invalidTime', {
    limit: formatDuration(getPeriodSeconds(format, period)),
  });
  return (
    <>
      <Field label={t('period')}>
        <ChipGroup
          label={t('period')}
          options={listPeriods(lastPeriod).map((value) => ({
            value,
            label: getPeriodAbbreviation(format, value, UI_TRANSLATOR),
          }))}
          value={period}
          onChange={input.setPeriod}
        />
      </Field>
      <TextField
        label={t(`timeLabels.${input.direction}`)}
        value={text}
        onChangeText={input.setText}
        inputMode="decimal"
        selectTextOnFocus
        hint={time ? t('timeHint', { elapsed: formatClock(time.clockSeconds) }) : invalidMessage}
        error={input.isErrorVisible ? invalidMessage : undefined}
      />
    </>
  );
}
