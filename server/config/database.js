// The one PostgreSQL pool, its transactions and the migrations. An outage surfaces as UNAVAILABLE.
const os = require('node:os');
const path = require('node:path');
const pg = require('pg');
const { ApiError } = require('../rules/api-error');

const MIGRATIONS = path.join(__dirname, '..', 'migrations');
const POOL_SIZE = 10;
const CONNECT_MS = 5000;
const QUERY_MS = 10_000;
// SQLSTATE classes that blame the connection or the server's state, not the statement.
const OUTAGE_STATE = /^(08|25|28|3D|40|53|55|57|58)/;

/** pg takes its default user from $USER, which a container may lack; psql asks the operating system. */
function connectionOptions(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', os.userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: CONNECT_MS };
}

function rethrow(error) {
  if (error instanceof pg.DatabaseError && !OUTAGE_STATE.test(error.code)) throw error;
  throw new ApiError('UNAVAILABLE', 'Flipwren is unavailable right now. Try again in a moment.', {
    cause: error,
  });
}

const statementNames = new Map();

/** A named statement is parsed and planned once for each connection, which is most of what ours cost. */
function prepared(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement-${statementNames.size}`);
  return { name: statementNames.get(text), text };
}

const queryOn = (target) => (statement, values) =>
  target.query(values ? prepared(statement) : statement, values).catch(rethrow);

/** Gives `{ query, transaction, close }`. Functions in queries/ take it, or a transaction's `tx`, first. */
function openDatabase(databaseUrl, log) {
  const pool = new pg.Pool({
    ...connectionOptions(databaseUrl),
    application_name: 'flipwren',
    max: POOL_SIZE,
    keepAlive: true,
    query_timeout: QUERY_MS,
    // A process that freezes mid-transaction must not keep its row locks.
    idle_in_transaction_session_timeout: QUERY_MS,
  });
  // Unheard, a dropped connection's error event would end the process. One in use also fails its query.
  pool.on('error', (error) => log.error(`Lost a database connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow);
    const query = queryOn(client);
    let broken = false;
    try {
      await query('BEGIN');
      const result = await work({ query });
      await query('COMMIT');
      return result;
    } catch (error) {
      // A connection that has gone silent is dropped, which rolls back too, without a second wait.
      broken = error.code === 'UNAVAILABLE';
      if (!broken) await query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { query: queryOn(pool), transaction, close: () => pool.end() };
}

/** Brings the schema up to date. Processes that start together take turns on an advisory lock. */
async function migrate(databaseUrl) {
  const { runner } = await import('node-pg-migrate');
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect().catch((error) => {
    throw new Error(`The database at DATABASE_URL can't be reached: ${error.message || error.code}`);
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

module.exports = { connectionOptions, openDatabase, migrate };
