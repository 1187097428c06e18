import type { GameFormat } from '../../records/game';
import type { GameEvent, Strength } from '../../records/gameEvent';
import { getPenalizedSide, getScoringSide } from '../builtInActions';
import { compareGameTimes, getGameSeconds, isOvertime, type GameTime } from '../gameTime';
import { getOtherSide, SIDES, type Side } from '../side';
import {
  applyPowerPlayGoal,
  countNewOpportunities,
  createQueuedPenalty,
  listRunningPenalties,
  removeExpiredPenalties,
  type PenaltyQueue,
} from './penaltyQueue';
import { resolveStoppage } from './resolveStoppage';

const FULL_SKATER_COUNT = 5;
const MIN_SKATER_COUNT = 3;

export interface Manpower {
  /** The strength of each goal by event id, with the user's override applied. */
  goalStrengths: Map<string, Strength>;
  /** The fewest skaters that we can have had on the ice at each goal, by event id. */
  goalSkaterCounts: Map<string, number>;
  powerPlayOpportunities: Record<Side, number>;
  skaterCounts: Record<Side, number>;
  /** The time until `skaterCounts` next changes. Null when no penalty is running. */
  secondsUntilChange: number | null;
}

interface Simulation extends Pick<
  Manpower,
  'goalStrengths' | 'goalSkaterCounts' | 'powerPlayOpportunities'
> {
  format: GameFormat;
  gameSeconds: number;
  queues: Record<Side, PenaltyQueue>;
}

interface Stoppage {
  gameSeconds: number;
  period: number;
  events: GameEvent[];
}

/** Replays the goals and penalties of `sortedEvents` up to and including `time`. */
export function computeManpower(
  format: GameFormat,
  sortedEvents: GameEvent[],
  time: GameTime,
): Manpower {
  const simulation: Simulation = {
    format,
    gameSeconds: 0,
    queues: { us: [], opponent: [] },
    goalStrengths: new Map(),
    goalSkaterCounts: new Map(),
    powerPlayOpportunities: { us: 0, opponent: 0 },
  };
  for (const stoppage of listStoppages(format, sortedEvents, time)) {
    // Within one second: penalties expire, then goals count, then new penalties start.
    runClockUntil(simulation, stoppage.gameSeconds);
    for (const event of stoppage.events) applyGoal(simulation, event);
    applyPenalties(simulation, stoppage);
  }
  runClockUntil(simulation, getGameSeconds(format, time));

  const powerPlayOpportunities = { ...simulation.powerPlayOpportunities };
  const skaterCounts = getSkaterCounts(simulation, time.period);
  // This advances the simulation past `time`, so every other value is read before it.
  const secondsUntilChange = runClockUntilChange(simulation);
  return {
    goalStrengths: simulation.goalStrengths,
    goalSkaterCounts: simulation.goalSkaterCounts,
    powerPlayOpportunities,
    skaterCounts,
    secondsUntilChange,
  };
}

function listStoppages(format: GameFormat, sortedEvents: GameEvent[], time: GameTime): Stoppage[] {
  const stoppages: Stoppage[] = [];
  for (const event of sortedEvents) {
    if (compareGameTimes(event, time) > 0) break;
    if (!getScoringSide(event.actionTypeId) && !getPenalizedSide(event.actionTypeId)) continue;
    const gameSeconds = getGameSeconds(format, event);
    const lastStoppage = stoppages.at(-1);
    if (lastStoppage?.gameSeconds === gameSeconds) lastStoppage.events.push(event);
    else stoppages.push({ gameSeconds, period: event.period, events: [event] });
  }
  return stoppages;
}

function getRunningCount({ queues }: Simulation, side: Side): number {
  return listRunningPenalties(queues[side]).length;
}

function getDeficit(simulation: Simulation, side: Side): number {
  return getRunningCount(simulation, side) - getRunningCount(simulation, getOtherSide(side));
}

function hasPenalties({ queues }: Simulation): boolean {
  return queues.us.length > 0 || queues.opponent.length > 0;
}

/** Returns Infinity when no penalty is running. */
function getSecondsUntilExpiry({ queues }: Simulation): number {
  const penalties = SIDES.flatMap((side) => listRunningPenalties(queues[side]));
  return Math.min(...penalties.map((penalty) => penalty.remainingSeconds));
}

function runClockUntil(simulation: Simulation, gameSeconds: number): void {
  const { format, queues, powerPlayOpportunities } = simulation;
  while (simulation.gameSeconds < gameSeconds) {
    const stepSeconds = Math.min(
      gameSeconds - simulation.gameSeconds,
      getSecondsUntilExpiry(simulation),
    );
    for (const side of SIDES) {
      const deficit = getDeficit(simulation, side);
      powerPlayOpportunities[getOtherSide(side)] += countNewOpportunities(queues[side], deficit);
    }
    for (const side of SIDES) {
      for (const penalty of listRunningPenalties(queues[side])) {
        penalty.remainingSeconds -= stepSeconds;
      }
      queues[side] = removeExpiredPenalties(format, queues[side]);
    }
    simulation.gameSeconds += stepSeconds;
  }
}

function runClockUntilChange(simulation: Simulation): number | null {
  if (!hasPenalties(simulation)) return null;
  const startSeconds = simulation.gameSeconds;
  const initialCounts = SIDES.map((side) => getRunningCount(simulation, side));
  while (SIDES.every((side, index) => getRunningCount(simulation, side) === initialCounts[index])) {
    runClockUntil(simulation, simulation.gameSeconds + getSecondsUntilExpiry(simulation));
  }
  return simulation.gameSeconds - startSeconds;
}

function applyGoal(simulation: Simulation, event: GameEvent): void {
  const scoringSide = getScoringSide(event.actionTypeId);
  if (!scoringSide) return;
  const concedingSide = getOtherSide(scoringSide);
  const computedStrength = getStrength(getDeficit(simulation, scoringSide));
  const strength = event.strengthOverride ?? computedStrength;
  simulation.goalStrengths.set(event.id, strength);
  // An override means that the recorded penalties do not give the skater count.
  const skaterCount = event.strengthOverride
    ? MIN_SKATER_COUNT
    : getSkaterCounts(simulation, event.period).us;
  simulation.goalSkaterCounts.set(event.id, skaterCount);
  if (strength === 'power_play' && !event.isPenaltyShot) {
    simulation.queues[concedingSide] = applyPowerPlayGoal(
      simulation.format,
      simulation.queues[concedingSide],
    );
  }
}

function getStrength(deficit: number): Strength {
  if (deficit === 0) return 'even';
  return deficit > 0 ? 'short_handed' : 'power_play';
}

function applyPenalties(simulation: Simulation, stoppage: Stoppage): void {
  const { format, queues } = simulation;
  const canRunCoincidentalMinors =
    format.shouldRunCoincidentalMinors &&
    !hasPenalties(simulation) &&
    getBaseSkaterCount(format, stoppage.period) === FULL_SKATER_COUNT;
  const penalties = resolveStoppage(stoppage.events, { canRunCoincidentalMinors });
  for (const side of SIDES) {
    queues[side].push(...penalties[side].map((kind) => createQueuedPenalty(format, kind)));
  }
}

function getBaseSkaterCount(format: GameFormat, period: number): number {
  return isOvertime(format, period) ? format.overtimeSkaterCount : FULL_SKATER_COUNT;
}

/** A team never has fewer than three skaters. Its opponent gains a skater instead. */
function getSkaterCounts(simulation: Simulation, period: number): Record<Side, number> {
  const baseCount = getBaseSkaterCount(simulation.format, period);
  const us = baseCount - getRunningCount(simulation, 'us');
  const opponent = baseCount - getRunningCount(simulation, 'opponent');
  const addedCount = Math.max(0, MIN_SKATER_COUNT - Math.min(us, opponent));
  return { us: us + addedCount, opponent: opponent + addedCount };
}
