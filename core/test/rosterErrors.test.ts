import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRoster } from '../src/roster/parseRoster';

function parseText(text, teamPlayers = []) {
  return parseRoster(text, { reportLanguage: 'en', teamPlayers });
}

describe('an invalid line', () => {
  test.each([
    ['100;Mia;Roth;F', 'invalidNumber'],
    ['8.5;Mia;Roth;F', 'invalidNumber'],
    ['-8;Mia;Roth;F', 'invalidNumber'],
    ['8;;;F', 'missingName'],
    [`8;Mia;${'R'.repeat(41)};F`, 'invalidName'],
    ['8;Mia;#REF!;F', 'invalidName'],
    ['8;Mia;MÃ¼ller;F', 'garbledName'],
    ['8;Mia;DvoĹ™Ăˇk;F', 'garbledName'],
    ['8;Mia;Kova?;F', 'garbledName'],
    ['8;Mia;Roth', 'missingPosition'],
    ['8;Mia;Roth;Goalie coach', 'unknownPosition'],
    ['8;Mia;Roth;B', 'ambiguousPosition'],
    ['8;Mia;Roth;F/D', 'ambiguousPosition'],
    ['8;"Mia;Roth;F', 'unclosedQuote'],
    ['see you on Sunday', 'tooFewColumns'],
    ['7;Mia;Roth;F', 'numberTaken'],
    [';eva;LIND;F', 'repeatedPlayer'],
  ])('%s is flagged as %s, and its neighbours are not', (line, cause) => {
    const roster = parseText(`7;Eva;Lind;F\n\n${line}\n1;Ida;Holm;G`);

    expect(roster).toMatchObject({
      validLines: [{ lineNumber: 1 }, { lineNumber: 4 }],
      invalidLines: [{ lineNumber: 3, cause }],
    });
  });

  test('a name truncated by an unquoted comma is flagged', () => {
    expect(parseText('No,Pos,Name\n7,F,Lind, Eva').invalidLines).toMatchObject([
      { cause: 'tooManyColumns' },
    ]);
  });

  test('a second table does not take the position of the first', () => {
    const roster = parseText('Goalies\nNo;Name\n1;Ida Holm\nNo;Skater\n7;Eva Lind');

    expect(roster.invalidLines).toMatchObject([{ lineNumber: 5, cause: 'missingPosition' }]);
  });

  test('staff below the last section do not take its position', () => {
    const roster = parseText('No;Name\nGoalies\n1;Ida Holm\nCoaches\n;Tom Roth');

    expect(roster.validLines).toMatchObject([{ player: { lastName: 'Holm' } }]);
  });
});

describe('with players on the team', () => {
  const eva = { number: 7, firstName: 'Eva', lastName: 'Malá', position: 'F', active: true };

  test('the same name with another number is already on the team', () => {
    expect(parseText('8;Eva;Mala;F', [eva]).invalidLines).toMatchObject([
      { cause: 'alreadyOnTeam' },
    ]);
  });

  test('a duplicate number names the player who has it', () => {
    expect(parseText('7;Mia;Roth;F', [eva]).invalidLines).toMatchObject([
      { cause: 'numberTaken', detail: 'Eva Malá' },
    ]);
  });

  test('the number of an inactive player is free', () => {
    expect(parseText('7;Mia;Roth;F', [{ ...eva, active: false }]).validLines).toHaveLength(1);
  });
});

test.each([
  ['Latin-1', Buffer.from('7;Jörg;Roth;F', 'latin1').toString(), 'encoding'],
  ['UTF-16', Buffer.from('7;Eva;Lind;F', 'utf16le').toString(), 'encoding'],
  ['.xlsx', 'PK\u0003\u0004\u0014\u0000', 'workbook'],
  ['.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex').toString(), 'workbook'],
  ['PDF', '%PDF-1.7', 'document'],
  ['1,001 lines', ';Eva;Lind;F\n'.repeat(1001), 'tooManyLines'],
  ['a very long line', 'x'.repeat(20_001), 'lineTooLong'],
  ['over 1 MB', 'x'.repeat(1024 * 1024 + 1), 'tooLarge'],
  ['two possible number columns', '#,Name,No,Pos\n1,Eva Lind,7,F', 'ambiguousNumberColumn'],
  ['only a header', 'No,Name,Pos\n', 'empty'],
])('a file is refused whole: %s', (_, text, refusal) => {
  expect(parseText(text)).toEqual({ refusal });
});

describe('for any text', () => {
  const options = { seed: 5, numRuns: 500 };
  const cellArbitrary = fc.oneof(
    fc.constantFrom(
      '7',
      '#8',
      '120',
      '',
      'Eva',
      'Lind',
      '"Lind, Eva"',
      '"',
      'F',
      'B',
      'Name',
      'Pos',
      'Goalies',
      'constructor',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }).filter((text) => !text.includes('\ufffd')),
  );
  const lineArbitrary = fc.oneof(
    fc
      .tuple(fc.array(cellArbitrary, { maxLength: 5 }), fc.constantFrom(';', ',', '\t', ' '))
      .map(([cells, delimiter]) => cells.join(delimiter)),
    fc
      .tuple(fc.constantFrom('', 1, 2, 3), fc.constantFrom('Lind', 'Roth', 'Holm'))
      .map(([number, lastName]) => `${number};Eva;${lastName};F`),
  );
  const linesArbitrary = fc
    .array(lineArbitrary, { maxLength: 12 })
    .map((lines) => ['9;Ida;Berg;G', ...lines]);

  test('the parser accounts for every non-blank line exactly once', () => {
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        const isNonBlank = (lineNumber) => lines[lineNumber - 1].trim() !== '';

        const { validLines, invalidLines, ignoredLineNumbers } = parseText(lines.join('\n'));

        const lineNumbers = [...validLines, ...invalidLines]
          .map((line) => line.lineNumber)
          .concat(ignoredLineNumbers)
          .sort((first, second) => first - second);
        expect(lineNumbers.filter(isNonBlank)).toEqual(
          lines.map((_, index) => index + 1).filter(isNonBlank),
        );
      }),
      options,
    );
  });

  test('a second import adds nobody', () => {
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        const text = lines.join('\n');
        const teamPlayers = parseText(text).validLines.map(({ player }) => ({
          ...player,
          active: true,
        }));

        expect(parseText(text, teamPlayers).validLines).toEqual([]);
      }),
      options,
    );
  });
});
