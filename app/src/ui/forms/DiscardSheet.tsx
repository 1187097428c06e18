import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ConfirmationSheet';
import type { LeaveGuard } from './useLeaveGuard';

/** Asks whether to discard the changes while `guard` blocks leaving the screen. */
export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactNode {
  const { t } = useTranslation('common');
  return (
    guard.isConfirmingDiscard && (
      <ConfirmationSheet
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={guard.confirmLeaving}
        onClose={guard.cancelLeaving}
      />
    )
  );
}
