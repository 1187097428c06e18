import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { updateTeamAction } from '../../src/data/actionTypes';
import { createTestDevice } from './createTestDevice';
import { seedGame, seedTeam } from './seed';

/** Lets a write finish and the refreshed queries render. Each of the two takes one timer turn. */
async function flushUpdates() {
  for (let turn = 0; turn < 2; turn += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

export async function renderApp(device) {
  render(<App services={device.services} />);
  await flushUpdates();
}

/** Presses the last match, which is in the open sheet if there is one. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushUpdates();
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await flushUpdates();
}

export function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label);
  return Platform.select({ ios: props.value, android: props.on });
}

/** Suspends every SQL statement, as a busy phone does. Returns the function that resumes them. */
export function pauseStorage(state) {
  let resumeStatements;
  state.storageResumption = new Promise((resolve) => {
    resumeStatements = resolve;
  });
  return async () => {
    resumeStatements();
    await flushUpdates();
  };
}

export async function pressRink(locationX, locationY) {
  const rink = await screen.findByRole('button', { name: /^Rink/ });
  fireEvent(rink, 'pressIn', { nativeEvent: { locationX, locationY } });
  await press(/^Rink/);
}

/** The drawer's opening animation does not run in Jest, so its items stay hidden. */
export async function pressDrawerItem(text) {
  fireEvent.press(await screen.findByText(text, { includeHiddenElements: true }));
}

/** Renders Home with the seeded team. */
export async function renderTeam() {
  const device = await createTestDevice();
  const team = await seedTeam(device.database);
  await renderApp(device);
  return { ...device, team };
}

/**
 * Renders Live entry, or the statistics of a finished game. `getEvents` receives the player ids by
 * jersey number. `actionChanges` holds the changed settings of each action by its id.
 */
export async function renderGame({
  status = 'live',
  game = {},
  getEvents = () => [],
  actionChanges = {},
} = {}) {
  const device = await createTestDevice();
  const team = await seedTeam(device.database);
  for (const [id, changes] of Object.entries(actionChanges)) {
    await updateTeamAction(device.database, { teamId: team.teamId, id }, changes);
  }
  const gameKey = await seedGame(device.database, team, {
    status,
    game,
    events: getEvents(team.playerIds),
  });
  await renderApp(device);
  await press(status === 'live' ? 'Resume game' : /^Last: /);
  return { ...device, team, gameKey };
}
