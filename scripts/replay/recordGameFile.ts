import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import { DEFAULT_GAME_FORMAT, type GameKey } from '@hockey/core/records/game';
import { listTeamActions, saveTeamActions } from '../../app/src/data/actionTypes';
import type { Database } from '../../app/src/data/database/database';
import { recordAssist, recordGameEvent, type EventInput } from '../../app/src/data/gameEvents';
import { getGame, listGameEvents } from '../../app/src/data/gameLogs';
import { finishGame, saveGame, startGame } from '../../app/src/data/games';
import { savePlayer } from '../../app/src/data/players';
import { createTeam } from '../../app/src/data/teams';
import type { GameFile } from './readGameFile';

const SHOOTOUT_ACTIONS = {
  us: { goal: 'shootout_goal', noGoal: 'shootout_miss' },
  opponent: { goal: 'shootout_goal_against', noGoal: 'shootout_save' },
};

interface Replay {
  database: Database;
  gameKey: GameKey;
  getPlayerId: (number: number | null | undefined) => string | null;
}

/** Records a game through the data functions that the screens call. */
export async function recordGameFile(database: Database, file: GameFile): Promise<GameKey> {
  const replay = await createGame(database, file);
  const { gameKey, getPlayerId } = replay;
  await startGame(database, gameKey);
  for (const event of file.events) await recordFileEvent(replay, event);
  for (const { side, player, isGoal } of file.shootout?.attempts ?? []) {
    await recordGameEvent(database, gameKey, {
      actionTypeId: SHOOTOUT_ACTIONS[side][isGoal ? 'goal' : 'noGoal'],
      period: SHOOTOUT_PERIOD,
      clockSeconds: 0,
      playerId: getPlayerId(player),
    });
  }
  const minimumEndPeriod = file.periodCount + (file.shootout && file.overtimeMinutes > 0 ? 1 : 0);
  await finishGame(database, gameKey, {
    endPeriod: Math.max(minimumEndPeriod, ...file.events.map((event) => event.period)),
    endClockSeconds: null,
    shootoutWinner: file.shootout?.winner ?? null,
  });
  return gameKey;
}

async function createGame(database: Database, file: GameFile): Promise<Replay> {
  const { teamId, tournamentId } = await createTeam(database, {
    name: file.team,
    category: '',
    tournamentName: 'League',
  });
  const actions = await listTeamActions(database, teamId);
  await saveTeamActions(
    database,
    teamId,
    actions.map((action) => ({ ...action, enabled: true })),
  );

  const playerIdsByNumber = new Map<number, string>();
  for (const player of file.players) {
    if (playerIdsByNumber.has(player.number)) {
      throw new Error(`players lists number ${player.number} twice`);
    }
    const id = database.generateId();
    playerIdsByNumber.set(player.number, id);
    await savePlayer(database, { ...player, teamId, id, active: true });
  }
  const getPlayerId: Replay['getPlayerId'] = (number) => {
    if (number === null || number === undefined) return null;
    const id = playerIdsByNumber.get(number);
    if (!id) throw new Error(`players does not list number ${number}`);
    return id;
  };

  const game = {
    ...DEFAULT_GAME_FORMAT,
    teamId,
    id: database.generateId(),
    tournamentId,
    opponent: file.opponent,
    startsAt: file.startsAt.getTime(),
    home: file.isHome,
    periods: file.periodCount,
    periodMinutes: file.periodMinutes,
    overtimeMinutes: file.overtimeMinutes || DEFAULT_GAME_FORMAT.overtimeMinutes,
    overtimeSkaterCount: file.overtimeSkaterCount,
    startingGoalieId: getPlayerId(file.startingGoalie),
  };
  await saveGame(database, game, [...playerIdsByNumber.values()]);
  return { database, gameKey: { teamId, gameId: game.id }, getPlayerId };
}

async function recordFileEvent(
  { database, gameKey, getPlayerId }: Replay,
  fileEvent: GameFile['events'][number],
): Promise<void> {
  const { action, elapsedSeconds, player, assists, onIce, ...details } = fileEvent;
  const playerId = getPlayerId(player);
  if (action === 'assist' && playerId) {
    const rejection = await recordAssist(database, gameKey, playerId);
    if (rejection) throw new Error(`Assist of player ${player} was rejected: ${rejection}`);
    return;
  }
  const input: EventInput = {
    ...details,
    actionTypeId: action,
    clockSeconds: elapsedSeconds,
    playerId,
    assist1Id: getPlayerId(assists[0]),
    assist2Id: getPlayerId(assists[1]),
    onIceIds: onIce.flatMap((number) => getPlayerId(number) ?? []),
    shotEventId: null,
  };
  if (action === 'goal_against') {
    const log = {
      game: await getGame(database, gameKey),
      events: await listGameEvents(database, gameKey),
    };
    const net = getNetState(log, input);
    input.playerId = net.goalieId;
    input.isEmptyNet ||= net.isEmptyNet;
  }
  await recordGameEvent(database, gameKey, input);
}
