// The choices of the first-time eBay set-up, checked by its form and again by the server.
// `shipping` and `returns` each name an existing policy by `policyId`, or a new one by `kind`.
const SHIPPING_KINDS = ['flat', 'calculated', 'free'];
const RETURN_KINDS = ['buyerPays', 'sellerPays', 'none'];
const MAX_SHIPPING_COST = 100_000;

/** The five digits of "97202", " 97202 " or "97202-1234"; otherwise null. */
const zipFromText = (text) => /^(\d{5})([- ]?\d{4})?$/.exec(text.trim())?.[1] ?? null;

function setupProblems({ postalCode, shipping, returns }) {
  const problems = {};
  if (!zipFromText(postalCode)) problems.postalCode = 'Enter a five-digit ZIP code.';
  if (!shipping.policyId && !SHIPPING_KINDS.includes(shipping.kind))
    problems.shipping = 'Choose how you ship.';
  const { kind, cost } = shipping;
  if (kind === 'flat' && !(Number.isInteger(cost) && cost > 0 && cost <= MAX_SHIPPING_COST)) {
    problems.shippingCost = 'Enter what the buyer pays for shipping, up to $1,000.';
  }
  if (!returns.policyId && !RETURN_KINDS.includes(returns.kind)) {
    problems.returns = 'Choose whether you take returns.';
  }
  return problems;
}

module.exports = { SHIPPING_KINDS, RETURN_KINDS, zipFromText, setupProblems };
