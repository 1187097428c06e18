import type { GameFormat } from '../../records/game';
import type { TimedPenalty } from './resolveStoppage';

const MAX_RUNNING_PENALTIES = 2;

interface QueuedPenalty {
  kind: TimedPenalty;
  /** For a double minor, the time left in its first minor. */
  remainingSeconds: number;
  isCountedAsOpportunity: boolean;
}

/** One team's unexpired penalties in start order. The first two run and the others wait. */
export type PenaltyQueue = QueuedPenalty[];

export function createQueuedPenalty(format: GameFormat, kind: TimedPenalty): QueuedPenalty {
  const remainingSeconds =
    kind === 'major' ? format.majorPenaltySeconds : format.minorPenaltySeconds;
  return { kind, remainingSeconds, isCountedAsOpportunity: false };
}

export function listRunningPenalties(queue: PenaltyQueue): PenaltyQueue {
  return queue.slice(0, MAX_RUNNING_PENALTIES);
}

/** Drops expired penalties. The second minor of a double minor takes over the index of its first. */
export function removeExpiredPenalties(format: GameFormat, queue: PenaltyQueue): PenaltyQueue {
  return queue.flatMap((penalty) => {
    if (penalty.remainingSeconds > 0) return penalty;
    return penalty.kind === 'double_minor' ? createQueuedPenalty(format, 'minor') : [];
  });
}

/** Ends the running minor with the least time left. A major continues as a new opportunity. */
export function applyPowerPlayGoal(format: GameFormat, queue: PenaltyQueue): PenaltyQueue {
  const [shortestMinor] = listRunningPenalties(queue)
    .filter(({ kind }) => kind === 'minor' || kind === 'double_minor')
    .sort((first, second) => first.remainingSeconds - second.remainingSeconds);
  if (shortestMinor) shortestMinor.remainingSeconds = 0;
  resetMajorOpportunities(queue);
  return removeExpiredPenalties(format, queue);
}

/** Marks the penalties that cause `deficit`, and returns how many were not yet counted. */
export function countNewOpportunities(queue: PenaltyQueue, deficit: number): number {
  if (deficit <= 0) {
    resetMajorOpportunities(queue);
    return 0;
  }
  const uncountedPenalties = listRunningPenalties(queue)
    .slice(-deficit)
    .filter((penalty) => !penalty.isCountedAsOpportunity && penalty.kind !== 'coincidental_minor');
  for (const penalty of uncountedPenalties) penalty.isCountedAsOpportunity = true;
  return uncountedPenalties.length;
}

function resetMajorOpportunities(queue: PenaltyQueue): void {
  for (const penalty of queue) {
    if (penalty.kind === 'major') penalty.isCountedAsOpportunity = false;
  }
}
