import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isActionEnabled } from '@hockey/core/game/teamActions';
import { getPeriodAbbreviation } from '@hockey/core/locales/gameLabels';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { buildPeriodTable } from '@hockey/core/statistics/buildPeriodTable';
import { listShotMarkers } from '@hockey/core/statistics/shotMap';
import { buildTeamComparison } from '@hockey/core/statistics/buildTeamComparison';
import { useMemo, useState, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { ChipGroup } from '../../ui/ChipGroup';
import { ScrollContent } from '../../ui/Screen';
import { ComparisonCard } from '../statistics/ComparisonCard';
import { ShotMapCard } from '../statistics/ShotMapCard';
import { SummaryTable } from '../statistics/SummaryTable';

export function GameTotalsTab({
  detail: { game, events, actions },
  boxScore,
}: {
  detail: GameDetail;
  boxScore: BoxScore;
}): ReactNode {
  const translator = useReportTranslator();
  const { t } = translator;
  const [selectedPeriod, setSelectedPeriod] = useState<number | null>(null);
  const shots = useMemo(
    () =>
      listShotMarkers(events)
        .filter(({ actionId }) => isActionEnabled(actions, actionId))
        .filter(({ period }) => selectedPeriod === null || period === selectedPeriod),
    [events, actions, selectedPeriod],
  );
  const periodOptions = boxScore.periods.map(({ period }) => ({
    value: period,
    label: getPeriodAbbreviation(game, period, translator),
  }));

  return (
    <ScrollContent>
      <ShotMapCard
        shots={shots}
        filters={
          <ChipGroup
            label={t('table.byPeriod')}
            options={[{ value: null, label: t('shotMap.allPeriods') }, ...periodOptions]}
            value={selectedPeriod}
            onChange={setSelectedPeriod}
          />
        }
      />
      <ComparisonCard rows={buildTeamComparison(boxScore, actions, translator)} />
      <SummaryTable
        title={t('table.byPeriod')}
        headings={[...periodOptions.map(({ label }) => label), t('table.total')]}
        rows={buildPeriodTable(boxScore.periods, actions, translator).map(
          ({ actionId, label, counts, total }) => ({
            id: actionId,
            label,
            values: [...counts, total],
          }),
        )}
      />
    </ScrollContent>
  );
}
