import type { Outcome } from '@hockey/core/game/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBadgeStyle } from '../../ui/getBadgeStyle';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, TONES, useTheme } from '../../ui/theme';

const MIN_LARGE_SIZE = 32;
const OUTCOME_TONES = { win: TONES.positiveTint, loss: TONES.negativeTint, tie: TONES.neutral };

interface OutcomeBadgeProps {
  outcome: Outcome;
  size: number;
  /** Replaces the English letter on screens in the report language. */
  letter?: string;
}

export function OutcomeBadge({ outcome, size, letter }: OutcomeBadgeProps): ReactNode {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const { background, foreground } = OUTCOME_TONES[outcome];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`outcomes.${outcome}`)}
      style={[getBadgeStyle(size), { backgroundColor: colors[background] }]}
    >
      <Text
        variant={size < MIN_LARGE_SIZE ? 'captionStrong' : 'heading'}
        color={foreground}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {letter ?? t(`outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}
