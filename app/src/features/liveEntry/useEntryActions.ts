import { getPenalizedSide, getScoringSide } from '@hockey/core/game/builtInActions';
import { createStoppedClock, getClockTime } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isOvertime, SHOOTOUT_PERIOD, type GameTime } from '@hockey/core/game/gameTime';
import { getPenaltyTime } from '@hockey/core/game/getPenaltyTime';
import { getNetState } from '@hockey/core/game/goalies';
import { countGoals } from '@hockey/core/game/score';
import { hasLocationStep } from '@hockey/core/game/teamActions';
import { getGameKey } from '@hockey/core/records/game';
import type { EventDetails, GameEvent } from '@hockey/core/records/gameEvent';
import { joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { recordAssist, recordGameEvent } from '../../data/gameEvents';
import { updateGameClock } from '../../data/games';
import { applyRecordedEvent } from '../../data/liveGames';
import { undoLastEntry } from '../../data/undoEntries';
import { useServices } from '../../services/ServicesContext';
import { useWrite, type RunWrite } from '../../state/useWrite';
import { useOverlayStore, useShowToast } from '../../ui/overlayStore';
import { getIntermissionTime } from '../events/getIntermissionTime';
import { useSetStep, type PendingEntry } from './entryStore';
import { useSetLiveGame } from './useLiveGame';

interface EntryActions {
  /** Tap 1. It writes nothing, except for a save by the goalie in net. */
  chooseAction: (actionTypeId: string) => void;
  /** Tap 2. The sheet stays open only when the action has an optional step. */
  completeEntry: (entry: PendingEntry, details: Partial<EventDetails>) => Promise<void>;
  addAssist: (playerId: string) => Promise<void>;
  undoEntry: () => Promise<void>;
}

export function useEntryActions(detail: GameDetail): EntryActions {
  const { game, clock } = detail;
  const gameKey = getGameKey(game);
  const { t } = useTranslation('liveEntry');
  const { getNow, generateId, playHaptic } = useServices();
  const runWrite = useWrite();
  const setStep = useSetStep();
  const showToast = useShowToast();
  const blockTouches = useOverlayStore((state) => state.blockTouches);
  const setLiveGame = useSetLiveGame(game.id);
  const isWritingRef = useRef(false);
  const recordedEntryIdRef = useRef<string>(null);

  /** Ignores a repeated tap, both during the write and shortly after it began. */
  const writeOnce: RunWrite = async (work, onCommit) => {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    blockTouches();
    const isSaved = await runWrite(work, onCommit);
    isWritingRef.current = false;
    return isSaved;
  };

  function getEntryTime(actionTypeId: string): GameTime {
    if (clock.isShootout) return { period: SHOOTOUT_PERIOD, clockSeconds: 0 };
    const time = getClockTime(game, clock, getNow());
    if (getScoringSide(actionTypeId)) return getIntermissionTime(detail) ?? time;
    return getPenalizedSide(actionTypeId) ? getPenaltyTime(detail.events, clock, time) : time;
  }

  function chooseAction(actionTypeId: string): void {
    playHaptic('selection');
    const time = getEntryTime(actionTypeId);
    const entry = { ...time, id: generateId(), actionTypeId };
    const { goalieId } = getNetState(detail, time);
    if (actionTypeId === 'assist' && countGoals(detail.events).scoreFor === 0) {
      showToast('error', t('assistRejections.noGoal'));
    } else if (
      goalieId &&
      ['save', 'shootout_save', 'shootout_goal_against'].includes(actionTypeId)
    ) {
      if (hasLocationStep(detail.actions, actionTypeId)) setStep({ name: 'entry', entry });
      void completeEntry(entry, { playerId: goalieId });
    } else {
      setStep({ name: 'entry', entry });
    }
  }

  async function completeEntry(entry: PendingEntry, details: Partial<EventDetails>): Promise<void> {
    // The player grid stays on screen until the deferred render replaces it.
    if (recordedEntryIdRef.current === entry.id) return;
    await writeOnce(async (transaction) => {
      const event = await recordGameEvent(transaction, gameKey, { ...entry, ...details });
      if (getScoringSide(entry.actionTypeId) && isOvertime(game, entry.period)) {
        await updateGameClock(transaction, gameKey, () => createStoppedClock(entry));
      }
      return event;
    }, showRecordedEvent);
  }

  function showRecordedEvent(event: GameEvent): void {
    const { actionTypeId } = event;
    recordedEntryIdRef.current = event.id;
    setLiveGame((liveGame) => applyRecordedEvent(liveGame, event));
    playHaptic('success');
    const hasOptionalStep =
      getScoringSide(actionTypeId) !== null ||
      actionTypeId === 'penalty' ||
      hasLocationStep(detail.actions, actionTypeId);
    if (!hasOptionalStep) setStep(null);
  }

  async function addAssist(playerId: string): Promise<void> {
    const name = joinPlayerNames([playerId], detail.players);
    const isSaved = await writeOnce(async (transaction) => {
      const rejection = await recordAssist(transaction, gameKey, playerId);
      if (rejection) showToast('error', t(`assistRejections.${rejection}`, { name }));
    });
    if (isSaved) setStep(null);
  }

  async function undoEntry(): Promise<void> {
    setStep(null);
    await writeOnce((transaction) => undoLastEntry(transaction, gameKey));
  }

  return { chooseAction, completeEntry, addAssist, undoEntry };
}
