import { PENALTY_MINUTES, type PenaltyMinutes } from '@hockey/core/records/gameEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from './Tile';

export function PenaltyMinutesPicker({
  value,
  onChange,
}: {
  value: PenaltyMinutes | null;
  onChange: (minutes: PenaltyMinutes) => void;
}): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  return (
    <TileGrid>
      {PENALTY_MINUTES.map((minutes) => (
        <Tile
          key={minutes}
          number={minutes}
          caption={t(`penaltyNames.minutes${minutes}`)}
          accessibilityLabel={t('common:minutes', { minutes })}
          isChecked={value === null ? undefined : minutes === value}
          onPress={() => onChange(minutes)}
        />
      ))}
    </TileGrid>
  );
}
