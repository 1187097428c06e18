import type { GameDetail } from '@hockey/core/game/gameDetail';
import { listReassignableEvents } from '@hockey/core/game/goalies';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { describeEventPlayer } from '@hockey/core/statistics/describeEvent';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reassignGoalieEvents } from '../../data/goalieChanges';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useWrite } from '../../state/useWrite';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { useCloseSheet } from '../../ui/Sheet';

/** Offers to reassign the shots that follow a goalie change that was entered late. */
export function ReassignPage({
  detail,
  change,
}: {
  detail: GameDetail;
  change: GameEvent;
}): ReactNode {
  const { t } = useTranslation('events');
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();

  async function reassignEvents(): Promise<void> {
    if (await runWrite((database) => reassignGoalieEvents(database, change))) closeSheet();
  }

  return (
    <ConfirmationPage
      icon={ArrowLeftRight}
      title={t('reassign.title')}
      message={t('reassign.message', {
        count: listReassignableEvents(detail.events, change).length,
      })}
      confirmLabel={t('reassign.confirm', {
        name: describeEventPlayer(change, detail.players, UI_TRANSLATOR),
      })}
      cancelLabel={t('reassign.cancel')}
      onConfirm={reassignEvents}
    />
  );
}
