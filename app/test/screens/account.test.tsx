import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/App';
import { recordGameEvent } from '../../src/data/gameEvents';
import { savePlayer } from '../../src/data/players';
import { openSyncClient } from '../../src/sync/openSyncClient';
import { createTestDevice } from '../support/createTestDevice';
import {
  fillField,
  pauseStorage,
  press,
  pressDrawerItem,
  renderApp,
  renderTeam,
} from '../support/renderApp';
import { seedGame, seedTeam } from '../support/seed';

const PASSWORD = 'correct horse';

/** Returns a signed-in device with a sync client for use before, or in place of, its screens. */
async function createUserDevice(username, serverState = undefined) {
  const device = await createTestDevice({ serverState });
  const client = await openSyncClient({ ...device.services, database: device.database });
  await client.signIn(
    await client
      .getApi()
      .authApi.register({ username, password: PASSWORD, email: `${username}@example.com` }),
  );
  return { ...device, client, ...client.getApi(), userId: client.store.getState().account.id };
}

/** "coach" owns a team with a live game, and has invited "assistant". */
async function createInvitation() {
  const owner = await createUserDevice('coach');
  const member = await createUserDevice('assistant', owner.serverState);
  const team = await seedTeam(owner.database);
  const gameKey = await seedGame(owner.database, team);
  await owner.client.sync();
  await owner.syncApi.inviteMember({ ...team, username: 'assistant' });
  return { owner, member, team, gameKey };
}

async function createSharedTeam() {
  const setup = await createInvitation();
  await setup.member.syncApi.acceptInvitation(setup.team);
  await setup.member.client.sync();
  return setup;
}

async function signIn(password) {
  await press('Sign in to a shared team');
  await fillField('Username', 'Coach ');
  await fillField('Password', password);
  await press('Sign in');
}

function reconnectDevice(device) {
  device.state.isOffline = false;
  return act(async () => {
    device.state.reconnectListeners.forEach((listener) => listener());
    await new Promise((resolve) => setTimeout(resolve, 100));
  });
}

describe('signing in', () => {
  async function renderWithoutServer() {
    const device = await createTestDevice();
    device.services.createServerApi = null;
    await renderApp(device);
  }

  test('a build without a server says that sync is not set up', async () => {
    await renderWithoutServer();

    expect(
      await screen.findByText('Sync is not set up', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a build without a server does not offer to sign in', async () => {
    await renderWithoutServer();
    await screen.findByText('Create your first team');

    expect(screen.queryByRole('button', { name: 'Sign in to a shared team' })).toBeNull();
  });

  test.each([
    [false, 'Username or password incorrect'],
    [true, 'Cannot reach sign-in'],
  ])('with isOffline %s, a failed sign-in shows "%s"', async (isOffline, message) => {
    const device = await createTestDevice();
    device.state.isOffline = isOffline;
    await renderApp(device);

    await signIn('wrong');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('signing in with a reset code downloads the account’s teams', async () => {
    const { serverState } = (await createInvitation()).owner;
    await renderApp(await createTestDevice({ serverState }));
    await signIn('forgotten');
    await press('Forgot your password?');
    await press('Send code');

    await fillField('Code', serverState.mails.at(-1).text.slice(-8));
    await fillField('New password', 'new password');
    await press('Save and sign in');

    expect(await screen.findByRole('button', { name: 'New game, Ice Wolves' })).toBeOnTheScreen();
  });

  async function registerWithLocalTeam() {
    const device = await renderTeam();
    await pressDrawerItem('Account');
    await press('Create account');
    await fillField('Username', 'coach');
    await fillField('Password', PASSWORD);
    await press('Create account');
    return device;
  }

  test('a new account offers to upload the teams on the phone', async () => {
    await registerWithLocalTeam();

    await press('Upload 1 team');

    expect(await screen.findByText('You own this team')).toBeOnTheScreen();
  });

  test('leaving while an upload is being queued stays on Home', async () => {
    const { state } = await registerWithLocalTeam();
    await screen.findByText('Upload 1 team');
    const resumeStorage = pauseStorage(state);

    await press('Upload 1 team');
    await press('Close');
    await resumeStorage();

    expect(screen.getByLabelText('New game, Ice Wolves')).toBeOnTheScreen();
  });
});

describe('Account', () => {
  test('signing out warns about unsent changes', async () => {
    const { owner, gameKey } = await createInvitation();
    await recordGameEvent(owner.database, gameKey, {
      actionTypeId: 'goal',
      period: 1,
      clockSeconds: 60,
    });
    owner.state.isOffline = true;
    await renderApp(owner);

    await press('Not synced');
    await press('Sign out');

    expect(screen.getByText(/1 change has not been sent/)).toBeOnTheScreen();
  });

  test('Delete remote data makes the team local-only', async () => {
    await renderApp((await createInvitation()).owner);
    await press('Synced');
    await press(/^Delete remote data/);

    await fillField('Password', PASSWORD);
    await press('Delete remote data');

    expect(await screen.findByText('Only on this phone')).toBeOnTheScreen();
  });
});

describe('a shared team', () => {
  test('accepting an invitation on Home downloads the team', async () => {
    await renderApp((await createInvitation()).member);

    await press('Accept');

    expect(await screen.findByRole('button', { name: 'Resume game' })).toBeOnTheScreen();
  });

  test('an unknown username is refused beside the invitation field', async () => {
    await renderApp((await createInvitation()).owner);
    await press('Synced');
    await press('Ice Wolves, You own this team');

    await fillField('Username', 'nobody');
    await press('Invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Nobody has that username/);
  });

  async function renderRemovedMember() {
    const { owner, member, team } = await createSharedTeam();
    await owner.syncApi.removeMember({ ...team, userId: member.userId });
    await renderApp(member);
    await screen.findByText('You no longer have access to this team');
  }

  test('a removed member cannot start a game', async () => {
    await renderRemovedMember();

    expect(screen.queryByRole('button', { name: 'New game, Ice Wolves' })).toBeNull();
  });

  test('a removed member can edit again after keeping an own copy', async () => {
    await renderRemovedMember();

    await press('Keep as my own copy');

    expect(await screen.findByRole('button', { name: 'New game, Ice Wolves' })).toBeOnTheScreen();
  });

  test('a number that two players wear is flagged', async () => {
    const { owner, member, team } = await createSharedTeam();
    await savePlayer(member.database, {
      teamId: team.teamId,
      id: member.database.generateId(),
      firstName: '',
      lastName: 'Rossi',
      number: 9,
      position: 'F',
      active: true,
    });
    await member.client.sync();

    await renderApp(owner);

    expect(await screen.findByText('More than one player wears number 9.')).toBeOnTheScreen();
  });

  async function openDuplicateGoal() {
    const { owner, member, team, gameKey } = await createSharedTeam();
    for (const { database, client } of [member, owner]) {
      await recordGameEvent(database, gameKey, {
        actionTypeId: 'goal',
        period: 1,
        clockSeconds: 60,
        playerId: team.playerIds[17],
      });
      await client.sync();
    }
    await renderApp(owner);
    await press('Resume game');
    await press('Same goal twice?');
    return owner;
  }

  test('Keep one removes the second entry of a goal', async () => {
    await openDuplicateGoal();

    await press('Keep one');

    expect(screen.getAllByText('Goal · 17 Lindqvist')).toHaveLength(1);
  });

  test('Keep both is ignored while Keep one is being saved', async () => {
    const { state } = await openDuplicateGoal();
    const resumeStorage = pauseStorage(state);

    await press('Keep one');
    await press('Keep both');
    await resumeStorage();

    expect(screen.getAllByText('Goal · 17 Lindqvist')).toHaveLength(1);
  });

  test('an idle poll renders nothing while Live entry is open', async () => {
    const { owner } = await createSharedTeam();
    const handleRender = jest.fn();
    render(
      <Profiler id="app" onRender={handleRender}>
        <App services={owner.services} />
      </Profiler>,
    );
    await press('Resume game');
    await screen.findByRole('button', { name: 'Goal' });
    await reconnectDevice(owner);
    handleRender.mockClear();

    owner.state.now += 120_000;
    await reconnectDevice(owner);

    expect(handleRender).not.toHaveBeenCalled();
  });
});

describe('a read-only team', () => {
  const EDITING_NAMES = /^(Add |Edit |Import |New game|Actions|Game details|Reopen)/;

  test.each([
    ['Players', [], 'Forwards'],
    ['a player', [['9 Anna Novak']], 'Game log'],
    ['Team settings', [['Team settings']], 'Export backup'],
    ['Seasons', [['Seasons', 'tab']], 'Latest games'],
    ['a season', [['Seasons', 'tab'], [/^2026\/27/]], 'Season statistics'],
    ['a tournament', [['Seasons', 'tab'], [/^2026\/27/], [/^League/]], 'Tournament statistics'],
    [
      'a game',
      [['Seasons', 'tab'], [/^vs River/], ['Score sheet', 'tab'], ['More']],
      'Share report',
    ],
  ])('offers no editing on %s', async (_screenName, presses, expectedText) => {
    const { owner, member, team } = await createSharedTeam();
    await seedGame(member.database, team, {
      status: 'finished',
      game: { startsAt: member.state.now - 1000 },
    });
    await owner.syncApi.removeMember({ ...team, userId: member.userId });
    await member.client.sync();
    await renderApp(member);
    await press('Ice Wolves');

    for (const [name, role] of presses) await press(name, role);
    await screen.findByText(expectedText);

    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: EDITING_NAMES })).toHaveLength(0),
    );
  });
});
