import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listPlayers, savePlayer } from '../../src/data/players';
import { createTeam } from '../../src/data/teams';
import { createTestDevice } from '../support/createTestDevice';
import { fillField, press, renderApp, setSwitch } from '../support/renderApp';
import { seedTeam } from '../support/seed';

const ROSTER_FILE = {
  name: 'roster.csv',
  content: '7;Eva;Lind;F\n3;Mia;Roth;D\n250;Zoe;Ek;F\n1;Ida;Holm;G',
};
const CONTACTS = [
  { id: '1', firstName: 'Eva', lastName: 'Malá' },
  { id: '2', firstName: 'Ida', lastName: 'Holm' },
];

async function renderEmptyRoster(importState = {}) {
  const device = await createTestDevice();
  Object.assign(device.importState, importState);
  const { teamId } = await createTeam(device.database, {
    name: 'Ice Wolves',
    category: '',
    tournamentName: 'League',
  });
  await renderApp(device);
  await press('Add players');
  const readRoster = async () =>
    (await listPlayers(device.database, teamId)).map(({ number, lastName, position }) => [
      number,
      lastName,
      position,
    ]);
  return { ...device, readRoster };
}

async function chooseFile() {
  await press('Import text file');
  await press('Choose a file');
}

async function importBothContacts() {
  await press('Import contacts');
  await press('Eva Malá', 'checkbox');
  await press('Ida Holm', 'checkbox');
  await press('Import 2 players');
}

describe('text import', () => {
  test('acceptance 3: the preview flags the invalid line', async () => {
    await renderEmptyRoster({ fileToPick: ROSTER_FILE });

    await chooseFile();

    expect(await screen.findByText(/^Line \d/)).toHaveTextContent('Line 3: number must be 0 to 99');
  });

  test('acceptance 3: confirming creates the 3 players of the valid lines', async () => {
    const { readRoster } = await renderEmptyRoster({ fileToPick: ROSTER_FILE });
    await chooseFile();

    await press('Import 3 players');

    expect(await readRoster()).toEqual([
      [1, 'Holm', 'G'],
      [3, 'Roth', 'D'],
      [7, 'Lind', 'F'],
    ]);
  });

  test('a file that is already imported has no players to import', async () => {
    await renderEmptyRoster({ fileToPick: ROSTER_FILE });
    await chooseFile();
    await press('Import 3 players');

    await chooseFile();

    expect(await screen.findByRole('button', { name: 'No players to import' })).toBeDisabled();
  });

  test('a file in another encoding says how to save it', async () => {
    await renderEmptyRoster({
      fileToPick: { name: 'kader.csv', content: Buffer.from('7;Jörg;Roth;F', 'latin1') },
    });

    await chooseFile();

    expect(await screen.findByText(/not in the UTF-8 encoding.*CSV UTF-8/)).toBeOnTheScreen();
  });

  test('pasted players without a position become forwards on request', async () => {
    const { readRoster } = await renderEmptyRoster();
    await press('Import text file');
    await fillField('Or paste your roster', '7 Eva Lind');
    await press('Preview players');

    await setSwitch('Include players without a position', true);
    await press('Import 1 player');

    expect(await readRoster()).toEqual([[7, 'Lind', 'F']]);
  });
});

describe('contacts import', () => {
  test('acceptance 4: denied permission shows guidance and keeps manual entry', async () => {
    await renderEmptyRoster({ contactsAccess: 'denied' });

    await press('Import contacts');

    expect(await screen.findByText(/open Settings and allow Contacts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a player by hand' })).toBeOnTheScreen();
  });

  test('limited permission offers the system settings', async () => {
    const { importState } = await renderEmptyRoster({
      contactsAccess: 'limited',
      contacts: CONTACTS,
    });
    await press('Import contacts');

    await press('Open Settings');

    expect(importState.hasOpenedSystemSettings).toBe(true);
  });

  test('contacts appear after access is granted in the system settings', async () => {
    const { importState } = await renderEmptyRoster({
      contactsAccess: 'denied',
      contacts: CONTACTS,
    });
    await press('Import contacts');
    await press('Open Settings');

    importState.contactsAccess = 'granted';
    const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => notifyAppStateChange('active'));

    expect(await screen.findByRole('checkbox', { name: 'Eva Malá' })).toBeOnTheScreen();
  });

  test('search ignores accents', async () => {
    await renderEmptyRoster({ contacts: CONTACTS });
    await press('Import contacts');

    await fillField('Search contacts', 'mala');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Eva Malá');
  });

  test('picked contacts become forwards without a number', async () => {
    const { readRoster } = await renderEmptyRoster({ contacts: CONTACTS });

    await importBothContacts();
    await press('Skip for now');

    expect(await readRoster()).toEqual([
      [null, 'Holm', 'F'],
      [null, 'Malá', 'F'],
    ]);
  });

  test('the step after the import sets numbers and positions', async () => {
    const { readRoster } = await renderEmptyRoster({ contacts: CONTACTS });
    await importBothContacts();

    await fillField('Number of Ida Holm', '1');
    await press('Goalie', 'radio');
    await press('Save');

    expect(await readRoster()).toEqual([
      [1, 'Holm', 'G'],
      [null, 'Malá', 'F'],
    ]);
  });

  test('the step after the import rejects one number for two players', async () => {
    await renderEmptyRoster({ contacts: CONTACTS });
    await importBothContacts();

    await fillField('Number of Eva Malá', '7');
    await fillField('Number of Ida Holm', '7');
    await press('Save');

    expect(await screen.findByText('Eva Malá already wears 7.')).toBeOnTheScreen();
  });
});

test('the roster flags two active players with one number', async () => {
  const device = await createTestDevice();
  const { teamId } = await seedTeam(device.database);
  await savePlayer(device.database, {
    teamId,
    id: device.database.generateId(),
    number: 9,
    firstName: 'Eva',
    lastName: 'Lind',
    position: 'F',
    active: true,
  });
  await renderApp(device);

  await press(/^Ice Wolves/);

  expect(await screen.findByText('Also worn by Anna Novak')).toBeOnTheScreen();
});
