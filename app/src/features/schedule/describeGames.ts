import { computeWinLossRecord, formatWinLossRecord } from '@hockey/core/game/score';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import type { GameSummary } from '../../data/gameSummaries';
import { i18n } from '../../i18n/i18n';

/** An en dash and a word joiner, so that a line does not break inside a record. */
const NON_BREAKING_DASH = '–\u2060';

/** Returns "19 games · 12–5–1", with the record of the finished games. */
export function describeGames(games: GameSummary[]): string {
  const finishedGames = games.filter((game) => game.status === 'finished');
  return joinLabels([
    i18n.t('games', { ns: 'common', count: games.length }),
    finishedGames.length > 0 &&
      formatWinLossRecord(computeWinLossRecord(finishedGames)).replaceAll('–', NON_BREAKING_DASH),
  ]);
}
