// What tests and the dev controls can make the stand-in do. Without a `username`, a switch acts on every seller.
const { deletionNotice } = require('./notices');
const { cancelOrder, placeOrder } = require('./orders');

function createSwitches(world) {
  const sellersNamed = (username) => (username ? [world.seller(username)] : [...world.sellers.values()]);

  /** Live listings as a buyer sees them, oldest first. */
  const liveListings = (username) =>
    sellersNamed(username)
      .flatMap((seller) => seller.listings)
      .filter(({ status }) => status === 'ACTIVE')
      .sort((a, b) => a.listingId - b.listingId);

  function dropTokens(tokens, username) {
    for (const [token, { seller }] of tokens)
      if (!username || seller?.username === username) tokens.delete(token);
  }

  return {
    liveListings,
    seller: world.seller,
    images: world.images,
    /** Sizes that eBay has stopped taking since its taxonomy was last read. */
    retiredSizes: world.retiredSizes,
    /** The operationId, or OAuth grant type, of every call so far. */
    calls: world.calls,
    tokens: () => [...world.accessTokens.keys(), ...world.refreshTokens.keys()],
    deletionNotice: (username) => deletionNotice(world, world.seller(username)),

    /** The server should recover from this one without the seller noticing. */
    expireAccessTokens: (username) => dropTokens(world.accessTokens, username),

    /** As after a change of eBay password: the seller has to reconnect. */
    expireSignIn(username) {
      dropTokens(world.accessTokens, username);
      dropTokens(world.refreshTokens, username);
    },

    /** The next `times` calls of `operation` ('*' for any) meet `mode`: 500, 504, 403, 429 or 'lost'. */
    fail(operation, mode, times = 1) {
      world.faults.push({ operation, mode, times });
    },

    /** Stalls the next call of `operation`. Resolves when it arrives, with a function that lets it go on. */
    hold: (operation) =>
      new Promise((arrived) => {
        world.faults.push({ operation, times: 1, hold: () => new Promise((release) => arrived(release)) });
      }),

    setLatency(milliseconds) {
      world.latencyMs = milliseconds;
    },

    /** Ends every fault and delay, and forgets the calls. Sellers and their listings stay. */
    reset() {
      Object.assign(world, { faults: [], latencyMs: 0 });
      world.calls.length = 0;
      world.retiredSizes.clear();
    },

    /** A buyer orders `listings`, or the newest live one. Gives the order, or null with nothing to buy. */
    sell({ username, listings = liveListings(username).slice(-1), ...amounts } = {}) {
      return listings.length > 0 ? placeOrder(world, listings, amounts) : null;
    },

    cancelLastOrder(username) {
      for (const { orders } of sellersNamed(username)) if (orders.length > 0) cancelOrder(orders[0]);
    },
  };
}

module.exports = { createSwitches };
