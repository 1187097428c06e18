import { isGoalieAction } from '../game/builtInActions';
import { isMissingPlayer, listAssistIds } from '../game/eventPlayers';
import { findPlayer, type GameDetail } from '../game/gameDetail';
import { isActionEnabled } from '../game/teamActions';
import { getActionName, joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { GameEvent } from '../records/gameEvent';
import { getNumberedName, type Player } from '../records/player';
import type { ScoreSheetEntry } from './scoreSheet';

export interface EventDescription {
  title: string;
  detail: string;
  /** Abbreviations such as "PP" and "EN". */
  tags: string[];
}

export function describeEvent(
  entry: ScoreSheetEntry,
  { players, actions }: Pick<GameDetail, 'players' | 'actions'>,
  translator: Translator,
): EventDescription {
  const { event } = entry;
  const { t } = translator;
  const actionName = getActionName(event.actionTypeId, actions, translator);
  const playerName = describeEventPlayer(event, players, translator);
  const tags = listTags(entry, translator);

  if (event.actionTypeId === 'goal' && event.playerId) {
    const assists = joinPlayerNames(listAssistIds(event), players) || t('events.unassisted');
    const detail = isActionEnabled(actions, 'assist') ? assists : '';
    return { title: joinLabels([actionName, playerName]), detail, tags };
  }
  if (isGoalieAction(event.actionTypeId) && event.actionTypeId !== 'save' && event.playerId) {
    return { title: actionName, detail: t('events.inGoal', { name: playerName }), tags };
  }
  const minutes = event.penaltyMinutes && t('events.minutes', { minutes: event.penaltyMinutes });
  return { title: actionName, detail: joinLabels([playerName, minutes]), tags };
}

/** Names the event's player, or says why it has none. */
export function describeEventPlayer(
  event: GameEvent,
  players: Player[],
  { t }: Translator,
): string {
  if (event.playerId) return joinPlayerNames([event.playerId], players);
  if (isMissingPlayer(event)) return t('events.noPlayer');
  if (event.actionTypeId === 'opponent_penalty') return '';
  return event.isBenchPenalty ? t('events.bench') : t('events.emptyNet');
}

export function joinPlayerNames(playerIds: string[], players: Player[]): string {
  return playerIds
    .flatMap((id) => findPlayer(players, id) ?? [])
    .map(getNumberedName)
    .join(', ');
}

function listTags({ event, strength }: ScoreSheetEntry, { t }: Translator): string[] {
  const tags: string[] = [];
  if (strength && strength !== 'even') tags.push(t(`tags.${strength}.heading`));
  if (event.isPenaltyShot) tags.push(t('tags.penaltyShot.heading'));
  if (event.isEmptyNet) tags.push(t('tags.emptyNet.heading'));
  return tags;
}
