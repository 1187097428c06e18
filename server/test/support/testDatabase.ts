import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Defaults to the local PostgreSQL and the role of the current user. Neither the socket of a Linux
 * package nor the TCP port of Homebrew and Postgres.app asks that role for a password.
 */
function getAdminUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : 'localhost';
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

export async function connectToDatabase(connectionString: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client;
}

export async function runSql(connectionString: string, text: string, values: unknown[] = []) {
  const client = await connectToDatabase(connectionString);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database, or a copy of `template`. */
export async function createTestDatabase(template = { name: 'template0' }) {
  const name = `hockey_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(
    getAdminUrl(),
    `CREATE DATABASE ${name} TEMPLATE ${template.name} ENCODING 'UTF8'`,
  ).catch((error) => {
    throw new Error(
      `Cannot create a test database (${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL to one where you may create databases.`,
    );
  });
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runSql(getAdminUrl(), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
