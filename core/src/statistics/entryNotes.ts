import type { BuiltInActionId } from '../game/builtInActions';
import { isMissingPlayer } from '../game/eventPlayers';
import type { GameDetail } from '../game/gameDetail';
import { areActionsEnabled, isActionEnabled, type TeamAction } from '../game/teamActions';
import type { Translator } from '../locales/translator';
import { analyzeGame } from './analyzeGame';
import type { BoxScore } from './boxScore';
import type { PlayerGroup } from './columnDefinitions';
import { isMissingOnIce } from './plusMinus';
import { isRecorded, type ScopeGames } from './scope';
import { computeScoreSheet, type ScoreSheetEntry } from './scoreSheet';
import { sumValues } from './sumValues';

/** The ways in which entry can be incomplete. The first two count events, the others games. */
export type EntryGap =
  'missingOnIce' | 'missingPlayer' | 'scoreOnly' | 'noShots' | 'noSaves' | 'untimed';

export interface EntryNote {
  gap: EntryGap;
  text: string;
}

/** The gaps that affect the figures of each view. */
const GAPS_BY_VIEW: Record<PlayerGroup | 'team', EntryGap[]> = {
  skaters: ['missingOnIce', 'missingPlayer', 'noShots', 'scoreOnly'],
  goalies: ['missingPlayer', 'noSaves', 'untimed', 'scoreOnly'],
  team: ['noShots', 'noSaves', 'untimed', 'scoreOnly'],
};

const REQUIRED_ACTION_IDS: Partial<Record<EntryGap, BuiltInActionId[]>> = {
  missingOnIce: ['goal', 'goal_against'],
  noShots: ['shot_on_goal'],
  noSaves: ['save'],
};

export function isEventGap(gap: EntryGap): boolean {
  return gap === 'missingOnIce' || gap === 'missingPlayer';
}

/** Returns the number of affected events for an event gap, else 1 when the game is affected. */
export function countEntryGaps(gap: EntryGap, boxScore: BoxScore, actions: TeamAction[]): number {
  switch (gap) {
    case 'missingOnIce':
      return boxScore.missingOnIceCount;
    case 'missingPlayer':
      return sumValues(Object.entries(boxScore.missingPlayerCounts), ([actionId, count]) =>
        isActionEnabled(actions, actionId) ? count : 0,
      );
    case 'scoreOnly':
      return Number(!isRecorded(boxScore));
    case 'noShots':
      return Number(isRecorded(boxScore) && !boxScore.hasShots);
    case 'noSaves':
      return Number(isRecorded(boxScore) && !boxScore.hasSaves);
    case 'untimed':
      return Number(isRecorded(boxScore) && !boxScore.isTimed);
  }
}

/** Returns the events that `countEntryGaps` counts for an event gap. */
export function listGapEntries(gap: EntryGap, detail: GameDetail): ScoreSheetEntry[] {
  const analysis = analyzeGame(detail);
  return computeScoreSheet(analysis, detail.actions).filter(({ event }) =>
    gap === 'missingOnIce'
      ? isMissingOnIce(event, analysis)
      : isMissingPlayer(event) && isActionEnabled(detail.actions, event.actionTypeId),
  );
}

/** Returns a note for each gap that affects the figures of `view`. */
export function listEntryNotes(
  { games, actions }: ScopeGames,
  view: PlayerGroup | 'team',
  { t }: Translator,
): EntryNote[] {
  const total = sumValues(games, ({ boxScore }) => boxScore.plusMinusGoalCount);
  return GAPS_BY_VIEW[view].flatMap((gap) => {
    const count = sumValues(games, ({ boxScore }) => countEntryGaps(gap, boxScore, actions));
    if (count === 0 || !areActionsEnabled(actions, REQUIRED_ACTION_IDS[gap] ?? [])) return [];
    const text =
      gap === 'missingPlayer'
        ? t('game.missingPlayers', { count })
        : t(`notes.${gap}`, { count, total });
    return { gap, text };
  });
}
