import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Row({ gap = 'sm', style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[layout.row, { gap: SPACING[gap] }, style]} />;
}

export function Column({ gap = 'sm', style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  center: { alignItems: 'center', justifyContent: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
  alignTop: { alignItems: 'flex-start' },
});
