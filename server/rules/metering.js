// Who may start a model call, and what a finished one counts toward.
const { DAILY_LIMIT_MESSAGE } = require('@flipwren/common/errors');
const { DAILY_CALLS, FREE_CHECKS, FREE_LISTINGS } = require('@flipwren/common/limits');
const { ApiError } = require('./api-error');

const FREE_QUOTAS = {
  check: {
    size: FREE_CHECKS,
    usedField: 'freeChecksUsed',
    message: 'Your free checks are used up. Go Pro to keep checking.',
  },
  listing: {
    size: FREE_LISTINGS,
    usedField: 'freeListingsUsed',
    message: 'Your free listing is used up. Go Pro to write more.',
  },
};

const dailyLimit = () => new ApiError('DAILY_LIMIT', DAILY_LIMIT_MESSAGE);

/** Why this call may not start, or null. Running calls hold their places, so a burst can't overshoot. */
function refusalOf({ kind, id }, user, { calls, freeCalls, running }, freeDailyCalls) {
  if (running.some((call) => call.kind === kind && call.id === id.toLowerCase())) {
    return new ApiError('IN_PROGRESS', 'This one is still being worked on. Ask again shortly.');
  }
  if (!user.isPro) {
    const quota = FREE_QUOTAS[kind];
    const runningFree = running.filter((call) => call.isFree);
    const taken = user[quota.usedField] + runningFree.filter((call) => call.kind === kind).length;
    if (taken >= quota.size) return new ApiError('FREE_LIMIT', quota.message);
    if (freeCalls + runningFree.length >= freeDailyCalls) return dailyLimit();
  }
  return calls + running.length >= DAILY_CALLS ? dailyLimit() : null;
}

/**
 * What a finished call costs. Fair use counts what the model answered, usably or not, and what the caller
 * abandoned. A free account's daily cap counts all that reached the model. Only success uses the free quota.
 */
const chargesOf = ({ isFree, asked, answered, abandoned, succeeded }) => ({
  calls: Number(answered || (asked && abandoned)),
  freeCalls: Number(isFree && asked),
  returnsToPool: isFree && !asked,
  usesQuota: isFree && succeeded,
});

module.exports = { dailyLimit, refusalOf, chargesOf };
