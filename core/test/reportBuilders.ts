import { buildGameReport } from '../src/reports/buildGameReport';
import { buildPlayerReport } from '../src/reports/buildPlayerReport';
import { buildScopeReport } from '../src/reports/buildScopeReport';
import { buildPlayerSummary, listPlayerGames } from '../src/statistics/playerSummary';
import { buildScope } from './builders';

/** Returns the detail of a player whose whole career is in `scope`. */
export function buildPlayerDetail(player, scope) {
  const careerGames = listPlayerGames(scope.games, player.id).map(({ game, row }) => ({
    tournamentId: game.tournamentId,
    row,
  }));
  return { player, scope, careerGames };
}

/** Returns every kind of report of a sample team, with every action enabled. */
export function buildSampleReports(sample, translator) {
  const { team, players, seasons, tournaments } = sample;
  const { games, actions } = buildScope(sample.games, { actionTypes: sample.actionTypes });
  const scope = {
    team,
    players,
    seasons,
    tournaments,
    actions,
    games,
    season: seasons[0],
    tournament: null,
  };
  const gameDetail = { ...sample.games.at(-1), team, tournament: tournaments[0], players, actions };

  function buildPositionReport(position) {
    const detail = buildPlayerDetail(
      players.find((player) => player.position === position),
      scope,
    );
    return buildPlayerReport(detail, buildPlayerSummary(detail, translator), translator);
  }

  return {
    single: buildGameReport('single', gameDetail, translator),
    game: buildGameReport('game', gameDetail, translator),
    sheet: buildGameReport('sheet', gameDetail, translator),
    tournament: buildScopeReport({ ...scope, tournament: tournaments[0] }, translator),
    season: buildScopeReport(scope, translator),
    allSeasons: buildScopeReport({ ...scope, season: null }, translator),
    skater: buildPositionReport('F'),
    goalie: buildPositionReport('G'),
  };
}
