import { findPlayer } from '@hockey/core/game/gameDetail';
import { findActiveSeason } from '@hockey/core/records/season';
import type { PlayerDetail } from '@hockey/core/statistics/playerSummary';
import type { ScopeDetail, ScopeFilter } from '@hockey/core/statistics/scope';
import { listTeamActions } from './actionTypes';
import { runTransaction, type Database, type Transaction } from './database/database';
import {
  listCareerRows,
  listFinishedGameRows,
  loadCareerGames,
  loadFinishedGames,
  type FinishedGameRow,
  type LoadOptions,
} from './finishedGames';
import { listAllPlayers } from './players';
import { listSeasons } from './seasons';
import { findTeam } from './teams';
import { listTournaments } from './tournaments';

interface StoredScope extends Omit<ScopeDetail, 'games'> {
  games: FinishedGameRow[];
}

/**
 * Returns null when the team is deleted. The scope is the active season when `filter` is omitted or
 * names a deleted season, and the whole season when it names a deleted tournament.
 */
export async function findScopeDetail(
  database: Database,
  teamId: string,
  filter?: ScopeFilter,
  options?: LoadOptions,
): Promise<ScopeDetail | null> {
  const scope = await runTransaction(database, (transaction) =>
    findStoredScope(transaction, teamId, filter),
  );
  return scope && { ...scope, games: await loadFinishedGames(database, scope.games, options) };
}

/** Returns null for a deleted player, unless a finished game still names that player. */
export async function findPlayerDetail(
  database: Database,
  { teamId, playerId }: { teamId: string; playerId: string },
  filter?: ScopeFilter,
  options?: LoadOptions,
): Promise<PlayerDetail | null> {
  const { scope, careerRows } = await runTransaction(database, async (transaction) => ({
    scope: await findStoredScope(transaction, teamId, filter),
    careerRows: await listCareerRows(transaction, teamId, playerId),
  }));
  const player = scope && findPlayer(scope.players, playerId);
  if (!scope || !player) return null;
  const games = await loadFinishedGames(database, scope.games, options);
  const careerGames = await loadCareerGames(database, careerRows, playerId, options);
  if (player.deleted && careerGames.length === 0) return null;
  return { player, scope: { ...scope, games }, careerGames };
}

async function findStoredScope(
  transaction: Transaction,
  teamId: string,
  filter?: ScopeFilter,
): Promise<StoredScope | null> {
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
    games: await listFinishedGameRows(transaction, {
      teamId,
      seasonId: season?.id,
      tournamentId: tournament?.id,
    }),
  };
}
