// The server's own bounds. Those that the app must know too are in common/limits.js.
const MB = 1024 * 1024;
const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const LIMITS = {
  jsonBytes: 256 * 1024,
  photoBytes: 15 * MB,
  photoPixels: 60_000_000,
  uploadBytes: 60 * MB,
  uploadStallMs: 10_000,
  requestMs: 300_000,

  // What one process holds at once. One account may take half of each.
  heldUploads: 512,
  heldUploadBytes: 192 * MB,
  waitingPasswords: 64,

  modelCallMs: 25_000,
  // Outlasts any live call, so only a dead process's reservation ever lapses.
  reservationMs: 35_000,
  freeDailyCalls: 20,
  answerSeconds: 7 * DAY,

  // Ends a request's eBay calls before the app's own 30 seconds are up.
  ebayWorkMs: 25_000,
  // Outlasts that work, and a publish that eBay may still be finishing after it.
  ebayLockMs: 60_000,

  codeSeconds: 10 * MINUTE,
  codeTries: 5,
  freshSignInSeconds: 10 * MINUTE,
  idleSignInSeconds: 90 * DAY,
  spentAllowanceSeconds: 30 * DAY,
  attempts: {
    codesByNetwork: { points: 100, duration: HOUR },
    codesHourly: { points: 5, duration: HOUR },
    codesDaily: { points: 20, duration: DAY },
    wrongPasswords: { points: 10, duration: 15 * MINUTE },
    wrongPasswordsByNetwork: { points: 100, duration: 15 * MINUTE },
    newAccounts: { points: 20, duration: DAY },
    ebayLookups: { points: 400, duration: DAY },
    ebayKeyLookups: { points: 60, duration: HOUR },
  },

  sweepMs: 600_000,
  shutdownMs: 35_000,
};

module.exports = { LIMITS, MB };
