import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { listPlayers } from '../../src/data/players';
import { listTeams } from '../../src/data/teams';
import { createTestDevice } from '../support/createTestDevice';
import { fillField, press, renderApp, renderTeam } from '../support/renderApp';
import { seedGame, seedTeam } from '../support/seed';

describe('start-up', () => {
  test('acceptance 1: a fresh install shows the empty state and has no team', async () => {
    const device = await createTestDevice();

    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Create your first team' })).toBeOnTheScreen();
    expect(await listTeams(device.database)).toEqual([]);
  });

  test('a database from a newer version asks for an update', async () => {
    const device = await createTestDevice();
    await (await device.services.openSqlConnection()).execute('PRAGMA user_version = 999', []);

    await renderApp(device);

    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  });

  test('a database from a newer version keeps its teams', async () => {
    const device = await createTestDevice();
    await seedTeam(device.database);
    await (await device.services.openSqlConnection()).execute('PRAGMA user_version = 999', []);

    await renderApp(device);
    await screen.findByText('Update the app');

    expect(await listTeams(device.database)).toMatchObject([{ name: 'Ice Wolves' }]);
  });

  test('a database that failed to open shows its teams after Try again', async () => {
    const device = await createTestDevice();
    await seedTeam(device.database);
    device.services.openSqlConnection = jest
      .fn(device.services.openSqlConnection)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(device);
    await screen.findByText('Your data could not be opened');

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'New game, Ice Wolves' })).toBeOnTheScreen();
  });
});

describe('a screen that crashes', () => {
  async function renderCrashingLiveEntry() {
    const device = await createTestDevice();
    await seedGame(device.database, await seedTeam(device.database));
    device.services.keepScreenAwake = () => {
      throw new Error('keepScreenAwake failed');
    };
    await renderApp(device);
    await press('Resume game');
    await screen.findByText('Something went wrong');
    return device;
  }

  // React logs every error that a boundary catches.
  let consoleSpy;
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  test('reports the error', async () => {
    const device = await renderCrashingLiveEntry();

    expect(device.state.reportedErrors).toEqual([new Error('keepScreenAwake failed')]);
  });

  test('offers a way back to Home', async () => {
    await renderCrashingLiveEntry();

    await press('Back to teams');

    expect(await screen.findByRole('button', { name: 'Resume game' })).toBeOnTheScreen();
  });
});

describe('teams', () => {
  test('a new team starts with the current season and a League tournament', async () => {
    await renderApp(await createTestDevice());
    await press('Create your first team');
    await fillField('Team name', 'Polar Kings');
    await press('Save');

    await press('Seasons', 'tab');
    await press(/^2026\/27/);

    expect(await screen.findByRole('button', { name: 'League, 0 games' })).toBeOnTheScreen();
  });

  test('leaving an edited form asks first', async () => {
    await renderTeam();
    await press('New team');
    await fillField('Team name', 'Polar Kings');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Polar Kings');
  });

  test('Android Back closes a sheet and keeps its screen', async () => {
    await renderTeam();
    await press('New game, Ice Wolves');
    await press(/^Tournament,/);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByRole('button', { name: 'Start game' })).toBeOnTheScreen();
  });

  test('a tournament added from the game form is selected', async () => {
    await renderTeam();
    await press('New game, Ice Wolves');
    await press(/^Tournament,/);

    await press('Add tournament');
    await fillField('Tournament name', 'Winter Cup');
    await press('Save');

    expect(await screen.findByLabelText('Tournament, Winter Cup · 2026/27')).toBeOnTheScreen();
  });

  test('the card of a team in its first game says that it is in progress', async () => {
    const device = await createTestDevice();
    await seedGame(device.database, await seedTeam(device.database));

    await renderApp(device);

    expect(await screen.findByText('Game in progress')).toBeOnTheScreen();
  });

  test('deleting the only team returns to the empty state', async () => {
    await renderTeam();
    await press('Ice Wolves');
    await press('Team settings');
    await press(/^Edit team/);

    await press('Delete team');
    await press('Delete team');

    expect(await screen.findByRole('button', { name: 'Create your first team' })).toBeOnTheScreen();
  });
});

describe('players', () => {
  async function fillNewPlayer(number) {
    const device = await renderTeam();
    await press('Ice Wolves');
    await press('Add player');
    await fillField('Last name', 'Keller');
    await fillField('Number', number);
    return device;
  }

  test('acceptance 2: number 120 is not saved and gets an error beside its field', async () => {
    const { database, team } = await fillNewPlayer('120');

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 0 to 99.');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('120');
    expect(await listPlayers(database, team.teamId)).toHaveLength(5);
  });

  test('a number that is taken names its holder', async () => {
    await fillNewPlayer('9');

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Anna Novak already wears 9.');
  });

  test('"Save and add another" adds two players without leaving the form', async () => {
    await fillNewPlayer('10');

    await press('Save and add another');
    await fillField('Last name', 'Rossi');
    await press('Save');

    expect(await screen.findByRole('button', { name: '10 Keller' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rossi' })).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  async function openSeason() {
    await renderTeam();
    await press('Ice Wolves');
    await press('Seasons', 'tab');
    await press(/^2026\/27/);
  }

  async function fillNewGame() {
    await openSeason();
    await press(/^League/);
    await press('New game');
    await fillField('Opponent', 'North Stars');
  }

  test('a season cannot end before it starts', async () => {
    await openSeason();
    await press('Edit season');
    await press(/^End date/);
    await fillField('Choose a date', '2026-01-01');

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The end date must not be before the start date.',
    );
  });

  test('a deleted tournament is removed from its season’s list', async () => {
    await openSeason();
    await press(/^League/);
    await press('Edit tournament');

    await press('Delete tournament');
    await press('Delete tournament');

    expect(await screen.findByText('No tournaments')).toBeOnTheScreen();
  });

  test('a game saved for later is listed as upcoming', async () => {
    await fillNewGame();

    await press('Save for later');

    expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  });

  test('a game can be given only a final score', async () => {
    await fillNewGame();

    await press('Final score only');
    await fillField('Ice Wolves', '5');
    await fillField('North Stars', '0');
    await press('Save final score');

    expect(await screen.findByRole('button', { name: /^vs North Stars · 5–0/ })).toBeOnTheScreen();
  });

  test('a game does not start with nobody dressed', async () => {
    await fillNewGame();
    await press('Select none');

    await press('Start game');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Dress at least one player to start the game.',
    );
  });
});
