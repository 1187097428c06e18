import { sql, type Kysely } from 'kysely';

function defineRecordTable(tableName: string, columns: string, idType = 'uuid'): string {
  return `
    CREATE TABLE ${tableName} (
      "teamId" uuid NOT NULL, id ${idType} NOT NULL, "updatedAt" bigint NOT NULL,
      version bigint NOT NULL, "byteCount" integer NOT NULL, deleted boolean NOT NULL,
      ${columns},
      PRIMARY KEY ("teamId", id));
    CREATE INDEX ${tableName}_by_version ON ${tableName} ("teamId", version)`;
}

const STATEMENTS = [
  `CREATE TABLE account (
     id uuid PRIMARY KEY, username text NOT NULL UNIQUE CHECK (username = lower(username)),
     email text, "passwordHash" text NOT NULL)`,
  `CREATE TABLE session (
     id uuid PRIMARY KEY, "userId" uuid NOT NULL REFERENCES account ON DELETE CASCADE,
     generation integer NOT NULL, "expiresAt" timestamptz NOT NULL)`,
  'CREATE INDEX session_by_user ON session ("userId")',
  `CREATE TABLE reset_code (
     "userId" uuid PRIMARY KEY REFERENCES account ON DELETE CASCADE, "codeHash" text NOT NULL,
     "expiresAt" timestamptz NOT NULL)`,
  `CREATE TABLE throttle (
     key text PRIMARY KEY, "attemptCount" integer NOT NULL, "expiresAt" timestamptz NOT NULL)`,
  `CREATE TABLE team_state (
     "teamId" uuid PRIMARY KEY, "ownerId" uuid REFERENCES account ON DELETE SET NULL,
     "teamState" text NOT NULL DEFAULT 'active', epoch uuid NOT NULL DEFAULT gen_random_uuid(),
     version bigint NOT NULL DEFAULT 0)`,
  'CREATE INDEX team_state_by_owner ON team_state ("ownerId")',
  `CREATE TABLE membership (
     "teamId" uuid NOT NULL REFERENCES team_state,
     "userId" uuid NOT NULL REFERENCES account ON DELETE CASCADE, "isAccepted" boolean NOT NULL,
     PRIMARY KEY ("teamId", "userId"))`,
  'CREATE INDEX membership_by_user ON membership ("userId")',

  defineRecordTable(
    'team',
    `name text NOT NULL, category text NOT NULL, "isSample" boolean NOT NULL,
     "createdAt" bigint NOT NULL`,
  ),
  defineRecordTable(
    'player',
    `"firstName" text NOT NULL, "lastName" text NOT NULL, number integer, position text NOT NULL,
     active boolean NOT NULL`,
  ),
  defineRecordTable('season', 'name text NOT NULL, "startDate" text, "endDate" text'),
  defineRecordTable(
    'tournament',
    '"seasonId" uuid NOT NULL, name text NOT NULL, type text NOT NULL',
  ),
  defineRecordTable(
    'game',
    `"tournamentId" uuid NOT NULL, opponent text NOT NULL, "startsAt" bigint NOT NULL,
     home boolean NOT NULL, "startingGoalieId" uuid, periods integer NOT NULL,
     "periodMinutes" integer NOT NULL, "overtimeMinutes" integer NOT NULL,
     "overtimeSkaterCount" integer NOT NULL, "minorPenaltySeconds" integer NOT NULL,
     "majorPenaltySeconds" integer NOT NULL, "shouldRunCoincidentalMinors" boolean NOT NULL`,
  ),
  defineRecordTable(
    'game_clock',
    `"gameId" uuid NOT NULL, "deviceId" uuid NOT NULL, period integer NOT NULL,
     "elapsedMs" integer NOT NULL, "startedAt" bigint, "isShootout" boolean NOT NULL`,
  ),
  defineRecordTable(
    'game_result',
    `"endPeriod" integer NOT NULL, "endClockSeconds" integer, "shootoutWinner" text,
     "finalScoreFor" integer, "finalScoreAgainst" integer`,
  ),
  defineRecordTable(
    'lineup',
    `"gameId" uuid NOT NULL, "playerId" uuid NOT NULL, number integer, position text NOT NULL,
     "sortOrder" integer NOT NULL`,
  ),
  // The id of a built-in action is its key, such as 'goal'.
  defineRecordTable(
    'action_type',
    `label text NOT NULL, enabled boolean NOT NULL, "sortOrder" integer NOT NULL,
     "hasLocationStep" boolean NOT NULL, "isInverse" boolean NOT NULL`,
    'text',
  ),
  defineRecordTable(
    'event',
    `"gameId" uuid NOT NULL, "actionTypeId" text NOT NULL, period integer NOT NULL,
     "clockSeconds" integer NOT NULL, "createdAt" bigint NOT NULL, "playerId" uuid,
     x double precision, y double precision, "penaltyMinutes" integer, "assist1Id" uuid,
     "assist2Id" uuid, "onIceIds" uuid[] NOT NULL, "shotEventId" uuid, "strengthOverride" text,
     "isPenaltyShot" boolean NOT NULL, "isEmptyNet" boolean NOT NULL,
     "isBenchPenalty" boolean NOT NULL, "isConfirmedDistinct" boolean NOT NULL, "deviceId" uuid`,
  ),
  defineRecordTable(
    'sent_report',
    `scope text NOT NULL, "scopeId" uuid NOT NULL, language text NOT NULL, "sentAt" bigint NOT NULL,
     subject text NOT NULL, "bodyText" text NOT NULL, "bodyHtml" text NOT NULL`,
  ),
];

export async function createTables(database: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(database);
}
