import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { en } from '../src/locales/en';
import { LANGUAGES } from '../src/locales/languages';
import { createTranslator } from '../src/locales/translator';
import { sentReportSchema } from '../src/records/sentReport';
import { splitTable } from '../src/reports/html/splitTable';
import { renderReportCsv } from '../src/reports/renderReportCsv';
import { renderMailHtml, renderPrintHtml } from '../src/reports/renderReportHtml';
import {
  applyContentPolicy,
  createReportSnapshot,
  splitReportHtml,
} from '../src/reports/reportSnapshot';
import { buildSampleTeam } from './builders';
import { buildSampleReports } from './reportBuilders';

const english = createTranslator('en');
const german = createTranslator('de');
const sample = buildSampleTeam({ playerCount: 25, customActionCount: 10 });
const reports = buildSampleReports(sample, english);

/** Every name, opponent and custom action label is `name`. */
function buildReportsWithName(name) {
  const team = buildSampleTeam({ gamesPerSeason: 2, customActionCount: 1 });
  for (const record of [team.team, ...team.seasons, ...team.tournaments]) record.name = name;
  team.team.category = name;
  for (const player of team.players) Object.assign(player, { firstName: name, lastName: name });
  for (const { game } of team.games) game.opponent = name;
  for (const actionType of team.actionTypes) actionType.label = name;
  return Object.values(buildSampleReports(team, english));
}

function renderCsvRow(name, value, translator) {
  const table = {
    kind: 'table',
    title: 'Skaters',
    columns: [
      { kind: 'text', heading: 'Player' },
      { kind: 'value', heading: 'Value' },
    ],
    rows: [{ cells: [{ text: name }, { text: value }] }],
  };
  return renderReportCsv({ subject: 'Report', sections: [table] }, translator)
    .split('\r\n')
    .at(-2);
}

test.each(LANGUAGES)('every report renders in %s without a key or a placeholder', (language) => {
  const translator = createTranslator(language);
  const pattern = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-zA-Z]+|{{|undefined|NaN`, 'g');

  const output = Object.values(buildSampleReports(sample, translator)).flatMap((report) => [
    ...Object.values(createReportSnapshot(report, translator)),
    renderReportCsv(report, translator),
  ]);

  expect(output.join('\n').match(pattern)).toBeNull();
});

test('each report records its scope', () => {
  expect(Object.values(reports).map(({ scope }) => scope)).toEqual([
    'single',
    'game',
    'sheet',
    'tournament',
    'season',
    'all_seasons',
    'player',
    'player',
  ]);
});

describe('HTML', () => {
  test.each(Object.keys(reports))(
    'the %s mail has no stylesheet, script, SVG or remote resource',
    (name) => {
      expect(renderMailHtml(reports[name], english)).not.toMatch(
        /<(style|script|svg|link|img)|class=|url\(|https?:/,
      );
    },
  );

  test('the PDF has a shot map where the screen has one', () => {
    const names = Object.keys(reports).filter((name) =>
      renderPrintHtml(reports[name], english).includes('<svg'),
    );

    expect(names).toEqual(['game', 'tournament', 'season', 'allSeasons', 'skater', 'goalie']);
  });

  test('the parts of a wide table hold each of its 29 value columns once, in order', () => {
    const table = reports.season.sections.find(({ title }) => title === 'Skaters');

    const columns = splitTable(table, { isPrint: false, width: 336, tableFontSize: 12 }).flat();

    expect(
      columns.filter(({ kind }) => kind === 'value').map(({ cellIndex }) => cellIndex),
    ).toEqual(Array.from({ length: 29 }, (_, index) => index + 2));
  });

  test('markup in a name stays text', () => {
    const html = buildReportsWithName('"><u>A&B')
      .map((report) => createReportSnapshot(report, english).bodyHtml)
      .join();

    expect(html).toContain('&quot;&gt;&lt;u&gt;A&amp;B');
    expect(html).not.toContain('<u>');
  });

  test('stored markup cannot redirect', () => {
    expect(applyContentPolicy('<meta HTTP-EQUIV="refresh">')).toContain(
      '<meta HTTP&#45;EQUIV="refresh">',
    );
  });

  test('the content policy precedes all stored markup', () => {
    expect(applyContentPolicy('<p>Stored</p>')).toMatch(
      /^<!DOCTYPE html><meta [^>]*default-src 'none'[^>]*><p>Stored/,
    );
  });
});

describe('snapshot', () => {
  test('both documents round-trip when a name contains their delimiters', () => {
    const [report] = buildReportsWithName('--> <!--print-v1');

    expect(splitReportHtml(createReportSnapshot(report, english).bodyHtml)).toEqual({
      mailHtml: renderMailHtml(report, english),
      printHtml: renderPrintHtml(report, english),
    });
  });

  test('version 1 of the stored format opens', () => {
    expect(splitReportHtml('<p>Mail</p><!--print-v1\n<p>Print</p>\n-->')).toEqual({
      mailHtml: '<p>Mail</p>',
      printHtml: '<p>Print</p>',
    });
  });
});

describe('with 40 players, 10 custom actions and 500 events a game, in Russian', () => {
  const russian = createTranslator('ru');
  const largeSample = buildSampleTeam({
    playerCount: 40,
    customActionCount: 10,
    eventsPerGame: 540,
  });
  const snapshots = Object.values(buildSampleReports(largeSample, russian)).map((report) =>
    createReportSnapshot(report, russian),
  );

  test.each(snapshots)(
    'the $scope mail is below the 100 kB at which Gmail clips',
    ({ bodyHtml }) => {
      expect(Buffer.byteLength(splitReportHtml(bodyHtml).mailHtml)).toBeLessThan(100_000);
    },
  );

  test('the reported game has at least 500 events', () => {
    expect(largeSample.games.at(-1).events.length).toBeGreaterThanOrEqual(500);
  });

  test.each(snapshots)('the $scope snapshot fits its record', (snapshot) => {
    expect(sentReportSchema.partial().safeParse(snapshot).error).toBeUndefined();
  });
});

describe('CSV', () => {
  test('starts with a byte order mark', () => {
    expect(renderReportCsv(reports.season, english)[0]).toBe('\ufeff');
  });

  test('German has semicolons between decimal commas', () => {
    expect(renderCsvRow('Müller', '23,1', german)).toBe('Müller;23,1');
  });

  test.each([
    ['−5', 'Novak,-5'],
    ['+14', 'Novak,14'],
    ['–', 'Novak,'],
    ['03:12', 'Novak,0:03:12'],
    ['125:07', 'Novak,2:05:07'],
    ['1 / 3', 'Novak,1 of 3'],
  ])('the value %s is written as %s', (value, expected) => {
    expect(renderCsvRow('Novak', value, english)).toBe(expected);
  });

  test.each(['=1+1', '+1', '-1', '@A1'])('the name %s starts no formula', (name) => {
    const cells = buildReportsWithName(`${name}x`).flatMap((report) =>
      Papa.parse(renderReportCsv(report, english), { delimiter: ',' }).data.flat(),
    );

    expect(cells).toContain(`'${name}x`);
    expect(cells.filter((cell) => cell.startsWith(`${name}x`))).toEqual([]);
  });

  test('a name with the other delimiter is quoted', () => {
    expect(renderCsvRow('A,=1', '2', german)).toBe('"A,=1";2');
  });
});
