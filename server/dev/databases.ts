import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

/** The default names its user because pg would read $USER, which many containers leave unset. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/team_maker_dev`;

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of the database `name` on the server of DEV_DATABASE_URL. */
function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function runAdminStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

/** A cluster made without a locale defaults to SQL_ASCII, in which the length constraints would count bytes. */
function createDatabase(name: string): Promise<void> {
  return runAdminStatement(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
}

/** Ends this role's connections only: a role that is not a superuser may not signal an autovacuum worker. */
export function terminateConnections(databaseName: string): Promise<void> {
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid, ${CONNECTION_TIMEOUT_MS}) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(databaseName)} AND usename = current_user`,
  );
}

/** WITH (FORCE) needs a superuser while autovacuum runs, whereas a plain DROP cancels the worker. */
async function dropDatabase(name: string): Promise<void> {
  await terminateConnections(name);
  await runAdminStatement(`DROP DATABASE ${escapeIdentifier(name)}`);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runStatement(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_DATABASE_SQLSTATE) throw error;
    const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    await createDatabase(name);
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `team_maker_temporary_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Prints one line with the address tried, without its password, and exits with code 1. */
export function exitWithConnectionError(error: NodeJS.ErrnoException): never {
  const url = URL.parse(DEV_DATABASE_URL);
  const address = url
    ? `${url.protocol}//${url.username && `${url.username}@`}${url.host}${url.pathname}`
    : 'an invalid URL';
  console.error(`Cannot use PostgreSQL at ${address} (${error.message || error.code}). Start it, or set DATABASE_URL.`);
  process.exit(1);
}
