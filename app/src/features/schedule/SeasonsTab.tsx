import { findActiveSeason } from '@hockey/core/records/season';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listGameSummaries } from '../../data/gameSummaries';
import { listSeasons } from '../../data/seasons';
import { useAppNavigation } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { IconBadge, Tag } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/QueryFallback';
import { ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { GameRow } from '../games/GameRow';
import { describeGames } from './describeGames';

const RECENT_GAME_COUNT = 5;

export function SeasonsTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const isReadOnly = useIsTeamReadOnly(teamId);
  const query = useScreenQuery(['seasons', teamId], async (database) => {
    const seasons = await listSeasons(database, teamId);
    const activeSeason = findActiveSeason(seasons, database.getNow());
    const rows = [];
    for (const season of seasons) {
      const games = await listGameSummaries(database, { teamId, seasonId: season.id });
      rows.push({ season, games, isActive: season === activeSeason });
    }
    return rows;
  });
  if (!query.data) return <QueryFallback query={query} />;
  const addSeason = (): void => navigation.navigate('SeasonEdit', { teamId });

  if (query.data.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={CalendarDays}
          title={t('seasons.emptyTitle')}
          message={t('seasons.emptyMessage')}
        >
          {!isReadOnly && <Button label={t('seasons.add')} icon={Plus} onPress={addSeason} />}
        </EmptyState>
      </ScrollContent>
    );
  }
  const activeGames = query.data.find((row) => row.isActive)?.games ?? [];
  const recentGames = activeGames
    .filter((game) => game.status !== 'draft')
    .slice(-RECENT_GAME_COUNT)
    .reverse();
  return (
    <ScrollContent>
      <RowCard>
        {query.data.map(({ season, games, isActive }) => (
          <ListRow
            key={season.id}
            title={season.name}
            subtitle={describeGames(games)}
            leading={<IconBadge icon={CalendarDays} tone={isActive ? 'primaryTint' : 'neutral'} />}
            trailing={isActive && <Tag label={t('seasons.active')} tone="primaryTint" />}
            onPress={() => navigation.navigate('Tournaments', { teamId, seasonId: season.id })}
          />
        ))}
      </RowCard>
      {!isReadOnly && (
        <Button
          label={t('seasons.add')}
          icon={Plus}
          tone="primaryTint"
          isCompact
          onPress={addSeason}
        />
      )}
      {recentGames.length > 0 && (
        <>
          <SectionHeading title={t('recentGames')} />
          <RowCard>
            {recentGames.map((game) => (
              <GameRow key={game.id} game={game} />
            ))}
          </RowCard>
        </>
      )}
    </ScrollContent>
  );
}
