// Has the server write a listing. The request outlives the editor, and its id is stored before it is sent, so that
// asking again after a lost reply or a restart is never charged twice.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../utils/errors';
import { withWriter } from '../utils/listingEdits';
import { hasListingsLeft, openRequest, photosToRead, withWrittenListing } from '../utils/writtenListing';

// The server may take 25 seconds over the model, and before that each photo has to go up a slow line.
const TIMEOUT_MS = 30_000;
const UPLOAD_MS_PER_FLAW = 3000;
const STILL_RUNNING_PAUSE_MS = 1500;
const MOST_ASKS = 20;

export function createListingWriter({ photos, services, userStore, call }, saver) {
  /** By item id, `{ running, error }` of its latest write. */
  const store = createStore(() => ({}));
  const closing = new AbortController();

  async function ask(request, asksLeft = MOST_ASKS) {
    const parts = await Promise.all(
      request.photos.map(async ({ name, kind }) => [
        kind,
        await services.uploadPart(await photos.uriOf(name)),
        `${kind}.jpg`,
      ]),
    );
    const timeout = TIMEOUT_MS + UPLOAD_MS_PER_FLAW * parts.filter(([kind]) => kind === 'flaw').length;
    try {
      return await call('POST', '/listings/write', {
        form: [['id', request.id], ...parts],
        timeout,
        signal: closing.signal,
      });
    } catch (error) {
      if (error.code !== 'IN_PROGRESS' || asksLeft === 1) throw error;
      await new Promise((resolve) => setTimeout(resolve, STILL_RUNNING_PAUSE_MS));
      return ask(request, asksLeft - 1);
    }
  }

  async function writeListing(item) {
    // An open request may be the very one that used the free listing, so only the server can refuse it.
    if (!openRequest(item) && !hasListingsLeft(userStore.getState())) {
      throw new UserError('Your free listing is used.', { code: 'FREE_LIMIT' });
    }
    const request = openRequest(item) ?? { id: services.newId(), photos: photosToRead(item) };
    const notSaved = await saver.edit(item.id, (latest) => withWriter(latest, { request }));
    if (notSaved) throw notSaved;
    const listing = await ask(request);
    await saver.edit(item.id, (latest) => withWrittenListing(latest, listing, request.photos));
  }

  /** Resolves to the failure, or null. */
  async function write(id) {
    if (store.getState()[id]?.running) return null;
    store.setState({ [id]: { running: true } });
    const failure = await writeListing(saver.itemOf(id)).then(
      () => null,
      (error) => error,
    );
    // The paywall answers the free limit, and leaves nothing to retry.
    const needsPro = failure?.code === 'FREE_LIMIT';
    if (needsPro)
      await saver.edit(id, (item) => (openRequest(item) ? withWriter(item, { request: null }) : item));
    store.setState({ [id]: { running: false, error: needsPro ? null : failure } });
    return failure;
  }

  return { store, write, stop: () => closing.abort() };
}
