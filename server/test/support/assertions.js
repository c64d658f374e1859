// Assertions about the API's replies and what it leaves in the database.
const assert = require('node:assert/strict');
const { ERROR_STATUS } = require('@flipwren/common/errors');

/** The reply is our envelope with this code, its status, and a message that matches `wording`. */
function assertRefused({ status, body }, code, wording = /./) {
  assert.deepEqual([status, body.success, body.code], [ERROR_STATUS[code], false, code]);
  assert.match(body.message, wording);
}

/** How many replies ended in each way, such as `{ OK: 3, FREE_LIMIT: 17 }`. */
function tally(replies) {
  const counts = {};
  for (const { body } of replies) {
    const outcome = body.success ? 'OK' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** The tables that hold this text anywhere. */
async function tablesHolding(db, text) {
  const { rows } = await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const names = [];
  for (const { tablename } of rows) {
    const found = await db.query(`SELECT FROM ${tablename} AS entry WHERE strpos(entry::text, $1) > 0`, [
      text,
    ]);
    if (found.rowCount > 0) names.push(tablename);
  }
  return names;
}

module.exports = { assertRefused, tally, tablesHolding };
