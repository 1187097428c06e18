import { findFormatConflict } from '@hockey/core/game/findFormatConflict';
import { keepCountdownTimes } from '@hockey/core/game/keepCountdownTimes';
import { getGameStatus } from '@hockey/core/game/gameLog';
import type { Score } from '@hockey/core/game/score';
import { gameFormatSchema } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Database } from '../../../data/database/database';
import { saveFinalScore, saveGame, startGame } from '../../../data/games';
import { type GameSetup } from '../../../data/gameSetup';
import { saveRecords } from '../../../data/records/saveRecord';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useWrite } from '../../../state/useWrite';
import { Button } from '../../../ui/Button';
import { ConfirmationSheet } from '../../../ui/ConfirmationSheet';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { useLeaveGuard } from '../../../ui/forms/useLeaveGuard';
import { layout, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { SPACING } from '../../../ui/theme';
import { FinalScorePage } from '../FinalScorePage';
import { GameFields } from './GameFields';
import { gameFormSchema, type GameFormValues } from './gameFormSchema';
import { useGameDeletion } from './useGameDeletion';

export function GameForm({ setup }: { setup: GameSetup }): ReactNode {
  const { team, detail, initialValues } = setup;
  const { t } = useTranslation(['games', 'common']);
  const { generateId } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const scrollRef = useRef<ScrollView>(null);
  const [gameKey] = useState(() => ({ teamId: team.id, gameId: detail?.game.id ?? generateId() }));
  // The validated values while the final-score sheet is open.
  const [finalScoreValues, setFinalScoreValues] = useState<GameFormValues | null>(null);
  // The validated values and the corrected events while the shorter-periods question is open.
  const [retimedGame, setRetimedGame] = useState<{
    values: GameFormValues;
    events: GameEvent[];
  } | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: { ...initialValues, format: gameFormatSchema.parse(initialValues) },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const deletion = useGameDeletion(detail, guard);
  const isDraft = !detail || getGameStatus(detail) === 'draft';

  /** Saves the game, and runs `writeRelated` in the same transaction. */
  function writeGame(
    { format, playerIds, ...values }: GameFormValues,
    writeRelated?: (database: Database) => Promise<void>,
  ): Promise<boolean> {
    const startingGoalieId = playerIds.find((id) => id === values.startingGoalieId) ?? null;
    const game = { ...values, ...format, teamId: team.id, id: gameKey.gameId, startingGoalieId };
    return runWrite(async (database) => {
      await saveGame(database, game, playerIds);
      await writeRelated?.(database);
    });
  }

  async function saveAndLeave(values: GameFormValues): Promise<void> {
    const conflict = detail && findFormatConflict(detail, values.format);
    const events =
      detail && conflict === 'periodMinutes' && keepCountdownTimes(detail, values.format);
    if (events) setRetimedGame({ values, events });
    else if (conflict) setError('format', { message: t(`form.conflicts.${conflict}`) });
    else if (await writeGame(values)) guard.leaveScreen();
  }

  async function saveWithEvents(values: GameFormValues, events: GameEvent[]): Promise<void> {
    if (!(await writeGame(values, (database) => saveRecords(database, 'event', events)))) return;
    setRetimedGame(null);
    guard.leaveScreen();
  }

  async function saveAndStart(values: GameFormValues): Promise<void> {
    if (values.playerIds.length === 0) {
      setError('playerIds', { message: t('form.emptyLineup') });
    } else if (await writeGame(values, (database) => startGame(database, gameKey))) {
      guard.leaveScreen(() => navigation.replace('LiveEntry', gameKey));
    }
  }

  async function saveWithScore(values: GameFormValues, score: Score): Promise<void> {
    if (!(await writeGame(values, (database) => saveFinalScore(database, gameKey, score)))) return;
    setFinalScoreValues(null);
    guard.leaveScreen();
  }

  const footer = isDraft ? (
    <>
      <Button label={t('form.start')} onPress={handleSubmit(saveAndStart)} />
      <Row>
        <Button
          label={t('form.saveForLater')}
          tone="neutral"
          isCompact
          onPress={handleSubmit(saveAndLeave)}
          style={layout.fill}
        />
        <Button
          label={t('form.finalScoreOnly')}
          tone="neutral"
          isCompact
          onPress={handleSubmit((values) => setFinalScoreValues(values))}
          style={layout.fill}
        />
      </Row>
    </>
  ) : (
    <Button label={t('common:save')} onPress={handleSubmit(saveAndLeave)} />
  );

  return (
    <FormScreen
      title={t(detail ? 'edit' : 'new')}
      subtitle={team.name}
      guard={guard}
      deletion={deletion}
      footer={footer}
      scrollRef={scrollRef}
    >
      <GameFields
        control={control}
        setup={setup}
        onErrorLayout={(offset) => scrollRef.current?.scrollTo({ y: offset - SPACING.xl })}
      />
      {retimedGame && (
        <ConfirmationSheet
          title={t('shorterPeriods.title')}
          message={t('shorterPeriods.message')}
          confirmLabel={t('shorterPeriods.confirm')}
          onConfirm={() => saveWithEvents(retimedGame.values, retimedGame.events)}
          onClose={() => setRetimedGame(null)}
        />
      )}
      {finalScoreValues && (
        <Sheet onClose={() => setFinalScoreValues(null)}>
          <FinalScorePage
            teamName={team.name}
            opponent={finalScoreValues.opponent}
            onSave={(score) => saveWithScore(finalScoreValues, score)}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
