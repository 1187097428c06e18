import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { layout, Row } from './layout';
import { Text } from './Text';
import { CONTENT_COLUMN, GRID_FONT_SCALE, SPACING, useTheme } from './theme';

const LEADING_ICONS = { back: ChevronLeft, close: X, menu: Menu };

interface HeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_ICONS;
  trailing?: ReactNode;
  /** Uses the dark scoreboard colours in both themes. */
  isScoreboard?: boolean;
  /** Shown below the title bar, on the same background. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  trailing,
  isScoreboard,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const maxFontScale = isScoreboard ? GRID_FONT_SCALE : undefined;
  const foreground = isScoreboard ? 'onScoreboard' : 'text';

  function handleLeadingPress(): void {
    if (leading === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else navigation.goBack();
  }

  return (
    <View
      style={{
        paddingTop: Math.max(insets.top, SPACING.sm),
        paddingBottom: title && !isScoreboard ? SPACING.xs : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: isScoreboard ? colors.scoreboard : colors.background,
      }}
    >
      {isFocused && (
        <StatusBar barStyle={isScoreboard || isDark ? 'light-content' : 'dark-content'} />
      )}
      <View style={CONTENT_COLUMN}>
        <Row gap="xs" style={styles.bar}>
          <IconButton
            label={t(leading)}
            icon={LEADING_ICONS[leading]}
            color={foreground}
            onPress={handleLeadingPress}
          />
          <View style={layout.fill}>
            {title ? (
              <Text
                role="heading"
                variant="headline"
                color={foreground}
                numberOfLines={isScoreboard ? 1 : 2}
                maxFontSizeMultiplier={maxFontScale}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text
                variant={title ? 'caption' : 'captionStrong'}
                color={isScoreboard ? 'onScoreboardMuted' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
});
