import { formatClock } from '@hockey/core/game/clockText';
import {
  getOnIceSelection,
  listAssistIds,
  toggleAssist,
  toggleOnIce,
} from '@hockey/core/game/eventPlayers';
import { listDressedPlayers, type GameDetail } from '@hockey/core/game/gameDetail';
import { findLinkedShot, findPrecedingShot } from '@hockey/core/game/linkedShots';
import { STRENGTHS, type EventUpdate, type GameEvent } from '@hockey/core/records/gameEvent';
import { getGoalStrength } from '@hockey/core/statistics/getGoalStrength';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { Column } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { ChangeHandler } from '../../ui/useOptimisticValue';
import { PlayerGrid } from './PlayerGrid';

/** Live entry stores each update at once. The event editor applies it to its draft. */
export interface EventFieldProps {
  detail: GameDetail;
  event: GameEvent;
  onUpdate: ChangeHandler<EventUpdate>;
}

/** Renders nothing unless the goal follows its scorer's shot on goal. */
export function ShotLinkField({ detail, event, onUpdate }: EventFieldProps): ReactNode {
  const { t } = useTranslation('events');
  const shot = findLinkedShot(detail.events, event) ?? findPrecedingShot(detail.events, event);
  if (!shot) return null;
  const label = t('shotLink.label', { time: formatClock(shot.clockSeconds) });
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={[
          { value: true, label: t('shotLink.same') },
          { value: false, label: t('shotLink.new') },
        ]}
        value={event.shotEventId === shot.id}
        onChange={(isSameShot) => onUpdate(() => ({ shotEventId: isSameShot ? shot.id : null }))}
      />
    </Field>
  );
}

export function AssistPicker({ detail, event, onUpdate }: EventFieldProps): ReactNode {
  const { t } = useTranslation('events');
  if (event.isPenaltyShot) return <Notice message={t('noPenaltyShotAssists')} />;
  const assistIds = listAssistIds(event);
  return (
    <PlayerGrid
      players={listDressedPlayers(detail)}
      selectedIds={assistIds}
      disabledId={event.playerId}
      getMarker={(id) =>
        assistIds.includes(id)
          ? t('assistMarker', { number: assistIds.indexOf(id) + 1 })
          : undefined
      }
      onPress={(player) => onUpdate((goal) => toggleAssist(goal, player.id))}
    />
  );
}

export function OnIcePicker({ detail, event, onUpdate }: EventFieldProps): ReactNode {
  const { t } = useTranslation('events');
  if (getGoalStrength(detail, event) === 'power_play') {
    return <Notice message={t('noPowerPlayPlusMinus')} />;
  }
  return (
    <PlayerGrid
      players={listDressedPlayers(detail)}
      selectedIds={getOnIceSelection(event)}
      onPress={(player) => onUpdate((goal) => toggleOnIce(goal, player.id))}
    />
  );
}

export function StrengthFields({ detail, event, onUpdate }: EventFieldProps): ReactNode {
  const { t } = useTranslation('events');
  const isOurGoal = event.actionTypeId === 'goal';
  const computedStrength = getGoalStrength(detail, { ...event, strengthOverride: null });
  return (
    <Column gap="md">
      <Field label={t('strength')} hint={t(`strengthHints.${isOurGoal ? 'us' : 'opponent'}`)}>
        <SegmentedControl
          label={t('strength')}
          options={STRENGTHS.map((value) => ({ value, label: t(`strengths.${value}`) }))}
          value={event.strengthOverride ?? computedStrength}
          onChange={(strength) =>
            onUpdate(() => ({ strengthOverride: strength === computedStrength ? null : strength }))
          }
        />
      </Field>
      <RowCard>
        <SwitchRow
          title={t('penaltyShot')}
          value={event.isPenaltyShot}
          onChange={(isPenaltyShot) => onUpdate(() => ({ isPenaltyShot }))}
        />
        {isOurGoal && (
          <SwitchRow
            title={t('intoEmptyNet')}
            value={event.isEmptyNet}
            onChange={(isEmptyNet) => onUpdate(() => ({ isEmptyNet }))}
          />
        )}
      </RowCard>
    </Column>
  );
}
