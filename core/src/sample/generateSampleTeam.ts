import dayjs from 'dayjs';
import type { GameLog } from '../game/gameLog';
import { resolveTeamActions } from '../game/teamActions';
import type { ActionType } from '../records/actionType';
import type { RecordKey } from '../records/fields';
import { DEFAULT_GAME_FORMAT, type Game } from '../records/game';
import { EMPTY_EVENT_DETAILS } from '../records/gameEvent';
import type { GameResult } from '../records/gameResult';
import { getLineupEntryId } from '../records/lineup';
import { comparePlayers, type Player } from '../records/player';
import { getDefaultSeason, type Season } from '../records/season';
import type { Team } from '../records/team';
import type { Tournament } from '../records/tournament';
import { createRandom, type Random } from './random';
import {
  AVERAGE_ABILITY,
  getCyclicItem,
  listRosterEntries,
  SAMPLE_ABILITIES,
  type AbilitiesByNumber,
} from './sampleRoster';
import { simulateGame, type SimulatedPlayer } from './simulateGame';

const OPPONENTS = [
  'River Hawks',
  'Harbour Seals',
  'Granite Bears',
  'Polar Foxes',
  'Valley Lynx',
  'Iron Ravens',
  'Lake Otters',
];
const OPTIONAL_ACTION_IDS = ['hit', 'takeaway', 'giveaway'];
const CUSTOM_ACTIONS = [
  { label: 'Zone entry', isInverse: false },
  { label: 'Failed clear', isInverse: true },
  { label: 'Battle won', isInverse: false },
  { label: 'Screen', isInverse: false },
  { label: 'Offside', isInverse: true },
  { label: 'Breakout pass', isInverse: false },
  { label: 'Icing', isInverse: true },
  { label: 'Scoring chance', isInverse: false },
  { label: 'Penalty drawn', isInverse: false },
  { label: 'Late change', isInverse: true },
];

/** A season younger than this has too few playing days, so the sample uses the one before it. */
const MIN_SEASON_AGE_DAYS = 120;

/** The first players of the roster never miss a game, so that every game has a full line. */
const ALWAYS_DRESSED_PLAYER_COUNT = 6;

export interface SampleOptions {
  seed: number;
  seasonCount: number;
  gamesPerSeason: number;
  /** A mean. Hits, takeaways, giveaways and custom actions make up what exceeds about 150. */
  eventsPerGame: number;
  playerCount: number;
  /** At most 10. */
  customActionCount: number;
  /** `{}` gives all players of a position the same ability. */
  abilities: AbilitiesByNumber;
  /** A factor on the opponents' scoring in the last period. */
  lastPeriodConcedingFactor: number;
}

const DEFAULT_OPTIONS: SampleOptions = {
  seed: 20,
  seasonCount: 1,
  gamesPerSeason: 24,
  eventsPerGame: 175,
  playerCount: 20,
  customActionCount: 0,
  abilities: SAMPLE_ABILITIES,
  lastPeriodConcedingFactor: 3,
};

type SampleGame = GameLog & { result: GameResult };

export interface SampleTeam {
  team: Team;
  players: Player[];
  actionTypes: ActionType[];
  seasons: Season[];
  tournaments: Tournament[];
  /** Oldest first. All are finished. */
  games: SampleGame[];
}

interface GenerationContext {
  options: SampleOptions;
  random: Random;
  now: number;
  /** Returns the fields that every record has, with a new id. */
  createRecord: () => RecordKey & { updatedAt: number; deleted: boolean };
  roster: (Player & SimulatedPlayer)[];
  actionTypes: ActionType[];
}

/** The same options give the same games. `now` sets only their dates, and `generateId` their ids. */
export function generateSampleTeam(
  { now, generateId }: { now: number; generateId: () => string },
  overrides: Partial<SampleOptions> = {},
): SampleTeam {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const teamId = generateId();
  const createRecord: GenerationContext['createRecord'] = () => ({
    teamId,
    id: generateId(),
    updatedAt: now,
    deleted: false,
  });
  const roster = listRosterEntries(options.playerCount).map((entry) => ({
    ...createRecord(),
    ...entry,
    active: true,
    ability: { ...AVERAGE_ABILITY, ...options.abilities[entry.number] },
  }));
  const actionTypes = generateActionTypes(createRecord, options.customActionCount);
  const context = {
    options,
    random: createRandom(options.seed),
    now,
    createRecord,
    roster,
    actionTypes,
  };
  const seasons = Array.from({ length: options.seasonCount }, (_, index) =>
    generateSeason(context, options.seasonCount - 1 - index),
  );
  return {
    team: {
      ...createRecord(),
      id: teamId,
      name: 'Ice Wolves',
      category: 'Women',
      isSample: true,
      createdAt: now,
    },
    players: roster.map(({ ability, ...player }) => player),
    actionTypes,
    seasons: seasons.map(({ season }) => season),
    tournaments: seasons.flatMap(({ tournaments }) => tournaments),
    games: seasons.flatMap(({ games }) => games),
  };
}

function generateActionTypes(
  createRecord: GenerationContext['createRecord'],
  customActionCount: number,
): ActionType[] {
  const builtInActions = resolveTeamActions([]);
  return [
    ...builtInActions
      .filter(({ id }) => OPTIONAL_ACTION_IDS.includes(id))
      .map(({ builtIn, ...action }) => ({ ...createRecord(), ...action, enabled: true })),
    ...CUSTOM_ACTIONS.slice(0, customActionCount).map((action, index) => ({
      ...createRecord(),
      ...action,
      enabled: true,
      hasLocationStep: false,
      sortOrder: builtInActions.length + index,
    })),
  ];
}

function generateSeason(
  context: GenerationContext,
  yearOffset: number,
): { season: Season } & Pick<SampleTeam, 'tournaments' | 'games'> {
  const { options, now, createRecord } = context;
  const dayInSeason = dayjs(now).subtract(MIN_SEASON_AGE_DAYS, 'day').subtract(yearOffset, 'year');
  const season = { ...createRecord(), ...getDefaultSeason(dayInSeason.valueOf()) };
  const league = {
    ...createRecord(),
    seasonId: season.id,
    name: 'Regional League',
    type: 'League',
  };
  const cup = { ...createRecord(), seasonId: season.id, name: 'Northern Cup', type: 'Cup' };
  const firstDay = dayjs(season.startDate).add(5, 'week');
  const dayCount = Math.min(200, dayjs(now).diff(firstDay, 'day') - 1);

  const games = Array.from({ length: options.gamesPerSeason }, (_, gameIndex) => {
    const day = firstDay.add(
      Math.floor(((gameIndex + 1) * dayCount) / options.gamesPerSeason),
      'day',
    );
    return generateGame(context, gameIndex, {
      tournamentId: gameIndex % 6 === 4 ? cup.id : league.id,
      opponent: getCyclicItem(OPPONENTS, gameIndex),
      home: gameIndex % 2 === 0,
      startsAt: day.hour(18).minute(30).valueOf(),
    });
  });
  return { season, tournaments: [league, cup], games };
}

function generateGame(
  { options, random, createRecord, roster, actionTypes }: GenerationContext,
  gameIndex: number,
  scheduleFields: Pick<Game, 'tournamentId' | 'opponent' | 'home' | 'startsAt'>,
): SampleGame {
  const dressedPlayers = roster.filter(
    ({ position }, index) =>
      index < ALWAYS_DRESSED_PLAYER_COUNT || position === 'G' || random.drawBoolean(0.9),
  );
  const goalies = dressedPlayers.filter(({ position }) => position === 'G');
  const backupGoalies = goalies.slice(1);
  const goalie =
    gameIndex % 3 === 2 && backupGoalies.length > 0
      ? random.pickItem(backupGoalies)
      : getCyclicItem(goalies, 0);
  const game = {
    ...createRecord(),
    ...DEFAULT_GAME_FORMAT,
    ...scheduleFields,
    startingGoalieId: goalie.id,
  };
  const { id: gameId, teamId, updatedAt, deleted } = game;
  const plays = simulateGame({
    random,
    format: game,
    goalie,
    skaters: dressedPlayers.filter(({ position }) => position !== 'G'),
    eventCount: options.eventsPerGame,
    counterActionIds: actionTypes.map(({ id }) => id),
    lastPeriodConcedingFactor: options.lastPeriodConcedingFactor,
  });
  return {
    game,
    lineup: dressedPlayers
      .sort(comparePlayers)
      .map(({ id: playerId, number, position }, sortOrder) => ({
        teamId,
        id: getLineupEntryId(gameId, playerId),
        updatedAt,
        deleted,
        gameId,
        playerId,
        number,
        position,
        sortOrder,
      })),
    events: plays.map((play, index) => ({
      ...createRecord(),
      ...EMPTY_EVENT_DETAILS,
      deviceId: null,
      ...play,
      gameId,
      createdAt: game.startsAt + index,
    })),
    result: {
      teamId,
      id: gameId,
      updatedAt,
      deleted,
      endPeriod: plays.at(-1)?.period ?? game.periods,
      endClockSeconds: null,
      shootoutWinner: null,
      finalScoreFor: null,
      finalScoreAgainst: null,
    },
    clockTime: null,
  };
}
