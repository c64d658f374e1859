// Lets one request at a time change an item's listing, across all processes.
const { lockListing, unlockListing } = require('../../queries/ebay-listings');
const { ApiError } = require('../../rules/api-error');

/** Runs `work(keepLocked)`. Once that is called, the lock is left to lapse instead of being released. */
async function withListingLock({ db, limits }, item, work) {
  const lockId = await lockListing(db, item, limits.ebayLockMs);
  if (!lockId)
    throw new ApiError('IN_PROGRESS', 'eBay is still working on this listing. Try again in a minute.');
  let kept = false;
  try {
    return await work(() => (kept = true));
  } finally {
    // A lock that can't be released lapses, and what eBay did must still reach the caller.
    if (!kept) await unlockListing(db, lockId).catch(() => {});
  }
}

module.exports = { withListingLock };
