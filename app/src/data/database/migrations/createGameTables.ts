function defineRecordTable(tableName: string, columns: string): string {
  return `CREATE TABLE ${tableName} (
    teamId TEXT NOT NULL, id TEXT NOT NULL, updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
    ${columns},
    PRIMARY KEY (teamId, id))`;
}

export const CREATE_GAME_TABLES = [
  defineRecordTable(
    'team',
    `name TEXT NOT NULL, category TEXT NOT NULL, isSample INTEGER NOT NULL,
     createdAt INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'player',
    `firstName TEXT NOT NULL, lastName TEXT NOT NULL, number INTEGER, position TEXT NOT NULL,
     active INTEGER NOT NULL`,
  ),
  defineRecordTable('season', 'name TEXT NOT NULL, startDate TEXT, endDate TEXT'),
  defineRecordTable('tournament', 'seasonId TEXT NOT NULL, name TEXT NOT NULL, type TEXT NOT NULL'),
  defineRecordTable(
    'game',
    `tournamentId TEXT NOT NULL, opponent TEXT NOT NULL, startsAt INTEGER NOT NULL,
     home INTEGER NOT NULL, startingGoalieId TEXT, periods INTEGER NOT NULL,
     periodMinutes INTEGER NOT NULL, overtimeMinutes INTEGER NOT NULL,
     overtimeSkaterCount INTEGER NOT NULL, minorPenaltySeconds INTEGER NOT NULL,
     majorPenaltySeconds INTEGER NOT NULL, shouldRunCoincidentalMinors INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'game_clock',
    `gameId TEXT NOT NULL, deviceId TEXT NOT NULL, period INTEGER NOT NULL,
     elapsedMs INTEGER NOT NULL, startedAt INTEGER, isShootout INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'game_result',
    `endPeriod INTEGER NOT NULL, endClockSeconds INTEGER, shootoutWinner TEXT,
     finalScoreFor INTEGER, finalScoreAgainst INTEGER`,
  ),
  defineRecordTable(
    'lineup',
    `gameId TEXT NOT NULL, playerId TEXT NOT NULL, number INTEGER, position TEXT NOT NULL,
     sortOrder INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'action_type',
    `label TEXT NOT NULL, enabled INTEGER NOT NULL, sortOrder INTEGER NOT NULL,
     hasLocationStep INTEGER NOT NULL, isInverse INTEGER NOT NULL`,
  ),
  defineRecordTable(
    'event',
    `gameId TEXT NOT NULL, actionTypeId TEXT NOT NULL, period INTEGER NOT NULL,
     clockSeconds INTEGER NOT NULL, createdAt INTEGER NOT NULL, playerId TEXT, x REAL, y REAL,
     penaltyMinutes INTEGER, assist1Id TEXT, assist2Id TEXT, onIceIds TEXT NOT NULL,
     shotEventId TEXT, strengthOverride TEXT, isPenaltyShot INTEGER NOT NULL,
     isEmptyNet INTEGER NOT NULL, isBenchPenalty INTEGER NOT NULL,
     isConfirmedDistinct INTEGER NOT NULL, deviceId TEXT`,
  ),
  defineRecordTable(
    'sent_report',
    `scope TEXT NOT NULL, scopeId TEXT NOT NULL, language TEXT NOT NULL, sentAt INTEGER NOT NULL,
     subject TEXT NOT NULL, bodyText TEXT NOT NULL, bodyHtml TEXT NOT NULL`,
  ),
  'CREATE INDEX game_by_tournament ON game (teamId, tournamentId)',
  'CREATE INDEX game_clock_by_game ON game_clock (teamId, gameId)',
  'CREATE INDEX lineup_by_game ON lineup (teamId, gameId)',
  'CREATE INDEX event_by_game ON event (teamId, gameId, period, clockSeconds)',

  `CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT, teamId TEXT NOT NULL, recordType TEXT NOT NULL,
     recordId TEXT NOT NULL, UNIQUE (teamId, recordType, recordId))`,
  'CREATE INDEX outbox_by_team ON outbox (teamId, sequence)',
  `CREATE TABLE box_score_cache (
     teamId TEXT NOT NULL, gameId TEXT NOT NULL, statisticsVersion INTEGER NOT NULL,
     status TEXT NOT NULL, ending TEXT NOT NULL, scoreFor INTEGER NOT NULL,
     scoreAgainst INTEGER NOT NULL, boxScoreJson TEXT NOT NULL, PRIMARY KEY (teamId, gameId))`,
  `CREATE TABLE undo_entry (
     sequence INTEGER PRIMARY KEY, teamId TEXT NOT NULL, gameId TEXT NOT NULL,
     eventId TEXT NOT NULL, assistPlayerId TEXT)`,
  'CREATE INDEX undo_entry_by_game ON undo_entry (teamId, gameId)',
  'CREATE TABLE setting (name TEXT NOT NULL PRIMARY KEY, valueJson TEXT NOT NULL)',
  'CREATE TABLE device (id TEXT NOT NULL)',
];
