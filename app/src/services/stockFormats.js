// Ages and rounded amounts as the inventory shows them.
import { differenceInCalendarDays } from 'date-fns';
import { counted, shortDollars } from './formats';

const THOUSAND_DOLLARS = 100_000;

/** "today", "yesterday", "45 days ago". Sellers reprice by days listed, so it never rounds to months. */
export function daysAgo(date) {
  const days = Math.max(0, differenceInCalendarDays(Date.now(), date));
  return ['today', 'yesterday'][days] ?? `${counted(days, 'day')} ago`;
}

/** Short enough to stand over a chart's bar: "$840", "$1,204", "$12k". */
export function roughDollars(cents) {
  if (Math.abs(cents) < 10 * THOUSAND_DOLLARS) return shortDollars(Math.round(cents / 100) * 100);
  return `${cents < 0 ? '−' : ''}$${Math.round(Math.abs(cents) / THOUSAND_DOLLARS)}k`;
}
