// Follows which sold items are still listed, however they got there, and keeps the phone's reminders in step.
import { createStore } from 'zustand/vanilla';
import { awaitsTakeDown } from '../utils/postings';
import { reminderChanges, remindersFor } from '../utils/takeDownReminders';
import { createKeyedTurns } from '../utils/turns';

// A phone has one set of reminders, so an account that is leaving finishes with them before the next begins.
const inPhonesTurn = createKeyedTurns(new WeakMap());

export function createTakeDowns({ records, connection, services: { reminders, systemSettings } }) {
  const store = createStore(() => ({ waiting: [], remindersOff: false }));
  const waiting = new Map();
  let stopped = false;
  let hasAsked = false;

  // After a failure the banner still shows, and the next change or return to the app tries again.
  const inTurn = (work) => inPhonesTurn(reminders, work).catch(() => {});

  async function mayRemind() {
    // Android's prompt takes the app out of the foreground, so asking on every return would never end.
    const answer = hasAsked ? reminders.isAllowed() : reminders.allow();
    hasAsked = true;
    const allowed = await answer;
    store.setState({ remindersOff: !allowed });
    return allowed;
  }

  async function makePending(wanted) {
    const { cancel, schedule } = reminderChanges(await reminders.pending(), wanted);
    await Promise.allSettled(cancel.map(({ id }) => reminders.cancel(id)));
    await Promise.allSettled(schedule.map((reminder) => reminders.schedule(reminder)));
  }

  const remind = () =>
    inTurn(async () => {
      if (stopped || !records.store.getState().loaded.items) return;
      const allowed = waiting.size > 0 && (await mayRemind());
      await makePending(allowed ? remindersFor([...waiting.values()]) : []);
    });

  function follow(state, before) {
    const justLoaded = state.loaded.items && !before.loaded.items;
    if (justLoaded) {
      for (const item of records.all('items').filter(awaitsTakeDown)) waiting.set(item.id, item);
    }
    let moved = justLoaded;
    for (const { id, record } of state.changed.filter(({ type }) => type === 'items')) {
      const wasWaiting = waiting.delete(id);
      if (record && awaitsTakeDown(record)) waiting.set(id, record);
      moved ||= wasWaiting || waiting.has(id);
    }
    if (moved) {
      store.setState({ waiting: [...waiting.values()] });
      remind();
    }
  }

  function start() {
    const stops = [records.store.subscribe(follow), connection.onWake(remind)];
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  }

  /** Asks again where the phone allows that, and otherwise opens its settings. */
  const turnOnReminders = async () => ((await reminders.allow()) ? remind() : systemSettings.open());

  /** For signing out. Closing the app leaves the reminders running. */
  const cancelReminders = () => inTurn(() => makePending([]));

  return { store, start, turnOnReminders, cancelReminders };
}
