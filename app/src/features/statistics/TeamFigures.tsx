import { formatScore, formatWinLossRecord } from '@hockey/core/game/score';
import { formatStatistic } from '@hockey/core/statistics/formatStatistic';
import {
  computePenaltyKillPercentage,
  computePowerPlayPercentage,
} from '@hockey/core/statistics/rates';
import type { SummedBoxScores } from '@hockey/core/statistics/sumBoxScores';
import type { ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { FigureStrip } from '../../ui/FigureStrip';

export function TeamFigures({ totals }: { totals: SummedBoxScores }): ReactNode {
  const translator = useReportTranslator();
  const { t } = translator;
  const formatPercentage = (value: number | null): string =>
    formatStatistic(value, 'percentage', translator);
  return (
    <FigureStrip
      figures={[
        { label: t('team.record'), value: formatWinLossRecord(totals.record) },
        { label: t('team.goals'), value: formatScore(totals) },
        {
          label: t('team.powerPlayPercentage'),
          value: formatPercentage(computePowerPlayPercentage(totals.sides)),
        },
        {
          label: t('team.penaltyKillPercentage'),
          value: formatPercentage(computePenaltyKillPercentage(totals.sides)),
        },
      ]}
    />
  );
}
