import { readFile } from 'node:fs/promises';
import type { Scenario } from '../runScenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Menu');
      await app.captureState('drawer', 'Statistics from the bench');
      await app.pressButtons('Settings');
      await app.captureState('settings', 'Game defaults');
      await app.pressButtons(/^About/);
      await app.captureState('about', 'What leaves your phone');
      await app.pressButtons('Back', /^Ice Wolves/);
      await app.captureState('team', 'Export backup');
      await app.pressButtons(/^Actions/);
      await app.captureState('actions', 'Large buttons');
      await app.pressButtons('Add custom action');
      await app.captureState('action-form', 'New custom action');
    },
  },
  {
    name: 'settings-sheets',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('Menu', 'Settings', /^Report language/);
      await app.captureState('language', 'Deutsch');
      await app.pressButtons('Close');
      await app.captureScrolledStates('settings', 1);
      await app.pressButtons('Delete local data');
      await app.captureState('delete-local-data', 'Delete local data?');
      await app.pressButtons('Cancel', /^Ice Wolves/, /^Actions/, 'Reorder');
      await app.captureState('reorder-actions', 'in this order');
      await app.pressButtons('Back');
      const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.pressButtons('Export backup'),
      ]);
      await app.pressButtons('Back');
      await app.pickFile(
        'Restore backup',
        'backup.json',
        await readFile(await download.path(), 'utf8'),
      );
      await app.captureState('restore', 'Restore Ice Wolves?');
      await app.pressButtons('Cancel');
      await app.pickFile('Restore backup', 'notes.txt', 'Practice at six');
      await app.captureState('restore-refused', 'Nothing was restored');
    },
  },
];
