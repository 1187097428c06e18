import { getFullName, POSITIONS, type Player } from '@hockey/core/records/player';
import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPlayers } from '../../data/players';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Column, layout, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback } from '../../ui/QueryFallback';
import { findNumberHolder } from './findNumberHolder';

export function PlayersTab({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('players');
  const navigation = useAppNavigation();
  const isReadOnly = useIsTeamReadOnly(teamId);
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
  const contactsButtonProps = {
    label: t('importContacts'),
    tone: 'primaryTint',
    onPress: () => navigation.navigate('ContactsImport', { teamId }),
  } as const;
  const textButtonProps = {
    label: t('importText'),
    tone: 'primaryTint',
    onPress: () => navigation.navigate('TextImport', { teamId }),
  } as const;
  const header = (
    <Column>
      {addButton}
      <Row>
        <Button {...contactsButtonProps} isCompact style={layout.fill} />
        <Button {...textButtonProps} isCompact style={layout.fill} />
      </Row>
    </Column>
  );

  return (
    <GroupedList
      sections={sections}
      getKey={(player) => player.id}
      header={players.length > 0 && !isReadOnly ? header : undefined}
      empty={
        <EmptyState icon={Users} title={t('empty.title')} message={t('empty.message')}>
          {!isReadOnly && (
            <>
              {addButton}
              <Button {...contactsButtonProps} icon={BookUser} />
              <Button {...textButtonProps} icon={FileText} />
            </>
          )}
        </EmptyState>
      }
      renderItem={(player) => <PlayerRow player={player} roster={players} />}
    />
  );
}

const PlayerRow = memo(function PlayerRow({
  player,
  roster,
}: {
  player: Player;
  roster: Player[];
}): ReactNode {
  const { t } = useTranslation('players');
  const navigation = useAppNavigation();
  // Two phones can assign the same number before they sync.
  const holder = findNumberHolder(roster, player);
  const warning = holder && t('alsoWornBy', { name: getFullName(holder) });
  const label = `${player.number ?? ''} ${getFullName(player)}`.trim();
  return (
    <ListRow
      title={getFullName(player)}
      subtitle={warning ?? UI_TRANSLATOR.t(`positions.${player.position}`)}
      subtitleColor={warning ? 'warning' : 'textMuted'}
      accessibilityLabel={warning ? `${label}, ${warning}` : label}
      leading={<NumberBadge number={player.number} tone={warning ? 'warningTint' : 'neutral'} />}
      onPress={() => navigation.navigate('Player', { teamId: player.teamId, playerId: player.id })}
    />
  );
});
