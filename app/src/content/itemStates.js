// How each state of an item is named and tinted.
export const STATES = {
  draft: { name: 'Draft', tone: 'muted' },
  live: { name: 'Live', tone: 'accent' },
  sold: { name: 'Sold', tone: 'good' },
};
