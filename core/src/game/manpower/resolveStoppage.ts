import type { GameEvent } from '../../records/gameEvent';
import { getPenalizedSide } from '../builtInActions';
import type { Side } from '../side';

/** A penalty that takes a skater off the ice. */
export type TimedPenalty = 'minor' | 'double_minor' | 'major' | 'coincidental_minor';

interface PenaltyCounts {
  minor: number;
  doubleMinor: number;
  major: number;
}

/** Returns the penalties of one stoppage that remain after cancellation, shortest first. */
export function resolveStoppage(
  events: GameEvent[],
  { canRunCoincidentalMinors }: { canRunCoincidentalMinors: boolean },
): Record<Side, TimedPenalty[]> {
  const us = countPenalties(events, 'us');
  const opponent = countPenalties(events, 'opponent');
  if (canRunCoincidentalMinors && isSingleMinor(us) && isSingleMinor(opponent)) {
    return { us: ['coincidental_minor'], opponent: ['coincidental_minor'] };
  }
  return {
    us: listUncancelledPenalties(us, opponent),
    opponent: listUncancelledPenalties(opponent, us),
  };
}

function countPenalties(events: GameEvent[], side: Side): PenaltyCounts {
  const penalties = events.filter((event) => getPenalizedSide(event.actionTypeId) === side);
  const countWithMinutes = (minutes: number): number =>
    penalties.filter((event) => event.penaltyMinutes === minutes).length;
  return {
    minor: countWithMinutes(2),
    doubleMinor: countWithMinutes(4),
    major: countWithMinutes(5),
  };
}

function isSingleMinor(counts: PenaltyCounts): boolean {
  return counts.minor === 1 && counts.doubleMinor === 0 && counts.major === 0;
}

/** Equal penalties cancel first. The remaining minors then cancel one by one. */
function listUncancelledPenalties(own: PenaltyCounts, other: PenaltyCounts): TimedPenalty[] {
  const doubleMinorSurplus = own.doubleMinor - other.doubleMinor;
  const remainingMinorCount = Math.max(0, own.minor - other.minor + 2 * doubleMinorSurplus);
  const doubleMinorCount = Math.min(
    Math.max(0, doubleMinorSurplus),
    Math.floor(remainingMinorCount / 2),
  );
  return [
    ...repeatPenalty('minor', remainingMinorCount - 2 * doubleMinorCount),
    ...repeatPenalty('double_minor', doubleMinorCount),
    ...repeatPenalty('major', Math.max(0, own.major - other.major)),
  ];
}

function repeatPenalty(penalty: TimedPenalty, count: number): TimedPenalty[] {
  return Array.from({ length: count }, () => penalty);
}
