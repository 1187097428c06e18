import { DEFAULT_GAME_FORMAT } from '@hockey/core/records/game';
import { recordGameEvent } from '../../src/data/gameEvents';
import { finishGame, saveGame, startGame } from '../../src/data/games';
import { savePlayer } from '../../src/data/players';
import { createTeam } from '../../src/data/teams';

const ROSTER = [
  { number: 4, firstName: 'Ivana', lastName: 'Kovac', position: 'D' },
  { number: 9, firstName: 'Anna', lastName: 'Novak', position: 'F' },
  { number: 17, firstName: 'Elin', lastName: 'Lindqvist', position: 'F' },
  { number: 30, firstName: 'Nora', lastName: 'Berg', position: 'G' },
  { number: 35, firstName: 'Aino', lastName: 'Aalto', position: 'G' },
];

/** Creates the Ice Wolves. `playerIds` maps each jersey number to its player's id. */
export async function seedTeam(database) {
  const ids = await createTeam(database, {
    name: 'Ice Wolves',
    category: 'Women',
    tournamentName: 'League',
  });
  const playerIds = {};
  for (const player of ROSTER) {
    playerIds[player.number] = database.generateId();
    await savePlayer(database, {
      ...player,
      teamId: ids.teamId,
      id: playerIds[player.number],
      active: true,
    });
  }
  return { ...ids, playerIds };
}

/** Creates a game against the River Hawks with 30 Berg in goal. Events default to 1:00 of period 1. */
export async function seedGame(
  database,
  team,
  { status = 'live', events = [], game = {}, playerIds = Object.values(team.playerIds) } = {},
) {
  const { teamId, tournamentId } = team;
  const gameKey = { teamId, gameId: database.generateId() };
  await saveGame(
    database,
    {
      ...DEFAULT_GAME_FORMAT,
      teamId,
      id: gameKey.gameId,
      tournamentId,
      opponent: 'River Hawks',
      startsAt: database.getNow(),
      home: true,
      startingGoalieId: team.playerIds[30],
      ...game,
    },
    playerIds,
  );
  if (status !== 'draft') await startGame(database, gameKey);
  for (const event of events) {
    await recordGameEvent(database, gameKey, { period: 1, clockSeconds: 60, ...event });
  }
  if (status === 'finished') {
    await finishGame(database, gameKey, {
      endPeriod: 3,
      endClockSeconds: null,
      shootoutWinner: null,
    });
  }
  return gameKey;
}
