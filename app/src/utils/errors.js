// Failures whose message is written for the user: it names the problem and the next step.
export class UserError extends Error {
  /** `details` holds the `code` that callers act on, and the server's `fields` or `field` to mend. */
  constructor(message, details = {}) {
    super(message);
    Object.assign(this, details);
  }
}

export const messageFor = (error) =>
  error instanceof UserError ? error.message : 'Something went wrong. Please try again.';
