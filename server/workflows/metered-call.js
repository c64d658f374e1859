// The one way to call the model for a user: replay a finished id, or reserve a place, do the work and settle.
// Reserving and settling are short transactions, and no connection is held between them.
const { setTimeout: pause } = require('node:timers/promises');
const { addReservation, drawFromFreePool, readStanding, settleReservation } = require('../queries/metering');
const { modelTimedOut, serverFull } = require('../rules/api-error');
const { chargesOf, dailyLimit, refusalOf } = require('../rules/metering');
const { describeUser, withUserLock } = require('./users');

const SETTLE_RETRY_MS = [100, 500, 1500];
// Work ends this long before its reservation does. A call that outlived it would count toward no limit.
const SETTLING_MS = 5000;

/** Gives `{ replay }` for a finished id, and `{ reservationId, isFree }` for a call that may start. */
function reserve(parts, request) {
  const { limits, settings } = parts;
  return withUserLock(parts, request.userId, async (tx) => {
    const { user, answer, usage } = await readStanding(tx, request);
    if (answer) return { replay: { ...answer, user: describeUser(parts, user) } };

    const refusal = refusalOf(request, user, usage, limits.freeDailyCalls);
    if (refusal) throw refusal;
    const isFree = !user.isPro;
    const reservationId = await addReservation(tx, { ...request, isFree }, limits.reservationMs);
    // Last, because every free account waits on the pool's row until this commits.
    if (isFree && !(await drawFromFreePool(tx, settings.freeCallsPerDay))) throw dailyLimit();
    return { reservationId, isFree };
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
 * Runs `work(ask, stop)` at most once for this user, kind ('check' or 'listing') and id, and gives the object that
 * it returned together with the fresh `user`. `stop` aborts with `signal` or when time is up, and `ask` is the vision
 * client's, tied to it. Work that throws uses none of the free quota, and nothing at all if it had not yet asked.
 */
async function meteredCall(parts, { userId, kind, id, signal }, work) {
  const { replay, reservationId, isFree } = await reserve(parts, { userId, kind, id });
  if (replay) return replay;

  const clock = new AbortController();
  const timer = setTimeout(() => clock.abort(modelTimedOut()), parts.limits.reservationMs - SETTLING_MS);
  const stop = AbortSignal.any([signal, clock.signal]);

  const progress = { asked: false, answered: false };
  async function ask(question) {
    stop.throwIfAborted();
    progress.asked = true;
    return parts.vision.ask({ ...question, signal: stop, onAnswer: () => (progress.answered = true) });
  }
  function finish(answer) {
    const charges = chargesOf({ ...progress, isFree, abandoned: signal.aborted, succeeded: answer !== null });
    const outcome = { charges, answer, answerSeconds: parts.limits.answerSeconds };
    return despiteOutage(() =>
      withUserLock(parts, userId, (tx) => settleReservation(tx, reservationId, outcome)),
    );
  }

  let answer;
  try {
    answer = await work(ask, stop);
  } catch (error) {
    await finish(null);
    throw error;
  } finally {
    clearTimeout(timer);
  }
  const user = await finish(answer);
  if (!user) throw serverFull();
  return { ...answer, user: describeUser(parts, user) };
}

module.exports = { meteredCall };
