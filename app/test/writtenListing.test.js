import fc from 'fast-check';
import { FIXED_ESTIMATE, FIXED_LISTING } from '../../dev/app/fakeBackend';
import { tagsFromText, withConfirmed, withField, withFlaw } from '../src/utils/listingEdits';
import { photoSlots, withPhoto, withPhotoReplaced } from '../src/utils/listingPhotos';
import { whyBlocked } from '../src/utils/readiness';
import { tagAnswers } from '../src/utils/tagAnswers';
import { offersFor, photosToRead, withOffersTaken, withWrittenListing } from '../src/utils/writtenListing';
import { anyItem, itemWith, photosOf, RUNS } from './support/listings';

const KEYWORDS = FIXED_LISTING.title;
const READ = { title: `Alder ${KEYWORDS} Size M`, brand: 'Alder', size: 'M', needsConfirm: [] };
const STAIN = { name: 'Stain', location: 'Hem', photo: 0 };
const HOLE = { name: 'Hole', location: 'Cuff', photo: 1 };
const blank = itemWith({ photos: photosOf('front', 'flaw', 'flaw') });
const fromCheck = {
  ...blank,
  estimate: FIXED_ESTIMATE,
  title: FIXED_ESTIMATE.itemName,
  needsConfirm: ['title'],
};
const write = (item, reply) => withWrittenListing(item, { ...FIXED_LISTING, ...reply }, photosToRead(item));

test('posting is blocked until nothing is left to confirm', () => {
  expect(whyBlocked(blank)).toBe('To post, add a title and an asking price.');
  const written = write(blank);
  expect(written).toMatchObject({ title: KEYWORDS, brand: null, size: null, askingPrice: 2600 });
  expect(whyBlocked(written)).toBe('To post, confirm the title, brand and size.');
  expect(whyBlocked(['title', 'brand', 'size'].reduce(withConfirmed, written))).toBeNull();
});

test('the name from a price check gives way to a written title, and its price stays', () => {
  expect(write({ ...fromCheck, askingPrice: 2500 }, READ)).toMatchObject({ ...READ, askingPrice: 2500 });
});

test('an entered brand and size flow into a title until it is edited', () => {
  const typed = ['L', 'Le', 'Lee'].reduce(
    (item, brand) => withField(item, 'brand', brand),
    write(blank, READ),
  );
  expect(withField(typed, 'size', 'XL').title).toBe(`Lee ${KEYWORDS} Size XL`);
  expect(withField(typed, 'brand', null).title).toBe(`${KEYWORDS} Size M`);
  expect(withField(fromCheck, 'brand', 'Lee').title).toBe('Lee Brown suede jacket');
  expect(withField(withField(typed, 'title', 'My jacket'), 'size', 'S').title).toBe('My jacket');
});

test('a written listing never changes typed or imported values', () => {
  const property = fc.property(anyItem, (item) => {
    const written = write(write(item, READ), { description: 'Written again.', flaws: [STAIN] });
    for (const field of ['title', 'description', 'category', 'condition', 'brand', 'size', 'styleTags']) {
      if (item[field]?.length > 0) expect(written[field]).toEqual(item[field]);
    }
    expect(written.flaws.slice(0, item.flaws.length)).toEqual(item.flaws);
    expect(written).toMatchObject({ askingPrice: item.askingPrice, measurements: item.measurements });
  });
  fc.assert(property, RUNS);
});

test('held-back values are offered, and one that is taken brings its doubt along', () => {
  const kept = write({ ...blank, title: 'Mine', description: 'Also mine.', brand: 'Lee' });
  expect(kept.needsConfirm).toEqual(['size']);
  expect(offersFor(kept)).toEqual([
    ['title', `Lee ${KEYWORDS}`],
    ['description', FIXED_LISTING.description],
  ]);

  const taken = withOffersTaken(kept, ['title']);
  expect(taken).toMatchObject({
    title: `Lee ${KEYWORDS}`,
    description: 'Also mine.',
    needsConfirm: ['size', 'title'],
  });
  expect(offersFor(taken)).toEqual([]);
});

test('"No brand" and confirmations outlast writing again', () => {
  const answered = ['title', 'brand', 'size'].reduce(withConfirmed, write(blank));
  expect(write(answered).needsConfirm).toEqual([]);
  expect(write(withField(answered, 'brand', 'Lee')).needsConfirm).toEqual([]);
  const retitled = write(answered, { title: 'Silk Jacket' });
  expect(retitled.title).toBe(answered.title);
  expect(withOffersTaken(retitled, ['title'])).toMatchObject({
    title: 'Silk Jacket',
    needsConfirm: ['title'],
  });
  const read = write(answered, READ);
  expect(read).toMatchObject({ brand: null, title: KEYWORDS });
  expect(withOffersTaken(read, ['brand', 'size'])).toMatchObject(READ);
});

test('a brand from an earlier tag photo goes when the new one does not show it', () => {
  expect(write(write(blank, READ))).toMatchObject({
    title: KEYWORDS,
    brand: null,
    needsConfirm: ['brand', 'size', 'title'],
  });
});

test('writing again keeps an edited flaw, leaves a removed one out, and doubles none', () => {
  const written = write(blank, { flaws: [STAIN, HOLE] });
  const [stain, hole] = written.flaws;
  expect([stain.photo, hole.photo]).toEqual(['1.jpg', '2.jpg']);
  expect(write(written, { flaws: [STAIN, HOLE] }).flaws).toEqual(written.flaws);

  const ink = { ...stain, name: 'Ink mark' };
  const edited = withFlaw(withFlaw(written, stain, ink), hole, null);
  expect(write(write(edited, { flaws: [STAIN, HOLE] }), { flaws: [STAIN, HOLE] }).flaws).toEqual([ink]);
});

test('flaws stay flagged until every flaw photo has words', () => {
  const describe = (item, photo) => withFlaw(item, undefined, { name: 'Snag', location: photo, photo });
  const one = describe(write(blank, { needsConfirm: ['flaws'] }), '1.jpg');
  expect(one.needsConfirm).toEqual(['flaws']);
  expect(describe(one, '2.jpg').needsConfirm).toEqual([]);
});

test('a flaw outlives its photo, a second front demotes the first, and 24 photos is the most', () => {
  expect(withPhotoReplaced(write(blank, { flaws: [STAIN] }), '1.jpg', null).flaws).toEqual([
    { ...STAIN, photo: null },
  ]);
  expect(photoSlots(withPhoto(blank, 'new.jpg', 'front')).map(({ label, name }) => [label, name])).toEqual([
    ['Front', 'new.jpg'],
    ['Tag', undefined],
    ['Flaw 1', '1.jpg'],
    ['Flaw 2', '2.jpg'],
    ['Other', '0.jpg'],
  ]);
  const full = itemWith({ photos: photosOf(...Array(24).fill('other')) });
  expect(withPhoto(full, 'new.jpg', 'flaw')).toBe(full);
});

test('one-tap answers come from the tag, without its small print', () => {
  const item = write(blank, {
    tagText: ['ALDER & FINCH', 'EST. 1987', '100% COTTON', 'MADEINPORTUGAL', 'SIZE 32x30', 'xl'],
  });
  expect(tagAnswers(item, 'brand')).toEqual(['ALDER & FINCH']);
  expect(tagAnswers(item, 'size').slice(0, 4)).toEqual(['32x30', 'XL', 'XS', 'S']);
});

test('style tags are read as people type them', () => {
  expect(tagsFromText('#boho #90s, old  money;Boho,')).toEqual(['boho', '90s', 'old money']);
});
