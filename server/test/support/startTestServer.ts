import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../../src/readConfig';
import { startServer } from '../../src/startServer';
import { createTestDatabase, runSql } from './testDatabase';

async function startSmtpServer(mails) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      mails.push({ to: session.envelope.rcptTo[0].address, text: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return smtpServer;
}

/** The real server on a loopback port, with a database and an SMTP server of its own. */
export async function startTestServer(environment = {}) {
  let database = await createTestDatabase();
  const mails = [];
  const smtpServer = await startSmtpServer(mails);
  const settings = {
    TOKEN_SECRET: randomUUID(),
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    LOG_LEVEL: 'silent',
    ...environment,
  };
  const getEnvironment = () => ({ ...settings, DATABASE_URL: database.url });
  const startReplica = (port = '0') => startServer(readConfig({ ...getEnvironment(), PORT: port }));
  let server = await startReplica();
  const { url } = server;

  async function runWhileStopped(work) {
    await server.stop();
    const result = await work();
    server = await startReplica(new URL(url).port);
    return result;
  }

  return {
    url,
    mails,
    getEnvironment,
    startReplica,
    runSql: (statement, values = []) => runSql(database.url, statement, values),
    countRows: async (type, { teamId }) =>
      (await runSql(database.url, `SELECT id FROM ${type} WHERE "teamId" = $1`, [teamId])).length,
    createBackup: () => runWhileStopped(() => createTestDatabase(database)),
    restoreBackup: (backup) =>
      runWhileStopped(async () => {
        await database.drop();
        database = backup;
      }),
    async stop() {
      await server.stop();
      await new Promise((resolve) => smtpServer.close(resolve));
      await database.drop();
    },
  };
}
