import { formatClock } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import type { GameTime } from '@hockey/core/game/gameTime';
import { listReassignableEvents } from '@hockey/core/game/goalies';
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
      if (change && listReassignableEvents(detail.events, change).length > 0) {
        nextStep = { name: 'reassign', change };
      }
    });
    if (isSaved) setStep(nextStep);
  }

  return (
    <PlayerPickerPage
      title={t('goalie.title')}
      subtitle={`${getPeriodName(detail.game, time.period, UI_TRANSLATOR)} ${formatClock(time.clockSeconds)}`}
      detail={detail}
      actionId="goalie_change"
      time={time}
      onChoose={chooseGoalie}
    />
  );
}
