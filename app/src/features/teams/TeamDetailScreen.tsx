import { joinLabels } from '@hockey/core/locales/gameLabels';
import { findActiveSeason } from '@hockey/core/records/season';
import { sumBoxScores } from '@hockey/core/statistics/sumBoxScores';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTeamActions } from '../../data/actionTypes';
import { listFinishedGames } from '../../data/gameSummaries';
import { listAllPlayers } from '../../data/players';
import { listSeasons } from '../../data/seasons';
import { findTeam } from '../../data/teams';
import type { ScreenProps, TeamTab } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { TabBar } from '../../ui/TabBar';
import { PlayersTab } from '../players/PlayersTab';
import { SeasonsTab } from '../schedule/SeasonsTab';
import { StatisticsTab } from '../statistics/StatisticsTab';
import { TeamFigures } from '../statistics/TeamFigures';

const TABS: TeamTab[] = ['players', 'seasons', 'statistics'];

export function TeamDetailScreen({ route, navigation }: ScreenProps<'TeamDetail'>): ReactNode {
  const { teamId, tab = 'players' } = route.params;
  const { t } = useTranslation('teams');
  const query = useScreenQuery(['team', teamId], async (database) => {
    const team = await findTeam(database, teamId);
    if (!team) return null;
    const season = findActiveSeason(await listSeasons(database, teamId), database.getNow());
    const games = await listFinishedGames(database, { teamId, seasonId: season?.id });
    return {
      team,
      season,
      totals: sumBoxScores(games.map((game) => game.boxScore)),
      players: await listAllPlayers(database, teamId),
      actions: await listTeamActions(database, teamId),
    };
  });
  if (!query.data) return <QueryFallbackScreen query={query} isScoreboard />;
  const { team, season, totals, players, actions } = query.data;

  return (
    <Screen
      header={
        <Header
          isScoreboard
          title={team.name}
          subtitle={joinLabels([team.category, season?.name])}
          trailing={
            <IconButton
              label={t('editTeam')}
              icon={Pencil}
              color="onScoreboard"
              onPress={() => navigation.navigate('TeamEdit', { teamId })}
            />
          }
        >
          <TeamFigures totals={totals} />
          <TabBar
            label={team.name}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        </Header>
      }
    >
      {tab === 'players' && <PlayersTab teamId={teamId} />}
      {tab === 'seasons' && <SeasonsTab teamId={teamId} />}
      {tab === 'statistics' && (
        <StatisticsTab teamId={teamId} totals={totals} players={players} actions={actions} />
      )}
    </Screen>
  );
}
