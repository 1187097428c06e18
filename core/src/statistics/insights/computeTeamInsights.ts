import { getPeriodName } from '../../locales/gameLabels';
import type { Translator } from '../../locales/translator';
import type { BoxScore, SideTotals } from '../boxScore';
import { isRecorded, type GameWithBoxScore, type ScopeGames } from '../scope';
import type { ScopeShots } from '../shotZones';
import { sumSides } from '../sumBoxScores';
import { sumPeriods } from '../sumPeriods';
import { sumValues } from '../sumValues';
import { hasShotsOfBothSides } from '../teamRates';
import { buildInsights, type Insights, type Topic } from './buildInsights';
import { getSlotSample } from './shotSamples';

type Samples = Pick<Topic, 'subject' | 'reference' | 'gameCount'>;

/** Compares the team with its opponents, over the games in which a topic was entered for both. */
export function computeTeamInsights(
  { games, actions }: ScopeGames,
  { rated }: ScopeShots,
  translator: Translator,
): Insights {
  const { t } = translator;
  const boxScores = games.map((game) => game.boxScore).filter(isRecorded);
  const shotGames = boxScores.filter(hasShotsOfBothSides);
  const faceoffGames = filterByActions(boxScores, ['faceoff_won', 'faceoff_lost']);
  const penaltyGames = filterByActions(boxScores, ['penalty', 'opponent_penalty']);
  const shotSides = sumSides(shotGames);
  const topics: Topic[] = [
    ...listPeriodTopics(games, translator),
    {
      id: 'shotShare',
      title: t('team.shotShare'),
      evidence: 'shots',
      actionIds: ['shot_on_goal', 'save'],
      ...getPerGameSamples(
        shotSides.us.shotsOnGoal,
        shotSides.opponent.shotsOnGoal,
        shotGames.length,
      ),
    },
    {
      id: 'finishing',
      title: t('insights.topics.finishing'),
      evidence: 'scored',
      actionIds: ['goal', 'goal_against', 'shot_on_goal', 'save'],
      ...getProportionSamples(shotGames, 'goals', 'shotsOnGoal'),
    },
    {
      id: 'specialTeams',
      title: t('insights.topics.specialTeams'),
      evidence: 'powerPlays',
      actionIds: ['goal', 'goal_against', 'penalty', 'opponent_penalty'],
      ...getProportionSamples(
        boxScores.filter((boxScore) => boxScore.isTimed),
        'timedPowerPlayGoals',
        'powerPlayOpportunities',
      ),
    },
    {
      id: 'faceoffs',
      title: t('insights.topics.faceoffs'),
      evidence: 'teamFaceoffs',
      actionIds: ['faceoff_won', 'faceoff_lost'],
      ...getPerGameSamples(
        countAction(faceoffGames, 'faceoff_won'),
        countAction(faceoffGames, 'faceoff_lost'),
        faceoffGames.length,
      ),
    },
    {
      id: 'discipline',
      title: t('insights.topics.discipline'),
      evidence: 'penalties',
      actionIds: ['penalty', 'opponent_penalty'],
      isInverse: true,
      ...getPerGameSamples(
        countAction(penaltyGames, 'penalty'),
        countAction(penaltyGames, 'opponent_penalty'),
        penaltyGames.length,
      ),
    },
    {
      id: 'slot',
      title: t('insights.topics.slot'),
      evidence: 'mappedShots',
      actionIds: ['shot_on_goal', 'save'],
      subject: getSlotSample(rated.us),
      reference: getSlotSample(rated.opponent),
      gameCount: shotGames.length,
    },
  ];
  return buildInsights(topics, { referenceGroup: 'opponents', actions, translator });
}

function listPeriodTopics(games: GameWithBoxScore[], translator: Translator): Topic[] {
  const { format, periods } = sumPeriods(games);
  return periods
    .filter(({ period }) => period <= format.periods)
    .map(({ period, goalsFor, goalsAgainst, gameCount }) => ({
      id: `period${period}`,
      title: getPeriodName(format, period, translator),
      evidence: 'goals',
      actionIds: ['goal', 'goal_against'],
      ...getPerGameSamples(goalsFor, goalsAgainst, gameCount),
    }));
}

function countAction(boxScores: BoxScore[], actionId: string): number {
  return sumValues(
    boxScores.flatMap(({ periods }) => periods),
    ({ actionCounts }) => actionCounts[actionId] ?? 0,
  );
}

function filterByActions(boxScores: BoxScore[], actionIds: string[]): BoxScore[] {
  return boxScores.filter((boxScore) => actionIds.every((id) => countAction([boxScore], id) > 0));
}

function getPerGameSamples(ownCount: number, opponentCount: number, gameCount: number): Samples {
  return {
    subject: { count: ownCount, size: gameCount },
    reference: { count: opponentCount, size: gameCount },
    gameCount,
  };
}

function getProportionSamples(
  boxScores: BoxScore[],
  countField: keyof SideTotals,
  sizeField: keyof SideTotals,
): Samples {
  const { us, opponent } = sumSides(boxScores);
  return {
    subject: { count: us[countField], size: us[sizeField] },
    reference: { count: opponent[countField], size: opponent[sizeField] },
    gameCount: boxScores.length,
  };
}
