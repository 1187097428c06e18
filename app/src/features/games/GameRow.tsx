import { formatScore, getOutcome } from '@hockey/core/game/score';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSummary } from '../../data/gameSummaries';
import { IconBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE } from '../../ui/theme';
import { formatGameStart } from './formatGameStart';
import { getOpponentLabel } from './getOpponentLabel';
import { OutcomeBadge } from './OutcomeBadge';
import { useOpenGame } from './useOpenGame';

export function GameRow({ game }: { game: GameSummary }): ReactNode {
  const { t } = useTranslation('games');
  const openGame = useOpenGame();
  const { status, ending } = game;
  const title = getOpponentLabel(game);
  const subtitle = joinLabels([
    formatGameStart(game),
    ending !== 'regulation' && t(`endings.${ending}`),
  ]);
  const score = status !== 'draft' && formatScore(game);
  const badges = {
    draft: <IconBadge icon={CalendarDays} tone="neutral" />,
    live: <IconBadge icon={Play} tone="primary" />,
    finished: <OutcomeBadge outcome={getOutcome(game)} size={36} />,
  };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinLabels([title, score, subtitle])}
      leading={badges[status]}
      trailing={
        <Text variant="digits" maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {score}
        </Text>
      }
      onPress={() => openGame(game)}
    />
  );
}
