import {
  formatClock,
  formatDuration,
  formatScoreboardClock,
  parseElapsedSeconds,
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
  /** Null while `text` is not a time within the period. */
  time: GameTime | null;
  isErrorVisible: boolean;
  setPeriod: (period: number) => void;
  setText: (text: string) => void;
  showError: () => void;
}

/** The state of `GameTimeFields`. The text is what the rink's scoreboard shows. */
export function useGameTimeInput(format: GameFormat, initialTime: GameTime): GameTimeInput {
  const { clockDirection } = useSettings();
  const [period, setPeriod] = useState(initialTime.period);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The start of a period stays the start when `period` changes to one of another length.
  const defaultTime = initialTime.clockSeconds === 0 ? { period, clockSeconds: 0 } : initialTime;
  const text = typedText ?? formatScoreboardClock(format, defaultTime, clockDirection);
  const clockSeconds = parseElapsedSeconds(text, getPeriodSeconds(format, period), clockDirection);
  const time = clockSeconds === null ? null : { period, clockSeconds };
  return {
    format,
    period,
    text,
    time,
    isErrorVisible: wasSubmitted && !time,
    setPeriod,
    setText: setTypedText,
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
  const { clockDirection } = useSettings();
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
        label={t(`timeLabels.${clockDirection}`)}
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
