// An item's eBay listing: sending its photos, then quoting, publishing, revising and ending it.
import { PARALLEL_UPLOADS } from '@flipwren/common/ebay/listing';
import { withChoicesPinned, withPublishedPrice } from '../utils/ebayForm';
import { withEbay, withEndedListing, withLiveListing } from '../utils/ebayRecords';
import { messageFor, UserError } from '../utils/errors';
import { postingOn } from '../utils/postings';
import { whyBlocked } from '../utils/readiness';
import { createKeyedTurns } from '../utils/turns';

// Several photos share one weak signal.
const UPLOAD_TIMEOUT_MS = 180_000;
// After any other failure, the listing may have gone live unseen.
const NOTHING_PUBLISHED = ['EBAY_REFUSED', 'EBAY_RECONNECT', 'INVALID_INPUT'];

export function createEbayListings({ records, photos, services }, call) {
  // The server takes one change to a listing at a time, so Publish waits for a quote that is under way.
  const inTurn = createKeyedTurns();

  const change = (itemId, changed) =>
    records.change((draft) => {
      const before = draft.get('items', itemId);
      const item = before && changed(before, draft.now);
      if (item !== before) draft.put('items', item);
    });

  const asLive = (item, listingId, now) =>
    withLiveListing(item, { listingId, postingId: services.newId(), now });

  /** Notes that a publish has no known outcome yet, so that the next look at eBay settles it. */
  const setInDoubt = (itemId, inDoubt) =>
    records.change((draft) => {
      const { ebayInDoubt = [], ...settings } = records.settings();
      if (ebayInDoubt.includes(itemId) === inDoubt) return;
      const ids = inDoubt ? [...ebayInDoubt, itemId] : ebayInDoubt.filter((id) => id !== itemId);
      draft.put('settings', { ...settings, ebayInDoubt: ids });
    });

  /** Asks eBay about the item, and takes in a listing that went live or ended without the app hearing of it. */
  const readListing = (itemId) =>
    inTurn(itemId, async () => {
      const atEbay = await call('GET', `/listings/${itemId}`);
      const { state, listingId } = atEbay;
      if (state === 'live') await change(itemId, (item, now) => asLive(item, listingId, now));
      if (state === 'ended') await change(itemId, (item) => withEndedListing(item, listingId));
      if (!atEbay.busy) await setInDoubt(itemId, false);
      return atEbay;
    });

  async function sendPhoto(itemId, name) {
    try {
      const form = [['photo', await services.uploadPart(await photos.uriOf(name)), 'photo.jpg']];
      await call('POST', `/listings/${itemId}/photos/${encodeURIComponent(name)}`, {
        form,
        timeout: UPLOAD_TIMEOUT_MS,
      });
    } catch (cause) {
      const message = cause.code ? messageFor(cause) : 'A photo couldn’t be read. Replace it in the listing.';
      throw new UserError(message, { code: cause.code, field: 'photos', photo: name, cause });
    }
  }

  /** `onProgress` hears how many eBay has. After a failure, or once `signal` aborts, no more are begun. */
  async function sendPhotos(itemId, names, { onProgress, signal }) {
    const atEbay = await call('GET', `/listings/${itemId}/photos`, { signal });
    const waiting = names.filter((name) => !atEbay.photos.includes(name));
    let sent = names.length - waiting.length;
    onProgress(sent);
    let failure = null;
    async function sendWaiting() {
      while (waiting.length > 0 && !failure && !signal.aborted) {
        const name = waiting.shift();
        await sendPhoto(itemId, name).then(
          () => signal.aborted || onProgress((sent += 1)),
          (error) => (failure ??= error),
        );
      }
    }
    await Promise.all(Array.from({ length: PARALLEL_UPLOADS }, sendWaiting));
    if (failure) throw failure;
  }

  /** A quote that an edit has overtaken by its turn is not sent. */
  const quote = (body, signal) =>
    inTurn(body.itemId, () => (signal.aborted ? null : call('POST', '/quote', { body })));

  const submit = (path) => (body, category) =>
    inTurn(body.itemId, async () => {
      const { itemId, listing } = body;
      const blocked = whyBlocked(records.get('items', itemId));
      if (blocked) throw new UserError(blocked);
      const wasInDoubt = records.settings().ebayInDoubt?.includes(itemId);
      await setInDoubt(itemId, true);
      const published = await call('POST', path, { body }).catch(async (error) => {
        const mayBeLive = !NOTHING_PUBLISHED.includes(error.code);
        if (mayBeLive) await change(itemId, (item) => withChoicesPinned(item, listing, category));
        else if (!wasInDoubt) await setInDoubt(itemId, false);
        throw error;
      });
      await change(itemId, (item, now) => {
        const reviewed = withPublishedPrice(withChoicesPinned(item, listing, category), listing.price);
        return withEbay(asLive(reviewed, published.listingId, now), { news: null });
      });
      await setInDoubt(itemId, false);
      return published;
    });

  /** Ticks the posting Removed once eBay agrees. */
  const endListing = (itemId) =>
    inTurn(itemId, async () => {
      await call('DELETE', `/listings/${itemId}`);
      await change(itemId, (item) => withEndedListing(item, postingOn(item, 'ebay')?.externalId));
    });

  return {
    readListing,
    sendPhotos,
    quote,
    publish: submit('/publish'),
    revise: submit('/revise'),
    endListing,
  };
}
