// What counts as one caller for the limits on an IP address.
const { isIPv6 } = require('node:net');

const IPV6_GROUPS = 8;
const PREFIX_GROUPS = 4;

/** An IPv4 address is itself. An IPv6 customer holds a whole /64, so that prefix stands for them. */
function networkOf(ip = '') {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head, tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(IPV6_GROUPS - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, PREFIX_GROUPS).map((group) => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}

module.exports = { networkOf };
