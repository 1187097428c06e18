import { getPenalizedSide, getScoringSide } from '../game/builtInActions';
import { normalizeEvent } from '../game/normalizeEvent';
import type { GameEvent } from '../records/gameEvent';

const MAX_CLOCK_DIFFERENCE_SECONDS = 30;
const MAX_ENTRY_DIFFERENCE_MS = 45_000;

/** Ordered by id, so that every device agrees on which record survives. */
export type DuplicatePair = [GameEvent, GameEvent];

/** Pairs the goals and penalties that two devices probably entered for the same play. */
export function findDuplicatePairs(events: GameEvent[]): DuplicatePair[] {
  const candidates = events.filter(
    ({ actionTypeId }) => getScoringSide(actionTypeId) ?? getPenalizedSide(actionTypeId),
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
    const isDecided = pair.every((event) => event.isConfirmedDistinct);
    if (!isPaired && !isDecided) pairs.push(pair);
  }
  return pairs;
}

/** Returns `selectedEvent`, completed with the details that only `otherEvent` has. */
export function mergeEvents(selectedEvent: GameEvent, otherEvent: GameEvent): GameEvent {
  const playerId = selectedEvent.playerId ?? otherEvent.playerId;
  const { x, y } = selectedEvent.x === null ? otherEvent : selectedEvent;
  const { assist1Id, assist2Id } = selectedEvent.assist1Id === null ? otherEvent : selectedEvent;
  const { onIceIds } = selectedEvent.onIceIds.length === 0 ? otherEvent : selectedEvent;
  const strengthOverride = selectedEvent.strengthOverride ?? otherEvent.strengthOverride;
  return normalizeEvent({
    ...selectedEvent,
    playerId,
    x,
    y,
    assist1Id,
    assist2Id,
    onIceIds,
    strengthOverride,
  });
}

function isSimilar(first: GameEvent, second: GameEvent): boolean {
  if (first.deviceId === second.deviceId) return false;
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
