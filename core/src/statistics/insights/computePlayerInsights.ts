import type { Translator } from '../../locales/translator';
import type { Player } from '../../records/player';
import type { BoxScore } from '../boxScore';
import { isRecorded, type ScopeGames } from '../scope';
import { filterByZone, SHOT_ZONES, type ScopeShots } from '../shotZones';
import { buildInsights, type Insights, type Topic } from './buildInsights';
import { createSaveMeasure, listSkaterMeasures, type PlayerMeasure } from './playerMeasures';
import { getSaveSample, getSlotSample } from './shotSamples';

type ComparedPlayer = Pick<Player, 'id' | 'position'>;

/** Compares a player with the teammates who were dressed in the same position. */
export function computePlayerInsights(
  { games, actions }: ScopeGames,
  shots: ScopeShots,
  player: ComparedPlayer,
  translator: Translator,
): Insights {
  const boxScores = games.map((game) => game.boxScore).filter(isRecorded);
  const playedGames = boxScores.filter((boxScore) => hasPlayed(boxScore, player));
  const measures =
    player.position === 'G'
      ? [createSaveMeasure(translator)]
      : listSkaterMeasures(actions, translator);
  const topics = [
    ...measures.map((measure) => ({
      ...measure,
      ...sumSamples(measure, boxScores.filter(measure.isEntered), player),
      gameCount: playedGames.filter(measure.isEntered).length,
    })),
    ...listZoneTopics(shots, boxScores, player, translator).map((topic) => ({
      ...topic,
      gameCount: playedGames.length,
    })),
  ];
  return buildInsights(topics, { referenceGroup: player.position, actions, translator });
}

function sumSamples(
  { getGameSample }: PlayerMeasure,
  boxScores: BoxScore[],
  player: ComparedPlayer,
): Pick<Topic, 'subject' | 'reference'> {
  const subject = { count: 0, size: 0 };
  const reference = { count: 0, size: 0 };
  for (const boxScore of boxScores) {
    for (const row of boxScore.players) {
      if (row.position !== player.position) continue;
      const { count, size } = getGameSample(row);
      const sample = row.playerId === player.id ? subject : reference;
      sample.count += count;
      sample.size += size;
    }
  }
  return { subject, reference };
}

function hasPlayed({ players }: BoxScore, { id, position }: ComparedPlayer): boolean {
  const row = players.find(({ playerId }) => playerId === id);
  return row?.position === position && (position !== 'G' || row.totals.gamesInNet > 0);
}

function listZoneTopics(
  { rated }: ScopeShots,
  boxScores: BoxScore[],
  player: ComparedPlayer,
  { t }: Translator,
): Omit<Topic, 'gameCount'>[] {
  const teammateIds = new Set<string | null>();
  for (const { playerId, position } of boxScores.flatMap((boxScore) => boxScore.players)) {
    if (position === player.position && playerId !== player.id) teammateIds.add(playerId);
  }
  const shots = player.position === 'G' ? rated.opponent : rated.us;
  const ownShots = shots.filter((shot) => shot.playerId === player.id);
  const teammateShots = shots.filter((shot) => teammateIds.has(shot.playerId));

  if (player.position === 'G') {
    return SHOT_ZONES.map((zone) => ({
      id: `${zone}Saves`,
      title: t(`insights.topics.${zone}Saves`),
      evidence: 'saved',
      actionIds: ['save', 'goal_against'],
      subject: getSaveSample(filterByZone(ownShots, zone)),
      reference: getSaveSample(filterByZone(teammateShots, zone)),
    }));
  }
  return [
    {
      id: 'slot',
      title: t('insights.topics.slot'),
      evidence: 'mappedShots',
      actionIds: ['shot_on_goal'],
      subject: getSlotSample(ownShots),
      reference: getSlotSample(teammateShots),
    },
  ];
}
