import type { TeamAction } from '../game/teamActions';
import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { Game } from '../records/game';
import type { Player } from '../records/player';
import type { Season } from '../records/season';
import type { Team } from '../records/team';
import type { Tournament } from '../records/tournament';
import type { BoxScore } from './boxScore';

/** One tournament, one season, or all seasons when it has neither id. */
export interface ScopeFilter {
  seasonId?: string;
  tournamentId?: string;
}

export interface GameWithBoxScore {
  game: Game;
  boxScore: BoxScore;
}

/** The input of every statistic over several games. */
export interface ScopeGames {
  /** The finished games, oldest first. */
  games: GameWithBoxScore[];
  actions: TeamAction[];
}

/** A scope's games with the names needed to present them. */
export interface ScopeDetail extends ScopeGames {
  team: Team;
  /** Null for all seasons. */
  season: Season | null;
  /** Null for all tournaments. */
  tournament: Tournament | null;
  /** Every season of the team, latest first. */
  seasons: Season[];
  /** Every tournament of the team. */
  tournaments: Tournament[];
  /** The whole roster, deleted players included. */
  players: Player[];
}

export function getScopeFilter({ season, tournament }: ScopeDetail): ScopeFilter {
  return { seasonId: season?.id, tournamentId: tournament?.id };
}

/** Returns "2026/27 · League", "2026/27" or "All seasons". */
export function describeScope({ season, tournament }: ScopeDetail, { t }: Translator): string {
  if (!season) return t('scope.allSeasons');
  return joinLabels([season.name, tournament?.name]);
}

/** False for a game that holds only a final score. */
export function isRecorded(boxScore: BoxScore): boolean {
  return boxScore.ending !== 'score_only';
}
