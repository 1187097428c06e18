import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { layout, Row } from './layout';
import { useOverlayStore } from './overlayStore';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { Toast } from './Toast';
import { TouchBlocker } from './TouchBlocker';

const SLIDE_DISTANCE = 24;
const SLIDE_DURATION_MS = 120;

const CloseSheetContext = createContext<(() => void) | null>(null);

export function useCloseSheet(): () => void {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet was called outside Sheet');
  return closeSheet;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one Modal at a time, so a flow of
 * several steps keeps one `Sheet` and changes the `SheetPage` inside it.
 */
export function Sheet({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  const registerOpenSheet = useOverlayStore((state) => state.registerOpenSheet);

  useEffect(() => registerOpenSheet(), [registerOpenSheet]);
  // KeyboardAvoidingView does not account for a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('sheet')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.sm },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, SPACING.md),
              transform: [{ translateY }],
            },
          ]}
        >
          <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toast />
      <TouchBlocker />
    </Modal>
  );
}

interface SheetPageProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPage({
  title,
  subtitle,
  leading,
  footer,
  children,
}: SheetPageProps): ReactNode {
  const { t } = useTranslation('common');
  const closeSheet = useCloseSheet();
  return (
    <>
      <Row gap="md" style={styles.header}>
        {leading}
        <View style={layout.fill}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton label={t('close')} icon={X} isFilled onPress={closeSheet} />
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
