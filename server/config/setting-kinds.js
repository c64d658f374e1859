// The kinds of value a setting can hold. `parse` gives the value, or undefined when the text is not `expected`.
const { statSync } = require('node:fs');
const express = require('express');

const kind = (expected, accepts, convert = (value) => value) => ({
  expected,
  parse: (value) => (accepts(value) ? convert(value) : undefined),
});

const hasScheme = (value, schemes) =>
  URL.canParse(value) && schemes.some((scheme) => value.toLowerCase().startsWith(`${scheme}://`));
const isWebAddress = (value) =>
  hasScheme(value, ['http', 'https']) && !/[?#]/.test(value) && !new URL(value).username;
const isDigits = (value) => /^\d+$/.test(value);

/** Express is the judge of a list. It takes no "true" as text, which would let any caller name their own address. */
function parseProxies(value) {
  if (value === 'false') return 0;
  if (isDigits(value)) return Number(value);
  try {
    return express().set('trust proxy', value).get('trust proxy');
  } catch {
    return undefined;
  }
}

const text = (expected) => kind(expected, () => true);
const shaped = (pattern, expected) => kind(expected, (value) => pattern.test(value));
const oneOf = (...words) => kind(words.join(' or '), (value) => words.includes(value));
const address = (...schemes) =>
  kind(`an address that starts with ${schemes[0]}://`, (value) => hasScheme(value, schemes));
const wholeNumber = (max) =>
  kind(`a whole number from 0 to ${max}`, (value) => isDigits(value) && Number(value) <= max, Number);

function listOf(item) {
  const parseEach = (value) =>
    value
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(item.parse);
  return kind(
    `a list with commas, each ${item.expected}`,
    (value) => !parseEach(value).includes(undefined),
    parseEach,
  );
}

const FOLDER = kind('a folder that exists', (value) =>
  statSync(value, { throwIfNoEntry: false })?.isDirectory(),
);
const ANY_ADDRESS = kind('an address', (value) => URL.canParse(value));
const BASE_ADDRESS = kind(
  'an http:// or https:// address with no query or user name',
  isWebAddress,
  (value) => value.replace(/\/+$/, ''),
);
const ORIGIN = kind(
  'an origin such as https://example.com',
  (value) => isWebAddress(value) && new URL(value).pathname === '/',
  (value) => new URL(value).origin,
);
const PROXIES = {
  expected: 'a number of proxies, or a list of their addresses or subnets',
  parse: parseProxies,
};

module.exports = {
  text,
  shaped,
  oneOf,
  address,
  wholeNumber,
  listOf,
  FOLDER,
  ANY_ADDRESS,
  BASE_ADDRESS,
  ORIGIN,
  PROXIES,
};
