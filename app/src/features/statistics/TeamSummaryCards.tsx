import type { ScopeDetail } from '@hockey/core/statistics/scope';
import { buildTeamSummary } from '@hockey/core/statistics/teamSummary';
import { useMemo, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { EntryNotes } from './EntryNotes';
import { GameChartCard } from './GameChartCard';
import { InsightsSection } from './InsightsSection';
import { RatesCard } from './RatesCard';
import { SummaryTable } from './SummaryTable';
import { TeamShotMapCard } from './TeamShotMapCard';

export function TeamSummaryCards({ scope }: { scope: ScopeDetail }): ReactNode {
  const translator = useReportTranslator();
  const summary = useMemo(() => buildTeamSummary(scope, translator), [scope, translator]);
  return (
    <>
      <InsightsSection insights={summary.insights} />
      <RatesCard rates={summary.rates} />
      {summary.periods && <SummaryTable {...summary.periods} />}
      <EntryNotes notes={summary.notes} scope={scope} />
      {summary.trend && <GameChartCard chart={summary.trend} />}
      <TeamShotMapCard shots={summary.shots} players={scope.players} />
      <SummaryTable {...summary.venues} />
      <SummaryTable {...summary.opponents} />
    </>
  );
}
