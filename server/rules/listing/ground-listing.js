// Turns the model's answer into a listing that says no more than the tag does.
const { tidyLine } = require('../model-text');
const { doubtsAbout } = require('./doubts');
const { createScrubber } = require('./scrub');
const { verifyBrand } = require('./verify-brand');
const { verifySize } = require('./verify-size');

const WORTH_SHOWING = 0.75;
const MAX_NAME = 80;
const MAX_LINE = 200;
const MAX_PARAGRAPH = 1000;
const MAX_PARAGRAPHS = 12;
const NO_VALUE = /^(?:unknown|unbranded|none|null|n\/a|not visible|no (?:brand|size)|[^\p{L}\p{N}]*)$/iu;

// These could hide a name from the scrubber.
const INVISIBLE = /[\u00AD\u200B\u2060\uFEFF\uFFFF]|(?<=\p{L})[\u200C\u200D]/gu;
const STRAY_ACCENTS = /[\u0300-\u036F]/g;

const oneLine = (text, limit = MAX_LINE) =>
  tidyLine(text.replace(INVISIBLE, '').normalize().replace(STRAY_ACCENTS, ''), limit);

const paragraphs = (text) =>
  text
    .split(/\n+/, MAX_PARAGRAPHS)
    .map((paragraph) => oneLine(paragraph, MAX_PARAGRAPH))
    .filter(Boolean)
    .join('\n');

function proposalOf(text) {
  const name = oneLine(text ?? '', MAX_NAME);
  return NO_VALUE.test(name) ? null : name;
}

const legibleText = (lines) =>
  lines
    .filter((line) => line.confidence >= WORTH_SHOWING && /[a-z\d]/i.test(line.text))
    .map((line) => line.text);

/** `tag` is `{ sent, failed, lines }`: whether there was a tag photo, whether its reading failed, and what was read. */
function groundListing(answer, tag, flawPhotoCount) {
  const proposed = { brand: proposalOf(answer.brand), size: proposalOf(answer.size) };
  const brand = verifyBrand(proposed.brand, tag.lines);
  const size = verifySize(proposed.size, tag.lines);
  const scrub = createScrubber(proposed, { brand, size }, tag.lines);

  const cutFields = [];
  function scrubbed(field, text, scrubText) {
    const kept = scrubText(text);
    if (kept !== text) cutFields.push(field);
    return kept;
  }

  const flawPhotos = Array.from({ length: flawPhotoCount }, (_, index) => index);
  const flaws = answer.flaws
    .map((flaw) => ({
      name: scrubbed('flaws', oneLine(flaw.name), scrub.flawText),
      location: scrubbed('flaws', oneLine(flaw.location), scrub.flawText),
      photo: flawPhotos.includes(flaw.photo) ? flaw.photo : null,
    }))
    .filter((flaw) => flaw.name || flaw.location);
  const keywords = scrub.bare(scrubbed('title', oneLine(answer.title), scrub.keywords));
  const styleTags = answer.styleTags.map((text) => oneLine(text.replaceAll('#', ' '), MAX_NAME));

  const listing = {
    title: [brand, keywords, size && (size === 'One Size' ? size : `Size ${size}`)].filter(Boolean).join(' '),
    description: scrubbed('description', paragraphs(answer.description), scrub.sentences),
    category: scrubbed('category', oneLine(answer.category), scrub.keywords),
    condition: answer.condition,
    brand,
    size,
    priceMin: Math.min(answer.priceMin, answer.priceMax),
    priceMax: Math.max(answer.priceMin, answer.priceMax),
    // What is left of a cut style tag means nothing, so it goes whole.
    styleTags: [...new Set(styleTags.filter((text) => text && scrub.isCleanStyleTag(text)))],
    flaws,
    unexplainedFlawPhotos: flawPhotos.filter((index) => !flaws.some((flaw) => flaw.photo === index)),
    tagText: [...new Set(legibleText(tag.lines))],
  };
  const modelDoubts = keywords ? answer.needsConfirm : [...answer.needsConfirm, 'title'];
  const confirmReasons = doubtsAbout(listing, { tag, cutFields, modelDoubts });
  return { ...listing, needsConfirm: Object.keys(confirmReasons), confirmReasons };
}

module.exports = { groundListing };
