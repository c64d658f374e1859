// Sends waiting checks to the server, three at a time. A check keeps its id for life, so asking again is free.
// "Running" lives only here: in storage a check stays queued until it is answered, and so survives any restart.
import { createStore } from 'zustand/vanilla';
import { sendingOrder } from '../utils/checks';
import { messageFor } from '../utils/errors';

const MOST_IN_FLIGHT = 3;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
const STILL_RUNNING_PAUSE_MS = 1500;
const STAYS_QUEUED = ['NO_REPLY', 'UNAVAILABLE', 'SIGNED_OUT', 'CANCELLED', 'IN_PROGRESS'];

export function createCheckQueue(account) {
  const { records, photos, services } = account;
  /** `holdUp` is the failure that is keeping checks waiting, if any. */
  const store = createStore(() => ({ running: [], holdUp: null }));
  const requests = new Map();
  const resting = new Map();
  let pauseTimer = null;
  let pauseMs = FIRST_PAUSE_MS;
  let stopped = false;

  function request(id, photoUri, tagPrice) {
    const controller = new AbortController();
    const reply = (async () => {
      const fields = [['id', id], ...(tagPrice === undefined ? [] : [['tagPrice', String(tagPrice)]])];
      const form = [...fields, ['photo', await services.uploadPart(await photoUri), 'photo.jpg']];
      const { user, ...estimate } = await account.call('POST', '/checks', {
        form,
        signal: controller.signal,
      });
      return { estimate };
    })().catch((error) => ({ error }));
    requests.set(id, { controller, reply });
    return reply;
  }

  async function answer({ id, photo, tagPrice }) {
    const { estimate, error } = await (requests.get(id)?.reply ?? request(id, photos.uriOf(photo), tagPrice));
    requests.delete(id);
    if (STAYS_QUEUED.includes(error?.code)) throw error;
    const outcome = error
      ? { status: 'failed', failure: { code: error.code ?? null, message: messageFor(error) } }
      : { status: 'done', estimate };
    await account.checks.finish(id, outcome);
  }

  function endPause() {
    clearTimeout(pauseTimer);
    pauseTimer = null;
  }

  function resume() {
    endPause();
    pump();
  }

  function waitAfter(error, id) {
    if (stopped || error.code === 'CANCELLED') return;
    if (error.code === 'IN_PROGRESS') {
      resting.set(
        id,
        setTimeout(() => resting.delete(id) && pump(), STILL_RUNNING_PAUSE_MS),
      );
    } else if (!pauseTimer) {
      store.setState({ holdUp: error });
      pauseTimer = setTimeout(resume, pauseMs);
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    }
  }

  async function run(check) {
    store.setState(({ running }) => ({ running: [...running, check.id] }));
    try {
      await answer(check);
      pauseMs = FIRST_PAUSE_MS;
      store.setState({ holdUp: null });
    } catch (error) {
      waitAfter(error, check.id);
    }
    store.setState(({ running }) => ({ running: running.filter((id) => id !== check.id) }));
    pump();
  }

  function pump() {
    if (stopped || pauseTimer) return;
    const { running } = store.getState();
    sendingOrder(records.all('checks'))
      .filter(({ id }) => !running.includes(id) && !resting.has(id))
      .slice(0, MOST_IN_FLIGHT - running.length)
      .forEach(run);
  }

  function abandon(id) {
    requests.get(id)?.controller.abort();
    requests.delete(id);
  }

  function start() {
    const stops = [records.store.subscribe(pump), account.connection.onWake(resume)];
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
      [pauseTimer, ...resting.values()].forEach((timer) => clearTimeout(timer));
      [...requests.keys()].forEach(abandon);
    };
  }

  /** Sends a photo before its price is typed. The check that is then saved under `id` takes over the reply. */
  const sendAhead = (id, photoUri) => void request(id, photoUri);

  return { store, start, endPause, resume, sendAhead, abandon };
}
