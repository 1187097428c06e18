import type { Scenario } from '../runScenario';

export const LIVE_ENTRY_SCENARIOS: Scenario[] = [
  {
    name: 'live-entry',
    fixture: 'live',
    isPrimary: true,
    async runSteps(app) {
      await app.pressButtons('Resume game');
      await app.captureState('power-play', 'End period');
      await app.pressButtons('Goal');
      await app.captureState('scorer', 'Who scored?');
      await app.pressButtons('17 Lindqvist');
      await app.captureState('goal-location', 'Goal recorded');
      await app.pressButtons(/^Rink/);
      await app.pressControl('checkbox', '9 Novak');
      await app.captureState('assists', 'A1');
      await app.pressButtons('Done', 'More', /^Add an earlier event/);
      await app.captureState('add-event', 'Time left on the scoreboard');
    },
  },
  {
    name: 'live-sheets',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('Resume game', 'Shot on goal', '9 Novak');
      await app.captureState('shot-location', 'Shot recorded');
      await app.pressButtons('Skip', 'Opponent penalty');
      await app.captureState('opponent-penalty', 'How many minutes?');
      await app.pressButtons('2 min', /^Change goalie/);
      await app.captureState('goalie', 'Who is in goal?');
      await app.pressButtons('Empty net', 'Goal against');
      await app.captureState('empty-net-goal', 'Who was in goal?');
      await app.pressButtons('Empty net', 'Next: on ice');
      await app.captureState('on-ice', 'Lindqvist');
      await app.pressControl('radio', 'Strength');
      await app.captureState('strength', 'Penalty shot');
      await app.pressButtons('Done', 'Penalty');
      await app.captureState('penalty-player', 'Who took the penalty?');
      await app.pressButtons('44 Olsen');
      await app.captureState('penalty-minutes', 'Penalty recorded');
      await app.pressButtons('Done', 'Set the clock');
      await app.captureState('clock', 'Counts down');
      await app.pressButtons('Close', 'More');
      await app.captureState('menu', 'Add an earlier event');
      await app.pressButtons(/^Add a late player/);
      await app.captureState('late-player', 'Add to game');
    },
  },
  {
    name: 'intermission',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('Resume game', 'End period', 'Go to 3rd period', 'Goal');
      await app.captureState('goal', 'Who scored?');
      await app.pressButtons('Close', 'More', /^Add an earlier event/, 'Action, Goal');
      await app.pressControl('radio', 'Goalie change');
      await app.pressControl('radio', '1st');
      await app.fillFields({ 'Time left on the scoreboard': '1000' });
      await app.pressButtons(/^Goalie,/, '35 Aalto', 'Save');
      await app.captureState('late-goalie-change', 'Move these shots?');
      await app.pressButtons('Leave as entered', 'Live statistics');
      await app.captureState('shots-with-another-goalie', 'not with the goalie who was in net');
      await app.pressButtons(
        'More',
        /^Game details/,
        ...Array<string>(5).fill('Decrease Period length'),
        'Save',
      );
      await app.captureState('format-conflict', 'entries after that period length');
    },
  },
  {
    name: 'no-goalie',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('New game, Ice Wolves');
      await app.fillFields({ Opponent: 'Polar Foxes' });
      await app.pressControl('radio', 'Decide later');
      await app.pressButtons('Start game', /^Change goalie/);
      await app.captureState('starter', 'Who started in goal?');
    },
  },
  {
    name: 'whole-game',
    fixture: 'live',
    async runSteps(app) {
      await app.pressButtons('New game, Ice Wolves');
      await app.fillFields({ Opponent: 'Polar Foxes' });
      await app.pressControl('radio', '30 Berg');
      await app.pressButtons('Start game');
      await app.captureState('no-events', 'Tap an action');
      await app.pressButtons('End game');
      await app.captureState('early-end', 'Played to the end');
      await app.pressButtons('Close', 'End period');
      await app.captureState('end-period', 'End the 1st period?');
      await app.pressButtons('Go to 2nd period', 'End period', 'Go to 3rd period', 'End period');
      await app.captureState('tied', 'Tied at 0–0');
      await app.pressButtons('Overtime');
      await app.captureState('overtime', 'Overtime length');
      await app.pressButtons(
        'Go to overtime',
        'End period',
        'Shootout',
        'We scored',
        '9 Novak',
        'They missed',
      );
      await app.captureState('shootout', 'Shootout save');
      await app.pressButtons('End game');
      await app.captureState('shootout-winner', 'Who won the shootout?');
      await app.pressButtons('End game');
      await app.pressControl('tab', 'Game');
      await app.captureState('final', 'Shot map');
    },
  },
];
