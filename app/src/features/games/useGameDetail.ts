import type { GameDetail } from '@hockey/core/game/gameDetail';
import type { GameKey } from '@hockey/core/records/game';
import type { UseQueryResult } from '@tanstack/react-query';
import { findGameDetail } from '../../data/gameDetails';
import { useScreenQuery } from '../../state/useScreenQuery';

export function useGameDetail({ teamId, gameId }: GameKey): UseQueryResult<GameDetail | null> {
  return useScreenQuery(['gameDetail', teamId, gameId], (database) =>
    findGameDetail(database, { teamId, gameId }),
  );
}
