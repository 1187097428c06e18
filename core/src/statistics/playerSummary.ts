import { formatScore, getOutcome, type Outcome } from '../game/score';
import type { Side } from '../game/side';
import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { Player } from '../records/player';
import { OUTCOME_FIELDS, type PlayerRow } from './boxScore';
import { listColumns, type PlayerGroup, type StatisticColumn } from './columnDefinitions';
import { describeOpponent } from './describeGame';
import { listEntryNotes, type EntryNote } from './entryNotes';
import { formatStatistic, NO_VALUE } from './formatStatistic';
import { buildGameChart } from './buildGameChart';
import { buildGoalieZoneTable } from './buildGoalieZoneTable';
import type { Insights } from './insights/buildInsights';
import { computePlayerInsights } from './insights/computePlayerInsights';
import { isRecorded, type GameWithBoxScore, type ScopeDetail } from './scope';
import type { ShotMarker } from './shotMap';
import { listScopeShots } from './shotZones';
import { sumPlayerRows } from './sumBoxScores';
import type { Figure, GameChartModel, SummaryTableModel } from './summaryModels';

/** The columns of each part of the player page. Those of disabled actions are left out. */
const COLUMN_IDS = {
  skaters: {
    headline: ['gamesPlayed', 'goals', 'assists', 'points', 'plusMinus'],
    gameLog: ['goals', 'assists', 'plusMinus', 'shotsOnGoal'],
    chart: ['goals', 'assists'],
  },
  goalies: {
    headline: ['gamesInNet', 'savePercentage', 'goalsAgainstAverage', 'wins', 'shutouts'],
    gameLog: ['saves', 'savePercentage', 'goalsAgainst'],
    chart: ['savePercentage'],
  },
};

interface PlayerGame extends GameWithBoxScore {
  row: PlayerRow;
}

export interface GameLogEntry {
  gameId: string;
  opponent: string;
  startsAt: number;
  date: string;
  score: string;
  outcome: Outcome;
  outcomeLetter: string;
  /** One value for each of `gameLogHeadings`. */
  values: string[];
  /** The player's figures in the game, or why there are none. */
  detail: string;
}

export interface PlayerSummary {
  headline: Figure[];
  totals: Figure[];
  insights: Insights;
  notes: EntryNote[];
  chart: GameChartModel | null;
  /** Our side for a skater, and the opponent for a goalie. */
  shootingSide: Side;
  shots: ShotMarker[];
  /** Null for a skater. */
  zones: SummaryTableModel | null;
  seasons: SummaryTableModel;
  /** Latest first. */
  gameLog: GameLogEntry[];
  gameLogHeadings: string[];
  /** The columns that are shown by their abbreviation. */
  legend: Pick<StatisticColumn, 'heading' | 'description'>[];
}

/** A player's row in one finished game. */
export interface CareerGame {
  tournamentId: string;
  row: PlayerRow;
}

export interface PlayerDetail {
  player: Player;
  scope: ScopeDetail;
  /** The player's games of every season, oldest first. */
  careerGames: CareerGame[];
}

/** `requestedGroup` shows a skater who was put in goal as a goalie, and the reverse. */
export function buildPlayerSummary(
  detail: PlayerDetail,
  translator: Translator,
  requestedGroup?: PlayerGroup,
): PlayerSummary {
  const { player, scope } = detail;
  const { actions } = scope;
  const games = listPlayerGames(scope.games, player.id);
  const total = sumPlayerRows(
    player.id,
    games.map(({ row }) => row),
  );
  const position = total.position ?? player.position;
  const group = requestedGroup ?? (position === 'G' ? 'goalies' : 'skaters');
  const shootingSide = group === 'goalies' ? 'opponent' : 'us';
  const shots = listScopeShots(scope);
  const columns = listColumns({ group, span: 'several_games', actions, translator });
  const selectColumns = (part: 'headline' | 'gameLog' | 'chart'): StatisticColumn[] =>
    columns.filter(({ id }) => COLUMN_IDS[group][part].includes(id));
  const gameLogColumns = selectColumns('gameLog');

  return {
    headline: selectColumns('headline').map((column) => ({
      label: column.heading,
      value: formatCell(column, total, translator),
    })),
    totals: columns.map((column) => ({
      label: column.description,
      value: formatCell(column, total, translator),
    })),
    insights: computePlayerInsights(scope, shots, { id: player.id, position }, translator),
    notes: listEntryNotes({ games, actions }, group, translator),
    chart: buildPlayerChart(games, group, selectColumns('chart'), translator),
    shootingSide,
    shots: shots.markers.filter(
      (shot) => shot.playerId === player.id && shot.side === shootingSide,
    ),
    zones: group === 'goalies' ? buildGoalieZoneTable(shots, player.id, actions, translator) : null,
    seasons: buildSeasonTable(detail, selectColumns('headline'), translator),
    gameLog: games
      .map((game) => buildGameLogEntry(game, group, gameLogColumns, translator))
      .reverse(),
    gameLogHeadings: gameLogColumns.map((column) => column.heading),
    legend: [...selectColumns('headline'), ...gameLogColumns],
  };
}

/** Returns the games in which the player was dressed or is named in an event. */
export function listPlayerGames(games: GameWithBoxScore[], playerId: string): PlayerGame[] {
  return games.flatMap(({ game, boxScore }) => {
    const row = boxScore.players.find((candidate) => candidate.playerId === playerId);
    return row ? { game, boxScore, row } : [];
  });
}

function formatCell(column: StatisticColumn, row: PlayerRow, translator: Translator): string {
  return formatStatistic(column.getValue(row), column.format, translator);
}

function buildPlayerChart(
  games: PlayerGame[],
  group: PlayerGroup,
  columns: StatisticColumn[],
  translator: Translator,
): GameChartModel | null {
  const kind = group === 'goalies' ? 'savePercentage' : 'points';
  const gamesWithValues = games.filter(
    ({ boxScore, row }) =>
      isRecorded(boxScore) && columns.every((column) => column.getValue(row) !== null),
  );
  const series = columns.map((column) => ({
    label: column.description,
    getValue: ({ row }: PlayerGame) => column.getValue(row) ?? 0,
  }));
  return buildGameChart(
    gamesWithValues,
    { kind, title: translator.t(`player.${kind}ByGame`), series },
    translator,
  );
}

function buildGameLogEntry(
  { game, boxScore, row }: PlayerGame,
  group: PlayerGroup,
  columns: StatisticColumn[],
  translator: Translator,
): GameLogEntry {
  const { t } = translator;

  function describeAbsence(): string | null {
    if (!isRecorded(boxScore)) return t('player.scoreOnly');
    return group === 'goalies' && row.totals.gamesInNet === 0 ? t('player.notInNet') : null;
  }

  const absenceText = describeAbsence();
  const values = columns.map((column) =>
    absenceText ? NO_VALUE : formatCell(column, row, translator),
  );
  const outcome = getOutcome(boxScore);
  return {
    gameId: game.id,
    opponent: describeOpponent(game, translator),
    startsAt: game.startsAt,
    date: translator.formatDate(game.startsAt, 'full'),
    score: formatScore(boxScore),
    outcome,
    outcomeLetter: t(`columns.${OUTCOME_FIELDS[outcome]}.heading`),
    values,
    detail:
      absenceText ?? joinLabels(columns.map(({ heading }, index) => `${heading} ${values[index]}`)),
  };
}

function buildSeasonTable(
  { player, scope, careerGames }: PlayerDetail,
  columns: StatisticColumn[],
  translator: Translator,
): SummaryTableModel {
  const seasonIdsByTournament = new Map(
    scope.tournaments.map(({ id, seasonId }) => [id, seasonId]),
  );
  return {
    title: translator.t('scope.season'),
    headings: columns.map((column) => column.heading),
    rows: scope.seasons.flatMap(({ id, name }) => {
      const rows = careerGames
        .filter(({ tournamentId }) => seasonIdsByTournament.get(tournamentId) === id)
        .map(({ row }) => row);
      if (rows.length === 0) return [];
      const total = sumPlayerRows(player.id, rows);
      return {
        id,
        label: name,
        values: columns.map((column) => formatCell(column, total, translator)),
      };
    }),
  };
}
