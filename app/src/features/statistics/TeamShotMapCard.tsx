import type { Side } from '@hockey/core/game/side';
import { getNumberedName, type Player } from '@hockey/core/records/player';
import type { ShotMarker } from '@hockey/core/statistics/shotMap';
import { useMemo, useState, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ChoiceChip } from './ChoiceChip';
import { SideShotMapCard } from './SideShotMapCard';

/** The shots for, filtered by shooter, and the shots against, filtered by goalie. */
export function TeamShotMapCard({
  shots,
  players,
}: {
  shots: ShotMarker[];
  players: Player[];
}): ReactNode {
  const { t } = useReportTranslator();
  const [side, setSide] = useState<Side>('us');
  const [chosenPlayerId, setChosenPlayerId] = useState<string | null>(null);
  const { playerIds, playerId, visibleShots } = useMemo(
    () => filterShots(shots, side, chosenPlayerId),
    [shots, side, chosenPlayerId],
  );
  const playerOptions = players
    .filter(({ id }) => playerIds.has(id))
    .map((player) => ({ value: player.id, label: getNumberedName(player) }));
  return (
    <SideShotMapCard side={side} shots={visibleShots}>
      <SegmentedControl<Side>
        label={t('shotMap.title')}
        value={side}
        onChange={setSide}
        options={[
          { value: 'us', label: t('team.shotsFor') },
          { value: 'opponent', label: t('team.shotsAgainst') },
        ]}
      />
      <Row>
        <ChoiceChip
          label={t('table.player')}
          value={playerId}
          onChange={setChosenPlayerId}
          options={[
            { value: null, label: t(side === 'us' ? 'shotMap.allPlayers' : 'shotMap.allGoalies') },
            ...playerOptions,
          ]}
        />
      </Row>
    </SideShotMapCard>
  );
}

/** `chosenPlayerId` is ignored when that player has no shot of `side`, as after a change of scope. */
function filterShots(
  shots: ShotMarker[],
  side: Side,
  chosenPlayerId: string | null,
): { playerIds: Set<string | null>; playerId: string | null; visibleShots: ShotMarker[] } {
  const sideShots = shots.filter((shot) => shot.side === side);
  const playerIds = new Set(sideShots.map((shot) => shot.playerId));
  const playerId = playerIds.has(chosenPlayerId) ? chosenPlayerId : null;
  const visibleShots = playerId
    ? sideShots.filter((shot) => shot.playerId === playerId)
    : sideShots;
  return { playerIds, playerId, visibleShots };
}
