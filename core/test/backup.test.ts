import { expect, test } from 'vitest';
import { serializePage } from '../src/backup/backupPage';
import { createBackupWriter } from '../src/backup/createBackupWriter';
import { parseBackup } from '../src/backup/parseBackup';

const NEW_TEAM_ID = '00000000-0000-7000-8000-000000000001';
const BASE_RECORD = { id: '00000000-0000-7000-8000-000000000002', updatedAt: 5, deleted: false };
const TEAM = { ...BASE_RECORD, name: 'Ice Wolves', category: '', isSample: false, createdAt: 5 };
const PLAYER = {
  ...BASE_RECORD,
  firstName: 'Anna',
  lastName: 'Novak',
  number: 9,
  position: 'F',
  active: true,
};

function buildPageLine(type, records) {
  const columns = Object.keys(records[0]).map((name) => [
    name,
    records.map((record) => record[name]),
  ]);
  return serializePage(type, records.length, Object.fromEntries(columns));
}

/** Returns a file whose checksum matches. */
function buildFile(pageLines) {
  const writer = createBackupWriter(1000);
  pageLines.forEach(writer.addLine);
  return writer.getText();
}

const TEAM_LINE = buildPageLine('team', [TEAM]);
const PLAYER_LINE = buildPageLine('player', [PLAYER]);
const VALID_TEXT = buildFile([TEAM_LINE, PLAYER_LINE]);

test('a page stores a repeated value once', () => {
  const line = serializePage('player', 3, { position: ['F', 'G', 'F'] });

  expect(JSON.parse(line).columns).toEqual([
    { name: 'position', values: ['F', 'G'], indexes: [0, 1, 0] },
  ]);
});

test('every record is assigned to the new team', async () => {
  const { pages } = await parseBackup(VALID_TEXT, NEW_TEAM_ID);

  expect(pages).toEqual([
    { type: 'team', records: [{ ...TEAM, teamId: NEW_TEAM_ID, id: NEW_TEAM_ID }] },
    { type: 'player', records: [{ ...PLAYER, teamId: NEW_TEAM_ID }] },
  ]);
});

test('progress is reported after each page', async () => {
  const fractions = [];

  await parseBackup(VALID_TEXT, NEW_TEAM_ID, async (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.5, 1]);
});

test.each([
  ['a byte order mark', `\ufeff${VALID_TEXT}`],
  ['Windows line endings', VALID_TEXT.replaceAll('\n', '\r\n')],
  ['a final newline', `${VALID_TEXT}\n`],
])('a backup with %s is accepted', async (_, text) => {
  expect(await parseBackup(text, NEW_TEAM_ID)).toMatchObject({ team: { name: 'Ice Wolves' } });
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a roster', '9;Anna;Novak;F', 'notBackup'],
  ['other JSON', '{"version": 7}', 'notBackup'],
  ['a newer version', '{"format": "hockey-stats-backup", "version": 999}', 'newerVersion'],
  ['a backup that ends in its header', VALID_TEXT.slice(0, 40), 'damaged'],
  ['a backup that ends in a page', VALID_TEXT.slice(0, -100), 'damaged'],
  ['a backup that ends after a page', VALID_TEXT.slice(0, VALID_TEXT.lastIndexOf('\n')), 'damaged'],
  ['a backup with a missing page', VALID_TEXT.replace(PLAYER_LINE, ''), 'damaged'],
  ['a backup with a changed letter', VALID_TEXT.replace('Novak', 'Nowak'), 'damaged'],
])('%s is refused', async (_, text, refusal) => {
  expect(await parseBackup(text, NEW_TEAM_ID)).toEqual({ refusal });
});

test.each([
  ['an invalid record', [TEAM_LINE, buildPageLine('player', [{ ...PLAYER, number: 100 }])]],
  ['an unknown record type', [TEAM_LINE, buildPageLine('account', [PLAYER])]],
  [
    'an index without a value',
    [TEAM_LINE, PLAYER_LINE.replace('[9],"indexes":[0]', '[9],"indexes":[1]')],
  ],
  ['columns of different lengths', [TEAM_LINE, PLAYER_LINE.replace('[0]', '[0,0]')]],
  ['an oversized page', [TEAM_LINE, buildPageLine('player', Array(1001).fill(PLAYER))]],
  ['no team', [PLAYER_LINE]],
  ['two teams', [TEAM_LINE, TEAM_LINE]],
  ['a deleted team', [buildPageLine('team', [{ ...TEAM, deleted: true }])]],
])('a backup with %s is refused although its checksum matches', async (_, pageLines) => {
  expect(await parseBackup(buildFile(pageLines), NEW_TEAM_ID)).toEqual({ refusal: 'damaged' });
});
