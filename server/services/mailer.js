// Sends sign-in codes through the operator's SMTP server.
const nodemailer = require('nodemailer');
const { ApiError, invalidInput } = require('../rules/api-error');

// Short enough that the user hears about a silent mail server before the app gives up.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };
const NO_SUCH_MAILBOX = /^55\d[ -]5\.1\.[1-3]\b/;

function failureOf(error) {
  if (error.command === 'RCPT TO' && NO_SUCH_MAILBOX.test(error.response)) {
    return invalidInput({ email: "Mail can't be delivered to that address. Check its spelling." });
  }
  // A mail server's own words may quote the message, so only its codes are logged.
  const cause = new Error(['SMTP', error.code, error.command, error.responseCode].filter(Boolean).join(' '));
  return new ApiError('UNAVAILABLE', "The code couldn't be sent just now. Try again in a moment.", { cause });
}

function createMailer({ url, from }) {
  const transport = nodemailer.createTransport({ url, ...TIMEOUTS }, { from });
  return {
    async sendCode({ to, code, minutes }) {
      const text = [
        `Your Flipwren sign-in code is ${code}.`,
        `It works once, for ${minutes} minutes.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join('\n\n');
      try {
        await transport.sendMail({ to: { address: to }, subject: `${code} is your Flipwren code`, text });
      } catch (error) {
        throw failureOf(error);
      }
    },
  };
}

module.exports = { createMailer };
