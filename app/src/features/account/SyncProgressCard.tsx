import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../state/SyncProvider';
import { Card } from '../../ui/Card';
import { ProgressIndicator } from '../../ui/ProgressIndicator';

/** Visible only during a transfer of several pages, such as a first sync. */
export function SyncProgressCard(): ReactNode {
  const { t } = useTranslation('sync');
  const progress = useSyncState((state) => state.progress);
  if (!progress) return null;
  return (
    <Card>
      <ProgressIndicator label={t(`progress.${progress.direction}`)} fraction={progress.fraction} />
    </Card>
  );
}
