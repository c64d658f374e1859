// The rows of switches in the dev controls: `{ heading, note?, switches: [{ label, on?, press }] }`.
import { CONTROL_URL } from '../browser/addresses';
import { seedAccount } from '../seeding';

const choices = (values, chosen, choose) =>
  Object.entries(values).map(([label, value]) => ({
    label,
    on: value === chosen,
    press: () => choose(value),
  }));

/** As when someone comes back from the store's or eBay's own app, which is when ours looks for changes. */
const returnToApp = () => document.dispatchEvent(new Event('visibilitychange'));

async function signInAgain(services) {
  const token = await services.token.read();
  if (!token) return;
  await seedAccount(services, { token, ...(await services.api.send('GET', '/account', { token })) });
  window.location.reload();
}

export const serverSwitches = (services, { server }) =>
  (server?.switchboard ?? []).map(({ heading, switches }) => ({
    heading,
    switches: switches.map(({ label, on, signsInAgain }) => ({
      label,
      on,
      async press() {
        await fetch(`${CONTROL_URL}/switches/${heading}/${label}`, { method: 'POST' });
        await (signsInAgain ? signInAgain(services) : returnToApp());
      },
    })),
  }));

export const billingSwitches = ({ billing: { switches } }, { buyer, subscription }) => [
  {
    heading: 'Purchases',
    switches: choices(
      { Succeed: 'succeed', 'Are cancelled': 'cancel', Fail: 'fail' },
      buyer.outcome,
      switches.setOutcome,
    ),
  },
  {
    heading: 'Free trial',
    switches: choices({ Eligible: true, Used: false }, buyer.trialEligible, switches.setTrialEligible),
  },
  {
    heading: 'Subscription',
    note: subscription.state,
    switches: [
      { label: 'Stop renewing', press: () => switches.stopRenewing().then(returnToApp) },
      { label: 'Expire now', press: () => switches.expire().then(returnToApp) },
    ],
  },
];

export const reminderSwitches = ({ reminders: { switches } }, { reminders, remindersAllowed }) => [
  {
    heading: 'Notifications',
    switches: choices({ Allowed: true, Refused: false }, remindersAllowed, switches.setAllowed),
  },
  {
    heading: 'Reminders',
    note: reminders.length > 0 ? 'click to open' : 'none waiting',
    switches: reminders.map(({ id, title, body }) => ({
      id,
      label: `${title}: ${body}`,
      press: () => switches.tap(id),
    })),
  },
];
