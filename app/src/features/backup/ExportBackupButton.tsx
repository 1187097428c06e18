import { MAX_BACKUP_BYTES } from '@hockey/core/backup/backupFile';
import { ISO_DATE_FORMAT } from '@hockey/core/records/season';
import type { Team } from '@hockey/core/records/team';
import { Buffer } from 'buffer';
import dayjs from 'dayjs';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportBackup } from '../../data/backups';
import { buildFileName } from '../../services/buildFileName';
import { useServices } from '../../services/ServicesContext';
import { useDatabase } from '../../state/DatabaseProvider';
import { Button } from '../../ui/Button';
import { useShowToast } from '../../ui/overlayStore';
import { ProgressIndicator } from '../../ui/ProgressIndicator';
import { useProgress } from './useProgress';

export function ExportBackupButton({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('settings');
  const { writeCacheFile, shareFile, getNow, reportError } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();
  const { fraction, startProgress } = useProgress();
  const [isExporting, setIsExporting] = useState(false);

  async function shareBackup(): Promise<void> {
    setIsExporting(true);
    try {
      const text = await exportBackup(database, team.id, startProgress()).finally(() =>
        setIsExporting(false),
      );
      if (isTooLargeToRestore(text)) return showToast('error', t('backup.exportTooLarge'));
      const title = t('backup.fileTitle', {
        name: team.name,
        date: dayjs(getNow()).format(ISO_DATE_FORMAT),
      });
      const path = await writeCacheFile(buildFileName(title, 'jsonl'), text);
      // JSON Lines has no registered MIME type.
      await shareFile({ path, mimeType: 'application/octet-stream', subject: title });
    } catch (error) {
      reportError(error);
      showToast('error', t('backup.exportFailed'));
    }
  }

  return (
    <>
      <Button label={t('backup.export')} icon={Share} onPress={shareBackup} />
      {isExporting && <ProgressIndicator label={t('backup.exporting')} fraction={fraction} />}
    </>
  );
}

function isTooLargeToRestore(text: string): boolean {
  // Only non-ASCII text is encoded, because Buffer would need an array element for every byte.
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  return text.length - nonAsciiText.length + Buffer.byteLength(nonAsciiText) > MAX_BACKUP_BYTES;
}
