import { getNumberedName, getShortName, type Player } from '@hockey/core/records/player';
import { memo, type ReactNode } from 'react';
import { useStableCallback } from '../../state/useStableCallback';
import { Tile, TileGrid, type TileProps } from './Tile';

interface PlayerGridProps {
  players: Player[];
  onPress: (player: Player) => void;
  /** Makes the grid a multiple choice. */
  selectedIds?: string[];
  disabledId?: string | null;
  isWide?: boolean;
  getMarker?: (playerId: string) => string | undefined;
}

export function PlayerGrid({
  players,
  onPress,
  selectedIds,
  disabledId,
  isWide,
  getMarker,
}: PlayerGridProps): ReactNode {
  const handlePress = useStableCallback(onPress);
  return (
    <TileGrid>
      {players.map((player) => (
        <PlayerTile
          key={player.id}
          player={player}
          isChecked={selectedIds?.includes(player.id)}
          isDisabled={player.id === disabledId}
          isWide={isWide}
          marker={getMarker?.(player.id)}
          onPress={handlePress}
        />
      ))}
    </TileGrid>
  );
}

interface PlayerTileProps extends Pick<
  TileProps,
  'isChecked' | 'isDisabled' | 'isWide' | 'marker'
> {
  player: Player;
  onPress: (player: Player) => void;
}

const PlayerTile = memo(function PlayerTile({
  player,
  onPress,
  ...tileProps
}: PlayerTileProps): ReactNode {
  return (
    <Tile
      {...tileProps}
      number={player.number}
      caption={getShortName(player)}
      accessibilityLabel={getNumberedName(player)}
      onPress={() => onPress(player)}
    />
  );
});
