// What each key of the price pad does to the amount typed so far.
const TYPED_AMOUNT = /^\d{1,6}(\.\d{0,2})?$/;

export function afterKey(text, key) {
  if (key === 'delete') return text.slice(0, -1);
  const next = (text + key).replace(/^0(?=\d)/, '').replace(/^\./, '0.');
  return TYPED_AMOUNT.test(next) ? next : text;
}
