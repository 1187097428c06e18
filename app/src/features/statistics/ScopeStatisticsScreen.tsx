import { buildScopeReport } from '@hockey/core/reports/buildScopeReport';
import { describeScope, type ScopeFilter } from '@hockey/core/statistics/scope';
import type { ReactNode } from 'react';
import { findScopeDetail } from '../../data/scopeDetails';
import type { ScreenProps } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useStatisticsQuery } from '../../state/useScreenQuery';
import { useStableCallback } from '../../state/useStableCallback';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ReportButtons } from '../reports/ReportButtons';
import { StatisticsTab } from './StatisticsTab';
import { TeamFigures } from './TeamFigures';

/** The statistics that a season or a tournament opens. */
export function ScopeStatisticsScreen({
  route,
  navigation,
}: ScreenProps<'ScopeStatistics'>): ReactNode {
  const { teamId, filter } = route.params;
  const translator = useReportTranslator();
  const query = useStatisticsQuery([teamId, filter], (database, options) =>
    findScopeDetail(database, teamId, filter, options),
  );
  const changeFilter = useStableCallback((value: ScopeFilter) =>
    navigation.setParams({ filter: value }),
  );
  if (!query.data) return <QueryFallbackScreen query={query} isScoreboard />;
  const scope = query.data;
  return (
    <Screen
      header={
        <Header
          isScoreboard
          title={scope.team.name}
          subtitle={describeScope(scope, translator)}
          trailing={
            scope.games.length > 0 && (
              <ReportButtons buildReport={() => buildScopeReport(scope, translator)} />
            )
          }
        >
          <TeamFigures scope={scope} />
        </Header>
      }
    >
      <StatisticsTab scope={scope} onFilterChange={changeFilter} />
    </Screen>
  );
}
