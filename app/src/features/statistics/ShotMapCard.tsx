import type { ShotMarker } from '@hockey/core/statistics/shotMap';
import type { ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Card } from '../../ui/Card';
import { ShotMap } from '../../ui/charts/ShotMap';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { LegendItem } from './LegendItem';

export function ShotMapCard({
  shots,
  filters,
}: {
  shots: ShotMarker[];
  filters: ReactNode;
}): ReactNode {
  const { t } = useReportTranslator();
  const ownShotCount = shots.filter((shot) => shot.side === 'us').length;
  return (
    <Card>
      <Row style={[layout.spaceBetween, layout.wrap]}>
        <Text role="heading" variant="heading">
          {t('shotMap.title')}
        </Text>
        {filters}
      </Row>
      <ShotMap shots={shots} label={t('shotMap.summary', { count: shots.length })} />
      {shots.length === 0 ? (
        <Text variant="caption" color="textMuted" align="center">
          {t('shotMap.empty')}
        </Text>
      ) : (
        <Row style={[layout.spaceBetween, layout.wrap]}>
          <LegendItem
            label={t('shotMap.against', { shotCount: shots.length - ownShotCount })}
            fill="opponent"
            textColor="opponent"
          />
          <LegendItem label={t('shotMap.goal')} fill="gold" outline="onGold" />
          {shots.some((shot) => shot.actionId === 'shot_missed') && (
            <LegendItem label={t('shotMap.missed')} fill="ice" outline="primary" />
          )}
          <LegendItem
            label={t('shotMap.for', { shotCount: ownShotCount })}
            fill="primary"
            textColor="primary"
          />
        </Row>
      )}
    </Card>
  );
}
