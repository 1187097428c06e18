import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getGameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { describeEventPlayer } from '@hockey/core/statistics/describeEvent';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reassignShots } from '../../data/goalieChanges';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useWrite } from '../../state/useWrite';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { useCloseSheet } from '../../ui/Sheet';

/** Offers to store `shots`, the result of `listReassignedShots`. */
export function ReassignPage({
  detail,
  shots,
}: {
  detail: GameDetail;
  shots: GameEvent[];
}): ReactNode {
  const { t } = useTranslation('events');
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  const names = new Set(
    shots.map((shot) => describeEventPlayer(shot, detail.players, UI_TRANSLATOR)),
  );

  async function confirmReassignment(): Promise<void> {
    if (await runWrite((database) => reassignShots(database, getGameKey(detail.game))))
      closeSheet();
  }

  return (
    <ConfirmationPage
      icon={ArrowLeftRight}
      title={t('reassign.title')}
      message={t('reassign.message', { count: shots.length })}
      confirmLabel={t('reassign.confirm', { name: [...names].join(', ') })}
      cancelLabel={t('reassign.cancel')}
      onConfirm={confirmReassignment}
    />
  );
}
