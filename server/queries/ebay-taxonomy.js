// SQL for the shared copy of eBay's category data.

async function findTaxonomy(db, key) {
  const { rows } = await db.query('SELECT value FROM ebay_taxonomy WHERE key = $1 AND expires_at > now()', [
    key,
  ]);
  return rows[0]?.value;
}

async function saveTaxonomy(db, key, value, seconds) {
  await db.query(
    `INSERT INTO ebay_taxonomy (key, value, expires_at) VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (key) DO UPDATE SET value = $2, expires_at = EXCLUDED.expires_at`,
    [key, JSON.stringify(value), seconds],
  );
}

async function forgetTaxonomy(db, key) {
  await db.query('DELETE FROM ebay_taxonomy WHERE key = $1', [key]);
}

module.exports = { findTaxonomy, saveTaxonomy, forgetTaxonomy };
