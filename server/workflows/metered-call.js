// The one way to call the model for a user: replay a finished id, or reserve a place, do the work and settle.
// Reserving and settling are short transactions, and no connection is held between them.
const { setTimeout: pause } = require('node:timers/promises');
const metering = require('../queries/metering');
const { serverFull } = require('../rules/api-error');
const { dailyCountsOf, dailyLimit, refusalOf } = require('../rules/metering');
const { loadUser, withUserLock } = require('./users');

const SETTLE_RETRY_MS = [100, 500, 1500];

/** Gives `{ replay }` for a finished id and `{ reservation }` for a call that may start. */
function reserve(parts, request) {
  const { limits, settings } = parts;
  return withUserLock(parts, request.userId, async (tx) => {
    const user = await loadUser(parts, request.userId, tx);
    const usage = await metering.readUsage(tx, request);
    if (usage.answer) return { replay: { ...usage.answer, user } };

    const refusal = refusalOf(request, user, usage, limits.freeDailyCalls);
    if (refusal) throw refusal;
    const call = { ...request, isFree: !user.isPro };
    const place = await metering.addReservation(tx, call, limits.reservationMs);
    // Last, because every free account waits on the pool's row until this commits.
    if (call.isFree && !(await metering.drawFromFreePool(tx, settings.freeCallsPerDay))) throw dailyLimit();
    return { reservation: { ...call, ...place } };
  });
}

/** Swaps the reservation for its charges, and gives the user. One that has lapsed gives null, uncharged. */
function settle(parts, reservation, outcome) {
  const { userId, isFree } = reservation;
  return withUserLock(parts, userId, async (tx) => {
    if (!(await metering.removeReservation(tx, reservation))) return null;
    if (outcome.asked) await metering.addDailyUsage(tx, reservation, dailyCountsOf({ isFree, ...outcome }));
    else if (isFree) await metering.returnToFreePool(tx, reservation);
    if (outcome.answer) {
      await metering.saveAnswer(tx, reservation, outcome.answer, parts.limits.answerSeconds);
      if (isFree) await metering.chargeFreeQuota(tx, reservation);
    }
    return loadUser(parts, userId, tx);
  });
}

/** A short break in the database shouldn't waste an answer. Settling twice charges once. */
async function despiteOutage(step) {
  for (const waitMs of SETTLE_RETRY_MS) {
    try {
      return await step();
    } catch (error) {
      if (error.code !== 'UNAVAILABLE') throw error;
      await pause(waitMs);
    }
  }
  return step();
}

/**
 * Runs `work(ask)` at most once for this user, kind ('check' or 'listing') and id, and gives the object that it
 * returned together with the fresh `user`. `ask` is the vision client's, tied to `signal`. Work that throws uses
 * none of the free quota, and counts toward nothing at all if it had not yet asked.
 */
async function meteredCall(parts, { userId, kind, id, signal }, work) {
  const { replay, reservation } = await reserve(parts, { userId, kind, id });
  if (replay) return replay;

  const progress = { asked: false, answered: false };
  async function ask(question) {
    signal.throwIfAborted();
    progress.asked = true;
    return parts.vision.ask({ ...question, signal, onAnswer: () => (progress.answered = true) });
  }
  function finish(answer) {
    const outcome = { ...progress, abandoned: signal.aborted, answer };
    return despiteOutage(() => settle(parts, reservation, outcome));
  }

  let answer;
  try {
    answer = await work(ask);
  } catch (error) {
    await finish(null);
    throw error;
  }
  const user = await finish(answer);
  if (!user) throw serverFull();
  return { ...answer, user };
}

module.exports = { meteredCall };
