import { formatClock } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState, listReassignedShots } from '@hockey/core/game/goalies';
import { upsertEvent } from '@hockey/core/game/sortEvents';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeGoalie } from '../../../data/goalieChanges';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useWrite } from '../../../state/useWrite';
import { useOverlayStore } from '../../../ui/overlayStore';
import { PlayerPickerPage, type PlayerChoice } from '../../events/PlayerPickerPage';
import { useSetStep, type EntryStep } from '../entryStore';

export function GoaliePage({ detail, time }: { detail: GameDetail; time: GameTime }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const runWrite = useWrite();
  const setStep = useSetStep();
  const blockTouches = useOverlayStore((state) => state.blockTouches);

  async function chooseGoalie({ playerId }: PlayerChoice): Promise<void> {
    blockTouches();
    let nextStep: EntryStep | null = null;
    const isSaved = await runWrite(async (database) => {
      const change = await changeGoalie(database, getGameKey(detail.game), time, playerId);
      if (!change) return;
      const shots = listReassignedShots({ ...detail, events: upsertEvent(detail.events, change) });
      if (shots.length > 0) nextStep = { name: 'reassign', shots };
    });
    if (isSaved) setStep(nextStep);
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
