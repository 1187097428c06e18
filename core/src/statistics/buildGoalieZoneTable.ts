import { areActionsEnabled, type TeamAction } from '../game/teamActions';
import type { Translator } from '../locales/translator';
import { formatStatistic, NO_VALUE } from './formatStatistic';
import { computePercentage } from './rates';
import type { SummaryTableModel } from './summaryModels';
import {
  countSavedShots,
  filterByZone,
  SHOT_ZONES,
  type ScopeShots,
  type ShotZone,
} from './shotZones';

/** Returns a goalie's located goals against and saves, and save%. Null without a located shot. */
export function buildGoalieZoneTable(
  { markers, rated }: ScopeShots,
  goalieId: string,
  actions: TeamAction[],
  translator: Translator,
): SummaryTableModel | null {
  const { t } = translator;
  const shots = markers.filter((shot) => shot.side === 'opponent' && shot.playerId === goalieId);
  const ratedShots = rated.opponent.filter((shot) => shot.playerId === goalieId);
  if (shots.length === 0) return null;
  const hasLocatedSaves = shots.some((shot) => !shot.isGoal);
  const countShots = (zone: ShotZone, actionId: string): number =>
    filterByZone(shots, zone).filter((shot) => shot.actionId === actionId).length;

  function formatSavePercentage(zone: ShotZone): string {
    const zoneShots = filterByZone(ratedShots, zone);
    return formatStatistic(
      computePercentage(countSavedShots(zoneShots), zoneShots.length),
      'percentage',
      translator,
    );
  }

  const columns = [
    areActionsEnabled(actions, ['goal_against']) && {
      heading: t('columns.goalsAgainst.heading'),
      getValue: (zone: ShotZone) => countShots(zone, 'goal_against'),
    },
    areActionsEnabled(actions, ['save']) && {
      heading: t('columns.saves.heading'),
      getValue: (zone: ShotZone) => (hasLocatedSaves ? countShots(zone, 'save') : NO_VALUE),
    },
    areActionsEnabled(actions, ['save', 'goal_against']) && {
      heading: t('columns.savePercentage.heading'),
      getValue: formatSavePercentage,
    },
  ].filter((column) => column !== false);
  return {
    title: t('zones.title'),
    headings: columns.map((column) => column.heading),
    rows: SHOT_ZONES.map((zone) => ({
      id: zone,
      label: t(`zones.${zone}`),
      values: columns.map((column) => column.getValue(zone)),
    })),
  };
}
