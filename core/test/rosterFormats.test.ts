import { describe, expect, test } from 'vitest';
import { parseRoster } from '../src/roster/parseRoster';

function parsePlayers(text, reportLanguage = 'en') {
  const { validLines, invalidLines } = parseRoster(text, { reportLanguage, teamPlayers: [] });
  expect(invalidLines).toEqual([]);
  return validLines.map((line) => line.player);
}

describe('7 Lena Åberg is read as a defender', () => {
  const expected = [{ number: 7, firstName: 'Lena', lastName: 'Åberg', position: 'D' }];

  test.each([
    ['semicolons', '7;Lena;Åberg;D'],
    ['commas', '7,Lena,Åberg,D'],
    ['tabs', '7\tLena\tÅberg\tD'],
    ['spaces', '#7 Lena Åberg D'],
    ['dashes', '7 - Lena Åberg - Left defence'],
    ['quotes', '"7";"Lena";"Åberg";"D"'],
    ['spaces around quotes', '7, "Åberg, Lena" , D'],
    ['a BOM', '\ufeff"7";Lena;Åberg;D'],
    ['CRLF and blank lines', '\r\n7;Lena;Åberg;D\r\n\r\n;;;\r\n'],
    ['CR line endings', 'No;Name;Pos\r7;Lena Åberg;D\r'],
    ['decomposed accents and no-break spaces', '7;Lena\u00a0A\u030aberg;D'],
    ['full-width digits', '７;Lena;Åberg;D'],
    ['a leading zero', '07;Lena;Åberg;RD'],
    ['a decimal number', '7.0;Lena;Åberg;defenseman'],
    ['a captain mark', '7;Lena Åberg (C);LD/RD'],
    ['the last name before a comma', '7;Åberg, Lena;D'],
    ['the name before the number', 'Lena,Åberg,7,D'],
    ['a title with another delimiter', 'Wolves, U16, 2026, spring\n\nNo;Name;Pos\n7;Lena Åberg;D'],
    ['a line saved as one quoted cell', '"7;Lena;Åberg;D"'],
    ['a nationality column named N', '#,N,Player,Pos\n#7,SWE,Lena Åberg “A”,D'],
    ['a prefixed jersey heading', 'home_jersey_number,name,pos\n7,Lena Åberg,D'],
    ['a sep directive', 'sep=;\n7;Lena;Åberg;D'],
    ['a row index beside the jersey number', '#,Name,Jersey #,Pos\n1,Lena Åberg,7,D'],
    ['a multi-line cell', 'No,Address,Name,Pos\n7,"1 Rink Rd\nOslo",Lena Åberg,D'],
    ['a Markdown table', '| No | Name | Pos |\n|---|---|---|\n| 7 | Lena Åberg | D |'],
    ['a section heading', 'Defence (1)\n#\tPlayer\tAge\n7\tLena Åberg\t19'],
    ['a position as the name heading', '#\tDefensemen\tAge\n7\tLena Åberg\t19'],
    ['annotated headings', 'Jersey No.;Name / Nom;Position (G/D/F)\n7;Lena Åberg;D'],
  ])('from %s', (_, text) => {
    expect(parsePlayers(text)).toEqual(expected);
  });

  test.each([
    'Surname;Position;Given name;Sweater',
    'Name;Position;Vorname;Rückennummer',
    'Cognome;Ruolo;Nome;Maglia',
    'Nom;Poste;Prénom;N°',
    'Apellidos;Posición;Nombre;Dorsal',
    'Etternavn;Posisjon;Fornavn;Draktnr.',
    'Efternavn;Position;Fornavn;Trøjenummer',
    'Příjmení;Post;Jméno;Č.',
    'Priezvisko;Pozícia;Meno;Číslo',
    'Efternamn;Position;Förnamn;Nr',
    'Prezime;Pozicija;Ime;Broj',
    'Фамилия;Амплуа;Имя;№',
  ])('below the header %s', (header) => {
    expect(parsePlayers(`${header}\nÅberg;D;Lena;7`)).toEqual(expected);
  });
});

describe('one name column', () => {
  test.each([
    ['Player', 'Eva Maria Lind', 'Eva Maria', 'Lind'],
    ['Player', 'Eva van der Berg', 'Eva', 'van der Berg'],
    ['Player', 'Tom Lind, Jr.', 'Tom', 'Lind Jr.'],
    ['Player', 'LIND Eva', 'Eva', 'LIND'],
    ['Player', 'TJ Lind', 'TJ', 'Lind'],
    ['Player', 'Lind', '', 'Lind'],
    ['Jugadora', 'Ana García López', 'Ana', 'García López'],
    ['Příjmení a jméno', 'Malá Eva', 'Eva', 'Malá'],
    ['Игрок', 'Орлов Иван Петрович', 'Иван Петрович', 'Орлов'],
  ])('under %s, "%s" is split into "%s" and "%s"', (heading, name, firstName, lastName) => {
    expect(parsePlayers(`#;${heading};Pos\n7;${name};F`)).toMatchObject([{ firstName, lastName }]);
  });
});

describe('positions', () => {
  test.each([
    ['C/LW', 'F'],
    ['Ailier gauche', 'F'],
    ['Gardien de but', 'G'],
    ['Torhüterin', 'G'],
    ['Målvakt', 'G'],
    ['Løper', 'F'],
    ['Utocnik', 'F'],
    ['левый защитник', 'D'],
    ['Н', 'F'],
  ])('"%s" is %s', (text, position) => {
    expect(parsePlayers(`7;Eva;Lind;${text}`)).toMatchObject([{ position }]);
  });

  test('the header language decides a colliding letter before the report language', () => {
    expect(parsePlayers('Broj;Igrač;Pozicija\n7;Eva Lind;B', 'cs')).toMatchObject([
      { position: 'D' },
    ]);
  });

  test('without a header, the report language decides a colliding letter', () => {
    expect(parsePlayers('7;Eva;Lind;B', 'cs')).toMatchObject([{ position: 'G' }]);
  });

  test('a header that fits several languages leaves the decision to the report language', () => {
    expect(parsePlayers('#;Name;Position\n7;Eva Lind;V', 'hr')).toMatchObject([{ position: 'G' }]);
  });
});

test('a blank number is null', () => {
  expect(parsePlayers('\tEva\tLind\tF')).toMatchObject([{ number: null, lastName: 'Lind' }]);
});

test('two capitals are a last name in a file that writes last names in capitals', () => {
  expect(parsePlayers('7;LIND Eva;F\n8;EK Ida;F')[1]).toMatchObject({
    firstName: 'Ida',
    lastName: 'EK',
  });
});

describe('a player row with cells that are also headings', () => {
  test.each([
    ['a centre who shoots left', '#,Player,Pos,Shoots\n7,Lena Åberg,C,L\n8,Mia Holm,D,R'],
    ['a centre without a number', '#,Player,Pos,Shoots\n,Lena Åberg,C,Left\n8,Mia Holm,D,Right'],
    [
      '"No" before the position',
      'Name,Number,Captain,Position\nLena Åberg,7,No,Defence\nMia Holm,8,Yes,D',
    ],
    [
      '"Player" and "No"',
      'Name,Type,Paid,Number,Position\nLena Åberg,Player,No,,D\nMia Holm,Player,No,8,F',
    ],
    ['no header', '7;Lena;Åberg;C;L\n8;Mia;Holm;D;R'],
  ])('is imported: %s', (_, text) => {
    expect(parsePlayers(text).map((player) => player.lastName)).toEqual(['Åberg', 'Holm']);
  });
});

test.each([
  'Lena Åberg C',
  'Lena Åberg, A',
  'Lena Åberg (Alternate Captain)',
  'Lena Åberg - Captain',
])('the mark in "%s" is not part of the name', (name) => {
  expect(parsePlayers(`No;Name;Pos\n7;${name};D`)).toMatchObject([
    { firstName: 'Lena', lastName: 'Åberg' },
  ]);
});

test('a column named N holds the numbers when its cells are numbers', () => {
  expect(parsePlayers('N;Cognome;Nome;Ruolo\n7;Åberg;Lena;D')).toMatchObject([{ number: 7 }]);
});

test('a header with numbered attendance columns is a header', () => {
  expect(parsePlayers('No;Name;Pos;1;2;3\n7;Lena Åberg;D;x;;x')).toMatchObject([{ number: 7 }]);
});

test.each(['7;Åberg Lena;D', '7;Åberg;Lena;D'])(
  'isLastNameFirst reverses the names of "%s"',
  (text) => {
    const { validLines } = parseRoster(text, {
      reportLanguage: 'en',
      teamPlayers: [],
      isLastNameFirst: true,
    });

    expect(validLines).toMatchObject([{ player: { firstName: 'Lena', lastName: 'Åberg' } }]);
  },
);
