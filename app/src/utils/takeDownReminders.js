// Which daily notifications should be pending for the sold items that are still listed somewhere.
import { titleOf } from './items.js';
import { marketNames, openPostings } from './postings.js';

// iOS keeps 64 pending notifications for an app and silently drops the rest.
const MOST_PENDING = 64;

// It holds no count: new wording restarts the 24 hours, so for a daily seller it would never fall due.
const FOR_THE_REST = {
  id: 'more-sold-items',
  title: 'More sold items are still listed',
  body: 'Open your inventory to see which to take down.',
};

const reminderFor = (item) => ({
  id: item.id,
  title: `Still listed on ${marketNames(openPostings(item))}`,
  body: `You sold “${titleOf(item)}”. Take it down so that it can’t sell twice.`,
});

/** One reminder an item, under the item's id. Past the limit, the latest sales share one. */
export function remindersFor(waiting) {
  if (waiting.length <= MOST_PENDING) return waiting.map(reminderFor);
  const oldestFirst = [...waiting].sort((a, b) => (a.soldAt + a.id < b.soldAt + b.id ? -1 : 1));
  return [...oldestFirst.slice(0, MOST_PENDING - 1).map(reminderFor), FOR_THE_REST];
}

/** What turns `pending` into `wanted`. A reminder that is already right is left, and keeps its hour. */
export const reminderChanges = (pending, wanted) => ({
  cancel: pending.filter((one) => !wanted.some(({ id }) => id === one.id)),
  schedule: wanted.filter(
    (one) =>
      !pending.some(({ id, title, body }) => id === one.id && title === one.title && body === one.body),
  ),
});
