import { findPlayer } from '@hockey/core/game/gameDetail';
import { findActiveSeason } from '@hockey/core/records/season';
import type { PlayerDetail } from '@hockey/core/statistics/playerSummary';
import type { ScopeDetail, ScopeFilter } from '@hockey/core/statistics/scope';
import { listTeamActions } from './actionTypes';
import { runTransaction, type Database } from './database/database';
import { listCareerGames, listFinishedGames } from './gameSummaries';
import { listAllPlayers } from './players';
import { listSeasons } from './seasons';
import { findTeam } from './teams';
import { listTournaments } from './tournaments';

/**
 * Returns null when the team is deleted. The scope is the active season when `filter` is omitted or
 * names a deleted season, and the whole season when it names a deleted tournament.
 */
export function findScopeDetail(
  database: Database,
  teamId: string,
  filter?: ScopeFilter,
): Promise<ScopeDetail | null> {
  return runTransaction(database, async (transaction) => {
    const team = await findTeam(transaction, teamId);
    if (!team) return null;
    const seasons = await listSeasons(transaction, teamId);
    const tournaments = await listTournaments(transaction, teamId);
    const tournament = tournaments.find(({ id }) => id === filter?.tournamentId) ?? null;
    const seasonId = tournament?.seasonId ?? filter?.seasonId;
    const isAllSeasons = filter && !filter.seasonId && !filter.tournamentId;
    const season = isAllSeasons
      ? null
      : (seasons.find(({ id }) => id === seasonId) ??
        findActiveSeason(seasons, transaction.getNow()));
    return {
      team,
      season,
      tournament,
      seasons,
      tournaments,
      players: await listAllPlayers(transaction, teamId),
      actions: await listTeamActions(transaction, teamId),
      games: await listFinishedGames(transaction, {
        teamId,
        seasonId: season?.id,
        tournamentId: tournament?.id,
      }),
    };
  });
}

/** Returns null for a deleted player, unless a finished game still names that player. */
export function findPlayerDetail(
  database: Database,
  { teamId, playerId }: { teamId: string; playerId: string },
  filter?: ScopeFilter,
): Promise<PlayerDetail | null> {
  return runTransaction(database, async (transaction) => {
    const scope = await findScopeDetail(transaction, teamId, filter);
    const player = scope && findPlayer(scope.players, playerId);
    if (!scope || !player) return null;
    const careerGames = await listCareerGames(transaction, teamId, playerId);
    return player.deleted && careerGames.length === 0 ? null : { player, scope, careerGames };
  });
}
