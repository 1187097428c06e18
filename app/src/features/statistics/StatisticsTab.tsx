import type { TeamAction } from '@hockey/core/game/teamActions';
import type { Player } from '@hockey/core/records/player';
import type { SummedBoxScores } from '@hockey/core/statistics/sumBoxScores';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollContent } from '../../ui/Screen';
import { PlayerTables } from './PlayerTables';

interface StatisticsTabProps {
  teamId: string;
  totals: SummedBoxScores;
  players: Player[];
  actions: TeamAction[];
}

export function StatisticsTab({ teamId, totals, players, actions }: StatisticsTabProps): ReactNode {
  const { t } = useTranslation(['teams', 'games']);
  const navigation = useAppNavigation();
  if (totals.gameCount > 0) {
    return (
      <PlayerTables
        span="several_games"
        playerRows={totals.players}
        players={players}
        actions={actions}
      />
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={ChartColumn}
        title={t('noStatistics.title')}
        message={t('noStatistics.message')}
      >
        <Button
          label={t('games:new')}
          onPress={() => navigation.navigate('GameEdit', { teamId })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
