import { joinLabels } from '@hockey/core/locales/gameLabels';
import { buildScopeReport } from '@hockey/core/reports/buildScopeReport';
import { describeScope, type ScopeFilter } from '@hockey/core/statistics/scope';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findScopeDetail } from '../../data/scopeDetails';
import type { ScreenProps, TeamTab } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useStatisticsQuery } from '../../state/useScreenQuery';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { TabBar } from '../../ui/TabBar';
import { BANNER_STYLE } from '../../ui/theme';
import { TeamNotice } from '../account/sharing/TeamNotice';
import { PlayersTab } from '../players/PlayersTab';
import { ReportButtons } from '../reports/ReportButtons';
import { SeasonsTab } from '../schedule/SeasonsTab';
import { StatisticsTab } from '../statistics/StatisticsTab';
import { TeamFigures } from '../statistics/TeamFigures';

const TABS: TeamTab[] = ['players', 'seasons', 'statistics'];

export function TeamDetailScreen({ route, navigation }: ScreenProps<'TeamDetail'>): ReactNode {
  const { teamId, tab = 'players' } = route.params;
  const { t } = useTranslation(['teams', 'settings']);
  const translator = useReportTranslator();
  const [filter, setFilter] = useState<ScopeFilter>();
  const query = useStatisticsQuery(['team', teamId, filter], (database, options) =>
    findScopeDetail(database, teamId, filter, options),
  );
  if (!query.data) return <QueryFallbackScreen query={query} isScoreboard />;
  const scope = query.data;
  const { team } = scope;
  const openSettings = (): void => navigation.navigate('TeamSettings', { teamId });

  return (
    <Screen
      header={
        <Header
          isScoreboard
          title={team.name}
          subtitle={joinLabels([
            team.isSample ? t('card.sample') : team.category,
            describeScope(scope, translator),
          ])}
          trailing={
            tab === 'statistics' && scope.games.length > 0 ? (
              <ReportButtons buildReport={() => buildScopeReport(scope, translator)} />
            ) : (
              <IconButton
                label={t('settings:team.title')}
                icon={Settings}
                color="onScoreboard"
                onPress={openSettings}
              />
            )
          }
        >
          <TeamFigures scope={scope} />
          <TabBar
            label={team.name}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        </Header>
      }
    >
      <TeamNotice teamId={teamId} onLostAccessPress={openSettings} style={BANNER_STYLE} />
      {tab === 'players' && <PlayersTab teamId={teamId} />}
      {tab === 'seasons' && <SeasonsTab teamId={teamId} />}
      {tab === 'statistics' && <StatisticsTab scope={scope} onFilterChange={setFilter} />}
    </Screen>
  );
}
