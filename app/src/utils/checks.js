// A price check's record, and the rules for keeping, counting and looking up checks.
import { FREE_CHECKS } from '@flipwren/common/limits';
import { MARKETS } from '@flipwren/common/markets';
import { estimatedPrice, judge } from './outlook.js';

const RECENT_LIMIT = 50;
const ALWAYS_KEPT = 25;

export const SOURCE_NAMES = { thrift: 'Thrift', garage: 'Garage sale', online: 'Online' };
export const VERDICT_NAMES = { buy: 'Buy', maybe: 'Maybe', pass: 'Pass' };

export function newCheck({ id, photo, tagPrice, source, inScan = false, createdAt }) {
  return {
    id,
    createdAt,
    photo,
    tagPrice,
    source,
    status: 'queued',
    estimate: null,
    failure: null,
    ownName: null,
    ownPrice: null,
    inScan,
    leftOut: false,
    itemId: null,
  };
}

export const nameOf = (check) => check.ownName ?? check.estimate?.itemName ?? null;

/** The fields that a correction changes. What still equals the model's word is not kept as the user's own. */
export function correctionOf({ estimate }, { name, tagPrice, market, price }) {
  const ownName = name.trim();
  return {
    tagPrice,
    ownName: ownName === '' || ownName === estimate?.itemName ? null : ownName,
    ownPrice: price === null || price === estimatedPrice(estimate, market) ? null : { market, price },
  };
}

export const newestFirst = (records) =>
  [...records].sort((a, b) => (b.createdAt > a.createdAt) - (b.createdAt < a.createdAt));

export const recentChecks = (checks) => newestFirst(checks).slice(0, RECENT_LIMIT);

/** The checks of the scan that hasn't been reviewed yet. */
export const scanChecks = (checks) => newestFirst(checks.filter((check) => check.inScan));

/** The checks to delete so that 50 finished ones remain: unlinked before linked, oldest first. */
export function checksToPrune(checks, isLinked) {
  const isFinished = (check) => check.status !== 'queued';
  const excess = checks.filter(isFinished).length - RECENT_LIMIT;
  if (excess <= 0) return [];
  const candidates = newestFirst(checks)
    .slice(ALWAYS_KEPT)
    .filter((check) => isFinished(check) && !check.inScan)
    .reverse();
  return [...candidates.filter((check) => !isLinked(check)), ...candidates.filter(isLinked)].slice(0, excess);
}

/** Waiting checks in the order they are sent: someone is looking at a single check, so it goes before a scan. */
export const sendingOrder = (checks) =>
  newestFirst(checks.filter((check) => check.status === 'queued'))
    .reverse()
    .sort((a, b) => a.inScan - b.inScan);

/** Waiting checks count as used, so that a free user can't queue more than the server will answer. */
export function freeChecksLeft(user, checks) {
  if (user.isPro) return Infinity;
  const waiting = checks.filter((check) => check.status === 'queued').length;
  return Math.max(0, FREE_CHECKS - user.freeChecksUsed - waiting);
}

export const isBuy = (check, settings) => judge(check, settings)?.verdict === 'buy';

/** Where a scan stands. `buys` are those still to add: neither left out nor in a haul already. */
export function scanTally(scan, settings, isLinked) {
  const buys = scan.filter((check) => !check.leftOut && !isLinked(check) && isBuy(check, settings));
  return {
    buys,
    cost: buys.reduce((sum, check) => sum + check.tagPrice, 0),
    profit: buys.reduce((sum, check) => sum + judge(check, settings).best.profit, 0),
    waiting: scan.filter((check) => check.status === 'queued').length,
    failed: scan.filter((check) => check.status === 'failed'),
  };
}

/** Each marketplace's own search of what this item has sold for. */
export function soldSearches(check) {
  const words = check.ownName || check.estimate?.searchTerms || nameOf(check);
  if (!words) return [];
  // Half of a cut emoji would make encodeURIComponent throw.
  const query = encodeURIComponent(words.replace(/\p{Cs}/gu, ''));
  return MARKETS.filter((market) => market.soldSearch).map((market) => ({
    name: market.name,
    url: market.soldSearch.replace('{q}', query),
  }));
}
