// Editing listings: their text, their photos, and where they have been posted by hand.
import { UserError } from '../utils/errors';
import { withPosting } from '../utils/items';
import { withPhoto, withPhotoReplaced } from '../utils/listingPhotos';
import { postingOn } from '../utils/postings';
import { whyBlocked } from '../utils/readiness';
import { createListingSaver } from './listingSaver';
import { createListingWriter } from './listingWriter';

export function createListings(account) {
  const { records, services } = account;
  const saver = createListingSaver(account);
  const writer = createListingWriter(account, saver);

  /** Keeps a shrunk picture as a photo of this `kind`, or in the place of the one named `replacing`. */
  async function addPhoto(id, uri, { kind, replacing }) {
    const name = `${services.newId()}.jpg`;
    await account.keepPhoto(uri, name);
    const notSaved = await saver.edit(id, (item) =>
      replacing ? withPhotoReplaced(item, replacing, name) : withPhoto(item, name, kind),
    );
    // An edit that is waiting to be saved still needs the file. Otherwise it goes if the item didn't take it.
    if (!notSaved) await records.dropUnusedPhotos([name]);
  }

  /** A posting that is already there stays as it is: it may hold the id of a listing published through the app. */
  async function markPosted(id, market) {
    const notSaved = await saver.save(id);
    if (notSaved) throw notSaved;
    await records.change((draft) => {
      const item = draft.get('items', id);
      if (!item || postingOn(item, market)) return;
      if (whyBlocked(item)) throw new UserError(whyBlocked(item));
      draft.put('items', withPosting(item, { id: services.newId(), market, postedAt: draft.now }));
    });
  }

  function start() {
    const stopSaver = saver.start();
    return () => {
      writer.stop();
      return stopSaver();
    };
  }

  const { begin, edit, save, itemOf } = saver;
  return {
    unsaved: saver.store,
    writes: writer.store,
    write: writer.write,
    start,
    begin,
    edit,
    save,
    itemOf,
    addPhoto,
    markPosted,
  };
}
