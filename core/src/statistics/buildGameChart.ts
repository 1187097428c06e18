import type { Translator } from '../locales/translator';
import type { Game } from '../records/game';
import type { GameChartModel } from './summaryModels';

/** The most games that fit a phone's width. */
const MAX_CHART_GAME_COUNT = 60;

interface GameChartDefinition<Item> extends Pick<GameChartModel, 'kind' | 'title'> {
  series: { label: string; getValue: (item: Item) => number }[];
}

/** Returns null when there is nothing to draw. */
export function buildGameChart<Item extends { game: Game }>(
  items: Item[],
  { kind, title, series }: GameChartDefinition<Item>,
  { t, formatDate }: Translator,
): GameChartModel | null {
  if (items.length === 0 || series.length === 0) return null;
  const latestItems = items.slice(-MAX_CHART_GAME_COUNT);
  return {
    kind,
    title,
    note:
      latestItems.length < items.length
        ? t('scope.latestGames', { count: latestItems.length })
        : null,
    dates: latestItems.map(({ game }) => formatDate(game.startsAt, 'dayMonth')),
    series: series.map(({ label, getValue }) => ({ label, values: latestItems.map(getValue) })),
  };
}
