import fc from 'fast-check';

const ACTION_IDS = [
  'goal',
  'goal_against',
  'shot_on_goal',
  'shot_missed',
  'save',
  'penalty',
  'opponent_penalty',
  'faceoff_won',
  'faceoff_lost',
  'blocked_shot',
  'goalie_change',
];

/** Generates inputs for `recordGameEvent` within a 3 × 20 game. */
export function createEventArbitrary(playerIds) {
  const playerIdArbitrary = fc.option(fc.constantFrom(...playerIds));
  return fc.record({
    actionTypeId: fc.constantFrom(...ACTION_IDS),
    period: fc.integer({ min: 1, max: 3 }),
    clockSeconds: fc.integer({ min: 0, max: 1200 }),
    playerId: playerIdArbitrary,
    assist1Id: playerIdArbitrary,
    onIceIds: fc.subarray(playerIds),
    penaltyMinutes: fc.constantFrom(2, 4, 5, 10),
  });
}
