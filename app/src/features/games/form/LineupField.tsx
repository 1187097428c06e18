import { listEventPlayerIds } from '@hockey/core/game/eventPlayers';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import { getFullName, type Player } from '@hockey/core/records/player';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSetup } from '../../../data/gameSetup';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useStableCallback } from '../../../state/useStableCallback';
import { NumberBadge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { layout, Row } from '../../../ui/layout';
import { CheckboxRow, ListRow } from '../../../ui/ListRow';
import { SectionHeading } from '../../../ui/SectionHeading';
import { useTheme } from '../../../ui/theme';

interface LineupFieldProps {
  setup: GameSetup;
  playerIds: string[];
  onChange: (playerIds: string[]) => void;
}

export function LineupField({
  setup: { team, players, detail },
  playerIds,
  onChange,
}: LineupFieldProps): ReactNode {
  const { t } = useTranslation(['games', 'players']);
  const navigation = useAppNavigation();
  const lockedIds = new Set(detail?.events.flatMap(listEventPlayerIds));
  const isEveryoneDressed = players.every((player) => playerIds.includes(player.id));
  const togglePlayer = useStableCallback((playerId: string) =>
    onChange(
      playerIds.includes(playerId)
        ? playerIds.filter((id) => id !== playerId)
        : [...playerIds, playerId],
    ),
  );

  // A player who is added to the team while this form is open is dressed.
  const knownIdsRef = useRef(players.map((player) => player.id));
  useEffect(() => {
    const addedIds = players.map(({ id }) => id).filter((id) => !knownIdsRef.current.includes(id));
    if (addedIds.length === 0) return;
    knownIdsRef.current.push(...addedIds);
    onChange([...playerIds, ...addedIds]);
  }, [players, playerIds, onChange]);

  return (
    <>
      <SectionHeading
        title={t('form.lineup')}
        detail={t('form.dressedCount', {
          dressedCount: playerIds.length,
          playerCount: players.length,
        })}
      />
      <Row style={layout.wrap}>
        {players.length > 0 && (
          <Chip
            label={t(isEveryoneDressed ? 'form.selectNone' : 'form.selectAll')}
            onPress={() =>
              onChange(isEveryoneDressed ? [...lockedIds] : players.map(({ id }) => id))
            }
          />
        )}
        <Chip
          label={t('players:add')}
          icon={Plus}
          tone="primaryTint"
          onPress={() => navigation.navigate('PlayerEdit', { teamId: team.id })}
        />
      </Row>
      {players.length > 0 && (
        <RowCard>
          {players.map((player) => (
            <LineupRow
              key={player.id}
              player={player}
              isDressed={playerIds.includes(player.id)}
              hasEvents={lockedIds.has(player.id)}
              onToggle={togglePlayer}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

interface LineupRowProps {
  player: Player;
  isDressed: boolean;
  hasEvents: boolean;
  onToggle: (playerId: string) => void;
}

const LineupRow = memo(function LineupRow({
  player,
  isDressed,
  hasEvents,
  onToggle,
}: LineupRowProps): ReactNode {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const position = UI_TRANSLATOR.t(`positions.${player.position}`);
  const content = { title: getFullName(player), leading: <NumberBadge number={player.number} /> };
  return isDressed && hasEvents ? (
    <ListRow
      {...content}
      subtitle={joinLabels([position, t('form.hasEntries')])}
      trailing={<Lock size={20} color={colors.textMuted} />}
    />
  ) : (
    <CheckboxRow
      {...content}
      subtitle={position}
      value={isDressed}
      onChange={() => onToggle(player.id)}
    />
  );
});
