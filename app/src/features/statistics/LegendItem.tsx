import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';

interface LegendItemProps {
  label: string;
  fill: ColorName;
  outline?: ColorName;
  textColor?: ColorName;
}

export function LegendItem({
  label,
  fill,
  outline = fill,
  textColor = 'textMuted',
}: LegendItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[fill], borderColor: colors[outline] }]} />
      <Text variant="captionStrong" color={textColor}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: 5, borderWidth: 1.5 },
});
