// A listing's photos: one front, one tag, and any number of flaws and other views.
import { MAX_PHOTOS } from '@flipwren/common/limits';

export const PHOTO_KINDS = { front: 'Front', tag: 'Tag', flaw: 'Flaw', other: 'Other' };

const isSingle = (kind) => kind === 'front' || kind === 'tag';

export const photosOfKind = (item, kind) => item.photos.filter((photo) => photo.kind === kind);

/** How many more photos of a kind the item can take at once. */
export const roomFor = (item, kind) =>
  Math.min(MAX_PHOTOS - item.photos.length, isSingle(kind) ? 1 : Infinity);

/** The editor's slots in order, each `{ kind, label, name }`. An empty slot has no name. */
export function photoSlots(item) {
  return Object.entries(PHOTO_KINDS).flatMap(([kind, label]) => {
    const photos = photosOfKind(item, kind);
    if (photos.length === 0) return kind !== 'other' && roomFor(item, kind) > 0 ? [{ kind, label }] : [];
    return photos.map(({ name }, at) => ({
      kind,
      name,
      label: photos.length > 1 ? `${label} ${at + 1}` : label,
    }));
  });
}

/** Says what a photo shows. An earlier front or tag photo stays, as another view. */
export function withPhotoKind(item, name, kind) {
  const kindOf = (photo) => {
    if (photo.name === name) return kind;
    return photo.kind === kind && isSingle(kind) ? 'other' : photo.kind;
  };
  return { ...item, photos: item.photos.map((photo) => ({ ...photo, kind: kindOf(photo) })) };
}

export const withPhoto = (item, name, kind) =>
  roomFor(item, kind) > 0 ? withPhotoKind({ ...item, photos: [...item.photos, { name }] }, name, kind) : item;

/** Puts `newName` in the place of a photo, or with null removes it. A flaw outlives its photo. */
export const withPhotoReplaced = (item, name, newName) => ({
  ...item,
  photos: item.photos
    .map((photo) => (photo.name === name ? { ...photo, name: newName } : photo))
    .filter((photo) => photo.name),
  flaws: item.flaws.map((flaw) => (flaw.photo === name ? { ...flaw, photo: newName } : flaw)),
});

/** The photos in the order that buyers see them. Over a site's limit, other views go first and flaws last. */
export function photosToPost(item, limit = MAX_PHOTOS) {
  const inOrder = (...kinds) => kinds.flatMap((kind) => photosOfKind(item, kind));
  const kept = inOrder('front', 'flaw', 'tag', 'other').slice(0, limit);
  return inOrder('front', 'other', 'tag', 'flaw').filter((photo) => kept.includes(photo));
}
