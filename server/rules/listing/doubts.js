// Says which fields of a written listing the seller must confirm, and why.
const { CONFIRMABLE_FIELDS } = require('@flipwren/common/goods');
const { WORD_BRAND } = require('./brand-mentions');
const { unbackedFibres, withFibresApart } = require('./fibres');
const { squash } = require('./tag-words');

const list = (items) => new Intl.ListFormat('en').format(items.map(String));

function whyUnverified(field, tag) {
  if (!tag.sent) return `There is no tag photo to read the ${field} from.`;
  return tag.failed
    ? `The tag couldn't be checked just now, so enter the ${field} yourself.`
    : `The ${field} couldn't be read on the tag photo.`;
}

function unbackedClaims(text, brand, lines) {
  const isPrinted = (name) => lines.some((line) => squash(line.text).includes(squash(name)));
  // The fibre in a name like Cotton Citizen is neither a claim nor proof of one.
  const fibres = brand
    ? unbackedFibres(
        text.replaceAll(brand, ' '),
        lines.filter((line) => !squash(brand).includes(squash(line.text))),
      )
    : unbackedFibres(text, lines);
  return [...fibres, ...new Set(text.match(WORD_BRAND)?.filter((name) => !isPrinted(name)))];
}

/** `{ field: sentence }` in the form's order. `cutFields` are those that lost words to the scrubber. */
function doubtsAbout(listing, { tag, cutFields, modelDoubts }) {
  const reasons = Object.fromEntries(CONFIRMABLE_FIELDS.map((field) => [field, []]));

  for (const field of ['brand', 'size']) if (!listing[field]) reasons[field].push(whyUnverified(field, tag));
  if (!listing.brand) reasons.title.push('No brand was read on the tag, so check that the title is right.');

  const unexplained = listing.unexplainedFlawPhotos.map((index) => index + 1);
  if (unexplained.length > 0) {
    const photos = `${unexplained.length > 1 ? 'photos' : 'photo'} ${list(unexplained)}`;
    reasons.flaws.push(`No flaw was found in flaw ${photos}. Add what you saw there.`);
  }
  if (listing.flaws.some((flaw) => !flaw.name || !flaw.location)) {
    reasons.flaws.push('Give each flaw a name and a place on the item.');
  }

  for (const [field, text] of Object.entries(textsOf(listing))) {
    if (cutFields.includes(field) && reasons[field].length === 0) {
      reasons[field].push(
        "A brand or size that the tag doesn't show was taken out. Check that it still reads well.",
      );
    }
    const claims = unbackedClaims(text, listing.brand, tag.lines);
    if (claims.length > 0) reasons[field].push(`The tag doesn't show ${list(claims)}.`);
    if (listing[field] === '') reasons[field] = [`The ${field} couldn't be written from the photos.`];
  }

  for (const field of modelDoubts) {
    if (reasons[field].length === 0) reasons[field].push("The photos don't show this clearly.");
  }
  return Object.fromEntries(
    Object.entries(reasons).flatMap(([field, sentences]) =>
      sentences.length > 0 ? [[field, sentences.join(' ')]] : [],
    ),
  );
}

/** All the free text of a listing, by field. */
const textsOf = ({ title, description, category, styleTags, flaws }) => ({
  title,
  description,
  category,
  styleTags: styleTags.map(withFibresApart).join(', '),
  flaws: flaws.map(({ name, location }) => `${name}, ${location}`).join('. '),
});

module.exports = { doubtsAbout };
