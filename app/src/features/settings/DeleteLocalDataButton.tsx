import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteLocalData } from '../../state/useDeleteLocalData';
import { Button } from '../../ui/Button';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { useShowToast } from '../../ui/overlayStore';
import { Sheet } from '../../ui/Sheet';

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
        <Sheet onClose={() => setIsConfirming(false)}>
          <ConfirmationPage
            isDestructive
            icon={Trash}
            title={t('deletion.title')}
            message={t('deletion.message')}
            confirmLabel={t('deletion.confirm')}
            onConfirm={confirmDeletion}
          />
        </Sheet>
      )}
    </>
  );
}
