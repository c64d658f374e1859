// Where an item is listed, and which of those listings a sale leaves to take down.
import { marketById } from '@flipwren/common/markets';
import { inWords } from './wording.js';

/** The listings that a buyer can still find. The one on the marketplace where it sold ended with the sale. */
export const openPostings = (item) =>
  item.postings.filter((posting) => !posting.removed && posting.market !== item.soldMarket);

/** The item's posting that is still up on a marketplace, if it has one. */
export const postingOn = (item, market) => openPostings(item).find((posting) => posting.market === market);

export const awaitsTakeDown = (item) => Boolean(item.soldAt) && openPostings(item).length > 0;

/** A sold item's checklist, ticked rows included. */
export const takeDownChecklist = (item) =>
  item.postings.filter((posting) => posting.market !== item.soldMarket);

/** Whether the app published this listing, and so must end it rather than just forget it. */
export const isPublishedByApp = (posting) => posting.market === 'ebay' && Boolean(posting.externalId);

/** When the longest-running open listing went up, or undefined when there is none. */
export const listedSince = (item) =>
  openPostings(item)
    .map((posting) => posting.postedAt)
    .sort()[0];

export const marketNames = (postings) => inWords(postings.map(({ market }) => marketById(market).name));
