import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { MIN_TOUCH_SIZE, RADII, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, layout.center]}
    >
      <View
        style={[
          styles.circle,
          layout.center,
          isFilled && { backgroundColor: colors.surfaceRaised },
        ]}
      >
        <Icon size={isFilled ? 19 : 24} color={colors[color]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  circle: { width: 36, height: 36, borderRadius: RADII.pill },
});
