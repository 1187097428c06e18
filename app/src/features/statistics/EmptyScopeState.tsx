import type { ScopeDetail } from '@hockey/core/statistics/scope';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

/** Says that there is no finished game, and offers a new one in `scope`. */
export function EmptyScopeState({ scope }: { scope: ScopeDetail }): ReactNode {
  const { t } = useTranslation('games');
  const translator = useReportTranslator();
  const navigation = useAppNavigation();
  const teamId = scope.team.id;
  const isReadOnly = useIsTeamReadOnly(teamId);
  const tournament =
    scope.tournament ?? scope.tournaments.find(({ seasonId }) => seasonId === scope.season?.id);
  return (
    <EmptyState
      icon={ChartColumn}
      title={translator.t('scope.emptyTitle')}
      message={translator.t('scope.emptyMessage')}
    >
      {!isReadOnly && (
        <Button
          label={t('new')}
          onPress={() => navigation.navigate('GameEdit', { teamId, tournamentId: tournament?.id })}
        />
      )}
    </EmptyState>
  );
}
