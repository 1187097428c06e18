import type { Scenario } from '../runScenario';

const ROSTER_TEXT =
  '61;Maja;Lund;F\n62;Chloé;Martin;D\n120;Mia;Keller;F\n9;Sara;Dahl;F\n1;Eva;Holm;G';

export const TEAM_SCENARIOS: Scenario[] = [
  {
    name: 'first-team',
    fixture: 'empty',
    isPrimary: true,
    async runSteps(app) {
      await app.captureState('welcome', 'Every play in two taps');
      await app.pressButtons('Create your first team', 'Save');
      await app.captureState('team-invalid', 'Enter a name');
      await app.fillFields({ 'Team name': 'Ice Wolves' });
      await app.pressButtons('Save');
      await app.captureState('no-players', 'No players yet');
      await app.pressButtons('Add player');
      await app.fillFields({ Number: '120' });
      await app.pressButtons('Save');
      await app.captureState('player-invalid', 'Enter a number');
      await app.fillFields({ 'First name': 'Anna', 'Last name': 'Novak', Number: '9' });
      await app.pressButtons('Save');
      await app.captureState('one-player', 'Forwards');
      await app.pressButtons('Back');
      await app.captureState('home', 'No games played yet');
    },
  },
  {
    name: 'empty-lists',
    fixture: 'extremes',
    async runSteps(app) {
      await app.pressButtons('Menu', 'Sent reports');
      await app.captureState('reports', 'No reports yet');
      await app.pressButtons('Back', 'Add players', 'Add player');
      await app.fillFields({ 'Last name': 'Novak' });
      await app.pressButtons('Save', 'Novak');
      await app.captureState('player', 'No finished games yet');
      await app.pressButtons('Edit player', 'Delete player');
      await app.captureState('delete-player', 'Delete Novak?');
      await app.pressButtons('Delete player');
      await app.pressControl('tab', 'Statistics');
      await app.captureState('statistics', 'No finished games yet');
      await app.pressButtons('New game');
      await app.fillFields({ Opponent: 'River Hawks' });
      await app.pressButtons('Start game');
      await app.captureState('lineup', 'Dress at least one player');
      await app.pressButtons('Close');
      await app.captureState('discard', 'Discard your changes?');
      await app.pressButtons('Discard changes');
      await app.pressControl('tab', 'Seasons');
      await app.pressButtons(/^\d{4}\//, /^League/);
      await app.captureState('games', 'Start a game now');
      await app.pressButtons('Edit tournament', 'Delete tournament');
      await app.captureState('delete-tournament', 'This tournament has no games');
      await app.pressButtons('Delete tournament');
      await app.captureState('tournaments', 'No tournaments');
      await app.pressButtons('Edit season', 'Delete season');
      await app.captureState('delete-season', 'This deletes the season');
      await app.pressButtons('Delete season');
      await app.captureState('seasons', 'No seasons');
      await app.pressControl('tab', 'Statistics');
      await app.pressButtons('New game');
      await app.captureState('game-without-tournament', 'Add a tournament first');
    },
  },
  {
    name: 'schedule',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.captureState('home', 'Resume game');
      await app.pressButtons('Ice Wolves');
      await app.pressControl('tab', 'Seasons');
      await app.captureState('seasons', 'Latest games');
      await app.pressButtons(/^\d{4}\//);
      await app.captureState('tournaments', 'Season statistics');
      await app.pressButtons('Edit season');
      await app.captureState('season-form', 'Season name');
      await app.pressButtons('Close', /^Regional League/);
      await app.captureState('games', 'Tournament statistics');
      await app.pressButtons('Edit tournament');
      await app.captureState('tournament-form', 'Tournament name');
      await app.pressButtons('Close', /^Tournament statistics/);
      await app.captureState('tournament-statistics', 'Skaters');
      await app.pressButtons('Back', 'New game');
      await app.captureState('new-game', 'Opponent');
    },
  },
  {
    name: 'game-form',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('New game, Ice Wolves', 'Start game');
      await app.captureState('invalid', 'Enter a name');
      await app.fillFields({ Opponent: 'Polar Foxes' });
      await app.pressButtons(/^Tournament,/);
      await app.captureState('tournament', 'Northern Cup');
      await app.pressButtons('Close', 'Penalties and overtime');
      await app.captureScrolledStates('format-and-lineup', 2);
      await app.pressButtons('Final score only', 'Save final score');
      await app.captureState('final-score-invalid', 'Enter 0 to 99');
    },
  },
  {
    name: 'import',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Ice Wolves', 'Import text file');
      await app.captureState('source', 'Or paste your roster');
      await app.pickFile(/^Choose a file/, 'roster.csv', ROSTER_TEXT);
      await app.captureState('preview', 'Will be skipped');
      await app.pressButtons('Close', 'Import contacts');
      await app.page.getByRole('checkbox').first().click();
      await app.captureState('contacts', 'Import 1 player');
      await app.pressButtons('Import 1 player');
      await app.captureState('numbers', 'Numbers and positions');
    },
  },
  {
    name: 'import-refused',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('Ice Wolves', 'Import text file');
      await app.pickFile(/^Choose a file/, 'roster.pdf', '%PDF-1.7');
      await app.captureState('wrong-file', 'This is a PDF');
      await app.setSwitch('isContactsLimited', true);
      await app.pressButtons('Close', 'Import contacts');
      await app.captureState('contacts-limited', 'only some of your contacts');
      await app.page.getByLabel('Search contacts').fill('zzz');
      await app.captureState('contacts-no-match', 'No one found');
      await app.setSwitch('isContactsDenied', true);
      await app.pressButtons('Close', 'Import contacts');
      await app.captureState('contacts-denied', 'No access to your contacts');
    },
  },
];
