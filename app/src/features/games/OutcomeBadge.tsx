import type { Outcome } from '@hockey/core/game/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, TONES, useTheme } from '../../ui/theme';

const OUTCOME_TONES = { win: TONES.positiveTint, loss: TONES.negativeTint, tie: TONES.neutral };

export function OutcomeBadge({ outcome, size }: { outcome: Outcome; size: number }): ReactNode {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const { background, foreground } = OUTCOME_TONES[outcome];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`outcomes.${outcome}`)}
      style={[
        layout.center,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {t(`outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}
