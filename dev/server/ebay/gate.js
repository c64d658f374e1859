// What every call passes first: the record of calls, latency, injected faults, and the token check.
const { setTimeout: sleep } = require('node:timers/promises');
const { Refusal, demand } = require('./refusal');
const { SCOPE } = require('./world');

const FAULTS = {
  500() {
    throw new Refusal(500, 25001, 'A system error has occurred. Internal Server Error');
  },
  504() {
    throw new Refusal(504, 2003, 'Gateway timeout');
  },
  403() {
    throw new Refusal(403, 1100, 'Access denied');
  },
  429() {
    throw new Refusal(429, 2001, 'Too many requests.');
  },
  /** The call takes effect, and the connection drops in place of the reply. */
  lost(res) {
    res.end = () => res.destroy();
  },
};

function takeFault(world, operation) {
  const fault = world.faults.find((each) => each.times > 0 && [operation, '*'].includes(each.operation));
  if (fault) fault.times -= 1;
  return fault;
}

/** `operation` is the operationId in eBay's API descriptions. */
const arrive = (world, operation) => async (req, res, next) => {
  world.calls.push(operation);
  if (world.latencyMs) await sleep(world.latencyMs);
  const fault = takeFault(world, operation);
  if (fault?.hold) await fault.hold();
  else if (fault) FAULTS[fault.mode](res);
  next();
};

/** Without a `scope`, an application token is enough. */
const authorize = (world, scope) => (req, _res, next) => {
  const header = req.get('Authorization');
  demand(header, 1002, 'Missing access token');
  demand(header.startsWith('Bearer '), 1003, 'Token type in the Authorization header is invalid');
  const grant = world.accessTokens.get(header.slice('Bearer '.length));
  if (!grant) throw new Refusal(401, 1001, 'Invalid access token');
  if (!grant.scopes.includes(scope ? `${SCOPE}/${scope}` : SCOPE))
    throw new Refusal(403, 1100, 'Access denied');
  req.seller = grant.seller;
  next();
};

const gate = (world, scope) => (operation) => [arrive(world, operation), authorize(world, scope)];

module.exports = { arrive, gate };
