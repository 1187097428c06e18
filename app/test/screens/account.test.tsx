import { screen } from '@testing-library/react-native';
import { recordGameEvent } from '../../src/data/gameEvents';
import { createTestDevice } from '../support/createTestDevice';
import {
  fillField,
  pauseStorage,
  press,
  pressDrawerItem,
  renderApp,
  renderTeam,
} from '../support/renderApp';
import { createInvitation, PASSWORD } from '../support/sharedTeam';

async function signIn(password) {
  await press('Sign in to a shared team');
  await fillField('Username', 'Coach ');
  await fillField('Password', password);
  await press('Sign in');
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
