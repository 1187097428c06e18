import { joinLabels } from '@hockey/core/locales/gameLabels';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listGameSummaries } from '../../data/gameSummaries';
import { findSeason } from '../../data/seasons';
import { findTeam } from '../../data/teams';
import { listTournaments } from '../../data/tournaments';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { StatisticsLink } from '../statistics/StatisticsLink';
import { describeGames } from './describeGames';

export function TournamentsScreen({ route, navigation }: ScreenProps<'Tournaments'>): ReactNode {
  const { teamId, seasonId } = route.params;
  const { t } = useTranslation('schedule');
  const isReadOnly = useIsTeamReadOnly(teamId);
  const query = useScreenQuery([teamId, seasonId], async (database) => {
    const team = await findTeam(database, teamId);
    const season = await findSeason(database, teamId, seasonId);
    if (!team || !season) return null;
    const tournaments = await listTournaments(database, teamId);
    return {
      team,
      season,
      tournaments: tournaments.filter((tournament) => tournament.seasonId === seasonId),
      games: await listGameSummaries(database, { teamId, seasonId }),
    };
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { team, season, tournaments, games } = query.data;

  return (
    <Screen
      header={
        <Header
          title={season.name}
          subtitle={team.name}
          trailing={
            !isReadOnly && (
              <IconButton
                label={t('seasons.edit')}
                icon={Pencil}
                onPress={() => navigation.navigate('SeasonEdit', { teamId, seasonId })}
              />
            )
          }
        />
      }
      footer={
        !isReadOnly && (
          <Button
            label={t('tournaments.add')}
            icon={Plus}
            onPress={() => navigation.navigate('TournamentEdit', { teamId, seasonId })}
          />
        )
      }
    >
      <GroupedList
        header={
          games.length > 0 ? (
            <StatisticsLink teamId={teamId} filter={{ seasonId }} games={games} />
          ) : undefined
        }
        sections={[{ key: 'tournaments', title: t('tournaments.title'), data: tournaments }]}
        getKey={(tournament) => tournament.id}
        empty={
          <EmptyState
            icon={Trophy}
            title={t('tournaments.emptyTitle')}
            message={t('tournaments.emptyMessage')}
          />
        }
        renderItem={({ id: tournamentId, name, type }) => (
          <ListRow
            title={name}
            subtitle={joinLabels([
              type,
              describeGames(games.filter((game) => game.tournamentId === tournamentId)),
            ])}
            leading={<IconBadge icon={Trophy} />}
            onPress={() => navigation.navigate('Games', { teamId, tournamentId })}
          />
        )}
      />
    </Screen>
  );
}
