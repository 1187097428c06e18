import type { GameDetail } from '@hockey/core/game/gameDetail';
import { listReassignedShots } from '@hockey/core/game/goalies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { ReassignPage } from './ReassignPage';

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
