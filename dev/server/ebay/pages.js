// The stand-in's two web pages: consent, and a listing as a buyer would see it.
const escapeHtml = require('escape-html');

const page = (title, body) => `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeHtml(title)}</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 420px; margin: 24px auto; padding: 0 16px }
  input, button { font: inherit; box-sizing: border-box; width: 100%; min-height: 48px; margin: 6px 0; padding: 0 12px }
  img { height: 120px; margin-right: 8px }
</style>
<main><p>eBay stand-in, for development</p><h1>${escapeHtml(title)}</h1>${body}</main></html>`;

const consentPage = () =>
  page(
    'Grant access to Flipwren',
    `<form method="post">
      <label>eBay username <input name="username" value="thrift_seller" required></label>
      <button name="answer" value="agree">Agree and continue</button>
      <button name="answer" value="decline">Not now</button>
    </form>
    <p>Any name works. One that starts with “unregistered” has not finished seller registration, and one that
    starts with “pending” waits on the business policy opt-in.</p>`,
  );

function listingPage({ title, price, status, conditionName, aspects, imageUrls, description }) {
  const facts = { Price: [`$${price}`], Status: [status], Condition: [conditionName], ...aspects };
  const rows = Object.entries(facts).map(
    ([name, values]) => `<li>${escapeHtml(`${name}: ${values.join(', ')}`)}`,
  );
  const photos = imageUrls.map(
    (url) => `<img alt="Listing photo" src="${escapeHtml(new URL(url).pathname)}">`,
  );
  // As on eBay, the description is the seller's own HTML.
  return page(title, `${photos.join('')}<ul>${rows.join('')}</ul><p>${description}</p>`);
}

module.exports = { consentPage, listingPage };
