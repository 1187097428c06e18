import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fillField, press, renderGame } from '../support/renderApp';

describe('corrections', () => {
  test('adding an event to a finished game needs the confirmation', async () => {
    await renderGame({ status: 'finished' });
    await press('Score sheet', 'tab');

    await press('Add event');

    expect(screen.getByText('Edit finished game?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Time left on the scoreboard')).toBeNull();
  });

  test('a goal added at an earlier time updates the later running scores', async () => {
    await renderGame({
      status: 'finished',
      getEvents: (ids) => [{ actionTypeId: 'goal_against', playerId: ids[30], clockSeconds: 600 }],
    });
    await press('Score sheet', 'tab');
    await press('Add event');
    await press('Edit finished game');

    await press('1st', 'radio');
    await fillField('Time left on the scoreboard', '1500');
    await press('Save');

    expect(
      await screen.findByLabelText('10:00, Goal against, In goal: 30 Berg, 1–1'),
    ).toBeOnTheScreen();
  });

  test('an event added to an untimed game starts without a time', async () => {
    await renderGame({
      status: 'finished',
      getEvents: (ids) => [{ actionTypeId: 'goal', playerId: ids[9], clockSeconds: 0 }],
    });
    await press('Score sheet', 'tab');

    await press('Add event');
    await press('Edit finished game');

    expect(await screen.findByText(/^00:00 played/)).toBeOnTheScreen();
  });

  test('an event that is moved from overtime to a longer period stays untimed', async () => {
    await renderGame({ game: { periods: 1 } });
    await press('End period');
    await press('Overtime');
    await press('Go to overtime');
    await press('More');
    await press(/^Add an earlier event/);

    await press('1st', 'radio');

    expect(screen.getByText(/ played\./)).toHaveTextContent(/^00:00 played/);
  });

  test('an added save can be left without a goalie', async () => {
    await renderGame();
    await press('More');
    await press(/^Add an earlier event/);
    await press('Action, Goal');
    await press('Save', 'radio');
    await press('Goalie, 30 Berg');

    await press('Not sure, add later');

    expect(screen.getByLabelText('Goalie, No player yet')).toBeOnTheScreen();
  });

  test('an entry with no player is listed and can be completed', async () => {
    await renderGame({ getEvents: () => [{ actionTypeId: 'goal' }] });
    await press('Live statistics');
    await press('1 entry has no player yet');
    await press(/No player yet/);

    await press('Scorer, No player yet');
    await press('9 Novak');
    await press('Save');
    await press('Single', 'tab');

    expect(await screen.findByLabelText('Novak, Goals: 1')).toBeOnTheScreen();
  });

  test('a long press in Live entry leads to deleting the event', async () => {
    await renderGame({ getEvents: (ids) => [{ actionTypeId: 'goal', playerId: ids[9] }] });

    fireEvent(await screen.findByLabelText(/Goal · 9 Novak/), 'longPress');
    await press('Delete event');
    await press('Delete event');

    expect(await screen.findByLabelText('Ice Wolves 0')).toBeOnTheScreen();
  });

  test('later saves can be reassigned after a goalie change is entered late', async () => {
    await renderGame({
      getEvents: (ids) => [{ actionTypeId: 'save', playerId: ids[30], clockSeconds: 600 }],
    });
    await press('More');
    await press(/^Add an earlier event/);
    await press('Action, Goal');
    await press('Goalie change', 'radio');
    await fillField('Time left on the scoreboard', '15:00');
    await press('Goalie, Empty net');
    await press('35 Aalto');
    await press('Save');

    await press('Move to 35 Aalto');

    expect(await screen.findByLabelText('10:00, Save, 35 Aalto, 0–0')).toBeOnTheScreen();
  });

  test('saves can be reassigned to a corrected starting goalie', async () => {
    await renderGame({
      status: 'finished',
      getEvents: (ids) => [{ actionTypeId: 'save', playerId: ids[30] }],
    });
    await press('More');
    await press(/^Game details/);
    await press('35 Aalto', 'radio');
    await press('Save');

    await press('1 shot is not with the goalie who was in net');
    await press('Move to 35 Aalto');
    await press('Goalies', 'radio');

    expect(await screen.findByLabelText('Aalto, Saves: 1')).toBeOnTheScreen();
  });

  test('a goal added right after its scorer’s shot is the same shot by default', async () => {
    await renderGame({ getEvents: (ids) => [{ actionTypeId: 'shot_on_goal', playerId: ids[9] }] });
    await press('More');
    await press(/^Add an earlier event/);

    await press('Scorer, No player yet');
    await press('9 Novak');

    expect(screen.getByRole('radio', { name: 'Same shot' })).toBeChecked();
  });

  test('removing the last period does not turn it into overtime', async () => {
    await renderGame({ status: 'finished' });
    await press('More');
    await press(/^Game details/);

    await press('Decrease Periods');
    await press('Save');

    expect(await screen.findByText('0–0 · 0–0')).toBeOnTheScreen();
  });

  test('shorter periods can keep the time that was left', async () => {
    await renderGame({
      status: 'finished',
      getEvents: () => [{ actionTypeId: 'goal', clockSeconds: 1190 }],
    });
    await press('More');
    await press(/^Game details/);
    await press('Decrease Period length');
    await press('Save');

    await press('Keep the time left');
    await press('Score sheet', 'tab');

    expect(await screen.findByText('18:50')).toBeOnTheScreen();
  });

  test('a game that was ended without events can get a final score', async () => {
    await renderGame({ status: 'finished' });
    await press('More');

    await press(/^Final score/);
    await fillField('Ice Wolves', '5');
    await press('Save final score');

    expect(await screen.findByLabelText('Ice Wolves 5')).toBeOnTheScreen();
  });

  test('a reopened game is back in Live entry', async () => {
    await renderGame({ status: 'finished' });
    await press('More');

    await press(/^Reopen game/);
    await press('Reopen game');

    expect(await screen.findByRole('button', { name: 'End game' })).toBeOnTheScreen();
  });
});

describe('an intermission', () => {
  async function pressGoalAtIntermission() {
    await renderGame({ getEvents: (ids) => [{ actionTypeId: 'save', playerId: ids[30] }] });
    await press('End period');
    await press('Go to 2nd period');
    await press('Goal');
  }

  test('a goal goes to the end of the period that is over', async () => {
    await pressGoalAtIntermission();

    await press('9 Novak');

    expect(await screen.findByLabelText(/^20:00, Goal · 9 Novak/)).toHaveTextContent(/1st/);
  });

  test('a goal can go to the next period, whose clock was not started', async () => {
    await pressGoalAtIntermission();

    await press('2nd period', 'radio');
    await press('9 Novak');

    expect(await screen.findByLabelText(/^00:00, Goal · 9 Novak/)).toBeOnTheScreen();
  });

  test.each([
    [60, '1st'],
    [0, '2nd'],
  ])(
    'after a shot at clockSeconds %d, an earlier event starts in the %s',
    async (clockSeconds, period) => {
      await renderGame({
        getEvents: (ids) => [{ actionTypeId: 'shot_on_goal', playerId: ids[9], clockSeconds }],
      });
      await press('End period');
      await press('Go to 2nd period');

      await press('More');
      await press(/^Add an earlier event/);

      expect(await screen.findByRole('radio', { name: period })).toBeChecked();
    },
  );
});

describe('a pulled goalie', () => {
  const getEvents = () => [{ actionTypeId: 'goalie_change', playerId: null, clockSeconds: 0 }];

  test('makes Empty net the first choice of a goal against', async () => {
    await renderGame({ getEvents });

    await press('Goal against');

    const sheet = within(screen.UNSAFE_getByType(Modal));
    const [firstChoice] = sheet.getAllByRole('button', { name: /Empty net|Berg|Aalto/ });
    expect(firstChoice).toHaveAccessibleName('Empty net');
  });

  test('is asked for when the next period starts', async () => {
    await renderGame({ getEvents });

    await press('End period');
    await press('Go to 2nd period');

    expect(await screen.findByText('Who is in goal?')).toBeOnTheScreen();
  });
});
