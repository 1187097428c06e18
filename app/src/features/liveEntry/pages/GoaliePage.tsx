import { formatClock } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState, listReassignedShots } from '@hockey/core/game/goalies';
import { upsertEvent } from '@hockey/core/game/sortEvents';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeGoalie } from '../../../data/goalieChanges';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useOverlayStore } from '../../../ui/overlayStore';
import { PlayerPickerPage, type PlayerChoice } from '../../events/PlayerPickerPage';
import { useSetStep } from '../entryStore';
import { useGameStateWrite } from '../useGameStateWrite';

export function GoaliePage({ detail, time }: { detail: GameDetail; time: GameTime }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const runWrite = useGameStateWrite(detail.game);
  const setStep = useSetStep();
  const blockTouches = useOverlayStore((state) => state.blockTouches);

  async function chooseGoalie({ playerId }: PlayerChoice): Promise<void> {
    blockTouches();
    await runWrite(
      (database) => changeGoalie(database, getGameKey(detail.game), time, playerId),
      showNextStep,
    );
  }

  function showNextStep(change: GameEvent | null): void {
    const shots = change
      ? listReassignedShots({ ...detail, events: upsertEvent(detail.events, change) })
      : [];
    setStep(shots.length > 0 ? { name: 'reassign', shots } : null);
  }

  const { goalieId, isEmptyNet } = getNetState(detail, time);
  return (
    <PlayerPickerPage
      title={t(goalieId || isEmptyNet ? 'goalie.title' : 'goalie.starterTitle')}
      subtitle={`${getPeriodName(detail.game, time.period, UI_TRANSLATOR)} ${formatClock(time.clockSeconds)}`}
      detail={detail}
      actionId="goalie_change"
      time={time}
      onChoose={chooseGoalie}
    />
  );
}
