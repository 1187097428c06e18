import { getPenalizedSide, getScoringSide } from '@hockey/core/game/builtInActions';
import { getClockTime } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { SHOOTOUT_PERIOD, type GameTime } from '@hockey/core/game/gameTime';
import { getPenaltyTime } from '@hockey/core/game/getPenaltyTime';
import { getNetState } from '@hockey/core/game/goalies';
import { countGoals } from '@hockey/core/game/score';
import { hasLocationStep } from '@hockey/core/game/teamActions';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useOverlayStore, useShowToast } from '../../ui/overlayStore';
import { getIntermissionTime } from '../events/getIntermissionTime';
import { useSetStep } from './entryStore';
import { useCompleteEntry } from './useCompleteEntry';

/** These need no tap 2 while a goalie is in net. */
const ONE_TAP_ACTION_IDS = ['save', 'shootout_save', 'shootout_goal_against'];

/** Returns the handler of tap 1. */
export function useChooseAction(detail: GameDetail): (actionTypeId: string) => void {
  const { t } = useTranslation('liveEntry');
  const { getNow, generateId, playHaptic } = useServices();
  const { completeEvent } = useCompleteEntry(detail);
  const setStep = useSetStep();
  const showToast = useShowToast();
  const blockTouches = useOverlayStore((state) => state.blockTouches);

  return (actionTypeId) => {
    playHaptic('selection');
    const time = getEntryTime(detail, actionTypeId, getNow());
    const entry = { ...time, id: generateId(), actionTypeId };
    const { goalieId } = getNetState(detail, time);
    if (actionTypeId === 'assist' && countGoals(detail.events).scoreFor === 0) {
      showToast('error', t('assistRejections.noGoal'));
    } else if (goalieId && ONE_TAP_ACTION_IDS.includes(actionTypeId)) {
      blockTouches();
      if (hasLocationStep(detail.actions, actionTypeId)) setStep({ name: 'oneTapEntry', entry });
      void completeEvent(entry, { playerId: goalieId });
    } else {
      setStep({ name: 'entry', entry });
    }
  };
}

function getEntryTime(detail: GameDetail, actionTypeId: string, now: number): GameTime {
  const { game, clock, events } = detail;
  if (clock.isShootout) return { period: SHOOTOUT_PERIOD, clockSeconds: 0 };
  const time = getClockTime(game, clock, now);
  if (getScoringSide(actionTypeId)) return getIntermissionTime(detail) ?? time;
  return getPenalizedSide(actionTypeId) ? getPenaltyTime(events, clock, time) : time;
}
