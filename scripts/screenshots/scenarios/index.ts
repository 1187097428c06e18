import type { Scenario } from '../runScenario';
import { ACCOUNT_SCENARIOS } from './account';
import { EXTREME_SCENARIOS } from './extremes';
import { FAILURE_SCENARIOS } from './failures';
import { LIVE_ENTRY_SCENARIOS } from './liveEntry';
import { SETTINGS_SCENARIOS } from './settings';
import { STATISTICS_SCENARIOS } from './statistics';
import { TEAM_SCENARIOS } from './teams';

export const SCENARIOS: Scenario[] = [
  ...TEAM_SCENARIOS,
  ...LIVE_ENTRY_SCENARIOS,
  ...STATISTICS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
  ...EXTREME_SCENARIOS,
  ...FAILURE_SCENARIOS,
];
