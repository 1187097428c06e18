import { MAX_BACKUP_BYTES } from '@hockey/core/backup/backupFile';
import { parseBackup, type Backup, type BackupRefusal } from '@hockey/core/backup/parseBackup';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreBackup } from '../../data/backups';
import { yieldToEventLoop } from '../../data/yieldToEventLoop';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useWrite } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { useShowToast } from '../../ui/overlayStore';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type ReadResult = Backup | { refusal: BackupRefusal | 'tooLarge' | 'unreadable' };

/** Picks and validates a backup, asks for confirmation, and opens the restored team. */
export function RestoreBackupButton({ isLink }: { isLink?: boolean }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { pickFile, generateId, reportError } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const [result, setResult] = useState<ReadResult | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);

  async function pickBackup(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.byteCount > MAX_BACKUP_BYTES) setResult({ refusal: 'tooLarge' });
      else setResult(await parseBackup(await file.readText(), generateId(), yieldToEventLoop));
    } catch (error) {
      reportError(error);
      setResult({ refusal: 'unreadable' });
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setIsRestoring(true);
    const isRestored = await runWrite((database) => restoreBackup(database, backup));
    setIsRestoring(false);
    if (!isRestored) return;
    setResult(null);
    showToast('success', t('backup.restored', { name: backup.team.name }));
    navigation.navigate('TeamDetail', { teamId: backup.team.id });
  }

  function closeSheet(): void {
    // The transaction cannot be cancelled, so the sheet must not suggest that it was.
    if (!isRestoring) setResult(null);
  }

  return (
    <>
      <Button
        label={t('backup.restore')}
        icon={ArchiveRestore}
        tone={isLink ? 'link' : 'primaryTint'}
        isCompact={isLink}
        onPress={pickBackup}
      />
      {result && (
        <Sheet onClose={closeSheet}>
          {'refusal' in result ? (
            <SheetPage
              title={t('backup.refusalTitle')}
              leading={<IconBadge icon={CircleAlert} size={42} tone="negativeTint" />}
              footer={<Button label={t('common:done')} tone="neutral" onPress={closeSheet} />}
            >
              <Text color="textMuted">{t(`backup.refusals.${result.refusal}`)}</Text>
            </SheetPage>
          ) : (
            <ConfirmationPage
              icon={ArchiveRestore}
              title={t('backup.confirmTitle', { name: result.team.name })}
              message={t('backup.confirmMessage', {
                date: UI_TRANSLATOR.formatDate(result.exportedAt, 'full'),
              })}
              confirmLabel={t('backup.confirm')}
              onConfirm={() => confirmRestore(result)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
