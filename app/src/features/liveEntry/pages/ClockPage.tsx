import { setClockTime } from '@hockey/core/game/clockState';
import { CLOCK_DIRECTIONS, type ClockDirection } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getEndTime } from '@hockey/core/game/gameLog';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getGameKey } from '@hockey/core/records/game';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateGameClock } from '../../../data/games';
import { updateSettings } from '../../../data/settings';
import { useWrite } from '../../../state/useWrite';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/forms/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SheetPage, useCloseSheet } from '../../../ui/Sheet';
import { GameTimeFields, useGameTimeInput } from '../../events/GameTimeFields';
import { useGameStateWrite } from '../useGameStateWrite';

export function ClockPage({ detail, time }: { detail: GameDetail; time: GameTime }): ReactNode {
  const { game } = detail;
  const { t } = useTranslation('liveEntry');
  const runGameStateWrite = useGameStateWrite(game);
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  const input = useGameTimeInput(game, time);
  const enteredTime = input.time;

  async function saveClock(): Promise<void> {
    if (!enteredTime) return input.showError();
    const isSaved = await runGameStateWrite((database) =>
      updateGameClock(database, getGameKey(game), (clock) =>
        setClockTime(game, clock, enteredTime, database.getNow()),
      ),
    );
    if (isSaved) closeSheet();
  }

  function changeDirection(clockDirection: ClockDirection): void {
    input.setDirection(clockDirection);
    void runWrite((database) => updateSettings(database, { clockDirection }));
  }

  return (
    <SheetPage
      title={t('clock.edit')}
      footer={<Button label={t('clock.save')} onPress={saveClock} />}
    >
      <GameTimeFields
        input={input}
        lastPeriod={Math.max(game.periods, getEndTime(detail).period)}
      />
      <Field label={t('clock.direction')}>
        <SegmentedControl
          label={t('clock.direction')}
          options={CLOCK_DIRECTIONS.map((value) => ({
            value,
            label: t(`clock.directions.${value}`),
          }))}
          value={input.direction}
          onChange={changeDirection}
        />
      </Field>
    </SheetPage>
  );
}
