import { parseClockText } from '../src/game/clockText';
import { sortEvents } from '../src/game/sortEvents';
import { resolveTeamActions } from '../src/game/teamActions';
import { DEFAULT_GAME_FORMAT } from '../src/records/game';
import { EMPTY_EVENT_DETAILS } from '../src/records/gameEvent';
import { generateSampleTeam } from '../src/sample/generateSampleTeam';
import { computeBoxScore } from '../src/statistics/computeBoxScore';

const BASE_RECORD = { teamId: 'team', updatedAt: 1, deleted: false };

export const PLAYERS = [
  { id: 'centre', number: 9, position: 'F', lastName: 'Novak' },
  { id: 'winger', number: 17, position: 'F', lastName: 'Lindqvist' },
  { id: 'defender', number: 4, position: 'D', lastName: 'Kovac' },
  { id: 'starter', number: 30, position: 'G', lastName: 'Berg' },
  { id: 'backup', number: 35, position: 'G', lastName: 'Aalto' },
].map((player) => ({ ...BASE_RECORD, firstName: '', active: true, ...player }));

let eventCount = 0;

/** `elapsedTime` is "m:ss" in period 1 unless `fields` says otherwise. Events keep their build order. */
export function buildEvent(actionTypeId, elapsedTime, fields = {}) {
  eventCount += 1;
  return {
    ...BASE_RECORD,
    ...EMPTY_EVENT_DETAILS,
    id: `event-${eventCount}`,
    gameId: 'game',
    actionTypeId,
    period: 1,
    clockSeconds: parseClockText(elapsedTime),
    createdAt: eventCount,
    ...fields,
  };
}

export function buildPenalty(elapsedTime, penaltyMinutes, fields = {}) {
  return buildEvent('penalty', elapsedTime, { penaltyMinutes, ...fields });
}

export function buildOpponentPenalty(elapsedTime, penaltyMinutes, fields = {}) {
  return buildEvent('opponent_penalty', elapsedTime, { penaltyMinutes, ...fields });
}

/** A 3 × 20 game played to the end, with `starter` in goal. `result: null` makes it unfinished. */
export function buildLog({ events = [], game = {}, result = {}, clockTime = null } = {}) {
  return {
    game: {
      ...BASE_RECORD,
      ...DEFAULT_GAME_FORMAT,
      id: 'game',
      tournamentId: 'tournament',
      opponent: 'River Hawks',
      startsAt: 0,
      home: true,
      startingGoalieId: 'starter',
      ...game,
    },
    lineup: PLAYERS.map(({ id, number, position }, sortOrder) => ({
      ...BASE_RECORD,
      id: `lineup-${id}`,
      gameId: 'game',
      playerId: id,
      number,
      position,
      sortOrder,
    })),
    events: sortEvents(events),
    result: result && {
      ...BASE_RECORD,
      id: 'game',
      endPeriod: 3,
      endClockSeconds: null,
      shootoutWinner: null,
      finalScoreFor: null,
      finalScoreAgainst: null,
      ...result,
    },
    clockTime,
  };
}

export function buildBoxScore(events, logOptions = {}) {
  return computeBoxScore(buildLog({ events, ...logOptions }));
}

export function getTotals({ players }, playerId) {
  return players.find((row) => row.playerId === playerId).totals;
}

/** Every built-in action is enabled except `disabledActionIds`. */
export function buildActions({ disabledActionIds = [], actionTypes = [] } = {}) {
  return resolveTeamActions(actionTypes).map((action) => ({
    ...action,
    enabled: !disabledActionIds.includes(action.id),
  }));
}

export function buildScope(logs, actionOptions = {}) {
  return {
    games: logs.map((log) => ({ game: log.game, boxScore: computeBoxScore(log) })),
    actions: buildActions(actionOptions),
  };
}

export function buildEvents(count, actionTypeId, fields = {}) {
  return Array.from({ length: count }, () => buildEvent(actionTypeId, '1:00', fields));
}

export function buildSampleTeam(options = {}, now = Date.UTC(2027, 0, 9)) {
  let idCount = 0;
  const generateId = () => `00000000-0000-7000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  return generateSampleTeam({ now, generateId }, options);
}
