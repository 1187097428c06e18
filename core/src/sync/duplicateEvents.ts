import { v5 as createUuidV5 } from 'uuid';
import { getPenalizedSide, getScoringSide } from '../game/builtInActions';
import { normalizeEvent } from '../game/normalizeEvent';
import type { GameEvent } from '../records/gameEvent';

/** An event id ends in a node id, as a UUIDv1 does: this prefix and six digits of its device id. */
const NODE_ID_PREFIX = 'd1ce';
const NODE_ID_LENGTH = 10;

const MAX_CLOCK_DIFFERENCE_SECONDS = 30;
const MAX_ENTRY_DIFFERENCE_MS = 45_000;

/** Ordered by id, so that every device agrees on which record survives. */
export type DuplicatePair = [GameEvent, GameEvent];

/** Replaces the last random digits of `uuid` with the node id of `deviceId`. */
export function createEventId(uuid: string, deviceId: string): string {
  const nodeId = NODE_ID_PREFIX + deviceId.slice(NODE_ID_PREFIX.length - NODE_ID_LENGTH);
  return uuid.slice(0, -NODE_ID_LENGTH) + nodeId;
}

export function getPairId([first, second]: DuplicatePair): string {
  return createUuidV5(first.id + second.id, createUuidV5.URL);
}

/** Pairs the goals and penalties that two devices probably entered for the same play. */
export function findDuplicatePairs(
  events: GameEvent[],
  dismissedPairIds: Set<string>,
): DuplicatePair[] {
  const candidates = events.filter(
    ({ id, actionTypeId }) =>
      getNodeId(id).startsWith(NODE_ID_PREFIX) &&
      (getScoringSide(actionTypeId) ?? getPenalizedSide(actionTypeId)),
  );
  const similarPairs = candidates
    .flatMap((first) =>
      candidates
        .filter((second) => first.id < second.id && isSimilar(first, second))
        .map((second): DuplicatePair => [first, second]),
    )
    .sort((first, second) => getClockDifference(...first) - getClockDifference(...second));

  const pairs: DuplicatePair[] = [];
  for (const pair of similarPairs) {
    const isPaired = pairs.flat().some((event) => pair.includes(event));
    if (!isPaired && !dismissedPairIds.has(getPairId(pair))) pairs.push(pair);
  }
  return pairs;
}

/** Returns `chosen`, completed with the details that only `other` has. */
export function mergeEvents(chosen: GameEvent, other: GameEvent): GameEvent {
  const playerId = chosen.playerId ?? other.playerId;
  const { x, y } = chosen.x === null ? other : chosen;
  const { assist1Id, assist2Id } = chosen.assist1Id === null ? other : chosen;
  const { onIceIds } = chosen.onIceIds.length === 0 ? other : chosen;
  return normalizeEvent({ ...chosen, playerId, x, y, assist1Id, assist2Id, onIceIds });
}

function isSimilar(first: GameEvent, second: GameEvent): boolean {
  if (getNodeId(first.id) === getNodeId(second.id)) return false;
  if (first.actionTypeId !== second.actionTypeId || first.period !== second.period) return false;
  // Recorders often disagree on a scorer, but two players are often penalized at one stoppage.
  const hasOtherPlayer = first.playerId && second.playerId && first.playerId !== second.playerId;
  if (hasOtherPlayer && getPenalizedSide(first.actionTypeId)) return false;

  // A clock that was never started leaves every event at 0:00.
  const hasClockTimes = first.clockSeconds > 0 && second.clockSeconds > 0;
  return (
    (hasClockTimes && getClockDifference(first, second) <= MAX_CLOCK_DIFFERENCE_SECONDS) ||
    Math.abs(first.createdAt - second.createdAt) <= MAX_ENTRY_DIFFERENCE_MS
  );
}

function getClockDifference(first: GameEvent, second: GameEvent): number {
  return Math.abs(first.clockSeconds - second.clockSeconds);
}

function getNodeId(eventId: string): string {
  return eventId.slice(-NODE_ID_LENGTH);
}
