// A refusal or failure that the caller is meant to see, under one of the API's codes.
const { ERROR_STATUS } = require('@flipwren/common/errors');

class ApiError extends Error {
  /** Whatever is in `extra` is sent beside the code and message, except `cause`, which is only logged. */
  constructor(code, message, { cause, ...extra } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.extra = extra;
  }
}

/** `fields` is `{ fieldName: message }`; the first message also heads the reply. */
const invalidInput = (fields) => new ApiError('INVALID_INPUT', Object.values(fields)[0], { fields });

const signedOut = () => new ApiError('SIGNED_OUT', 'Sign in to continue.');

const serverFull = () => new ApiError('UNAVAILABLE', 'Flipwren is busy right now. Try again in a moment.');

/** `problem` tells the operator, in the log, what was wrong with the model or its answer. */
const modelFailed = (problem) =>
  new ApiError('AI_FAILED', "The photo couldn't be analyzed this time. Try again.", {
    cause: new Error(`Model: ${problem}`),
  });

const modelTimedOut = () => new ApiError('AI_TIMEOUT', 'Analyzing the photo took too long. Try again.');

module.exports = { ApiError, invalidInput, signedOut, serverFull, modelFailed, modelTimedOut };
