import {
  getScoringSide,
  getShootingSide,
  isGoalieAction,
  isShootoutAction,
} from '@hockey/core/game/builtInActions';
import { formatClock } from '@hockey/core/game/clockText';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { hasLocationStep } from '@hockey/core/game/teamActions';
import { getActionName, getPeriodName, joinLabels } from '@hockey/core/locales/gameLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { IconBadge } from '../../../ui/Badge';
import { SheetPage, useCloseSheet } from '../../../ui/Sheet';
import { getActionAppearance } from '../../events/getActionAppearance';
import { PenaltyMinutesPicker } from '../../events/PenaltyMinutesPicker';
import { PlayerPickerPage, type PlayerChoice } from '../../events/PlayerPickerPage';
import type { PendingEntry } from '../entryStore';
import { IntermissionField } from '../IntermissionField';
import { useCompleteEntry } from '../useCompleteEntry';
import { GoalPage } from './GoalPage';
import { PenaltyPage, ShotPage } from './RecordedPages';

/** Asks for tap 2 until the event is in the database, and then offers its optional steps. */
export function EntryPage({
  detail,
  entry,
}: {
  detail: GameDetail;
  entry: PendingEntry;
}): ReactNode {
  const { actionTypeId } = entry;
  const { t } = useTranslation('liveEntry');
  const { completeEvent, completeAssist } = useCompleteEntry(detail);
  const closeSheet = useCloseSheet();

  const event = detail.events.find(({ id }) => id === entry.id);
  if (event && getScoringSide(actionTypeId)) {
    return <GoalPage detail={detail} event={event} />;
  }
  if (event && actionTypeId === 'penalty') return <PenaltyPage detail={detail} event={event} />;
  if (event && hasLocationStep(detail.actions, actionTypeId)) {
    return <ShotPage detail={detail} event={event} />;
  }

  const subtitle = isShootoutAction(actionTypeId)
    ? getActionName(actionTypeId, detail.actions, UI_TRANSLATOR)
    : joinLabels([
        getActionName(actionTypeId, detail.actions, UI_TRANSLATOR),
        `${getPeriodName(detail.game, entry.period, UI_TRANSLATOR)} ${formatClock(entry.clockSeconds)}`,
      ]);

  if (actionTypeId === 'opponent_penalty') {
    return (
      <SheetPage
        title={t('questions.minutes')}
        subtitle={subtitle}
        leading={<IconBadge {...getActionAppearance(actionTypeId)} size={42} />}
      >
        <PenaltyMinutesPicker
          value={null}
          onChange={(penaltyMinutes) => completeEvent(entry, { penaltyMinutes })}
        />
      </SheetPage>
    );
  }

  function choosePlayer(choice: PlayerChoice): void {
    if (actionTypeId !== 'assist') void completeEvent(entry, choice);
    else if (choice.playerId) void completeAssist(entry, choice.playerId);
    else closeSheet();
  }

  return (
    <PlayerPickerPage
      title={t(`questions.${getQuestionKey(actionTypeId)}`)}
      subtitle={subtitle}
      detail={detail}
      actionId={actionTypeId}
      time={entry}
      onChoose={choosePlayer}
    >
      <IntermissionField detail={detail} entry={entry} />
    </PlayerPickerPage>
  );
}

function getQuestionKey(
  actionId: string,
): 'goal' | 'assist' | 'penalty' | 'goalie' | 'shot' | 'other' {
  if (actionId === 'goal' || actionId === 'assist' || actionId === 'penalty') return actionId;
  if (isGoalieAction(actionId)) return 'goalie';
  return getShootingSide(actionId) || isShootoutAction(actionId) ? 'shot' : 'other';
}
