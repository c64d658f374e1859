// The reply envelope, for success and for every failure, and noticing a caller who has stopped waiting for it.
const { finished } = require('node:stream');
const { ApiError, invalidInput } = require('../rules/api-error');

const RETRY_AFTER_SECONDS = 2;

const sendData = (res, data = {}) => res.json({ success: true, data });

/** A signal that aborts if the caller hangs up before the reply, or already has. */
function hangUpSignal(res) {
  const controller = new AbortController();
  finished(res, () => res.writableEnded || controller.abort());
  return controller.signal;
}

function unknownRoute() {
  throw new ApiError('NOT_FOUND', 'There is no such route.');
}

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return invalidInput({ path: 'This address is malformed.' });
  // Express's body parsers set `expose` on what is the caller's fault.
  if (error.expose) {
    return error.status === 413
      ? new ApiError('TOO_LARGE', 'This request is too large.')
      : invalidInput({ body: "This request couldn't be read. Send valid JSON." });
  }
  return new ApiError('SERVER_FAULT', 'Something went wrong on our side. Try again.', { cause: error });
}

/** Only a message or a stack is logged: an error's other properties may hold what the user sent. */
function describeFailure({ code, message, cause }) {
  return `${code}: ${code === 'SERVER_FAULT' ? cause?.stack : cause?.message || cause?.code || message}`;
}

function sendFailure(log) {
  return (error, _req, res, _next) => {
    if (error.name === 'AbortError' && res.destroyed) return;
    const failure = asApiError(error);
    if (failure.status >= 500) log.error(describeFailure(failure));
    if (failure.code === 'UNAVAILABLE') res.set('Retry-After', RETRY_AFTER_SECONDS);
    res
      .status(failure.status)
      .json({ success: false, code: failure.code, message: failure.message, ...failure.extra });
  };
}

module.exports = { sendData, hangUpSignal, unknownRoute, sendFailure };
