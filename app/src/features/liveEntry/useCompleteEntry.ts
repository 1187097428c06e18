import { getScoringSide } from '@hockey/core/game/builtInActions';
import { createStoppedClock } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isOvertime } from '@hockey/core/game/gameTime';
import { hasLocationStep } from '@hockey/core/game/teamActions';
import { getGameKey } from '@hockey/core/records/game';
import type { EventDetails, GameEvent } from '@hockey/core/records/gameEvent';
import { joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import { useTranslation } from 'react-i18next';
import type { Database } from '../../data/database/database';
import { recordAssist, recordGameEvent } from '../../data/gameEvents';
import { updateGameClock } from '../../data/games';
import { applyRecordedEvent } from '../../data/liveGames';
import { useServices } from '../../services/ServicesContext';
import { useWrite } from '../../state/useWrite';
import { useOverlayStore, useShowToast } from '../../ui/overlayStore';
import { getEntryId, useEntryStore, type PendingEntry } from './entryStore';
import { useSetLiveGame } from './useLiveGame';

interface EntryCompletions {
  /** The sheet stays open only when the action has an optional step. */
  completeEvent: (entry: PendingEntry, details: Partial<EventDetails>) => Promise<void>;
  completeAssist: (entry: PendingEntry, playerId: string) => Promise<void>;
}

/** Returns the handlers of tap 2. */
export function useCompleteEntry({ game, actions, players }: GameDetail): EntryCompletions {
  const gameKey = getGameKey(game);
  const { t } = useTranslation('liveEntry');
  const { playHaptic } = useServices();
  const runWrite = useWrite();
  const store = useEntryStore();
  const setLiveGame = useSetLiveGame(game.id);
  const showToast = useShowToast();
  const blockTouches = useOverlayStore((state) => state.blockTouches);

  async function writeOnce<Result>(
    entry: PendingEntry,
    work: (database: Database) => Promise<Result>,
    onCommit: (result: Result) => void,
  ): Promise<void> {
    if (store.getState().submittedEntryId === entry.id) return;
    store.setState({ submittedEntryId: entry.id });
    const isSaved = await runWrite(work, onCommit);
    if (!isSaved) store.setState({ submittedEntryId: null });
  }

  /** During a slow write, the user may have opened another step. */
  function closeEntry(entryId: string): void {
    const { step, setStep } = store.getState();
    if (getEntryId(step) !== entryId) return;
    setStep(null);
    blockTouches();
  }

  function showEvent(event: GameEvent): void {
    const { actionTypeId } = event;
    setLiveGame((liveGame) => applyRecordedEvent(liveGame, event));
    playHaptic('success');
    const hasOptionalStep =
      getScoringSide(actionTypeId) !== null ||
      actionTypeId === 'penalty' ||
      hasLocationStep(actions, actionTypeId);
    if (!hasOptionalStep) closeEntry(event.id);
  }

  function completeEvent(entry: PendingEntry, details: Partial<EventDetails>): Promise<void> {
    return writeOnce(
      entry,
      async (transaction) => {
        if (getScoringSide(entry.actionTypeId) && isOvertime(game, entry.period)) {
          await updateGameClock(transaction, gameKey, () => createStoppedClock(entry));
        }
        return recordGameEvent(transaction, gameKey, { ...entry, ...details });
      },
      showEvent,
    );
  }

  function completeAssist(entry: PendingEntry, playerId: string): Promise<void> {
    const name = joinPlayerNames([playerId], players);
    return writeOnce(
      entry,
      (transaction) => recordAssist(transaction, gameKey, playerId),
      (rejection) => {
        if (rejection) showToast('error', t(`assistRejections.${rejection}`, { name }));
        closeEntry(entry.id);
      },
    );
  }

  return { completeEvent, completeAssist };
}
