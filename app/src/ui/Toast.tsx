import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, Row } from './layout';
import { useOverlayStore } from './overlayStore';
import { Text } from './Text';
import { CONTENT_COLUMN, RADII, SPACING, TONES, useTheme } from './theme';

/** Draws the current toast. An open `Sheet` draws it too, because a Modal covers the whole app. */
export function Toast(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  if (!toast) return null;
  const Icon = toast.kind === 'error' ? CircleAlert : CircleCheck;
  const { background, foreground } = TONES[toast.kind === 'error' ? 'negative' : 'positiveTint'];
  return (
    <View style={[styles.container, { top: insets.top + SPACING.xs }]}>
      <Row role="alert" style={[styles.toast, { backgroundColor: colors[background] }]}>
        <Icon size={20} color={colors[foreground]} />
        <Text variant="bodyStrong" color={foreground} style={layout.shrink}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: CONTENT_COLUMN.maxWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    boxShadow: '0 6px 20px rgba(5, 11, 22, 0.25)',
  },
});
