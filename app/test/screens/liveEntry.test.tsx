import { fireEvent, screen } from '@testing-library/react-native';
import { listGameEvents } from '../../src/data/gameLogs';
import {
  fillField,
  isSwitchOn,
  pauseStorage,
  press,
  renderApp,
  renderGame,
  setSwitch,
} from '../support/renderApp';

async function recordGoal() {
  await press('Goal');
  await press('17 Lindqvist');
}

describe('entry', () => {
  test('acceptance 6: Goal and a player make it 1–0, with the time on the score sheet', async () => {
    const { state } = await renderGame();
    await press(/^Start clock/);
    state.now += 75_000;

    await recordGoal();
    await press('Done');
    expect(screen.getByLabelText('Ice Wolves 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('River Hawks 0')).toBeOnTheScreen();

    await press('Live statistics');
    await press('Score sheet', 'tab');
    expect(
      await screen.findByLabelText('01:15, Goal · 17 Lindqvist, Unassisted, 1–0'),
    ).toBeOnTheScreen();
  });

  test('acceptance 7: Undo returns the score to 0–0 and removes the event', async () => {
    await renderGame();
    await recordGoal();
    await press('Done');

    await press('Undo');

    expect(await screen.findByLabelText('Ice Wolves 0')).toBeOnTheScreen();
    expect(screen.queryByText('Goal · 17 Lindqvist')).toBeNull();
  });

  test('the time is fixed at the first tap', async () => {
    const { state, database, gameKey } = await renderGame();
    await press(/^Start clock/);
    state.now += 10_000;
    await press('Block');
    state.now += 8000;

    await press('4 Kovac');

    expect(await listGameEvents(database, gameKey)).toMatchObject([{ clockSeconds: 10 }]);
  });

  test('a double tap on a player records once', async () => {
    const { database, gameKey } = await renderGame();
    await press('Faceoff won');
    const tile = screen.getByRole('button', { name: '9 Novak' });

    fireEvent.press(tile);
    fireEvent.press(tile);
    await screen.findByRole('button', { name: 'Undo' });

    expect(await listGameEvents(database, gameKey)).toHaveLength(1);
  });

  test('a second player tapped during the write does not replace the first', async () => {
    const { state } = await renderGame();
    await press('Faceoff won');
    const resumeStorage = pauseStorage(state);

    await press('9 Novak');
    await press('17 Lindqvist');
    await resumeStorage();

    expect(await screen.findByLabelText('00:00, Faceoff won, 9 Novak, 0–0')).toBeOnTheScreen();
  });

  test('the player can be tapped again after a failed write', async () => {
    const { state } = await renderGame();
    state.isStorageFull = true;
    await recordGoal();
    state.isStorageFull = false;

    await press('17 Lindqvist');

    expect(await screen.findByText('Goal recorded · 1–0')).toBeOnTheScreen();
  });

  test('a failed write says so', async () => {
    const { state } = await renderGame();
    state.isStorageFull = true;

    await recordGoal();

    expect(await screen.findByText(/^Not saved: your phone’s storage is full/)).toBeOnTheScreen();
  });

  test('a failed write is not shown as recorded', async () => {
    const { state } = await renderGame();
    state.isStorageFull = true;

    await recordGoal();

    expect(
      screen.getByLabelText('Ice Wolves 0', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Goal recorded/)).toBeNull();
  });

  test('a save by the goalie in net takes one tap', async () => {
    await renderGame();

    await press('Save');

    expect(await screen.findByLabelText('00:00, Save, 30 Berg, 0–0')).toBeOnTheScreen();
  });

  test('a save offers its location step when that is turned on', async () => {
    await renderGame({ actionChanges: { save: { hasLocationStep: true } } });

    await press('Save');

    expect(await screen.findByText('Save recorded')).toBeOnTheScreen();
  });

  test('a save asks for the goalie when none is in net', async () => {
    await renderGame({ game: { startingGoalieId: null } });

    await press('Save');

    expect(screen.getByText('Who was in goal?')).toBeOnTheScreen();
  });

  test('the step after a bench penalty changes its minutes', async () => {
    await renderGame();
    await press('Penalty');
    await press('Bench');

    await press('5 min', 'checkbox');

    expect(await screen.findByText('Bench · 5 min')).toBeOnTheScreen();
  });

  test('Assist says why the scorer cannot assist', async () => {
    await renderGame({ getEvents: (ids) => [{ actionTypeId: 'goal', playerId: ids[17] }] });

    await press('Assist');
    await press('17 Lindqvist');

    expect(
      await screen.findByText('17 Lindqvist scored the last goal and cannot also assist it.'),
    ).toBeOnTheScreen();
  });

  test('a late player can be picked without leaving the game', async () => {
    await renderGame();
    await press('More');
    await press(/^Add a late player/);
    await fillField('Last name', 'Keller');
    await fillField('Number', '2');
    await press('Add to game');

    await press('Goal');

    expect(screen.getByRole('button', { name: '2 Keller' })).toBeOnTheScreen();
  });

  test('the screen stays awake only while Live entry is open', async () => {
    const { state } = await renderGame();
    expect(state.isScreenAwake).toBe(true);

    await press('Back');

    expect(state.isScreenAwake).toBe(false);
  });
});

describe('slow storage', () => {
  test('a save is recorded while the previous one is being written', async () => {
    const { state, database, gameKey } = await renderGame();
    const resumeStorage = pauseStorage(state);

    await press('Save');
    await press('Save');
    await resumeStorage();

    expect(await listGameEvents(database, gameKey)).toHaveLength(2);
  });

  test('the commit of a save leaves the next entry open', async () => {
    const { state } = await renderGame();
    const resumeStorage = pauseStorage(state);

    await press('Save');
    await press('Block');
    await resumeStorage();

    expect(screen.getByRole('button', { name: '4 Kovac' })).toBeOnTheScreen();
  });

  test('a save with a location step does not ask for the goalie in net', async () => {
    const { state } = await renderGame({ actionChanges: { save: { hasLocationStep: true } } });
    pauseStorage(state);

    await press('Save');

    expect(screen.queryByText('Who was in goal?')).toBeNull();
  });

  test('a committed goal is shown before the game is read again', async () => {
    const { state } = await renderGame();
    state.onCommit = () => pauseStorage(state);

    await recordGoal();

    expect(screen.getByText('Goal recorded · 1–0')).toBeOnTheScreen();
  });

  test('an entry right after a change of period is in the new period', async () => {
    const { state } = await renderGame();
    await press('End period');
    state.onCommit = () => pauseStorage(state);

    await press('Go to 2nd period');
    await press('Block');

    expect(screen.getByText('Block · 2nd period 00:00')).toBeOnTheScreen();
  });

  test('changing the scoreboard’s direction keeps the time that is set', async () => {
    const { state } = await renderGame();
    await press('Set the clock');
    await fillField('Time left on the scoreboard', '15:00');
    let resumeStorage;
    state.onCommit = () => (resumeStorage ??= pauseStorage(state));

    await press('Counts up', 'radio');
    await press('Set clock');
    await resumeStorage();

    expect(await screen.findByLabelText('Start clock, 05:00')).toBeOnTheScreen();
  });
});

describe('goal sheet', () => {
  test('the on-ice step starts with the scorer and the assists', async () => {
    const { database, gameKey, team } = await renderGame();
    await recordGoal();
    await press('Next: assists');
    await press('9 Novak', 'checkbox');

    await press('Next: on ice');
    await press('Done');

    expect(await listGameEvents(database, gameKey)).toMatchObject([
      { onIceIds: [team.playerIds[17], team.playerIds[9]] },
    ]);
  });

  test('the Penalty shot switch stays on during its write', async () => {
    const { state } = await renderGame();
    await recordGoal();
    await press('Strength', 'radio');
    pauseStorage(state);

    await setSwitch('Penalty shot', true);

    expect(isSwitchOn('Penalty shot')).toBe(true);
  });

  test('a power-play goal has a note in place of the on-ice picker', async () => {
    await renderGame();
    await recordGoal();
    await press('Strength', 'radio');
    await press('Power play', 'radio');

    await press('On ice', 'radio');

    expect(screen.getByText(/^A power-play goal does not count for plus-minus/)).toBeOnTheScreen();
  });
});

describe('clock', () => {
  test('a running clock includes the time during which the app was killed', async () => {
    const device = await renderGame();
    await press(/^Start clock/);
    screen.unmount();
    device.state.now += 446_000;

    await renderApp(device);
    await press('Resume game');

    expect(await screen.findByLabelText('Stop clock, 12:34')).toBeOnTheScreen();
  });

  test('an opponent penalty counts down on the scoreboard', async () => {
    const { state } = await renderGame();
    await press(/^Start clock/);
    await press('Opponent penalty');
    await press('2 min');

    state.now += 48_000;

    expect(await screen.findByText('Power play 5–4 · 1:12')).toBeOnTheScreen();
  });

  test('a time beyond the period gets an error', async () => {
    await renderGame();
    await press('Set the clock');
    await fillField('Time left on the scoreboard', '21:00');

    await press('Set clock');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a time from 0:00 to 20:00/);
  });
});

describe('end of the game', () => {
  test('a game can be ended in the first period', async () => {
    await renderGame();

    await press('End game');
    await press('End game');

    expect(await screen.findByText('Final')).toBeOnTheScreen();
  });

  test('an overtime goal offers to end the game', async () => {
    await renderGame({ game: { periods: 1 } });
    await press('End period');
    await press('Overtime');
    await press('Go to overtime');

    await recordGoal();
    await press('Done');

    expect(screen.getByText('End the game at 1–0?')).toBeOnTheScreen();
  });

  test('a shootout win adds one goal to the final score', async () => {
    await renderGame({ game: { periods: 1 } });
    await press('End period');
    await press('Shootout');
    await press('We scored');
    await press('9 Novak');

    await press('End game');
    await press('End game');

    expect(await screen.findByText('Final · SO')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ice Wolves 1')).toBeOnTheScreen();
  });
});
