import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getBadgeStyle } from '../../ui/getBadgeStyle';
import { Text } from '../../ui/Text';
import { TEAM_COLORS } from '../../ui/theme';

interface TeamAvatarProps {
  name: string;
  /** The team's index in the list of teams, which selects its colour. */
  index: number;
  size: number;
}

export function TeamAvatar({ name, index, size }: TeamAvatarProps): ReactNode {
  const initials = name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('');
  const backgroundColor = TEAM_COLORS[index % TEAM_COLORS.length];
  return (
    <View aria-hidden style={[getBadgeStyle(size), { backgroundColor }]}>
      <Text
        variant="title"
        color="onScoreboard"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37 }}
      >
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
