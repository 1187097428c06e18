import {
  computeWinLossRecord,
  formatScore,
  formatWinLossRecord,
  getOutcome,
} from '@hockey/core/game/score';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GameSummary } from '../../data/gameSummaries';
import type { TeamOverview } from '../../data/teamOverviews';
import { useAppNavigation } from '../../navigation/routes';
import { Tag } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TeamNotice } from '../account/sharing/TeamNotice';
import { formatGameStart } from '../games/formatGameStart';
import { getOpponentLabel } from '../games/getOpponentLabel';
import { OutcomeBadge } from '../games/OutcomeBadge';
import { useOpenGame } from '../games/useOpenGame';
import { TeamAvatar } from '../teams/TeamAvatar';

const RECENT_RESULT_COUNT = 5;

export function TeamCard({
  overview,
  index,
}: {
  overview: TeamOverview;
  index: number;
}): ReactNode {
  const { team, isReadOnly, playerCount, activeSeason, seasonGames, liveGames } = overview;
  const { t } = useTranslation(['teams', 'games']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openGame = useOpenGame();
  const finishedGames = seasonGames.filter((game) => game.status === 'finished');
  const nextGame = seasonGames.find((game) => game.status === 'draft');
  const lastGame = finishedGames.at(-1);
  const noResultKey = liveGames.length > 0 ? 'card.gameInProgress' : 'card.noGames';
  const openTeam = (): void => navigation.navigate('TeamDetail', { teamId: team.id });

  return (
    <Card style={styles.card}>
      <Touchable role="button" aria-label={team.name} onPress={openTeam} style={styles.header}>
        <TeamAvatar name={team.name} index={index} size={46} />
        <View style={layout.fill}>
          <Text variant="headline" numberOfLines={2}>
            {team.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinLabels([team.category, activeSeason?.name])}
          </Text>
        </View>
        {team.isSample && <Tag label={t('card.sample')} />}
        <ChevronRight size={22} color={colors.textMuted} />
      </Touchable>
      <Row style={[layout.spaceBetween, layout.wrap]}>
        <Row style={styles.record}>
          <Text variant="digits">{formatWinLossRecord(computeWinLossRecord(finishedGames))}</Text>
          <Text variant="caption" color="textMuted">
            {t('card.recordLabel')}
          </Text>
        </Row>
        <Row gap="xs">
          {finishedGames.slice(-RECENT_RESULT_COUNT).map((game) => (
            <OutcomeBadge key={game.id} outcome={getOutcome(game)} size={25} />
          ))}
        </Row>
      </Row>
      {nextGame && !isReadOnly && (
        <Chip
          icon={CalendarDays}
          label={joinLabels([
            t('card.nextGame', { opponent: getOpponentLabel(nextGame) }),
            formatGameStart(nextGame),
          ])}
          onPress={() => openGame(nextGame)}
          style={styles.nextGame}
        />
      )}
      <TeamNotice teamId={team.id} onDuplicateNumbersPress={openTeam} />
      <Divider />
      <Row>
        {lastGame ? (
          <LastGameLink game={lastGame} />
        ) : (
          <Text variant="caption" color="textMuted" style={layout.fill}>
            {t(playerCount === 0 && !isReadOnly ? 'card.noPlayers' : noResultKey)}
          </Text>
        )}
        {!isReadOnly && playerCount === 0 && (
          <Chip label={t('card.addPlayers')} icon={Plus} tone="primary" onPress={openTeam} />
        )}
        {!isReadOnly && playerCount > 0 && (
          <Chip
            label={t('games:new')}
            accessibilityLabel={t('card.newGameFor', { team: team.name })}
            icon={Plus}
            tone="primaryTint"
            onPress={() => navigation.navigate('GameEdit', { teamId: team.id })}
          />
        )}
      </Row>
    </Card>
  );
}

function LastGameLink({ game }: { game: GameSummary }): ReactNode {
  const { t } = useTranslation('teams');
  const openGame = useOpenGame();
  const label = t('card.lastGame', { score: formatScore(game), opponent: getOpponentLabel(game) });
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => openGame(game)}
      style={styles.lastGame}
    >
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  record: { alignItems: 'baseline' },
  nextGame: { alignSelf: 'flex-start' },
  lastGame: { flex: 1, minHeight: MIN_TOUCH_SIZE, marginVertical: -5, justifyContent: 'center' },
});
