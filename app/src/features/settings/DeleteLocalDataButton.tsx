import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteLocalData } from '../../state/useDeleteLocalData';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { useShowToast } from '../../ui/overlayStore';

export function DeleteLocalDataButton(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const deleteLocalData = useDeleteLocalData();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteLocalData())) return;
    setIsConfirming(false);
    showToast('success', t('deletion.done'));
    navigation.popToTop();
  }

  return (
    <>
      <Button
        label={t('deletion.confirm')}
        icon={Trash}
        tone="negativeTint"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          icon={Trash}
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
