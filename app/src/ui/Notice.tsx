import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONES, useTheme } from './theme';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: 'neutral' | 'warningTint' | 'negativeTint';
  onPress?: () => void;
}

export function Notice({ message, tone = 'neutral', onPress }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const Icon = tone === 'neutral' ? Info : CircleAlert;
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon size={18} color={colors[foreground]} />
      <Text variant="caption" color={foreground} style={layout.fill}>
        {message}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role="button" aria-label={message} onPress={onPress} style={style}>
      {content}
      <ChevronRight size={18} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.button,
  },
});
