import {
  getPenalizedSide,
  getScoringSide,
  getShootingSide,
} from '@hockey/core/game/builtInActions';
import { listAssistIds } from '@hockey/core/game/eventPlayers';
import { describeEventPlayer, joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { RowCard } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { ListRow } from '../../ui/ListRow';
import type { EventPickerName } from './EventPickerPage';
import { getPlayerLabelKey } from './getPlayerLabelKey';
import { StrengthFields, type EventFieldProps } from './GoalFields';
import { PenaltyMinutesPicker } from './PenaltyMinutesPicker';

/** The event editor's fields that depend on the action. */
export function EventDetailFields({
  onOpenPicker,
  ...fieldProps
}: EventFieldProps & { onOpenPicker: (name: EventPickerName) => void }): ReactNode {
  const { detail, event, onUpdate } = fieldProps;
  const { actionTypeId } = event;
  const { t } = useTranslation('events');
  const isGoal = getScoringSide(actionTypeId) !== null;
  const describePlayers = (ids: string[]): string =>
    joinPlayerNames(ids, detail.players) || t('none');
  return (
    <>
      {actionTypeId !== 'opponent_penalty' && (
        <RowCard>
          <ListRow
            title={t(getPlayerLabelKey(actionTypeId))}
            subtitle={describeEventPlayer(event, detail.players, UI_TRANSLATOR)}
            onPress={() => onOpenPicker('player')}
          />
          {actionTypeId === 'goal' && (
            <ListRow
              title={t('assists')}
              subtitle={describePlayers(listAssistIds(event))}
              onPress={() => onOpenPicker('assists')}
            />
          )}
          {isGoal && (
            <ListRow
              title={t('onIce')}
              subtitle={describePlayers(event.onIceIds)}
              onPress={() => onOpenPicker('onIce')}
            />
          )}
          {getShootingSide(actionTypeId) !== null && (
            <ListRow
              title={t('location')}
              subtitle={t(event.x === null ? 'none' : 'locationSet')}
              onPress={() => onOpenPicker('location')}
            />
          )}
        </RowCard>
      )}
      {getPenalizedSide(actionTypeId) !== null && (
        <Field label={t('penaltyMinutes')}>
          <PenaltyMinutesPicker
            value={event.penaltyMinutes}
            onChange={(penaltyMinutes) => onUpdate(() => ({ penaltyMinutes }))}
          />
        </Field>
      )}
      {isGoal && <StrengthFields {...fieldProps} />}
    </>
  );
}
