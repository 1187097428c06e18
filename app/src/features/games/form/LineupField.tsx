import { listEventPlayerIds } from '@hockey/core/game/eventPlayers';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import { getFullName } from '@hockey/core/records/player';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSetup } from '../../../data/gameSetup';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useAppNavigation } from '../../../navigation/routes';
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
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const lockedIds = new Set(detail?.events.flatMap(listEventPlayerIds));
  const isEveryoneDressed = players.every((player) => playerIds.includes(player.id));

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
          {players.map((player) => {
            const position = UI_TRANSLATOR.t(`positions.${player.position}`);
            const content = {
              title: getFullName(player),
              leading: <NumberBadge number={player.number} />,
            };
            const isDressed = playerIds.includes(player.id);
            return isDressed && lockedIds.has(player.id) ? (
              <ListRow
                key={player.id}
                {...content}
                subtitle={joinLabels([position, t('form.hasEntries')])}
                trailing={<Lock size={20} color={colors.textMuted} />}
              />
            ) : (
              <CheckboxRow
                key={player.id}
                {...content}
                subtitle={position}
                value={isDressed}
                onChange={() =>
                  onChange(
                    isDressed
                      ? playerIds.filter((id) => id !== player.id)
                      : [...playerIds, player.id],
                  )
                }
              />
            );
          })}
        </RowCard>
      )}
    </>
  );
}
