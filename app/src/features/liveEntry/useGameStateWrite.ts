import { getGameKey, type Game } from '@hockey/core/records/game';
import { findLiveGame } from '../../data/liveGames';
import { useWrite, type RunWrite } from '../../state/useWrite';
import { useSetLiveGame } from './useLiveGame';

/**
 * `useWrite` for a change of the time, period or goalie, which the next entry takes from the screen.
 * It reads the game in the same transaction, so the screen is current when the sheet closes.
 */
export function useGameStateWrite(game: Game): RunWrite {
  const runWrite = useWrite();
  const setLiveGame = useSetLiveGame(game.id);
  return (work, onCommit) =>
    runWrite(
      async (transaction) => ({
        result: await work(transaction),
        liveGame: await findLiveGame(transaction, getGameKey(game)),
      }),
      ({ result, liveGame }) => {
        if (liveGame) setLiveGame(() => liveGame);
        onCommit?.(result);
      },
    );
}
