// What a file can leave open. The preview asks each of these once; until then its rows are problems.
import { MARKETS } from '@flipwren/common/markets';
import { format } from 'date-fns/format';
import { textFromCents } from '../money.js';
import { amountReadings } from './amounts.js';
import { dateReadings } from './dates.js';
import { quoted } from './words.js';

const MARKET_NAMES = Object.fromEntries(MARKETS.map(({ id, name }) => [id, name]));
const LEAVE_OUT = { skip: 'Leave them out' };

const spelled = (readings, spell) =>
  Object.fromEntries(Object.entries(readings).map(([answer, reading]) => [answer, spell(reading)]));

/** `cause` and `options` take the cell that raised the question. `assumed` is an answer that guesses nothing. */
export const QUESTIONS = {
  dateOrder: {
    title: 'Which day is meant?',
    cause: (cell) => `The date ${quoted(cell)} could be month first or day first.`,
    options: (cell) => spelled(dateReadings(cell), (date) => format(date, 'MMM d, yyyy')),
  },
  decimalMark: {
    title: 'Which amount is meant?',
    cause: (cell) => `The mark in the amount ${quoted(cell)} could set off thousands or decimals.`,
    options: (cell) => spelled(amountReadings(cell), (cents) => `$${textFromCents(Math.abs(cents))}`),
  },
  costOf: {
    title: 'What does the cost cover?',
    cause: (cell) => `With a quantity of ${cell}, the cost could be for each item or for the whole lot.`,
    options: () => ({ each: 'Each item', lot: 'The whole lot' }),
  },
  listedOn: {
    title: 'Where are these listed?',
    cause: (cell) => `${quoted(cell)} is listed, but no marketplace is named.`,
    options: () => ({ ...MARKET_NAMES, none: 'Keep as drafts' }),
  },
  soldMarket: {
    title: 'Where were these sold?',
    cause: (cell) => `${quoted(cell)} is sold, but no marketplace is named, so its fee can’t be estimated.`,
    options: () => ({ none: 'Leave it blank', ...MARKET_NAMES }),
    assumed: 'none',
  },
  otherMarket: {
    title: 'Import rows from other marketplaces?',
    cause: (cell) => `${quoted(cell)} isn’t a marketplace that Flipwren tracks.`,
    options: () => ({ keep: 'Import without it', ...LEAVE_OUT }),
  },
  otherStatus: {
    title: 'Import rows with another status?',
    cause: (cell) => `The status ${quoted(cell)} isn’t draft, listed or sold.`,
    options: () => ({ keep: 'Import them', ...LEAVE_OUT }),
  },
  soldPrice: {
    title: 'Did these sell at their price?',
    cause: (cell) => `${quoted(cell)} is sold, and has a price but no sold price.`,
    options: () => ({ asking: 'Yes, use the price', ...LEAVE_OUT }),
  },
  soldAt: {
    title: 'Which date should these sales get?',
    cause: (cell) => `${quoted(cell)} is sold, but has no sold date.`,
    options: () => ({ latest: 'The row’s latest date', today: 'Today', ...LEAVE_OUT }),
  },
};

export const answerTo = (question, answers) => answers[question] ?? QUESTIONS[question].assumed;
