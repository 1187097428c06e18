import type { LineupEntry } from '../records/lineup';
import type { Player } from '../records/player';
import type { Team } from '../records/team';
import type { Tournament } from '../records/tournament';
import type { ClockState } from './clockState';
import type { GameLog } from './gameLog';
import type { TeamAction } from './teamActions';

/** A game's log with the names and settings needed to present it. */
export interface GameDetail extends GameLog {
  team: Team;
  tournament: Tournament;
  /** The whole roster, deleted players included, as returned by `applyLineup`. */
  players: Player[];
  actions: TeamAction[];
  clock: ClockState;
}

/** Gives each dressed player the number and position of that game. */
export function applyLineup(players: Player[], lineup: LineupEntry[]): Player[] {
  return players.map((player) => {
    const entry = lineup.find(({ playerId }) => playerId === player.id);
    return entry ? { ...player, number: entry.number, position: entry.position } : player;
  });
}

export function findPlayer(players: Player[], playerId: string | null): Player | null {
  return players.find((player) => player.id === playerId) ?? null;
}

/** Returns the dressed players in picker order. */
export function listDressedPlayers({ lineup, players }: GameDetail): Player[] {
  return lineup.flatMap((entry) => findPlayer(players, entry.playerId) ?? []);
}
