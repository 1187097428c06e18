import type { GameDetail } from '@hockey/core/game/gameDetail';
import { DEFAULT_GAME_FORMAT, gameFormatSchema, type Game } from '@hockey/core/records/game';
import type { Player } from '@hockey/core/records/player';
import { findActiveSeason, type Season } from '@hockey/core/records/season';
import type { Team } from '@hockey/core/records/team';
import type { Tournament } from '@hockey/core/records/tournament';
import type { Database } from './database/database';
import { findGameDetail } from './gameDetails';
import { listLineup } from './gameLogs';
import { findLastCreatedGame } from './gameScopes';
import { listPlayers } from './players';
import { listSeasons } from './seasons';
import { getSettings } from './settings';
import { findTeam } from './teams';
import { listTournaments } from './tournaments';

export type GameValues = Omit<Game, 'teamId' | 'id' | 'updatedAt' | 'deleted'> & {
  playerIds: string[];
};

interface GameChoices {
  team: Team;
  seasons: Season[];
  tournaments: Tournament[];
  /** The active players, and any other player who is already dressed for the game. */
  players: Player[];
}

/** What the game form offers and starts with. `detail` is null for a new game. */
export interface GameSetup extends GameChoices {
  detail: GameDetail | null;
  initialValues: GameValues;
}

export async function findGameSetup(
  database: Database,
  { teamId, gameId, tournamentId }: { teamId: string; gameId?: string; tournamentId?: string },
): Promise<GameSetup | null> {
  const team = await findTeam(database, teamId);
  if (!team) return null;
  const seasons = await listSeasons(database, teamId);
  const tournaments = await listTournaments(database, teamId);

  if (!gameId) {
    const players = (await listPlayers(database, teamId)).filter((player) => player.active);
    const choices = { team, seasons, tournaments, players };
    return {
      ...choices,
      detail: null,
      initialValues: await getNewGameValues(database, choices, tournamentId),
    };
  }
  const detail = await findGameDetail(database, { teamId, gameId });
  if (!detail) return null;
  const playerIds = detail.lineup.map((entry) => entry.playerId);
  const players = detail.players.filter(
    (player) => (player.active && !player.deleted) || playerIds.includes(player.id),
  );
  return {
    team,
    seasons,
    tournaments,
    players,
    detail,
    initialValues: { ...detail.game, playerIds },
  };
}

/** The lineup, the format and the tournament default to those of the game that was set up last. */
async function getNewGameValues(
  database: Database,
  { team, seasons, tournaments, players }: GameChoices,
  tournamentId?: string,
): Promise<GameValues> {
  const now = database.getNow();
  const lastGame = await findLastCreatedGame(database, team.id);
  const settings = await getSettings(database);
  const format = lastGame
    ? gameFormatSchema.parse(lastGame)
    : {
        ...DEFAULT_GAME_FORMAT,
        periods: settings.defaultPeriods,
        periodMinutes: settings.defaultPeriodMinutes,
      };

  const lastLineup = lastGame
    ? await listLineup(database, { teamId: team.id, gameId: lastGame.id })
    : [];
  const returningPlayers = players.filter((player) =>
    lastLineup.some((entry) => entry.playerId === player.id),
  );
  const dressedPlayers = returningPlayers.length > 0 ? returningPlayers : players;
  const [goalie, secondGoalie] = dressedPlayers.filter((player) => player.position === 'G');

  const activeSeasonId = findActiveSeason(seasons, now)?.id;
  const activeTournaments = tournaments.filter(({ seasonId }) => seasonId === activeSeasonId);
  const defaultTournament =
    activeTournaments.find(({ id }) => id === lastGame?.tournamentId) ??
    activeTournaments[0] ??
    tournaments.at(-1);

  return {
    ...format,
    tournamentId: tournamentId ?? defaultTournament?.id ?? '',
    opponent: '',
    startsAt: now,
    home: true,
    startingGoalieId: goalie && !secondGoalie ? goalie.id : null,
    playerIds: dressedPlayers.map((player) => player.id),
  };
}
