// A model's listing, a tag's lines and the request that joins them, for the listing writer's tests.
const { randomUUID } = require('node:crypto');
const { picture } = require('./fixtures');

/** An answer as the model gives it. */
const DRAFT = {
  brand: 'Alder & Finch',
  size: 'M',
  flaws: [],
  title: 'Plaid Flannel Shirt',
  description: 'Red plaid shirt with a button front.',
  category: 'Men > Shirts',
  condition: 'good',
  styleTags: ['plaid'],
  priceMin: 1800,
  priceMax: 3400,
  needsConfirm: [],
};

/** Lines as the reader gives them. A row is a text, some of a line's fields, or a list of these side by side. */
const linesOf = (...rows) =>
  rows.flatMap((row, down) =>
    [row].flat().map((cell, across) => ({
      ...{ confidence: 0.98, exact: true, left: 210 * across, top: 50 * down, width: 200, height: 40 },
      ...(typeof cell === 'string' ? { text: cell } : cell),
    })),
  );

async function sendListing(api, { id = randomUUID(), front, tag, flaws = [] } = {}) {
  const frontPhoto = front ?? (await picture().jpeg().toBuffer());
  const request = api.post('/listings/write').field({ id }).attach('front', frontPhoto, 'front.jpg');
  if (tag) request.attach('tag', tag, 'tag.jpg');
  for (const flaw of flaws) request.attach('flaw', flaw, 'flaw.jpg');
  return request;
}

module.exports = { DRAFT, linesOf, sendListing };
