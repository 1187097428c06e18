import type { Player, Position } from '../records/player';

/** Factors on the average player's rates. */
export const AVERAGE_ABILITY = {
  shotRate: 1,
  slotShare: 1,
  finishing: 1,
  assistRate: 1,
  faceoffWinRate: 1,
  penaltyRate: 1,
  blockRate: 1,
  /** For a goalie. */
  concedingRate: 1,
};
export type Ability = typeof AVERAGE_ABILITY;

/** The abilities that differ from the average, by jersey number. */
export type AbilitiesByNumber = Record<number, Partial<Ability>>;

export const SAMPLE_ABILITIES: AbilitiesByNumber = {
  17: { shotRate: 1.9, slotShare: 2.6, finishing: 1.5, faceoffWinRate: 0.7 },
  9: { shotRate: 1.3, assistRate: 3.2, faceoffWinRate: 1.25 },
  4: { shotRate: 2, assistRate: 2.6 },
  44: { penaltyRate: 5, blockRate: 2 },
  23: { shotRate: 0.45 },
  30: { concedingRate: 0.8 },
  35: { concedingRate: 1.15 },
};

/** The first six form a team, and every longer prefix is a plausible roster. All names are invented. */
const NAMED_PLAYERS: [number: number, firstName: string, lastName: string, position: Position][] = [
  [30, 'Nora', 'Berg', 'G'],
  [17, 'Elin', 'Lindqvist', 'F'],
  [9, 'Anna', 'Novak', 'F'],
  [21, 'Camille', 'Moreau', 'F'],
  [4, 'Ivana', 'Kovac', 'D'],
  [44, 'Sigrid', 'Olsen', 'D'],
  [10, 'Lena', 'Keller', 'F'],
  [88, 'Erin', 'Walsh', 'F'],
  [11, 'Giulia', 'Rossi', 'F'],
  [5, 'Tove', 'Nyberg', 'D'],
  [2, 'Mia', 'Berger', 'D'],
  [35, 'Aino', 'Aalto', 'G'],
  [23, 'Tereza', 'Svoboda', 'F'],
  [12, 'Freja', 'Dahl', 'F'],
  [14, 'Livia', 'Meier', 'F'],
  [7, 'Jule', 'Fischer', 'D'],
  [55, 'Zuzana', 'Marek', 'D'],
  [19, 'Petra', 'Horvat', 'F'],
  [27, 'Ida', 'Hansen', 'F'],
  [71, 'Vera', 'Petrova', 'F'],
  [8, 'Lucía', 'Serrano', 'F'],
  [3, 'Maren', 'Solheim', 'D'],
];

const MIN_PLAYER_COUNT = 6;
const MAX_PLAYER_COUNT = 99;

export type RosterEntry = Pick<Player, 'firstName' | 'lastName' | 'position'> & { number: number };

/** Players beyond the named ones repeat the last names with other first names and free numbers. */
export function listRosterEntries(playerCount: number): RosterEntry[] {
  if (playerCount < MIN_PLAYER_COUNT || playerCount > MAX_PLAYER_COUNT) {
    throw new RangeError(
      `playerCount ${playerCount} is outside ${MIN_PLAYER_COUNT} to ${MAX_PLAYER_COUNT}`,
    );
  }
  const namedEntries = NAMED_PLAYERS.map(([number, firstName, lastName, position]) => ({
    number,
    firstName,
    lastName,
    position,
  }));
  const extraEntries = Array.from({ length: MAX_PLAYER_COUNT }, (_, index) => index + 1)
    .filter((number) => namedEntries.every((entry) => entry.number !== number))
    .map((number, index) => ({
      ...getCyclicItem(namedEntries, index),
      firstName: getCyclicItem(namedEntries, index + 1 + Math.floor(index / namedEntries.length))
        .firstName,
      number,
    }));
  return [...namedEntries, ...extraEntries].slice(0, playerCount);
}

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
