import { z } from 'zod';
import { actionTypeSchema, type ActionType } from './actionType';
import { gameSchema, type Game } from './game';
import { gameClockSchema, type GameClock } from './gameClock';
import { gameEventSchema, type GameEvent } from './gameEvent';
import { gameResultSchema, type GameResult } from './gameResult';
import { lineupEntrySchema, type LineupEntry } from './lineup';
import { playerSchema, type Player } from './player';
import { seasonSchema, type Season } from './season';
import { sentReportSchema, type SentReport } from './sentReport';
import { teamSchema, type Team } from './team';
import { tournamentSchema, type Tournament } from './tournament';

/** Each record type is also the name of its table. */
export interface RecordsByType {
  team: Team;
  player: Player;
  season: Season;
  tournament: Tournament;
  game: Game;
  game_clock: GameClock;
  game_result: GameResult;
  lineup: LineupEntry;
  action_type: ActionType;
  event: GameEvent;
  sent_report: SentReport;
}

export type RecordType = keyof RecordsByType;
export type AnyRecord = RecordsByType[RecordType];

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordsByType[Type]> } = {
  team: teamSchema,
  player: playerSchema,
  season: seasonSchema,
  tournament: tournamentSchema,
  game: gameSchema,
  game_clock: gameClockSchema,
  game_result: gameResultSchema,
  lineup: lineupEntrySchema,
  action_type: actionTypeSchema,
  // Nine in ten records are events, and the compiled schema parses them several times as fast.
  event: z.compile(gameEventSchema),
  sent_report: sentReportSchema,
};
