import { getGameSeconds, getPeriodSeconds, isOvertime, type GameTime } from '../game/gameTime';
import { convertToRinkLocation, RINK, type RinkLocation } from '../game/rink';
import { getOtherSide, type Side } from '../game/side';
import type { GameFormat } from '../records/game';
import type { EventDetails } from '../records/gameEvent';
import type { Player, Position } from '../records/player';
import { SHOT_ZONES, type ShotZone } from '../statistics/shotZones';
import { pickItems, type Random } from './random';
import type { Ability } from './sampleRoster';

/** Distances are ranges in metres, from the end boards and from the long axis. */
const ZONE_MODELS = {
  slot: { share: 0.32, goalProbability: 0.19, depth: [5, 13.5], offset: [0, 3.9] },
  circles: { share: 0.4, goalProbability: 0.075, depth: [6, 14.4], offset: [4.1, 10.5] },
  point: { share: 0.28, goalProbability: 0.035, depth: [14.6, 21.5], offset: [0, 11] },
} as const;

/** The mean number of each play in a game. Counted actions fill the rest of `eventCount`. */
const PLAY_COUNTS = {
  faceoff: 56,
  ownShot: 31,
  missedShot: 14,
  opponentShot: 27,
  block: 11,
  penalty: 4,
};
const BASE_EVENT_COUNT = 147;
const CENTRE_COUNT = 4;
const FACEOFF_WIN_PROBABILITY = 0.51;
const OPPONENT_FINISHING_FACTOR = 0.65;

export type SimulatedPlayer = Pick<Player, 'id' | 'position'> & { ability: Ability };
type Play = Partial<EventDetails> & { actionTypeId: string };

interface GameSetup {
  random: Random;
  format: GameFormat;
  skaters: SimulatedPlayer[];
  goalie: SimulatedPlayer;
  /** The mean number of events in regulation. A game has at least `BASE_EVENT_COUNT`. */
  eventCount: number;
  counterActionIds: string[];
  /** A factor on the opponent's scoring in the last period. */
  lastPeriodConcedingFactor: number;
}

interface Simulation extends GameSetup {
  time: GameTime;
  goals: Record<Side, number>;
  /** The game second at which each side's latest penalty expires. */
  penaltyExpiries: Record<Side, number>;
}

/** Plays regulation, and one sudden-death overtime after a tie. */
export function simulateGame(setup: GameSetup): (Play & GameTime)[] {
  const { random, format } = setup;
  const simulation: Simulation = {
    ...setup,
    time: { period: 1, clockSeconds: 0 },
    goals: { us: 0, opponent: 0 },
    penaltyExpiries: { us: 0, opponent: 0 },
  };
  const meanIntervalSeconds =
    (format.periods * getPeriodSeconds(format, 1)) / Math.max(setup.eventCount, BASE_EVENT_COUNT);
  const drawInterval = (): number => random.drawNumber(0, 2 * meanIntervalSeconds);
  const plays: (Play & GameTime)[] = [];
  for (let period = 1; period <= format.periods + 1; period += 1) {
    const periodSeconds = getPeriodSeconds(format, period);
    for (let seconds = drawInterval(); seconds < periodSeconds; seconds += drawInterval()) {
      if (isOvertime(format, period) && simulation.goals.us !== simulation.goals.opponent)
        return plays;
      simulation.time = { period, clockSeconds: Math.ceil(seconds) };
      plays.push({ ...simulatePlay(simulation), ...simulation.time });
    }
  }
  return plays;
}

function simulatePlay(simulation: Simulation): Play {
  const { random, skaters } = simulation;
  const options: [weight: number, createPlay: () => Play][] = [
    [PLAY_COUNTS.faceoff, () => simulateFaceoff(simulation)],
    [PLAY_COUNTS.ownShot * getManpowerFactor(simulation, 'us'), () => simulateOwnShot(simulation)],
    [
      PLAY_COUNTS.opponentShot * getManpowerFactor(simulation, 'opponent'),
      () => simulateOpponentShot(simulation),
    ],
    [PLAY_COUNTS.missedShot, () => simulateMissedShot(simulation)],
    [PLAY_COUNTS.block, () => simulateBlock(simulation)],
    [PLAY_COUNTS.penalty, () => simulatePenalty(simulation, 'us')],
    [PLAY_COUNTS.penalty, () => simulatePenalty(simulation, 'opponent')],
    [
      Math.max(0, simulation.eventCount - BASE_EVENT_COUNT),
      () => ({
        actionTypeId: random.pickItem(simulation.counterActionIds),
        playerId: random.pickItem(skaters).id,
      }),
    ],
  ];
  const [, createPlay] = random.pickItem(options, ([weight]) => weight);
  return createPlay();
}

function getManpowerFactor({ format, time, penaltyExpiries }: Simulation, side: Side): number {
  const gameSeconds = getGameSeconds(format, time);
  if (penaltyExpiries[side] > gameSeconds) return 0.3;
  return penaltyExpiries[getOtherSide(side)] > gameSeconds ? 2.2 : 1;
}

function simulateFaceoff({ random, skaters }: Simulation): Play {
  const centres = skaters.filter(({ position }) => position === 'F').slice(0, CENTRE_COUNT);
  const { id, ability } = random.pickItem(centres);
  const isWon = random.drawBoolean(FACEOFF_WIN_PROBABILITY * ability.faceoffWinRate);
  return { actionTypeId: isWon ? 'faceoff_won' : 'faceoff_lost', playerId: id };
}

function simulateBlock({ random, skaters }: Simulation): Play {
  const blocker = random.pickItem(
    skaters,
    ({ position, ability }) => ability.blockRate * (position === 'D' ? 3 : 1),
  );
  return { actionTypeId: 'blocked_shot', playerId: blocker.id };
}

function simulatePenalty(simulation: Simulation, side: Side): Play {
  const { random, skaters, format, time } = simulation;
  simulation.penaltyExpiries[side] = getGameSeconds(format, time) + format.minorPenaltySeconds;
  if (side === 'opponent') return { actionTypeId: 'opponent_penalty', penaltyMinutes: 2 };
  const penalizedSkater = random.pickItem(skaters, ({ ability }) => ability.penaltyRate);
  return { actionTypeId: 'penalty', penaltyMinutes: 2, playerId: penalizedSkater.id };
}

function drawAttempt({ random, skaters }: Simulation): {
  shooter: SimulatedPlayer;
  zone: ShotZone;
} {
  const shooter = random.pickItem(
    skaters,
    ({ position, ability }) => ability.shotRate * (position === 'D' ? 0.7 : 1),
  );
  const factors =
    shooter.position === 'D'
      ? { slot: 0.25 * shooter.ability.slotShare, circles: 0.5, point: 2.6 }
      : { slot: 1.1 * shooter.ability.slotShare, circles: 1.2, point: 0.4 };
  return {
    shooter,
    zone: random.pickItem(SHOT_ZONES, (zone) => ZONE_MODELS[zone].share * factors[zone]),
  };
}

function simulateMissedShot(simulation: Simulation): Play {
  const { shooter, zone } = drawAttempt(simulation);
  return {
    actionTypeId: 'shot_missed',
    playerId: shooter.id,
    ...drawLocation(simulation.random, zone, 'us'),
  };
}

function simulateOwnShot(simulation: Simulation): Play {
  const { random, skaters } = simulation;
  const { shooter, zone } = drawAttempt(simulation);
  const shot = { playerId: shooter.id, ...drawLocation(random, zone, 'us') };
  if (!random.drawBoolean(ZONE_MODELS[zone].goalProbability * shooter.ability.finishing)) {
    return { actionTypeId: 'shot_on_goal', ...shot };
  }
  addGoal(simulation, 'us');
  const teammates = skaters.filter((skater) => skater !== shooter);
  const assistCount = random.pickItem([0, 1, 1, 2, 2, 2, 2, 2]);
  const assistingSkaters = pickItems(
    random,
    teammates,
    assistCount,
    ({ ability }) => ability.assistRate,
  );
  return {
    actionTypeId: 'goal',
    ...shot,
    assist1Id: assistingSkaters[0]?.id ?? null,
    assist2Id: assistingSkaters[1]?.id ?? null,
    onIceIds: drawOnIceIds(simulation, [shooter, ...assistingSkaters]),
  };
}

function simulateOpponentShot(simulation: Simulation): Play {
  const { random, goalie, time, format } = simulation;
  const zone = random.pickItem(SHOT_ZONES, (candidate) => ZONE_MODELS[candidate].share);
  const shot = { playerId: goalie.id, ...drawLocation(random, zone, 'opponent') };
  const periodFactor = time.period === format.periods ? simulation.lastPeriodConcedingFactor : 1;
  const goalProbability =
    OPPONENT_FINISHING_FACTOR *
    ZONE_MODELS[zone].goalProbability *
    goalie.ability.concedingRate *
    periodFactor;
  if (!random.drawBoolean(goalProbability)) return { actionTypeId: 'save', ...shot };
  addGoal(simulation, 'opponent');
  return { actionTypeId: 'goal_against', ...shot, onIceIds: drawOnIceIds(simulation, []) };
}

function addGoal({ goals, penaltyExpiries }: Simulation, side: Side): void {
  goals[side] += 1;
  penaltyExpiries[getOtherSide(side)] = 0;
}

/** Completes `involvedSkaters` to three forwards and two defenders, as far as five skaters allow. */
function drawOnIceIds(
  { random, skaters }: Simulation,
  involvedSkaters: SimulatedPlayer[],
): string[] {
  function pickOthers(position: Position, count: number): SimulatedPlayer[] {
    const candidates = skaters.filter((skater) => skater.position === position);
    const others = candidates.filter((skater) => !involvedSkaters.includes(skater));
    return pickItems(random, others, count - (candidates.length - others.length));
  }
  return [...involvedSkaters, ...pickOthers('F', 3), ...pickOthers('D', 2)]
    .slice(0, 5)
    .map(({ id }) => id);
}

function drawLocation(random: Random, zone: ShotZone, side: Side): RinkLocation {
  const { depth, offset } = ZONE_MODELS[zone];
  const lateralMetres = random.drawNumber(offset[0], offset[1]) * random.pickItem([-1, 1]);
  const depthMetres = random.drawNumber(depth[0], depth[1]);
  return convertToRinkLocation(
    { left: 0.5 + lateralMetres / RINK.width, top: depthMetres / (RINK.length / 2) },
    side,
  );
}
