import { formatScore } from '../game/score';
import { isActionEnabled, type TeamAction } from '../game/teamActions';
import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { Game } from '../records/game';
import type { BoxScore } from './boxScore';

/** Returns "Live", "Final", "Final · OT" or "Final · SO". */
export function describeGameStatus(
  { status, ending }: Pick<BoxScore, 'status' | 'ending'>,
  { t }: Translator,
): string {
  const hasExtraTime = ending === 'overtime' || ending === 'shootout';
  return joinLabels([
    t(`game.status.${status}`),
    hasExtraTime && t(`periods.${ending}Abbreviation`),
  ]);
}

/** Returns "vs River Hawks" at home and "at River Hawks" away. */
export function describeOpponent({ home, opponent }: Game, { t }: Translator): string {
  return t(home ? 'player.homeGame' : 'player.awayGame', { opponent });
}

/** Returns "1–1 · 2–0 · 1–1". */
export function formatPeriodScores({ periods }: BoxScore): string {
  return joinLabels(
    periods.map((period) =>
      formatScore({ scoreFor: period.goalsFor, scoreAgainst: period.goalsAgainst }),
    ),
  );
}

/** Explains each figure of one game that shows "–" because something was not entered. */
export function listGameNotes(
  boxScore: BoxScore,
  actions: TeamAction[],
  { t }: Translator,
): string[] {
  const notes: string[] = [];
  if (!boxScore.hasShots && isActionEnabled(actions, 'shot_on_goal')) {
    notes.push(t('game.noShotsNote'));
  }
  if (!boxScore.hasSaves && isActionEnabled(actions, 'save')) notes.push(t('game.noSavesNote'));
  if (!boxScore.isTimed) notes.push(t('game.untimedNote'));
  return notes;
}
