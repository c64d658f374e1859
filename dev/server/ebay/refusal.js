// An error reply in eBay's shape. Handlers throw it and the stand-in's last middleware sends it.
const DOMAINS = [
  [195000, 'API_NOTIFICATION'],
  [190000, 'API_MEDIA'],
  [62000, 'API_TAXONOMY'],
  [30000, 'API_FULFILLMENT'],
  [25000, 'API_INVENTORY'],
  [20000, 'API_ACCOUNT'],
  [2000, 'ACCESS'],
  [0, 'OAuth'],
];

class Refusal extends Error {
  constructor(status, errorId, message, { parameters = {}, longMessage } = {}) {
    super(message);
    this.status = status;
    const error = {
      errorId,
      domain: DOMAINS.find(([first]) => errorId >= first)[1],
      category: status >= 500 ? 'APPLICATION' : 'Request',
      message,
      longMessage,
      parameters: Object.entries(parameters).map(([name, value]) => ({ name, value })),
    };
    this.body = { errors: [error] };
  }
}

/** Refuses with a 400 unless `condition` holds. */
function demand(condition, errorId, message, extra) {
  if (!condition) throw new Refusal(400, errorId, message, extra);
}

module.exports = { Refusal, demand };
