import { getScoringSide } from '@hockey/core/game/builtInActions';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { Field } from '../../ui/forms/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { getIntermissionTime } from '../events/getIntermissionTime';
import { useSetStep, type PendingEntry } from './entryStore';

/** The period of a goal that is entered between two periods. Otherwise it renders nothing. */
export function IntermissionField({
  detail,
  entry,
}: {
  detail: GameDetail;
  entry: PendingEntry;
}): ReactNode {
  const { t } = useTranslation('liveEntry');
  const setStep = useSetStep();
  const periodEnd = getScoringSide(entry.actionTypeId) && getIntermissionTime(detail);
  if (!periodEnd) return null;
  const nextPeriodStart = { period: periodEnd.period + 1, clockSeconds: 0 };

  return (
    <Field label={t('goalPeriod')}>
      <SegmentedControl
        label={t('goalPeriod')}
        options={[periodEnd, nextPeriodStart].map(({ period }) => ({
          value: period,
          label: getPeriodName(detail.game, period, UI_TRANSLATOR),
        }))}
        value={entry.period}
        onChange={(period) => {
          const time = period === periodEnd.period ? periodEnd : nextPeriodStart;
          setStep({ name: 'entry', entry: { ...entry, ...time } });
        }}
      />
    </Field>
  );
}
