import { isGoalieAction } from '@hockey/core/game/builtInActions';
import { isMissingPlayer } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getEndTime } from '@hockey/core/game/gameLog';
import { compareGameTimes, SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { getNetState, listReassignedShots } from '@hockey/core/game/goalies';
import { getDefaultShotEventId } from '@hockey/core/game/linkedShots';
import { applyEventUpdate } from '@hockey/core/game/eventEdits';
import { upsertEvent } from '@hockey/core/game/sortEvents';
import { getActionName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import type { EventUpdate, GameEvent } from '@hockey/core/records/gameEvent';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createGameEvent, recordGameEvent, updateGameEvent } from '../../data/gameEvents';
import { deleteRecord } from '../../data/records/saveRecord';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabase } from '../../state/DatabaseProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/forms/Field';
import { FormScreen } from '../../ui/forms/FormScreen';
import { InputButton } from '../../ui/forms/InputButton';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Sheet } from '../../ui/Sheet';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { getOpponentLabel } from '../games/getOpponentLabel';
import { useGameDetail } from '../games/useGameDetail';
import { getDefaultEventTime } from './getDefaultEventTime';
import { EventDetailFields } from './EventDetailFields';
import { EventPickerPage, type EventPickerName } from './EventPickerPage';
import { GameTimeFields, useGameTimeInput } from './GameTimeFields';
import { ShotLinkField } from './GoalFields';
import { ReassignPage } from './ReassignPage';

export function EventEditScreen({ route }: ScreenProps<'EventEdit'>): ReactNode {
  const { eventId } = route.params;
  const query = useGameDetail(route.params);
  const isReadOnly = useIsTeamReadOnly(route.params.teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={route.params.teamId} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const storedEvent = query.data.events.find((event) => event.id === eventId) ?? null;
  if (eventId && !storedEvent) return <QueryFallbackScreen query={{ ...query, data: null }} />;
  return <EventForm detail={query.data} storedEvent={storedEvent} />;
}

function EventForm({
  detail,
  storedEvent,
}: {
  detail: GameDetail;
  storedEvent: GameEvent | null;
}): ReactNode {
  const { game } = detail;
  const { t } = useTranslation(['events', 'common']);
  const database = useDatabase();
  const runWrite = useWrite();
  const endTime = getEndTime(detail);
  const [initialEvent] = useState(
    () =>
      storedEvent ??
      createGameEvent(database, getGameKey(game), {
        ...getDefaultEventTime(detail),
        actionTypeId: 'goal',
      }),
  );
  const [draft, setDraft] = useState(initialEvent);
  const [sheetName, setSheetName] = useState<EventPickerName | 'reassign' | null>(null);
  const timeInput = useGameTimeInput(game, initialEvent);
  const [isShotLinkChosen, setIsShotLinkChosen] = useState(storedEvent !== null);
  const [isPlayerChosen, setIsPlayerChosen] = useState(false);
  const timedDraft = { ...draft, ...timeInput.time };
  if (!isShotLinkChosen) timedDraft.shotEventId = getDefaultShotEventId(detail.events, timedDraft);
  const event = storedEvent || isPlayerChosen ? timedDraft : applyGoalieInNet(detail, timedDraft);
  const guard = useLeaveGuard(
    draft !== initialEvent || !timeInput.time || compareGameTimes(event, initialEvent) !== 0,
  );

  function updateDraft(update: EventUpdate): void {
    setDraft((current) => applyEventUpdate(current, update));
  }

  function chooseShotLink(update: EventUpdate): void {
    setIsShotLinkChosen(true);
    updateDraft(update);
  }

  function applyPickerUpdate(update: EventUpdate): void {
    if (sheetName === 'player') setIsPlayerChosen(true);
    if (sheetName === 'action') setIsPlayerChosen(false);
    updateDraft(update);
  }

  function listShotsToReassign(): GameEvent[] {
    return listReassignedShots({ game, events: upsertEvent(detail.events, event) });
  }

  async function submitForm(): Promise<void> {
    if (!timeInput.time) return timeInput.showError();
    const isSaved = await runWrite((transaction) =>
      storedEvent
        ? updateGameEvent(transaction, event, () => event)
        : recordGameEvent(transaction, event, event),
    );
    if (!isSaved) return;
    const isLateGoalieChange =
      event.actionTypeId === 'goalie_change' && listShotsToReassign().length > 0;
    if (isLateGoalieChange) setSheetName('reassign');
    else guard.leaveScreen();
  }

  function closeSheet(): void {
    setSheetName(null);
    if (sheetName === 'reassign') guard.leaveScreen();
  }

  const deletion = storedEvent && {
    title: t('deletion.title'),
    message: t('deletion.message'),
    confirmLabel: t('deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((transaction) =>
        deleteRecord(transaction, 'event', storedEvent),
      );
      if (isDeleted) guard.leaveScreen();
    },
  };

  return (
    <FormScreen
      title={t(storedEvent ? 'edit' : 'add')}
      subtitle={getOpponentLabel(game)}
      guard={guard}
      deletion={deletion}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <Field label={t('action')}>
        <InputButton
          label={t('action')}
          text={getActionName(event.actionTypeId, detail.actions, UI_TRANSLATOR)}
          icon={ChevronDown}
          onPress={() => setSheetName('action')}
        />
      </Field>
      {event.period !== SHOOTOUT_PERIOD && (
        <GameTimeFields
          input={timeInput}
          lastPeriod={detail.result ? Math.max(endTime.period, game.periods) : endTime.period}
        />
      )}
      <ShotLinkField detail={detail} event={event} onUpdate={chooseShotLink} />
      <EventDetailFields
        detail={detail}
        event={event}
        onUpdate={updateDraft}
        onOpenPicker={setSheetName}
      />
      {sheetName && (
        <Sheet onClose={closeSheet}>
          {sheetName === 'reassign' ? (
            <ReassignPage detail={detail} shots={listShotsToReassign()} />
          ) : (
            <EventPickerPage
              name={sheetName}
              detail={detail}
              event={event}
              onUpdate={applyPickerUpdate}
            />
          )}
        </Sheet>
      )}
    </FormScreen>
  );
}

/** A new save or goal against defaults to the goalie in net at its time, or to the empty net. */
function applyGoalieInNet(detail: GameDetail, event: GameEvent): GameEvent {
  if (!isGoalieAction(event.actionTypeId) || !isMissingPlayer(event)) return event;
  const { goalieId, isEmptyNet } = getNetState(detail, event);
  return {
    ...event,
    playerId: goalieId,
    isEmptyNet: isEmptyNet && event.actionTypeId === 'goal_against',
  };
}
