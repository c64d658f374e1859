// Databases for development, tests and benchmarks, on the PostgreSQL server that DATABASE_URL names.
const { randomBytes } = require('node:crypto');
const pg = require('pg');
const { connectionOptions } = require('../../server/config/database');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/flipwren_dev';
const NO_SUCH_DATABASE = '3D000';
const ALREADY_MADE = ['42P04', '23505'];

const devDatabaseUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

const siblingUrl = (databaseUrl, name) => Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

/** One plain line that says what to do, under the original's code. */
function explain(error, databaseUrl) {
  const place = new URL(databaseUrl).host || 'its local socket';
  const message =
    error instanceof pg.DatabaseError || !error.code
      ? `PostgreSQL at ${place} didn't let us in (${error.message}). Set DATABASE_URL to an address and user that work.`
      : `No PostgreSQL server answers at ${place}. Start one, or set DATABASE_URL to its address.`;
  return Object.assign(new Error(message), { code: error.code });
}

async function runOn(databaseUrl, statement) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect().catch((error) => Promise.reject(explain(error, databaseUrl)));
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement from outside the database, as creating, dropping or closing it needs. */
const administer = (databaseUrl, statement) => runOn(siblingUrl(databaseUrl, 'postgres'), statement);

/** Creates the database if it is missing, and gives its address. */
async function ensureDatabase(databaseUrl = devDatabaseUrl()) {
  try {
    await runOn(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await administer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`).catch((failure) => {
      if (!ALREADY_MADE.includes(failure.code)) throw failure;
    });
  }
  return databaseUrl;
}

/** A new, empty database on the same server: `{ name, url, drop }`. */
async function createThrowawayDatabase() {
  const name = `flipwren_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  await administer(url, `CREATE DATABASE ${name}`);
  return { name, url, drop: () => administer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}

module.exports = { administer, ensureDatabase, createThrowawayDatabase };
