import { getFullName, POSITIONS } from '@hockey/core/records/player';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPlayers } from '../../data/players';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/QueryFallback';

export function PlayersTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('players');
  const navigation = useAppNavigation();
  const query = useScreenQuery(['players', teamId], (database) => listPlayers(database, teamId));
  if (!query.data) return <QueryFallback query={query} />;
  const players = query.data;

  const sections = [...POSITIONS, 'inactive' as const].map((key) => {
    const data = players.filter((player) => (player.active ? player.position : 'inactive') === key);
    return { key, title: t(`sections.${key}`), detail: String(data.length), data };
  });
  const addButton = (
    <Button
      label={t('add')}
      icon={Plus}
      onPress={() => navigation.navigate('PlayerEdit', { teamId })}
    />
  );

  return (
    <GroupedList
      sections={sections}
      getKey={(player) => player.id}
      header={players.length > 0 ? addButton : undefined}
      empty={
        <EmptyState icon={Users} title={t('empty.title')} message={t('empty.message')}>
          {addButton}
        </EmptyState>
      }
      renderItem={(player) => (
        <ListRow
          title={getFullName(player)}
          subtitle={UI_TRANSLATOR.t(`positions.${player.position}`)}
          accessibilityLabel={`${player.number ?? ''} ${getFullName(player)}`.trim()}
          leading={<NumberBadge number={player.number} />}
          onPress={() => navigation.navigate('PlayerEdit', { teamId, playerId: player.id })}
        />
      )}
    />
  );
}
