import { screen } from '@testing-library/react-native';
import { addCustomAction, listTeamActions, saveTeamActions } from '../../src/data/actionTypes';
import { exportBackup } from '../../src/data/backups';
import { getSettings } from '../../src/data/settings';
import { listTeams } from '../../src/data/teams';
import { createTestDevice } from '../support/createTestDevice';
import {
  fillField,
  isSwitchOn,
  pauseStorage,
  press,
  pressDrawerItem,
  renderApp,
  renderTeam,
  setSwitch,
} from '../support/renderApp';
import { seedGame, seedTeam } from '../support/seed';

async function openSettings() {
  await pressDrawerItem('Settings');
  await screen.findByText('Report language');
}

async function openTeamSettings() {
  await openSettings();
  await press(/Actions, sharing, backup$/);
}

/** Opens Actions with custom actions named "Drill 1", "Drill 2" and so on. */
async function renderActions({ customCount = 0 } = {}) {
  const device = await createTestDevice();
  const { teamId } = await seedTeam(device.database);
  const customActions = Array.from({ length: customCount }, (_, index) => ({
    id: device.database.generateId(),
    label: `Drill ${index + 1}`,
    enabled: true,
    sortOrder: 20 + index,
    hasLocationStep: false,
    isInverse: false,
  }));
  await saveTeamActions(device.database, teamId, customActions);
  await renderApp(device);
  await openTeamSettings();
  await press(/^Actions,/);
  return { ...device, readActions: () => listTeamActions(device.database, teamId) };
}

describe('actions', () => {
  test('acceptance 5: an 11th custom action is blocked with a message', async () => {
    await renderActions({ customCount: 10 });

    await press('Add custom action');

    expect(
      await screen.findByText('A team can have 10 custom actions. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('New custom action')).toBeNull();
  });

  test('more than 10 custom actions are flagged', async () => {
    await renderActions({ customCount: 12 });

    expect(await screen.findByText(/^This team has 12 custom actions/)).toBeOnTheScreen();
  });

  test('a new custom action is stored last, with its direction', async () => {
    const { readActions } = await renderActions();

    await press('Add custom action');
    await fillField('Name', 'Icing');
    await press('More is worse', 'radio');
    await press('Save');

    expect((await readActions()).at(-1)).toMatchObject({
      label: 'Icing',
      isInverse: true,
      enabled: true,
    });
  });

  test('a custom action can be renamed', async () => {
    await renderActions({ customCount: 1 });

    await press(/^Drill 1/);
    await fillField('Name', 'Zone entry');
    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Zone entry, More is better' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Goal', { enabled: false }],
    ['Goal location', { hasLocationStep: false }],
  ])('the switch "%s" is stored', async (label, expected) => {
    const { readActions } = await renderActions();

    await setSwitch(label, false);

    expect((await readActions())[0]).toMatchObject(expected);
  });

  test('a switch returns to its stored value when the write fails', async () => {
    const { state } = await renderActions();
    state.isStorageFull = true;

    await setSwitch('Goal', false);

    expect(isSwitchOn('Goal')).toBe(true);
  });

  test('the arrow of a moved action stays mounted, which keeps its touch and focus', async () => {
    await renderActions();
    await press('Reorder');
    const arrow = screen.getByLabelText('Move Goal down');

    await press('Move Goal down');

    expect(screen.getByLabelText('Move Goal up')).toBeEnabled();
    expect(arrow).toBeOnTheScreen();
  });

  test('closing a form during its save leaves the screen below it open', async () => {
    const { state } = await renderActions({ customCount: 1 });
    await press(/^Drill 1/);
    const resumeStorage = pauseStorage(state);

    await press('Save');
    await press('Close');
    await resumeStorage();

    expect(screen.getByText('Add custom action')).toBeOnTheScreen();
  });

  test('deleting a custom action says how many events it has', async () => {
    const device = await createTestDevice();
    const team = await seedTeam(device.database);
    await addCustomAction(device.database, team.teamId, { label: 'Icing', isInverse: true });
    const actionTypeId = (await listTeamActions(device.database, team.teamId)).at(-1).id;
    await seedGame(device.database, team, { events: [{ actionTypeId }, { actionTypeId }] });
    await renderApp(device);
    await openTeamSettings();
    await press(/^Actions,/);

    await press(/^Icing/);
    await press('Delete action');

    expect(await screen.findByText(/^It has been recorded 2 times/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('each choice is stored', async () => {
    const { database } = await renderTeam();
    await openSettings();

    await press('Decrease Periods');
    await press('Increase Period length');
    await press('Counts up', 'radio');
    await press('Dark', 'radio');
    await press(/^Report language/);
    await press('Čeština', 'radio');

    expect(await getSettings(database)).toEqual({
      language: 'cs',
      defaultPeriods: 2,
      defaultPeriodMinutes: 21,
      clockDirection: 'up',
      theme: 'dark',
    });
  });

  test('two quick presses of a stepper make two steps', async () => {
    const { state, database } = await renderTeam();
    await openSettings();
    const resumeStorage = pauseStorage(state);

    await press('Decrease Period length');
    await press('Decrease Period length');
    await resumeStorage();

    expect(await getSettings(database)).toMatchObject({ defaultPeriodMinutes: 18 });
  });

  test('Delete local data returns to the empty Home after confirmation', async () => {
    await renderTeam();
    await openSettings();

    await press('Delete local data');
    await screen.findByText('Delete local data?');
    await press('Delete local data');

    expect(await screen.findByRole('button', { name: 'Create your first team' })).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('Delete local data deletes an exported file', async () => {
    const { importState } = await renderTeam();
    importState.cacheFiles.set('/cache/Ice-Wolves.json', '{}');
    await openSettings();

    await press('Delete local data');
    await screen.findByText('Delete local data?');
    await press('Delete local data');

    expect([...importState.cacheFiles.keys()]).toEqual([]);
  });

  test('an exported file is restored as a second team', async () => {
    const { database, importState } = await renderTeam();
    await openTeamSettings();
    await press('Export backup');
    const [{ fileName, text }] = importState.sharedFiles;
    importState.fileToPick = { name: fileName, content: text };
    await press('Back');

    await press('Restore backup');
    await press('Restore as a new team');

    expect(await listTeams(database)).toMatchObject([
      { name: 'Ice Wolves' },
      { name: 'Ice Wolves' },
    ]);
  });

  test('a new phone restores a team from the empty Home', async () => {
    const { database } = await createTestDevice();
    const { teamId } = await seedTeam(database);
    const newDevice = await createTestDevice();
    newDevice.importState.fileToPick = {
      name: 'backup.json',
      content: await exportBackup(database, teamId),
    };
    await renderApp(newDevice);

    await press('Restore backup');
    await press('Restore as a new team');

    expect(await screen.findByRole('button', { name: '9 Anna Novak' })).toBeOnTheScreen();
  });

  test('a backup from a newer version asks for an update', async () => {
    const { importState } = await renderTeam();
    importState.fileToPick = {
      name: 'backup.json',
      content: '{"format": "hockey-stats-backup", "version": 999}',
    };
    await openSettings();

    await press('Restore backup');

    expect(await screen.findByText(/newer version.*Update the app/)).toBeOnTheScreen();
  });
});
