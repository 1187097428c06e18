import { getClockTime } from '@hockey/core/game/clockState';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getPeriodEnd } from '@hockey/core/game/gameTime';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/layout';
import { useSetStep } from './entryStore';

export const EndButtons = memo(function EndButtons({
  game,
  clock,
}: Pick<GameDetail, 'game' | 'clock'>): ReactNode {
  const { t } = useTranslation('liveEntry');
  const { getNow } = useServices();
  const setStep = useSetStep();

  function endPeriod(): void {
    if (clock.period < game.periods) setStep({ name: 'endPeriod' });
    else setStep({ name: 'endGame', time: getPeriodEnd(game, clock.period) });
  }

  return (
    <Row>
      {!clock.isShootout && (
        <Button
          label={t('endPeriod')}
          tone="neutral"
          isCompact
          onPress={endPeriod}
          style={layout.fill}
        />
      )}
      <Button
        label={t('endGame')}
        tone="neutral"
        isCompact
        onPress={() => setStep({ name: 'endGame', time: getClockTime(game, clock, getNow()) })}
        style={layout.fill}
      />
    </Row>
  );
});
