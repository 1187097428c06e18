import { SHOOTOUT_ACTION_IDS } from '@hockey/core/game/builtInActions';
import { isLargeAction, type TeamAction } from '@hockey/core/game/teamActions';
import { getActionName } from '@hockey/core/locales/gameLabels';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useStableCallback } from '../../state/useStableCallback';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, RADII, SPACING, TONES, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getActionAppearance } from '../events/getActionAppearance';
import { useChooseAction } from './useChooseAction';
import { useLatestDetail } from './useLatestDetail';

const TALL_WINDOW_HEIGHT = 760;
const GAP = 7;

export function ActionGrid(): ReactNode {
  const detail = useLatestDetail();
  const chooseAction = useStableCallback(useChooseAction(detail));
  return (
    <ActionButtons
      teamActions={detail.actions}
      isShootout={detail.clock.isShootout}
      onPress={chooseAction}
    />
  );
}

interface ActionButtonsProps {
  teamActions: TeamAction[];
  isShootout: boolean;
  onPress: (actionId: string) => void;
}

const ActionButtons = memo(function ActionButtons({
  teamActions,
  isShootout,
  onPress,
}: ActionButtonsProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const minHeight = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 68 : 56;
  const actions = teamActions
    .filter((action) => action.enabled)
    .map(({ id }) => ({ id, label: getActionName(id, teamActions, UI_TRANSLATOR) }));
  const smallActions = isShootout ? [] : actions.filter(({ id }) => !isLargeAction(id));
  const largeActions = isShootout
    ? SHOOTOUT_ACTION_IDS.map((id) => ({ id, label: t(`shootout.${id}`) }))
    : actions.filter(({ id }) => isLargeAction(id));

  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={styles.grid}
      >
        {smallActions.map((action) => (
          <SmallActionButton key={action.id} {...action} minHeight={minHeight} onPress={onPress} />
        ))}
      </ScrollView>
      <View style={styles.grid}>
        {largeActions.map((action) => (
          <LargeActionButton key={action.id} {...action} minHeight={minHeight} onPress={onPress} />
        ))}
      </View>
    </View>
  );
});

interface ActionButtonProps {
  id: string;
  label: string;
  minHeight: number;
  onPress: (actionId: string) => void;
}

function SmallActionButton({ id, label, minHeight, onPress }: ActionButtonProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const { colors } = useTheme();
  const { icon: Icon } = getActionAppearance(id);
  return (
    <View style={styles.smallCell}>
      <Touchable
        role="button"
        aria-label={label}
        onPress={() => onPress(id)}
        style={[
          styles.smallButton,
          layout.center,
          { minHeight, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Icon size={20} color={colors.textMuted} />
        <Text
          variant="smallStrong"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {id === 'opponent_penalty' ? t('opponentPenaltyShort') : label}
        </Text>
      </Touchable>
    </View>
  );
}

function LargeActionButton({ id, label, minHeight, onPress }: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  const { icon: Icon, tone } = getActionAppearance(id);
  const { background, foreground } = TONES[tone];
  return (
    <View style={styles.largeCell}>
      <Touchable
        role="button"
        aria-label={label}
        onPress={() => onPress(id)}
        style={[
          styles.largeButton,
          layout.center,
          { minHeight, backgroundColor: colors[background] },
        ]}
      >
        <Icon size={24} color={colors[foreground]} />
        <Text
          variant="headline"
          color={foreground}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={layout.shrink}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, margin: -GAP / 2 },
  scrollView: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  smallCell: { flexGrow: 1, flexBasis: '25%', padding: GAP / 2 },
  largeCell: { flexGrow: 1, flexBasis: '50%', padding: GAP / 2 },
  smallButton: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  largeButton: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
});
