import { MAX_BACKUP_BYTES } from '@hockey/core/backup/backupFile';
import { parseBackup, type Backup, type BackupRefusal } from '@hockey/core/backup/parseBackup';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { restoreBackup } from '../../data/backups';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useWrite } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { useShowToast } from '../../ui/overlayStore';
import { ProgressIndicator } from '../../ui/ProgressIndicator';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useProgress } from './useProgress';

type RestoreStep =
  | { name: 'checking' | 'restoring' }
  | { name: 'confirming'; backup: Backup }
  | { name: 'refused'; refusal: BackupRefusal | 'tooLarge' | 'unreadable' };

/** Picks and validates a backup, asks for confirmation, and opens the restored team. */
export function RestoreBackupButton({ isLink }: { isLink?: boolean }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { pickFile, generateId, reportError } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const { fraction, startProgress } = useProgress();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const isWorking = step?.name === 'checking' || step?.name === 'restoring';

  async function pickBackup(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.byteCount > MAX_BACKUP_BYTES)
        return setStep({ name: 'refused', refusal: 'tooLarge' });
      const text = await file.readText();
      setStep({ name: 'checking' });
      const result = await parseBackup(text, generateId(), startProgress());
      if ('refusal' in result) setStep({ name: 'refused', refusal: result.refusal });
      else setStep({ name: 'confirming', backup: result });
    } catch (error) {
      reportError(error);
      setStep({ name: 'refused', refusal: 'unreadable' });
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setStep({ name: 'restoring' });
    const onProgress = startProgress();
    const isRestored = await runWrite((database) => restoreBackup(database, backup, onProgress));
    if (!isRestored) return setStep({ name: 'confirming', backup });
    setStep(null);
    showToast('success', t('backup.restored', { name: backup.team.name }));
    navigation.navigate('TeamDetail', { teamId: backup.team.id });
  }

  function closeSheet(): void {
    // The work cannot be cancelled, so the sheet must not suggest that it was.
    if (!isWorking) setStep(null);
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
      {step && (
        <Sheet onClose={closeSheet}>
          {isWorking && (
            <View style={styles.progress}>
              <ProgressIndicator label={t(`backup.${step.name}`)} fraction={fraction} />
              <Text color="textMuted">{t('backup.keepOpen')}</Text>
            </View>
          )}
          {step.name === 'refused' && (
            <SheetPage
              title={t('backup.refusalTitle')}
              leading={<IconBadge icon={CircleAlert} size={42} tone="negativeTint" />}
              footer={<Button label={t('common:done')} tone="neutral" onPress={closeSheet} />}
            >
              <Text color="textMuted">{t(`backup.refusals.${step.refusal}`)}</Text>
            </SheetPage>
          )}
          {step.name === 'confirming' && (
            <ConfirmationPage
              icon={ArchiveRestore}
              title={t('backup.confirmTitle', { name: step.backup.team.name })}
              message={t('backup.confirmMessage', {
                date: UI_TRANSLATOR.formatDate(step.backup.exportedAt, 'full'),
              })}
              confirmLabel={t('backup.confirm')}
              onConfirm={() => confirmRestore(step.backup)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
