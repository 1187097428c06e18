import { getFullName, type Player, type PlayerName } from '../records/player';
import { foldText } from './foldText';

export const MAX_ROSTER_BYTES = 1024 * 1024;
export const MAX_ROSTER_LINES = 1000;

export type RosterPlayer = Pick<Player, 'number' | 'firstName' | 'lastName' | 'position'>;

/** Why a whole file is refused. */
export type RosterRefusal =
  | 'tooLarge'
  | 'tooManyLines'
  | 'lineTooLong'
  | 'workbook'
  | 'document'
  | 'encoding'
  | 'ambiguousNumberColumn'
  | 'empty';

/** Why one line is not imported. */
export type LineCause =
  | 'unclosedQuote'
  | 'tooFewColumns'
  | 'tooManyColumns'
  | 'missingName'
  | 'garbledName'
  | 'invalidName'
  | 'invalidNumber'
  | 'missingPosition'
  | 'unknownPosition'
  | 'ambiguousPosition'
  | 'alreadyOnTeam'
  | 'repeatedPlayer'
  | 'numberTaken';

export interface LineProblem {
  cause: LineCause;
  /** The position as written, or the name of the player who has the number. */
  detail?: string;
}

export interface InvalidLine extends LineProblem {
  lineNumber: number;
  numberText: string;
  /** The player's name, or the line's text when it has no name. */
  label: string;
}

export interface ValidLine {
  lineNumber: number;
  player: RosterPlayer;
}

/** Every non-blank line is in exactly one of the three lists. Line numbers start at 1. */
export interface Roster {
  validLines: ValidLine[];
  invalidLines: InvalidLine[];
  /** Titles, headers, section headings, empty rows and the continuations of multi-line cells. */
  ignoredLineNumbers: number[];
}

export type RosterResult = Roster | { refusal: RosterRefusal };

/** Equal for names that differ only in case, diacritics or word order. */
export function getNameKey(name: PlayerName): string {
  return foldText(getFullName(name))
    .replace(/[’'.]/g, '')
    .split(/[\s-]+/)
    .sort()
    .join(' ');
}
