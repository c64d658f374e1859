// What the paywall and Settings say about Pro. Every charge is stated with its amount and its date.
import { addDays } from 'date-fns';
import { DAILY_CALLS, FREE_CHECKS, FREE_LISTINGS } from '@flipwren/common/limits';
import { counted, dollars, fullDate } from '../services/formats';

export const PRO_BENEFITS = [
  { icon: 'pricetags-outline', text: 'Check every find' },
  { icon: 'scan-outline', text: 'Scan a whole rack at once' },
  { icon: 'create-outline', text: 'Get every listing written' },
];

export const FAIR_USE = `Fair use: Pro is for your own reselling, up to ${DAILY_CALLS} checks and listings a day.`;

export const planName = (plan) => (plan.period === 'year' ? 'Yearly' : 'Monthly');

export const purchaseTitle = (plan) =>
  plan.trialDays > 0 ? `Start ${plan.trialDays}-day free trial` : `Subscribe for ${dollars(plan.price)}`;

export function chargeTerms({ price, period, trialDays }, today) {
  const charge =
    trialDays > 0
      ? `Free until ${fullDate(addDays(today, trialDays))}. You are charged ${dollars(price)} then, and every ${period}.`
      : `You are charged ${dollars(price)} today, and every ${period}.`;
  return `${charge} Cancel any time under Subscriptions in your phone’s store settings.`;
}

/** One line on where the user stands. The server decides Pro; Billing's `status` only adds the dates. */
export function standingOf(user, status) {
  const until = status?.expiresAt && fullDate(status.expiresAt);
  if (!user.isPro) {
    if (status?.state === 'expired') return `Pro ended on ${until}`;
    const checks = counted(Math.max(0, FREE_CHECKS - user.freeChecksUsed), 'check');
    return `${checks} and ${counted(Math.max(0, FREE_LISTINGS - user.freeListingsUsed), 'listing')} left`;
  }
  if (status?.state === 'trial') return `Free trial until ${until}`;
  if (status?.state === 'active') return `${status.willRenew ? 'Renews' : 'Ends'} on ${until}`;
  return `Until ${fullDate(user.proUntil)}`;
}

export const NOTHING_TO_RESTORE = 'No running subscription was found for this phone’s store account.';
