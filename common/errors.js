// The API's error codes and the HTTP status each is sent with. The app acts on the code, never the wording.
const ERROR_STATUS = {
  INVALID_INPUT: 400,
  BAD_PHOTO: 400,
  BAD_LOGIN: 401,
  SIGNED_OUT: 401,
  EBAY_RECONNECT: 401,
  FREE_LIMIT: 402,
  NOT_FOUND: 404,
  IN_PROGRESS: 409,
  TOO_LARGE: 413,
  NO_ITEM: 422,
  EBAY_REFUSED: 422,
  DAILY_LIMIT: 429,
  TOO_MANY_ATTEMPTS: 429,
  SERVER_FAULT: 500,
  AI_FAILED: 502,
  EBAY_FAILED: 502,
  UNAVAILABLE: 503,
  AI_TIMEOUT: 504,
};

const DAILY_LIMIT_MESSAGE = 'Daily limit reached, try tomorrow';

module.exports = { ERROR_STATUS, DAILY_LIMIT_MESSAGE };
