// Puts eBay's errors into plain words, each with the form field that mends it.
const { aspectField } = require('@flipwren/common/ebay/aspects');
const { ApiError } = require('../api-error');
const { EbayError } = require('./ebay-error');

const BUSY = 'eBay is limiting requests right now. Nothing was lost; try again later.';
const DOWN = 'eBay isn’t answering properly. Nothing was lost; try again in a moment.';

const KNOWN_REFUSALS = [
  [[25003], 'price', 'eBay doesn’t accept this price. Change it.'],
  [[25005, 62005, 62009], 'category', 'eBay doesn’t take listings in this category. Choose another.'],
  [[25007], 'shipping', 'eBay can’t use this shipping for the item. Choose another.'],
  [[25008], 'account', 'eBay can’t use your payment policy. Check it under Business policies on eBay.'],
  [[25009], 'returns', 'eBay can’t use these return terms for the item. Choose others.'],
  [[25012, 25802], 'postalCode', 'eBay doesn’t know where you ship from. Enter your ZIP code again.'],
  [[25014, 25015, 190201, 190202, 190203], 'photos', 'eBay refused a photo. Try again, or replace it.'],
  [[25018], 'account', 'Your eBay seller account isn’t finished. Complete it on eBay, then try again.'],
  [[25026], 'account', 'This would pass your monthly selling limit. Ask eBay to raise it.'],
  [[25020, 25101, 25715], 'parcel', 'This shipping needs the package’s weight and size. Check them.'],
  [[25021], 'condition', 'eBay doesn’t allow this condition in the category. Choose another.'],
];

// eBay's catch-all errors name their subject only in the text.
const FIELD_HINTS = [
  ['title', /\btitle\b/i],
  ['description', /\bdescription\b/i],
  ['photos', /\b(photo|picture|image)/i],
  ['parcel', /\b(weight|dimensions)\b/i],
  ['shipping', /\bshipping/i],
  ['price', /\bprice\b/i],
];

const refused = (field, message) => new ApiError('EBAY_REFUSED', message, { field });

const mustReconnect = () =>
  new ApiError('EBAY_RECONNECT', 'Your eBay sign-in has ended. Reconnect eBay to carry on.');

function plainText({ message = '', longMessage = '' }) {
  return (longMessage.length > message.length ? longMessage : message)
    .replace(/<[^<>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^(A user error has occurred|Cannot revise listing)\. ?/i, '')
    .trim();
}

const parameterOf = (error, name) => error.parameters?.find((parameter) => parameter.name === name)?.value;

function refusalOf(error) {
  const text = plainText(error);
  if (error.errorId === 25129) {
    const aspect = parameterOf(error, '3') ?? /custom values for ([^.]+)/.exec(text)?.[1] ?? 'Size';
    return {
      field: aspectField(aspect),
      message: 'eBay takes only its standard sizes. Choose from its list.',
    };
  }
  const missing = /item specific (.+?) is missing/i.exec(text);
  if (missing) return { field: aspectField(missing[1]), message: `eBay needs the ${missing[1]}.` };
  const numeric = /^(.+?) must be (?:a number|greater than)/i.exec(text);
  if (numeric && error.errorId === 25002) return { field: aspectField(numeric[1]), message: text };

  const known = KNOWN_REFUSALS.find(([errorIds]) => errorIds.includes(error.errorId));
  if (known) return { field: known[1], message: known[2] };
  const [field = 'listing'] = FIELD_HINTS.find(([, hint]) => hint.test(text)) ?? [];
  return { field, message: `eBay says: ${text || `error ${error.errorId}.`}` };
}

/** An EbayError as our API reports it. Any other error is given back as it is. */
function explainFailure(failure) {
  if (!(failure instanceof EbayError)) return failure;
  const { ebayStatus, errors, oauthError } = failure;
  if (oauthError === 'invalid_grant' || failure.refusesToken) return mustReconnect();
  const isOutage = errors.some((error) => /\b(system|internal) error\b/i.test(plainText(error)));
  if ([400, 403, 409].includes(ebayStatus) && errors.length > 0 && !isOutage) {
    const { field, message } = refusalOf(errors[0]);
    return refused(field, message);
  }
  return new ApiError('EBAY_FAILED', ebayStatus === 429 ? BUSY : DOWN, { cause: failure });
}

/** 20403 also stands for a bad field, so only its text tells that the opt-in has yet to apply. */
const isOptInPending = (failure) =>
  failure.errors?.some(({ message, longMessage }) =>
    /not eligible for Business Policy/i.test(`${message} ${longMessage}`.replace(/\s/g, ' ')),
  ) ?? false;

/** What eBay remarked on while accepting a listing, such as a size that it standardised. */
const warningsOf = (replies) => [
  ...new Set(replies.flatMap((reply) => reply?.warnings ?? []).map(plainText)),
];

module.exports = { refused, mustReconnect, explainFailure, isOptInPending, warningsOf };
