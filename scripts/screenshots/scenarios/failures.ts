import type { Scenario } from '../runScenario';

export const FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'failures',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('Resume game', 'Hit');
      await app.setSwitch('isStorageFull', true);
      await app.pressButtons('9 Novak');
      await app.captureState('storage-full', 'storage is full');
      await app.setSwitch('hasNoServer', true);
      await app.page.reload();
      await app.pressButtons('Menu', /^Account/);
      await app.captureState('no-server', 'has no server');
      await app.setSwitch('shouldLiveEntryCrash', true);
      await app.pressButtons('Back', 'Resume game');
      await app.captureState('crash', 'Something went wrong');
      await app.pressButtons('Back to teams', 'Ice Wolves');
      await app.getControl('Team settings').waitFor();
      await app.setSwitch('isStorageUnreadable', true);
      await app.pressButtons('Team settings');
      await app.captureState('read-error', 'This could not be loaded');
      await app.setSwitch('isStorageUnreadable', false);
      await app.pressButtons('Back');
      await app.setSwitch('isStorageSlow', true);
      await app.pressButtons('Team settings');
      await app.getControl('Loading', 'progressbar').waitFor();
      await app.captureState('loading');
    },
  },
  {
    name: 'unreadable-database',
    fixture: 'unreadable-database',
    isPrimary: true,
    runSteps: (app) => app.captureState('start', 'Your data could not be opened'),
  },
  {
    name: 'newer-database',
    fixture: 'newer-database',
    runSteps: (app) => app.captureState('start', 'Update the app'),
  },
];
