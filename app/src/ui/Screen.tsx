import { createContext, use, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { CONTENT_COLUMN, SPACING, useTheme } from './theme';

/** The part of the bottom inset that scrolling content must clear: none above a footer. */
const BottomInsetContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Owns the safe-area insets and keyboard avoidance. `Header` covers the top inset. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge disables adjustResize, so Android needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      {header}
      <View style={[layout.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <BottomInsetContext value={footer ? 0 : insets.bottom}>
          <View style={layout.fill}>{children}</View>
        </BottomInsetContext>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The `contentContainerStyle` of a scrolling view that fills a `Screen`. */
export function useContentStyle(): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: use(BottomInsetContext) + SPACING.lg }];
}

export function ScrollContent({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.spacedContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg },
  spacedContent: { gap: SPACING.md },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
