import { SHOOTOUT_ACTION_IDS } from '@hockey/core/game/builtInActions';
import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { changeEventAction } from '@hockey/core/game/eventEdits';
import { getActionName } from '@hockey/core/locales/gameLabels';
import type { EventUpdate } from '@hockey/core/records/gameEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { layout, Row } from '../../ui/layout';
import { SheetPage, useCloseSheet } from '../../ui/Sheet';
import { getPlayerLabelKey } from './getPlayerLabelKey';
import { AssistPicker, OnIcePicker, type EventFieldProps } from './GoalFields';
import { LocationPicker } from './LocationPicker';
import { PlayerPickerPage } from './PlayerPickerPage';

export type EventPickerName = 'action' | 'player' | 'assists' | 'onIce' | 'location';

/** The sheet page in which the event editor changes one field of its draft. */
export function EventPickerPage({
  name,
  ...fieldProps
}: EventFieldProps & { name: EventPickerName }): ReactNode {
  const { detail, event, onUpdate } = fieldProps;
  const { t } = useTranslation(['events', 'common']);
  const closeSheet = useCloseSheet();
  const getName = (actionId: string): string =>
    getActionName(actionId, detail.actions, UI_TRANSLATOR);

  function updateAndClose(update: EventUpdate): void {
    onUpdate(update);
    closeSheet();
  }

  if (name === 'player') {
    return (
      <PlayerPickerPage
        title={t(getPlayerLabelKey(event.actionTypeId))}
        subtitle={getName(event.actionTypeId)}
        detail={detail}
        actionId={event.actionTypeId}
        time={event}
        onChoose={(choice) => updateAndClose(() => choice)}
      />
    );
  }
  if (name === 'action') {
    const enabledIds = detail.actions
      .filter(({ id, enabled }) => enabled && id !== 'assist')
      .map(({ id }) => id);
    const actionIds =
      event.period === SHOOTOUT_PERIOD ? SHOOTOUT_ACTION_IDS : [...enabledIds, 'goalie_change'];
    return (
      <SheetPage title={t('action')}>
        <ChipGroup
          label={t('action')}
          options={actionIds.map((value) => ({ value, label: getName(value) }))}
          value={event.actionTypeId}
          onChange={(actionId) => updateAndClose((draft) => changeEventAction(draft, actionId))}
        />
      </SheetPage>
    );
  }
  return (
    <SheetPage
      title={t(name)}
      footer={
        <Row>
          {name === 'location' && (
            <Button
              label={t('clearLocation')}
              tone="neutral"
              onPress={() => updateAndClose(() => ({ x: null, y: null }))}
              style={layout.fill}
            />
          )}
          <Button label={t('common:done')} onPress={closeSheet} style={layout.fill} />
        </Row>
      }
    >
      {name === 'assists' && <AssistPicker {...fieldProps} />}
      {name === 'onIce' && <OnIcePicker {...fieldProps} />}
      {name === 'location' && (
        <LocationPicker event={event} onChange={(location) => onUpdate(() => location)} />
      )}
    </SheetPage>
  );
}
