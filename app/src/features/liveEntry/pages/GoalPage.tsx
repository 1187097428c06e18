import { formatClock } from '@hockey/core/game/clockText';
import { getOnIceSelection } from '@hockey/core/game/eventPlayers';
import { countGoals, formatScore } from '@hockey/core/game/score';
import { hasLocationStep, isActionEnabled } from '@hockey/core/game/teamActions';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import type { RinkLocation } from '@hockey/core/game/rink';
import { getGoalStrength } from '@hockey/core/statistics/getGoalStrength';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { useOverlayStore } from '../../../ui/overlayStore';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useCloseSheet } from '../../../ui/Sheet';
import { AssistPicker, OnIcePicker, ShotLinkField, StrengthFields } from '../../events/GoalFields';
import { LocationPicker } from '../../events/LocationPicker';
import { getTileGridHeight } from '../../events/Tile';
import { useUpdateEvent } from '../useUpdateEvent';
import { RecordedPage, type RecordedEventProps } from './RecordedPages';

const MIN_STEP_HEIGHT = 258;

type GoalStep = 'location' | 'assists' | 'onIce' | 'strength';

export function GoalPage({ detail, event }: RecordedEventProps): ReactNode {
  const { t } = useTranslation(['liveEntry', 'events', 'common']);
  const updateGoal = useUpdateEvent(event);
  const closeSheet = useCloseSheet();
  const blockTouches = useOverlayStore((state) => state.blockTouches);
  const steps = listSteps({ detail, event });
  const [step, setStep] = useState(steps[0] ?? 'onIce');
  const nextStep = steps[steps.indexOf(step) + 1];
  // Every step has the height of the player grid, so that no control moves between steps.
  const stepHeight = Math.max(MIN_STEP_HEIGHT, getTileGridHeight(detail.lineup.length));

  async function saveLocation(location: RinkLocation): Promise<void> {
    blockTouches();
    if ((await updateGoal(() => location)) && nextStep) setStep(nextStep);
  }

  /** Done on the on-ice step confirms the preselected players. Skipping the step stores nobody. */
  async function finishSteps(): Promise<void> {
    const isSaved =
      step !== 'onIce' || (await updateGoal((goal) => ({ onIceIds: getOnIceSelection(goal) })));
    if (isSaved) closeSheet();
  }

  const fieldProps = { detail, event, onUpdate: updateGoal };
  const isCompleted = {
    location: event.x !== null,
    assists: event.assist1Id !== null,
    onIce: event.onIceIds.length > 0,
    strength: false,
  };
  return (
    <RecordedPage
      detail={detail}
      event={event}
      title={t(event.actionTypeId === 'goal' ? 'recorded.goal' : 'recorded.goalAgainst', {
        score: formatScore(countGoals(detail.events)),
      })}
      note={joinLabels([
        formatClock(event.clockSeconds),
        t(`events:strengths.${getGoalStrength(detail, event)}`),
      ])}
      buttons={
        nextStep === 'assists' || nextStep === 'onIce' ? (
          <>
            <Button
              label={t('common:done')}
              tone="neutral"
              onPress={closeSheet}
              style={styles.button}
            />
            <Button
              label={t(`next.${nextStep}`)}
              onPress={() => setStep(nextStep)}
              style={styles.button}
            />
          </>
        ) : (
          <Button label={t('common:done')} onPress={finishSteps} style={styles.button} />
        )
      }
    >
      <ShotLinkField {...fieldProps} />
      <SegmentedControl
        label={t('goalSteps')}
        options={steps.map((value) => ({ value, label: t(`events:${value}`) }))}
        value={step}
        onChange={setStep}
        completedValues={steps.filter((value) => isCompleted[value])}
      />
      <View style={{ minHeight: stepHeight }}>
        {step === 'location' && (
          <LocationPicker event={event} maxSize={stepHeight} onChange={saveLocation} />
        )}
        {step === 'assists' && <AssistPicker {...fieldProps} />}
        {step === 'onIce' && <OnIcePicker {...fieldProps} />}
        {step === 'strength' && <StrengthFields {...fieldProps} />}
      </View>
    </RecordedPage>
  );
}

function listSteps({
  detail: { actions },
  event: { actionTypeId },
}: RecordedEventProps): GoalStep[] {
  const steps: GoalStep[] = [];
  if (hasLocationStep(actions, actionTypeId)) steps.push('location');
  if (actionTypeId === 'goal' && isActionEnabled(actions, 'assist')) steps.push('assists');
  return [...steps, 'onIce', 'strength'];
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
