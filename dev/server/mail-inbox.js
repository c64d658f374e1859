// A loopback SMTP server that keeps the latest mail, so that sign-in codes can be read without a mailbox.
const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const KEPT_MESSAGES = 500;
const FAILURES = {
  down: { responseCode: 451, message: '4.3.0 Try again later' },
  noSuchMailbox: { responseCode: 550, message: '5.1.1 No such mailbox' },
};

/** `onMessage` hears of each `{ to, from, subject, text, code, receivedAt }`; `messages` lists them, oldest first. */
async function startMailInbox({ port = 0, onMessage } = {}) {
  const messages = [];
  let failure = null;

  async function keep(stream, { envelope }) {
    const { from, subject, text = '' } = await simpleParser(stream);
    const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
    const message = {
      to: envelope.rcptTo[0].address,
      from: from?.text,
      subject,
      text,
      code,
      receivedAt: new Date().toISOString(),
    };
    if (messages.push(message) > KEPT_MESSAGES) messages.shift();
    onMessage?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) => done(failure && Object.assign(new Error(), FAILURES[failure])),
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  // A sender that drops its connection is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    /** The latest code mailed to this address, or null. */
    codeFor: (email) => messages.findLast((message) => message.to === email)?.code ?? null,
    /** 'down', 'noSuchMailbox', or null to take mail again. */
    setFailure: (name) => (failure = name),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

module.exports = { startMailInbox };
