import { createStoppedClock } from '@hockey/core/game/clockState';
import { findFormatConflict } from '@hockey/core/game/findFormatConflict';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getNetState } from '@hockey/core/game/goalies';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { gameFormatSchema, getGameKey, type GameFormat } from '@hockey/core/records/game';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateGameClock } from '../../../data/games';
import { saveRecord } from '../../../data/records/saveRecord';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ConfirmationPage } from '../../../ui/ConfirmationPage';
import { FieldError } from '../../../ui/forms/Field';
import { SheetPage } from '../../../ui/Sheet';
import { FormatStepper } from '../../games/form/FormatFields';
import { useSetStep } from '../entryStore';
import { useGameStateWrite } from '../useGameStateWrite';

export function EndPeriodPage({ detail }: { detail: GameDetail }): ReactNode {
  const { game, clock } = detail;
  const { t } = useTranslation('liveEntry');
  const startNextPeriod = useStartNextPeriod(detail);
  const period = getPeriodName(game, clock.period, UI_TRANSLATOR).toLowerCase();
  const nextPeriod = getPeriodName(game, clock.period + 1, UI_TRANSLATOR).toLowerCase();
  return (
    <ConfirmationPage
      icon={Timer}
      title={t('periodEnd.title', { period })}
      message={t('periodEnd.message')}
      confirmLabel={t('periodEnd.confirm', { nextPeriod })}
      onConfirm={() => startNextPeriod()}
    />
  );
}

/** Confirms the overtime's length and skater count before the first overtime period. */
export function OvertimePage({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'games']);
  const startNextPeriod = useStartNextPeriod(detail);
  const [format, setFormat] = useState(() => gameFormatSchema.parse(detail.game));
  const conflict = findFormatConflict(detail, format);
  return (
    <SheetPage
      title={t('gameEnd.overtime')}
      footer={
        <Button
          label={t('gameEnd.startOvertime')}
          isDisabled={conflict !== null}
          onPress={() => startNextPeriod(format)}
        />
      }
    >
      <RowCard>
        <FormatStepper field="overtimeMinutes" format={format} onChange={setFormat} />
        <FormatStepper field="overtimeSkaterCount" format={format} onChange={setFormat} />
      </RowCard>
      {conflict && <FieldError message={t(`games:form.conflicts.${conflict}`)} />}
    </SheetPage>
  );
}

function useStartNextPeriod({
  game,
  clock,
  events,
}: GameDetail): (format?: GameFormat) => Promise<void> {
  const runWrite = useGameStateWrite(game);
  const setStep = useSetStep();
  return async (format) => {
    const time = { period: clock.period + 1, clockSeconds: 0 };
    const isSaved = await runWrite(async (database) => {
      if (format) await saveRecord(database, 'game', { ...game, ...format });
      await updateGameClock(database, getGameKey(game), () => createStoppedClock(time));
    });
    if (!isSaved) return;
    // A pulled goalie would otherwise get no time in net for the rest of the game.
    setStep(getNetState({ game, events }, time).isEmptyNet ? { name: 'goalie', time } : null);
  };
}
