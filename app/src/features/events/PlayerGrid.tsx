import { getNumberedName, getShortName, type Player } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { Tile, TileGrid } from './Tile';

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
  return (
    <TileGrid>
      {players.map((player) => (
        <Tile
          key={player.id}
          number={player.number}
          caption={getShortName(player)}
          accessibilityLabel={getNumberedName(player)}
          isChecked={selectedIds?.includes(player.id)}
          isDisabled={player.id === disabledId}
          isWide={isWide}
          marker={getMarker?.(player.id)}
          onPress={() => onPress(player)}
        />
      ))}
    </TileGrid>
  );
}
