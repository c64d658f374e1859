// A call to eBay that failed. It holds no token and no request, so it is safe to log.
const NO_REPLY = 0;

class EbayError extends Error {
  constructor(status = NO_REPLY, body = null) {
    const errors = Array.isArray(body?.errors) ? body.errors : [];
    const reason = body?.error ?? errors.map(({ errorId }) => errorId).join(', ');
    super(status === NO_REPLY ? 'eBay gave no usable reply' : `eBay answered ${status} (${reason})`);
    this.name = 'EbayError';
    this.ebayStatus = status;
    this.errors = errors;
    this.oauthError = body?.error;
  }

  has(...errorIds) {
    return this.errors.some(({ errorId }) => errorIds.includes(errorId));
  }

  /** The token is invalid, or lacks the permission. */
  get refusesToken() {
    return this.has(1001, 1100);
  }

  /** eBay may or may not have acted on the call. */
  get isUncertain() {
    return this.ebayStatus === NO_REPLY || this.ebayStatus >= 500;
  }
}

/** A `catch` handler that treats the given error ids as an empty answer. */
const allowing =
  (...errorIds) =>
  (error) => {
    if (error instanceof EbayError && error.has(...errorIds)) return null;
    throw error;
  };

module.exports = { EbayError, allowing };
