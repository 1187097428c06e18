import { INITIAL_CLOCK, type ClockState } from '@hockey/core/game/clockState';
import { findActiveSeason, type Season } from '@hockey/core/records/season';
import type { Team } from '@hockey/core/records/team';
import type { Tournament } from '@hockey/core/records/tournament';
import { runTransaction, type Database } from './database/database';
import { findGameClock } from './gameLogs';
import { GAME_STATUS, selectGames } from './gameScopes';
import { listGameSummaries, type GameSummary } from './gameSummaries';
import { listPlayers } from './players';
import { listSeasons } from './seasons';
import { isTeamReadOnly } from './sync/teamLinks';
import { listTeams } from './teams';
import { selectTournaments } from './tournaments';

export interface LiveGameOverview {
  game: GameSummary;
  tournament: Tournament;
  clock: ClockState;
}

export interface TeamOverview {
  team: Team;
  isReadOnly: boolean;
  playerCount: number;
  activeSeason: Season | null;
  /** The games of the active season, oldest first. */
  seasonGames: GameSummary[];
  /** The live games of every season. A read-only team has none to resume. */
  liveGames: LiveGameOverview[];
}

export function listTeamOverviews(database: Database): Promise<TeamOverview[]> {
  return runTransaction(database, async (transaction) => {
    const overviews: TeamOverview[] = [];
    for (const team of await listTeams(transaction)) {
      const teamId = team.id;
      const activeSeason = findActiveSeason(
        await listSeasons(transaction, teamId),
        transaction.getNow(),
      );
      const isReadOnly = await isTeamReadOnly(transaction, teamId);
      overviews.push({
        team,
        isReadOnly,
        playerCount: (await listPlayers(transaction, teamId)).length,
        activeSeason,
        seasonGames: activeSeason
          ? await listGameSummaries(transaction, { teamId, seasonId: activeSeason.id })
          : [],
        liveGames: isReadOnly ? [] : await listLiveGames(transaction, teamId),
      });
    }
    return overviews;
  });
}

async function listLiveGames(database: Database, teamId: string): Promise<LiveGameOverview[]> {
  const liveTournamentIds = selectGames(database, { teamId })
    .select('tournamentId')
    .where(GAME_STATUS, '=', 'live');
  const tournaments = await selectTournaments(database, teamId)
    .selectAll('tournament')
    .where('tournament.id', 'in', liveTournamentIds)
    .orderBy('tournament.id')
    .execute();

  const liveGames: LiveGameOverview[] = [];
  for (const tournament of tournaments) {
    const games = await listGameSummaries(database, { teamId, tournamentId: tournament.id });
    for (const game of games.filter(({ status }) => status === 'live')) {
      const clock = await findGameClock(database, { teamId, gameId: game.id });
      liveGames.push({ game, tournament, clock: clock ?? INITIAL_CLOCK });
    }
  }
  return liveGames;
}
