import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findGameSetup } from '../../data/gameSetup';
import { type ScreenProps } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { GameForm } from './form/GameForm';

export function GameEditScreen({ route, navigation }: ScreenProps<'GameEdit'>): ReactNode {
  const { t } = useTranslation('games');
  const query = useScreenQuery([route.params], (database) => findGameSetup(database, route.params));
  const isReadOnly = useIsTeamReadOnly(route.params.teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={route.params.teamId} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  if (query.data.tournaments.length > 0) return <GameForm setup={query.data} />;
  return (
    <Screen header={<Header title={t('new')} leading="close" />}>
      <ScrollContent>
        <EmptyState
          icon={Trophy}
          title={t('noTournament.title')}
          message={t('noTournament.message')}
        >
          <Button
            label={t('noTournament.action')}
            onPress={() =>
              navigation.popTo('TeamDetail', { teamId: route.params.teamId, tab: 'seasons' })
            }
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
