// How each state of an item is named and tinted.
import { STATE_NAMES } from '../utils/items';

export const STATES = {
  draft: { name: STATE_NAMES.draft, tone: 'muted' },
  live: { name: STATE_NAMES.live, tone: 'accent' },
  sold: { name: STATE_NAMES.sold, tone: 'good' },
};
