import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../state/SyncProvider';
import { Card } from '../../ui/Card';
import { layout, Row } from '../../ui/layout';
import { PercentageBar } from '../../ui/PercentageBar';
import { Text } from '../../ui/Text';

/** Visible only during a transfer of several pages, such as a first sync. */
export function SyncProgressCard(): ReactNode {
  const { t } = useTranslation('sync');
  const progress = useSyncState((state) => state.progress);
  if (!progress) return null;
  const label = t(`progress.${progress.direction}`);
  const percent = Math.round(progress.fraction * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row>
        <Text variant="bodyStrong" style={layout.fill}>
          {label}
        </Text>
        <Text variant="digitsSmall" color="primary" isTabular>
          {t('progress.percent', { percent })}
        </Text>
      </Row>
      <PercentageBar percentage={percent} />
    </Card>
  );
}
