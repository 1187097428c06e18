import type { Scenario } from '../runScenario';

const TEAM_NAME = /^Greater Northern Lakes/;

export const EXTREME_SCENARIOS: Scenario[] = [
  {
    name: 'extreme-game',
    fixture: 'extremes',
    async runSteps(app) {
      await app.captureState('home', 'Resume game');
      await app.pressButtons(/^Last: /);
      await app.captureState('score-only', 'Change the score');
      await app.pressButtons('Back', 'Resume game');
      await app.captureState('live-entry', 'End period');
      await app.pressButtons('Goal');
      await app.captureState('players', 'Who scored?');
      await app.pressButtons('Close', 'Same goal twice?');
      await app.captureState('duplicate', 'Keep both');
      await app.pressButtons('Close', 'Live statistics');
      await app.captureState('statistics', 'Skaters');
      await app.pressControl('tab', 'Score sheet');
      await app.captureState('score-sheet', 'Add event');
      await app.pressButtons('1 entry has no player yet');
      await app.captureState('no-player', 'No player');
    },
  },
  {
    name: 'extreme-team',
    fixture: 'extremes',
    locale: 'ru-RU',
    async runSteps(app) {
      await app.pressButtons(TEAM_NAME);
      await app.captureState('players', 'Forwards');
      await app.pressButtons(/^9 Anna/);
      await app.captureState('player', 'Email');
      await app.pressButtons('Back');
      await app.pressControl('tab', 'Statistics');
      await app.captureState('statistics', 'Преображенская');
      await app.pressControl('tab', 'Seasons');
      await app.captureState('seasons', 'Latest games');
      await app.pressButtons(/^vs River Hawks/);
      await app.page.getByRole('tab').last().click();
      await app.captureState('score-sheet', 'Add event');
      await app.pressButtons('Back', 'Team settings', /^Actions/);
      await app.captureState('custom-actions', '10 of 10');
      await app.pressButtons(/^Zone entry,/, 'Delete action');
      await app.captureState('delete-action', 'Delete Zone entry?');
      await app.pressButtons('Cancel', 'Close', 'Back', /^Edit team/, 'Delete team');
      await app.captureState('delete-team', 'This deletes the team');
    },
  },
];
