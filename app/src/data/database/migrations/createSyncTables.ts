export const CREATE_SYNC_TABLES = [
  'CREATE TABLE account (id TEXT NOT NULL, username TEXT NOT NULL, lastSyncAt INTEGER)',
  `CREATE TABLE team_link (
     teamId TEXT NOT NULL PRIMARY KEY, userId TEXT NOT NULL, username TEXT NOT NULL,
     role TEXT NOT NULL, state TEXT NOT NULL, epoch TEXT, cursor INTEGER NOT NULL)`,
  'ALTER TABLE outbox ADD COLUMN rejectionCode TEXT',
  'CREATE INDEX outbox_rejections ON outbox (teamId) WHERE rejectionCode IS NOT NULL',
];
