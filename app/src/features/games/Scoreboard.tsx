import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isActionEnabled } from '@hockey/core/game/teamActions';
import type { Translator } from '@hockey/core/locales/translator';
import type { GameAnalysis } from '@hockey/core/statistics/analyzeGame';
import { countShotsOnGoal } from '@hockey/core/statistics/teamTotals';
import type { Side } from '@hockey/core/game/side';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';

interface ScoreboardProps {
  detail: GameDetail;
  analysis: GameAnalysis;
  translator: Translator;
  /** Shown between the two teams. */
  children: ReactNode;
}

export function Scoreboard({ detail, analysis, translator, children }: ScoreboardProps): ReactNode {
  const { score, countedEvents } = analysis;

  function describeShots(side: Side, actionId: string): string | null {
    if (score.ending === 'score_only' || !isActionEnabled(detail.actions, actionId)) return null;
    return translator.t('game.shots', { count: countShotsOnGoal(countedEvents, side) });
  }

  return (
    <View style={styles.scoreboard}>
      <TeamScore
        name={detail.team.name}
        score={score.scoreFor}
        shots={describeShots('us', 'shot_on_goal')}
      />
      <View style={styles.centre}>{children}</View>
      <TeamScore
        name={detail.game.opponent}
        score={score.scoreAgainst}
        shots={describeShots('opponent', 'save')}
      />
    </View>
  );
}

function TeamScore({
  name,
  score,
  shots,
}: {
  name: string;
  score: number;
  shots: string | null;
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
      {shots !== null && (
        <Text
          variant="caption"
          color="onScoreboardMuted"
          align="center"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {shots}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  team: { flex: 1 },
  centre: { width: 136, alignItems: 'center', gap: SPACING.xs },
});
