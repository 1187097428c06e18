import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isActionEnabled } from '@hockey/core/game/teamActions';
import type { Translator } from '@hockey/core/locales/translator';
import { mergeLinkedShots } from '@hockey/core/game/linkedShots';
import { computeScore } from '@hockey/core/game/score';
import { countShotsOnGoal } from '@hockey/core/statistics/teamTotals';
import type { Side } from '@hockey/core/game/side';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';

interface ScoreboardProps {
  detail: GameDetail;

  translator: Translator;
  /** Shown between the two teams. */
  children: ReactNode;
}

export function Scoreboard({ detail, translator, children }: ScoreboardProps): ReactNode {
  const score = computeScore(detail);
  const countedEvents = mergeLinkedShots(detail.events);

  function countShots(side: Side, actionId: string): number | null {
    if (score.ending === 'score_only' || !isActionEnabled(detail.actions, actionId)) return null;
    return countShotsOnGoal(countedEvents, side);
  }

  return (
    <View style={styles.scoreboard}>
      <TeamScore
        name={detail.team.name}
        score={score.scoreFor}
        shotCount={countShots('us', 'shot_on_goal')}
        translator={translator}
      />
      <View style={styles.centre}>{children}</View>
      <TeamScore
        name={detail.game.opponent}
        score={score.scoreAgainst}
        shotCount={countShots('opponent', 'save')}
        translator={translator}
      />
    </View>
  );
}

const TeamScore = memo(function TeamScore({
  name,
  score,
  shotCount,
  translator,
}: {
  name: string;
  score: number;
  shotCount: number | null;
  translator: Translator;
}): ReactNode {
  return (
    <View style={styles.team}>
      <View accessible role="group" aria-label={`${name} ${score}`}>
        <Text
          variant="bodyStrong"
          color="onScoreboard"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {name}
        </Text>
        <Text variant="score" color="onScoreboard" align="center" allowFontScaling={false}>
          {score}
        </Text>
      </View>
      {shotCount !== null && (
        <Text
          variant="caption"
          color="onScoreboardMuted"
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {translator.t('game.shots', { count: shotCount })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scoreboard: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  team: { flex: 1 },
  centre: { width: 136, alignItems: 'center', gap: SPACING.xs },
});
