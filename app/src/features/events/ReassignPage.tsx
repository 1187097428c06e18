import type { GameDetail } from '@hockey/core/game/gameDetail';
import { listReassignedShots } from '@hockey/core/game/goalies';
import { getGameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { describeEventPlayer } from '@hockey/core/statistics/describeEvent';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reassignShots } from '../../data/goalieChanges';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useWrite } from '../../state/useWrite';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { Notice } from '../../ui/Notice';
import { Sheet, useCloseSheet } from '../../ui/Sheet';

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

/** Appears when an edit of the starting goalie or of a change left shots with the wrong goalie. */
export function ReassignNotice({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation('events');
  const isReadOnly = useIsTeamReadOnly(detail.team.id);
  const [isOpen, setIsOpen] = useState(false);
  const shots = listReassignedShots(detail);
  if (shots.length === 0) return null;
  return (
    <>
      <Notice
        tone="warningTint"
        message={t('reassign.notice', { count: shots.length })}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <ReassignPage detail={detail} shots={shots} />
        </Sheet>
      )}
    </>
  );
}
