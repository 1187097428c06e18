import type { GameKey } from '@hockey/core/records/game';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createEventReader } from '../../data/createEventReader';
import { findLiveGame, type LiveGame } from '../../data/liveGames';
import { useScreenQuery, useScreenQueryKey } from '../../state/useScreenQuery';

export function useLiveGame(gameKey: GameKey): UseQueryResult<LiveGame | null> {
  const [readEvents] = useState(createEventReader);
  return useScreenQuery(['liveGame', gameKey.gameId], (database) =>
    findLiveGame(database, gameKey, readEvents),
  );
}

/**
 * Returns the function that shows a committed change at once. The game is still read again after
 * every commit, and that result replaces the result of `update`.
 */
export function useSetLiveGame(gameId: string): (update: (liveGame: LiveGame) => LiveGame) => void {
  const queryClient = useQueryClient();
  const queryKey = useScreenQueryKey(['liveGame', gameId]);
  return (update) =>
    queryClient.setQueryData<LiveGame | null>(queryKey, (liveGame) => liveGame && update(liveGame));
}
