// Making, correcting and removing price checks.
import { checksToPrune, freeChecksLeft, newCheck } from '../utils/checks';
import { withLateEstimate } from '../utils/items';

export function createChecks(account) {
  const { records, services, userStore } = account;
  const isLinked = (check) => Boolean(records.get('items', check.itemId));
  const update = (id, fields) => records.changeEarly((draft) => draft.update('checks', id, fields));

  /** Whether another check may begin. It runs as a change so that it counts every check saved before it. */
  const isAllowed = () =>
    records.changeEarly(() => freeChecksLeft(userStore.getState(), records.all('checks')) > 0);

  /**
   * Begins a check at the shutter, given the promise of its shrunk photo. Nothing is stored until `save`.
   * A Pro user's single check goes to the model at once, while they type the price.
   */
  function begin(photoUri, { inScan }) {
    const id = services.newId();
    if (userStore.getState().isPro && !inScan) account.queue.sendAhead(id, photoUri);

    async function save({ tagPrice, source }) {
      const photo = `${id}.jpg`;
      await account.keepPhoto(await photoUri, photo);
      // Someone is about to watch for this one, so it doesn't sit out a pause left by earlier failures.
      if (!inScan) account.queue.endPause();
      try {
        return await records.changeEarly((draft) => {
          if (source !== records.settings().source) draft.put('settings', { ...records.settings(), source });
          return draft.put('checks', newCheck({ id, photo, tagPrice, source, inScan, createdAt: draft.now }));
        });
      } catch (error) {
        // No change was stored to wake the queue, and its timer may have been ended above.
        account.queue.resume();
        await records.dropUnusedPhotos([photo]);
        throw error;
      }
    }

    return { save, abandon: () => account.queue.abandon(id) };
  }

  const prune = () =>
    records.change((draft) => {
      checksToPrune(records.all('checks'), isLinked).forEach(({ id }) => draft.remove('checks', id));
    });

  async function finish(id, outcome) {
    // A check bought on the user's own price, with no signal, hands its item the name and estimate now.
    const change = records.get('checks', id)?.itemId ? records.change : records.changeEarly;
    await change((draft) => {
      const check = draft.update('checks', id, outcome);
      if (check?.estimate)
        draft.update('items', check.itemId, (item) => withLateEstimate(item, check, records.settings()));
    });
    // If this write fails, the next finished check prunes for both.
    prune().catch(() => {});
  }

  async function retry(ids) {
    await records.changeEarly((draft) => {
      const failed = ids.filter((id) => draft.get('checks', id)?.status === 'failed');
      failed.forEach((id) => draft.update('checks', id, { status: 'queued', failure: null }));
    });
    account.queue.resume();
  }

  async function remove(id) {
    await records.changeEarly((draft) => draft.remove('checks', id));
    account.queue.abandon(id);
  }

  /** Marks the scan as reviewed. Checks still waiting stay in it, since nobody has seen their verdicts. */
  async function endScan() {
    await records.changeEarly((draft) => {
      const reviewed = records.all('checks').filter((check) => check.inScan && check.status !== 'queued');
      reviewed.forEach(({ id }) => draft.update('checks', id, { inScan: false }));
    });
    await prune();
  }

  return { isAllowed, isLinked, begin, update, finish, retry, remove, endScan };
}
