import { joinLabels } from '@hockey/core/locales/gameLabels';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listGameSummaries } from '../../data/gameSummaries';
import { findSeason } from '../../data/seasons';
import { findTeam } from '../../data/teams';
import { findTournament } from '../../data/tournaments';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { StatisticsLink } from '../statistics/StatisticsLink';
import { GameRow } from './GameRow';

const SECTION_STATUSES = ['live', 'draft', 'finished'] as const;

export function GamesScreen({ route, navigation }: ScreenProps<'Games'>): ReactNode {
  const { teamId, tournamentId } = route.params;
  const { t } = useTranslation(['games', 'schedule']);
  const isReadOnly = useIsTeamReadOnly(teamId);
  const query = useScreenQuery([teamId, tournamentId], async (database) => {
    const team = await findTeam(database, teamId);
    const tournament = await findTournament(database, teamId, tournamentId);
    const season = tournament && (await findSeason(database, teamId, tournament.seasonId));
    if (!team || !tournament || !season) return null;
    return {
      team,
      season,
      tournament,
      games: await listGameSummaries(database, { teamId, tournamentId }),
    };
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { team, season, tournament, games } = query.data;

  const sections = SECTION_STATUSES.map((status) => {
    const data = games.filter((game) => game.status === status);
    return {
      key: status,
      title: t(`sections.${status}`),
      data: status === 'finished' ? data.reverse() : data,
    };
  });

  return (
    <Screen
      header={
        <Header
          title={tournament.name}
          subtitle={joinLabels([team.name, season.name])}
          trailing={
            !isReadOnly && (
              <IconButton
                label={t('schedule:tournaments.edit')}
                icon={Pencil}
                onPress={() =>
                  navigation.navigate('TournamentEdit', {
                    teamId,
                    seasonId: season.id,
                    tournamentId,
                  })
                }
              />
            )
          }
        />
      }
      footer={
        !isReadOnly && (
          <Button
            label={t('new')}
            icon={Plus}
            onPress={() => navigation.navigate('GameEdit', { teamId, tournamentId })}
          />
        )
      }
    >
      <GroupedList
        header={
          games.length > 0 ? (
            <StatisticsLink
              teamId={teamId}
              filter={{ seasonId: season.id, tournamentId }}
              games={games}
            />
          ) : undefined
        }
        sections={sections}
        getKey={(game) => game.id}
        renderItem={(game) => <GameRow game={game} />}
        empty={
          <EmptyState icon={ClipboardList} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
