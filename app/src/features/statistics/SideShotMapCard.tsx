import type { Side } from '@hockey/core/game/side';
import { MAX_MARKER_COUNT, type ShotMarker } from '@hockey/core/statistics/shotMap';
import { useMemo, useState, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Card } from '../../ui/Card';
import { ShotMap } from '../../ui/charts/ShotMap';
import { ChipGroup } from '../../ui/ChipGroup';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { LegendItem } from './LegendItem';

interface SideShotMapCardProps {
  side: Side;
  shots: ShotMarker[];
  /** Further filters, shown above the map. */
  children?: ReactNode;
}

/** One side's shots over several games on a half rink, with a choice of all shots or goals. */
export function SideShotMapCard({ side, shots, children }: SideShotMapCardProps): ReactNode {
  const { t } = useReportTranslator();
  const [isGoalsOnly, setIsGoalsOnly] = useState(false);
  const visibleShots = useMemo(
    () => (isGoalsOnly ? shots.filter((shot) => shot.isGoal) : shots),
    [shots, isGoalsOnly],
  );
  const count = visibleShots.length;
  const color = side === 'us' ? 'primary' : 'opponent';
  return (
    <Card>
      <Row style={[layout.spaceBetween, layout.wrap]}>
        <Text role="heading" variant="heading">
          {t('shotMap.title')}
        </Text>
        <ChipGroup
          label={t('shotMap.title')}
          value={isGoalsOnly}
          onChange={setIsGoalsOnly}
          options={[
            { value: false, label: t('shotMap.allShots') },
            { value: true, label: t('actionTotals.goal') },
          ]}
        />
      </Row>
      {children}
      <ShotMap view="half" shots={visibleShots} label={t('shotMap.summary', { count })} />
      {count > 0 && (
        <Row style={[layout.spaceBetween, layout.wrap]}>
          <LegendItem label={t('shotMap.mappedShots', { count })} fill={color} textColor={color} />
          {visibleShots.some((shot) => shot.actionId === 'shot_missed') && (
            <LegendItem label={t('shotMap.missed')} fill="ice" outline={color} />
          )}
          <LegendItem label={t('shotMap.goal')} fill="gold" outline="onGold" />
        </Row>
      )}
      {(count === 0 || count > MAX_MARKER_COUNT) && (
        <Text variant="caption" color="textMuted" align="center">
          {t(count === 0 ? 'shotMap.empty' : 'shotMap.latestMarkersNote')}
        </Text>
      )}
    </Card>
  );
}
