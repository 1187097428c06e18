import type { ScopeFilter } from '@hockey/core/statistics/scope';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSummary } from '../../data/gameSummaries';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/Badge';
import { RowCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { describeGames } from '../schedule/describeGames';

interface StatisticsLinkProps {
  teamId: string;
  filter: ScopeFilter;
  games: GameSummary[];
}

/** Opens the statistics of a season or a tournament. */
export function StatisticsLink({ teamId, filter, games }: StatisticsLinkProps): ReactNode {
  const { t } = useTranslation('seasonStatistics');
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <ListRow
        title={t(filter.tournamentId ? 'tournamentLink' : 'seasonLink')}
        subtitle={describeGames(games.filter((game) => game.status === 'finished'))}
        leading={<IconBadge icon={ChartColumn} tone="primary" />}
        onPress={() => navigation.navigate('ScopeStatistics', { teamId, filter })}
      />
    </RowCard>
  );
}
