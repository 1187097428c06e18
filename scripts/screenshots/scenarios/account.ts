import type { AppDriver } from '../../browser/AppDriver';
import type { Scenario } from '../runScenario';

const PASSWORD = 'blue line 2027';

async function createAccount(app: AppDriver, username: string): Promise<void> {
  await app.pressButtons('Menu', /^Account/, 'Create account');
  await app.fillFields({ Username: username, Password: PASSWORD });
  await app.pressButtons('Create account');
}

/** Starts and ends on Home. */
async function syncNow(app: AppDriver): Promise<void> {
  await app.pressButtons('Menu', /^Account/, 'Sync now', 'Back');
}

/** Leaves `owner` on Members, and `member` on Home with the invitation. */
async function inviteMember(owner: AppDriver, member: AppDriver): Promise<void> {
  await createAccount(member, 'assistant');
  await createAccount(owner, 'coach');
  await owner.pressButtons('Upload 1 team', 'Ice Wolves, You own this team');
  await owner.fillFields({ Username: 'assistant' });
  await owner.pressButtons('Invite');
  await owner.getControl('Remove assistant').waitFor();
  await syncNow(member);
}

async function acceptInvitation(member: AppDriver): Promise<void> {
  await member.pressButtons('Accept');
  await member.getControl('Resume game').waitFor();
}

export const ACCOUNT_SCENARIOS: Scenario[] = [
  {
    name: 'account',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Menu', /^Account/);
      await app.captureState('signed-out', 'Share the bench');
      await app.pressButtons('Sign in');
      await app.captureState('sign-in', 'Forgot your password?');
      await app.pressButtons('Forgot your password?');
      await app.captureState('reset-password', 'Send code');
      await app.pressButtons('Close', 'Create account');
      await app.fillFields({ Username: 'coach', Password: PASSWORD });
      await app.captureState('register', 'Teammates invite you');
      await app.pressButtons('Create account');
      await app.captureState('upload', 'Upload your teams?');
      await app.pressButtons('Upload 1 team');
      await app.captureState('synced', 'Everything is up to date');
      await app.pressButtons('Ice Wolves, You own this team');
      await app.captureState('members', 'Invite a member');
      await app.pressButtons('Back', /^Email address/);
      await app.captureState('email', 'Save');
      await app.pressButtons('Close', 'Change password');
      await app.captureState('password', 'Current password');
      await app.pressButtons('Close', /^Delete account/);
      await app.captureState('delete', 'This erases your account');
    },
  },
  {
    name: 'account-errors',
    fixture: 'live',
    async runSteps(app) {
      await createAccount(app, 'coach');
      await app.getControl('Upload 1 team').waitFor();
      await app.setSwitch('isOffline', true);
      await app.pressButtons('Upload 1 team', 'Sync now');
      await app.captureState('not-synced', 'Sync tries again');
      await app.pressButtons('Back');
      await app.captureState('home-offline', 'Resume game');
      await app.pressButtons('Not synced', 'Sign out');
      await app.captureState('sign-out', 'Sign out?');
      await app.pressButtons('Sign out', 'Sign in');
      await app.fillFields({ Username: 'coach', Password: 'wrong password' });
      await app.pressButtons('Sign in');
      await app.captureState('sign-in-offline', 'Cannot reach sign-in');
      await app.setSwitch('isOffline', false);
      await app.pressButtons('Forgot your password?', 'Send code');
      await app.captureState('reset-code', 'a code is on its way');
      // The fake server answers no request while this lock is held.
      await app.page.evaluate(
        () => void navigator.locks.request('fakeServerState', () => new Promise(() => undefined)),
      );
      await app.fillFields({ Code: '12345678', 'New password': PASSWORD });
      await app.pressButtons('Save and sign in');
      await app.captureState('submitting', 'Save and sign in');
    },
  },
  {
    name: 'sync-problems',
    fixture: 'extremes',
    async runSteps(app, openDevice) {
      await createAccount(app, 'coach');
      await app.pressButtons('Upload 2 teams');
      await app.captureState('rejected', '1 change could not be synced');
      await app.pressButtons('1 change could not be synced.');
      await app.captureState('rejected-records', 'The server did not accept it');
      await app.pressButtons('Close');
      const secondDevice = await openDevice('empty');
      await secondDevice.pressButtons('Sign in to a shared team');
      await secondDevice.fillFields({ Username: 'coach', Password: PASSWORD });
      await secondDevice.pressButtons('Sign in', 'Synced', 'Change password');
      await secondDevice.fillFields({
        'Current password': PASSWORD,
        'New password': 'red line 2027',
      });
      await secondDevice.pressButtons('Change password');
      await secondDevice.captureState('password-changed', 'Password changed');
      await app.page.evaluate(() => dispatchEvent(new Event('online')));
      await app.captureState('session-ended', 'Sign in again to keep syncing');
      await app.pressButtons(/^Continue without an account/);
      await app.captureState('detach', 'Keep my own copies');
    },
  },
  {
    name: 'read-only',
    fixture: 'empty',
    async runSteps(app, openDevice) {
      const owner = await openDevice('live');
      await inviteMember(owner, app);
      await app.captureState('invitation', 'coach invited you');
      await acceptInvitation(app);
      await owner.pressButtons('Remove assistant');
      await owner.captureState('remove-member', 'Remove assistant?');
      await owner.pressButtons('Remove');
      await syncNow(app);
      await app.captureState('home', 'You no longer have access');
      await app.pressButtons('Ice Wolves');
      await app.captureState('players', 'Forwards');
      await app.pressButtons('Team settings');
      await app.captureState('team-settings', 'Export backup');
      await app.pressButtons('Remove from this phone');
      await app.captureState('remove-copy', 'Remove Ice Wolves?');
      await app.pressButtons('Cancel', 'Back');
      await app.pressControl('tab', 'Seasons');
      await app.pressButtons(/^\d{4}\//, /^Regional League/);
      await app.captureState('games', 'Tournament statistics');
      await app.page
        .getByRole('button', { name: /^vs River Hawks/ })
        .first()
        .click();
      await app.captureState('live-entry', '2nd period');
      await app.pressButtons('Live statistics');
      await app.pressControl('tab', 'Score sheet');
      await app.captureState('score-sheet', 'Penalties');
    },
  },
  {
    name: 'shared-team',
    fixture: 'empty',
    async runSteps(app, openDevice) {
      const owner = await openDevice('live');
      await inviteMember(owner, app);
      await acceptInvitation(app);
      await app.pressButtons('Synced', 'Ice Wolves, Shared with you', 'Leave team');
      await app.captureState('leave-team', 'Leave Ice Wolves?');
      await app.pressButtons('Cancel', 'Back', 'Back', 'Resume game');
      await owner.pressButtons(
        'Back',
        'Back',
        'Resume game',
        'More',
        /^Game details/,
        'Delete game',
      );
      await owner.captureState('delete-game', 'Delete this game?');
      await owner.pressButtons('Delete game');
      await owner.pressButtons('Menu', 'Settings');
      await owner.getControl(/^Delete remote data/).scrollIntoViewIfNeeded();
      await owner.captureState('signed-in-settings', 'Delete remote data');
      await owner.pressButtons(/^Ice Wolves/);
      await owner.captureState('shared-team-settings', 'You own this team');
      await app.captureState('deleted-remotely', 'This is no longer here');
      await owner.setSwitch('isOffline', true);
      await owner.pressButtons(/^Members/);
      await owner.captureState('members-offline', 'Cannot reach the server');
    },
  },
  {
    name: 'remote-changes',
    fixture: 'empty',
    async runSteps(app, openDevice) {
      const owner = await openDevice('live');
      await inviteMember(owner, app);
      await acceptInvitation(app);
      await app.pressButtons('Resume game');
      await owner.pressButtons('Back', 'Back', 'Resume game', 'End game', 'End game');
      await app.captureState('game-ended', 'This game has ended');
      await app.pressButtons('Back');
      await app.setSwitch('isUpgradeRequired', true);
      await app.page.evaluate(() => dispatchEvent(new Event('online')));
      await app.pressButtons('Update needed');
      await app.captureState('update-needed', 'Update the app to keep syncing');
    },
  },
];
