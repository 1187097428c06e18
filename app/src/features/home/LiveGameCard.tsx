import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { getPeriodAbbreviation } from '@hockey/core/locales/gameLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveGameOverview } from '../../data/teamOverviews';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, useTheme } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useGameClock } from '../games/useGameClock';

export function LiveGameCard({
  teamName,
  game,
  tournament,
  clock,
}: LiveGameOverview & { teamName: string }): ReactNode {
  const { t } = useTranslation('teams');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const nameLineCount = useHasLargeText() ? 1 : 2;
  return (
    <Card style={{ backgroundColor: colors.scoreboard, borderColor: colors.scoreboardRaised }}>
      <Row>
        <View style={[styles.dot, { backgroundColor: colors.live }]} />
        <LiveStatus game={game} clock={clock} />
        <Text
          variant="caption"
          color="onScoreboardMuted"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={layout.fill}
        >
          {tournament.name}
        </Text>
      </Row>
      <Row gap="md">
        <Text
          variant="bodyStrong"
          color="onScoreboard"
          numberOfLines={nameLineCount}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={layout.fill}
        >
          {teamName}
        </Text>
        <Text variant="digitsLarge" color="onScoreboard" maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {game.scoreFor} – {game.scoreAgainst}
        </Text>
        <Text
          variant="bodyStrong"
          color="onScoreboard"
          align="right"
          numberOfLines={nameLineCount}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          style={layout.fill}
        >
          {game.opponent}
        </Text>
      </Row>
      <Button
        label={t('live.resume')}
        tone="scoreboardInverse"
        isCompact
        onPress={() => navigation.navigate('LiveEntry', { teamId: game.teamId, gameId: game.id })}
      />
    </Card>
  );
}

function LiveStatus({ game, clock }: Pick<LiveGameOverview, 'game' | 'clock'>): ReactNode {
  const { t } = useTranslation('teams');
  const { clockText } = useGameClock(game, clock);
  const period = getPeriodAbbreviation(
    game,
    clock.isShootout ? SHOOTOUT_PERIOD : clock.period,
    UI_TRANSLATOR,
  );
  return (
    <Text variant="label" color="live" isTabular maxFontSizeMultiplier={GRID_FONT_SCALE}>
      {t('live.status', { time: clock.isShootout ? period : `${period} ${clockText}` })}
    </Text>
  );
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: 4 } });
