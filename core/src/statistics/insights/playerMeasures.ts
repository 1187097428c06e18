import type { TeamAction } from '../../game/teamActions';
import { getActionPluralName } from '../../locales/gameLabels';
import type { Translator } from '../../locales/translator';
import type { BoxScore, PlayerRow } from '../boxScore';
import { isRecorded } from '../scope';
import type { Topic } from './buildInsights';
import type { Sample } from './compareRates';

const COUNTER_ACTION_IDS = ['blocked_shot', 'hit', 'takeaway', 'giveaway'];

/** A topic whose samples are sums over players' rows. */
export interface PlayerMeasure extends Omit<Topic, 'subject' | 'reference' | 'gameCount'> {
  /** False for a game in which the measure was not entered. */
  isEntered: (boxScore: BoxScore) => boolean;
  getGameSample: (row: PlayerRow) => Sample;
}

export function listSkaterMeasures(actions: TeamAction[], translator: Translator): PlayerMeasure[] {
  const { t } = translator;
  const counterActions = actions.filter(
    ({ id, builtIn }) => !builtIn || COUNTER_ACTION_IDS.includes(id),
  );
  return [
    {
      id: 'scoring',
      title: t('insights.topics.scoring'),
      evidence: 'perGame',
      actionIds: ['goal'],
      isEntered: isRecorded,
      getGameSample: ({ totals }) => ({ count: totals.goals, size: 1 }),
    },
    {
      id: 'playmaking',
      title: t('insights.topics.playmaking'),
      evidence: 'perGame',
      actionIds: ['assist'],
      isEntered: isRecorded,
      getGameSample: ({ totals }) => ({ count: totals.assists, size: 1 }),
    },
    {
      id: 'shooting',
      title: t('insights.topics.shooting'),
      evidence: 'perGame',
      actionIds: ['shot_on_goal'],
      isEntered: (boxScore) => boxScore.hasShots,
      getGameSample: ({ totals }) => ({ count: totals.shotsOnGoal, size: 1 }),
    },
    {
      id: 'finishing',
      title: t('insights.topics.finishing'),
      evidence: 'scored',
      actionIds: ['goal', 'shot_on_goal'],
      isEntered: (boxScore) => boxScore.hasShots,
      getGameSample: ({ totals }) => ({ count: totals.ratedGoals, size: totals.ratedShotsOnGoal }),
    },
    {
      id: 'faceoffs',
      title: t('insights.topics.faceoffs'),
      evidence: 'faceoffs',
      actionIds: ['faceoff_won', 'faceoff_lost'],
      isEntered: isRecorded,
      getGameSample: ({ actionCounts }) => {
        const count = actionCounts.faceoff_won ?? 0;
        return { count, size: count + (actionCounts.faceoff_lost ?? 0) };
      },
    },
    {
      id: 'onIce',
      title: t('insights.topics.onIce'),
      evidence: 'onIce',
      actionIds: ['goal', 'goal_against'],
      isEntered: (boxScore) => boxScore.missingOnIceCount === 0,
      getGameSample: ({ totals }) => ({
        count: (totals.onIceGoals + totals.plusMinus) / 2,
        size: totals.onIceGoals,
      }),
    },
    {
      id: 'discipline',
      title: t('insights.topics.discipline'),
      evidence: 'penalties',
      actionIds: ['penalty'],
      isEntered: isRecorded,
      isInverse: true,
      getGameSample: ({ actionCounts }) => ({ count: actionCounts.penalty ?? 0, size: 1 }),
    },
    ...counterActions.map((action) => createCounterMeasure(action, translator)),
  ];
}

export function createSaveMeasure({ t }: Translator): PlayerMeasure {
  return {
    id: 'saves',
    title: t('insights.topics.saves'),
    evidence: 'saved',
    actionIds: ['save', 'goal_against'],
    isEntered: (boxScore) => boxScore.hasSaves,
    getGameSample: ({ totals }) => ({
      count: totals.saves,
      size: totals.saves + totals.ratedGoalsAgainst,
    }),
  };
}

/** A team can start to count an action in mid-season, so games without any entry of it are left out. */
function createCounterMeasure(action: TeamAction, translator: Translator): PlayerMeasure {
  const { id, isInverse } = action;
  return {
    id,
    title: getActionPluralName(action, translator),
    evidence: 'perGame',
    actionIds: [id],
    isInverse,
    isEntered: ({ periods }) => periods.some(({ actionCounts }) => id in actionCounts),
    getGameSample: ({ actionCounts }) => ({ count: actionCounts[id] ?? 0, size: 1 }),
  };
}
