import fc from 'fast-check';
import { CONDITIONS } from '@flipwren/common/goods';
import { MARKETS } from '@flipwren/common/markets';
import { guideFor } from '../src/content/guides';
import { guideSteps } from '../src/utils/guideSteps';
import { flawText } from '../src/utils/publicText';
import { anyItem, itemWith, photosOf, RUNS } from './support/listings';

const stepsFor = (market, item) =>
  Object.fromEntries(guideSteps(guideFor(market), item).map((step) => [step.field, step]));
const jacketSteps = (market, fields) =>
  stepsFor(
    market,
    itemWith({
      title: 'Suede Jacket',
      description: 'Brown, with a zip front.',
      askingPrice: 2450,
      ...fields,
    }),
  );
const bareWords = (text) => text.split(/[\s#();]+/).filter(Boolean);

describe.each(MARKETS)('the guide for $name', ({ id, titleLimit }) => {
  const guide = guideFor(id);
  const always = (check) =>
    fc.assert(
      fc.property(anyItem, (item) => void check(stepsFor(id, item), item)),
      RUNS,
    );

  test('has a form to open, and a word for every condition if it asks for one', () => {
    expect(guide.formUrl).toMatch(new RegExp(`^https://[a-z.]*${id}\\.`));
    const worded = CONDITIONS.filter((condition) => jacketSteps(id, { condition }).condition?.texts[0]);
    expect(worded).toEqual(['etsy', 'nextdoor'].includes(id) ? [] : CONDITIONS);
  });

  test('keeps every limit', () =>
    always(({ title, description, photos, tags, price }) => {
      const [text = ''] = description.texts;
      expect(title?.texts[0].length ?? 0).toBeLessThanOrEqual(titleLimit);
      expect(text.length).toBeLessThanOrEqual(guide.description.limit ?? Infinity);
      expect(text.match(/#\S/g)?.length ?? 0).toBeLessThanOrEqual(guide.description.hashtags ?? Infinity);
      expect(photos.photos.length).toBeLessThanOrEqual(guide.photos);
      expect(photos.photos[0].kind).toBe('front');
      const tagList = tags?.texts.flatMap((list) => list.split(', ')) ?? [];
      expect(tagList.length).toBeLessThanOrEqual(guide.tags?.most ?? 0);
      expect(tagList.filter((tag) => tag.length > guide.tags.length)).toEqual([]);
      for (const amount of price.texts) {
        expect(amount).toMatch(guide.price.wholeDollars ? /^\d+$/ : /^\d+\.\d\d$/);
        expect(Math.round(amount * 100)).toBeGreaterThanOrEqual(guide.price.least ?? 0);
        expect(Math.round(amount * 100)).toBeLessThanOrEqual(guide.price.most ?? Infinity);
      }
    }));

  test('cuts the description between words, and never its flaws or measurements', () =>
    always(({ description }, item) => {
      fc.pre(!description.problem);
      const [text] = description.texts;
      for (const kept of [item.measurements.trim(), ...item.flaws.map(flawText)]) {
        expect(text.replaceAll('#', '')).toContain(kept.replaceAll('#', ''));
      }
      const { title, brand, size, measurements, flaws } = item;
      const known = new Set(
        bareWords([title, item.description, brand, size, measurements, ...flaws.map(flawText)].join(' ')),
      );
      const own = text.replace(/^Condition: .*|^(Brand|Size|Measurements|Flaws):|\n\n(#\S+ ?)+$/gm, ' ');
      expect(bareWords(own).filter((word) => !known.has(word))).toEqual([]);
    }));

  test('says the same whatever the item cost', () =>
    always((steps, item) => {
      expect(stepsFor(id, { ...item, cost: 7319, bin: 'Attic 4', stockCode: 'ZZZZZZ' })).toEqual(steps);
    }));
});

test('Depop has no title: it opens the description, which ends in five hashtags at most', () => {
  const steps = jacketSteps('depop', {
    description: 'Lined. #western',
    styleTags: ['western', 'Old Money', '90s', 'west', 'boho', 'fall'],
  });
  expect(steps.title).toBeUndefined();
  expect(steps.description.texts).toEqual(['Suede Jacket\n\nLined. #western\n\n#oldmoney #90s #west #boho']);
});

test('Etsy and Vinted get titles that their forms accept', () => {
  expect(
    jacketSteps('etsy', { title: 'Alder & Finch 🧥 Black & Tan $5 100% Wool 50% Off' }).title.texts,
  ).toEqual(['Alder & Finch Black and Tan 5 100% Wool 50 Off']);
  expect(jacketSteps('etsy', { title: '🧥🧥' }).title.problem).toMatch(/longer title/);
  expect(jacketSteps('vinted', { title: 'ALDER & FINCH USA JACKET XXXL' }).title.texts).toEqual([
    'Alder & Finch USA Jacket XXXL',
  ]);
});

test('a price is rounded or raised with the reason, and never lowered to a ceiling', () => {
  expect(jacketSteps('poshmark').price).toMatchObject({
    texts: ['25'],
    remark: 'You ask $24.50, but Poshmark takes whole dollars.',
  });
  expect(jacketSteps('poshmark', { askingPrice: 200 }).price).toMatchObject({
    texts: ['3'],
    remark: 'You ask $2, but Poshmark starts at $3.',
  });
  expect(jacketSteps('depop').price).toMatchObject({ texts: ['24.50'], remark: false });
  expect(jacketSteps('mercari', { askingPrice: 10_000_000 }).price).toMatchObject({
    texts: [],
    problem: 'Mercari takes prices up to $2,000.',
  });
});

test('flaws too long for the site stop the copy instead of being cut', () => {
  const flaws = Array.from({ length: 40 }, (_, at) => ({
    name: `Small stain ${at}`,
    location: 'Lining, lower back',
  }));
  expect(jacketSteps('mercari', { flaws }).description).toMatchObject({
    texts: [],
    problem: expect.stringMatching(/Shorten them/),
  });
});

test('over the photo limit, other views are dropped before flaws', () => {
  const photos = photosOf('front', ...Array(8).fill('other'), 'tag', 'flaw', 'flaw');
  const kinds = jacketSteps('depop', { photos }).photos.photos.map(({ kind }) => kind);
  expect(kinds).toEqual(['front', 'other', 'other', 'other', 'other', 'tag', 'flaw', 'flaw']);
});

test('eBay grades clothes and other goods in different words', () => {
  const wordFor = (kind) => jacketSteps('ebay', { condition: 'good', estimate: { kind } }).condition.texts;
  expect(wordFor('clothing')).toEqual(['Pre-owned - Good']);
  expect(wordFor('electronics')).toEqual(['Used']);
});
