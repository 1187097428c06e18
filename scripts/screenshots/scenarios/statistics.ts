import type { Scenario } from '../runScenario';

export const STATISTICS_SCENARIOS: Scenario[] = [
  {
    name: 'game-statistics',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons(/^Last: /);
      await app.captureState('skaters', 'Skaters');
      await app.pressControl('tab', 'Score sheet');
      await app.pressControl('radio', 'Goals');
      await app.captureState('score-sheet', 'Add event');
      await app.pressControl('tab', 'Game');
      await app.captureState('game', 'Shot map');
      await app.pressButtons('Email', 'Done', 'Back', 'Menu', 'Sent reports');
      await app.captureState('sent-reports', 'Game statistics');
      await app.pressButtons(/Game statistics/);
      await app.page.frameLocator('iframe').getByText('Highlights').waitFor();
      await app.captureState('sent-report', 'Send again');
      await app.pressButtons('Delete report');
      await app.captureState('delete-report', 'Delete this report?');
    },
  },
  {
    name: 'game-correction',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons(/^Last: /, 'More');
      await app.captureState('menu', 'Reopen game');
      await app.pressButtons(/^Share report/);
      await app.captureState('share', 'Report language');
      await app.pressButtons('Close', 'More', /^Reopen game/);
      await app.captureState('reopen', 'becomes live again');
      await app.pressButtons('Close');
      await app.pressControl('tab', 'Game');
      await app.captureScrolledStates('game', 1);
      await app.pressControl('tab', 'Score sheet');
      await app.pressControl('radio', 'Goals');
      await app.pressButtons(/Goal · /);
      await app.captureState('confirmation', 'Edit finished game?');
      await app.pressButtons('Edit finished game');
      await app.fillFields({ 'Time left on the scoreboard': '9999' });
      await app.pressButtons('Save');
      await app.captureState('invalid-time', 'Enter a time');
      await app.captureScrolledStates('event', 1);
      await app.pressButtons(/^Action,/);
      await app.captureState('action', 'Goalie change');
      await app.pressButtons('Close', /^Location,/);
      await app.captureState('location', 'Clear location');
      await app.pressButtons('Done', 'Delete event');
      await app.captureState('delete', 'Delete this event?');
    },
  },
  {
    name: 'season',
    fixture: 'season',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Ice Wolves');
      await app.pressControl('tab', 'Statistics');
      await app.captureState('skaters', 'Skaters');
      await app.pressButtons('17 Lindqvist, player page');
      await app.captureState('player', 'Strengths and weaknesses');
      await app.pressButtons('Back');
      await app.pressControl('radio', 'Team');
      await app.captureState('team', 'Strengths and weaknesses');
    },
  },
  {
    name: 'season-details',
    fixture: 'season',
    async runSteps(app) {
      await app.pressButtons('Ice Wolves', '9 Anna Novak');
      await app.getControl('Edit player').waitFor();
      await app.captureScrolledStates('skater', 3);
      await app.pressButtons('Edit player');
      await app.captureState('player-form', 'First name');
      await app.pressButtons('Close', 'Back');
      await app.pressControl('tab', 'Statistics');
      await app.pressButtons(/^Tournament: /);
      await app.captureState('scope', 'Northern Cup');
      await app.pressButtons('Close');
      await app.pressControl('radio', 'Goalies');
      await app.captureState('goalies', 'Aalto');
      await app.pressButtons('30 Berg, player page');
      await app.captureState('goalie', 'Nora Berg');
      await app.pressButtons('Back');
      await app.pressControl('radio', 'Team');
      await app.captureScrolledStates('team', 3);
    },
  },
  {
    name: 'entry-gaps',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Resume game', 'End game', 'End game');
      await app.getControl('Email').waitFor();
      await app.pressButtons('Back', 'Ice Wolves');
      await app.pressControl('tab', 'Statistics');
      await app.pressButtons(/no on-ice players/);
      await app.captureState('on-ice', 'Goals missing on-ice players');
    },
  },
];
