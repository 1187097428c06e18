import { getFullName, type Player } from '../records/player';
import {
  getNameKey,
  type LineProblem,
  type Roster,
  type RosterPlayer,
  type ValidLine,
} from './roster';

/** Moves each line whose player or number is on the team, or on an earlier line, to `invalidLines`. */
export function rejectConflicts(roster: Roster, teamPlayers: Player[]): Roster {
  const teamNameKeys = new Set(teamPlayers.map(getNameKey));
  const activePlayers: RosterPlayer[] = teamPlayers.filter((player) => player.active);
  const numbersByNameKey = new Map<string, (number | null)[]>();
  const validLines: ValidLine[] = [];
  const invalidLines = [...roster.invalidLines];

  function findConflict(nameKey: string, number: number | null): LineProblem | null {
    if (teamNameKeys.has(nameKey)) return { cause: 'alreadyOnTeam' };
    // Equal names are two players only when both have a number and the numbers differ.
    const isRepeated = numbersByNameKey
      .get(nameKey)
      ?.some((other) => other === number || other === null || number === null);
    if (isRepeated) return { cause: 'repeatedPlayer' };
    const conflictingPlayer =
      number !== null && activePlayers.find((other) => other.number === number);
    return conflictingPlayer
      ? { cause: 'numberTaken', detail: getFullName(conflictingPlayer) }
      : null;
  }

  for (const { lineNumber, player } of roster.validLines) {
    const nameKey = getNameKey(player);
    const conflict = findConflict(nameKey, player.number);
    if (conflict) {
      invalidLines.push({
        ...conflict,
        lineNumber,
        numberText: String(player.number ?? ''),
        label: getFullName(player),
      });
    } else {
      validLines.push({ lineNumber, player });
      activePlayers.push(player);
      numbersByNameKey.set(nameKey, [...(numbersByNameKey.get(nameKey) ?? []), player.number]);
    }
  }
  invalidLines.sort((first, second) => first.lineNumber - second.lineNumber);
  return { ...roster, validLines, invalidLines };
}
