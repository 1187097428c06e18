import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type Routes } from '../../navigation/routes';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { useShowToast } from '../../ui/overlayStore';

interface EventEditor {
  editEvent: (params: Routes['EventEdit']) => void;
  /** The screen must render this. */
  confirmationSheet: ReactNode;
}

/** Opens the event editor. For finished games it asks first, once while the screen is open. */
export function useEventEditor({
  isFinished,
  isReadOnly,
}: {
  isFinished: boolean;
  isReadOnly: boolean;
}): EventEditor {
  const { t } = useTranslation(['games', 'sync']);
  const showToast = useShowToast();
  const navigation = useAppNavigation();
  const [isEditingConfirmed, setIsEditingConfirmed] = useState(false);
  const [unconfirmedEdit, setUnconfirmedEdit] = useState<Routes['EventEdit'] | null>(null);

  function editEvent(params: Routes['EventEdit']): void {
    if (isReadOnly) showToast('error', t('sync:lostAccess.readOnly'));
    else if (isFinished && !isEditingConfirmed) setUnconfirmedEdit(params);
    else navigation.navigate('EventEdit', params);
  }

  function confirmEdit(params: Routes['EventEdit']): void {
    setIsEditingConfirmed(true);
    setUnconfirmedEdit(null);
    navigation.navigate('EventEdit', params);
  }

  const confirmationSheet = unconfirmedEdit && (
    <ConfirmationSheet
      icon={Pencil}
      title={t('editFinished.title')}
      message={t('editFinished.message')}
      confirmLabel={t('editFinished.confirm')}
      onConfirm={() => confirmEdit(unconfirmedEdit)}
      onClose={() => setUnconfirmedEdit(null)}
    />
  );
  return { editEvent, confirmationSheet };
}
