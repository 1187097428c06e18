import type { EventUpdate, GameEvent } from '@hockey/core/records/gameEvent';
import { updateGameEvent } from '../../data/gameEvents';
import { applyUpdatedEvent } from '../../data/liveGames';
import { useWrite } from '../../state/useWrite';
import { useSetLiveGame } from './useLiveGame';

/** Returns the function that stores and shows an optional step of `event`. It resolves as `useWrite`'s does. */
export function useUpdateEvent(event: GameEvent): (update: EventUpdate) => Promise<boolean> {
  const runWrite = useWrite();
  const setLiveGame = useSetLiveGame(event.gameId);
  return (update) =>
    runWrite(
      (database) => updateGameEvent(database, event, update),
      (updatedEvent) => setLiveGame((liveGame) => applyUpdatedEvent(liveGame, updatedEvent)),
    );
}
