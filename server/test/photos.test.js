// Photos as cameras and editors save them all reach the model alike, and what is no photo is refused by name.
const assert = require('node:assert/strict');
const { after, before, beforeEach, test } = require('node:test');
const { crc32 } = require('node:zlib');
const sharp = require('sharp');
const { normalisePhoto } = require('../services/photos');
const { assertRefused } = require('./support/assertions');
const { sendCheck } = require('./support/client');
const { picture } = require('./support/fixtures');
const { startTestServer } = require('./support/harness');

// Where the stored top-left corner belongs once a photo is turned by each EXIF orientation.
const CORNER_BY_ORIENTATION = {
  1: 'top left',
  2: 'top right',
  3: 'bottom right',
  4: 'bottom left',
  5: 'top left',
  6: 'top right',
  7: 'bottom right',
  8: 'bottom left',
};

let server;
let api;
let marked;
before(async () => {
  server = await startTestServer();
  ({ api } = await server.signIn({ pro: true }));
  marked = await picture(40, 40, 'black')
    .extend({ right: 120, bottom: 80, background: 'white' })
    .png()
    .toBuffer();
});
beforeEach(() => server.vision.reset());
after(() => server.close());

/** Sends the picture as a check, and describes what the model got. */
async function asTheModelSees(pipeline) {
  assert.equal((await sendCheck(api, { photo: await pipeline.toBuffer() })).status, 200);
  const [bytes] = server.vision.requests.at(-1).images;
  const metadata = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).greyscale().raw().toBuffer();
  const corners = {
    'top left': 0,
    'top right': metadata.width - 1,
    'bottom left': -metadata.width,
    'bottom right': -1,
  };
  return { ...metadata, bytes, dark: Object.keys(corners).filter((name) => pixels.at(corners[name]) < 100) };
}

test('each of the eight orientations is turned upright', async () => {
  for (const [orientation, corner] of Object.entries(CORNER_BY_ORIENTATION)) {
    const seen = await asTheModelSees(
      sharp(marked)
        .withMetadata({ orientation: Number(orientation) })
        .jpeg(),
    );
    assert.deepEqual(
      [seen.dark, seen.width, seen.orientation],
      [[corner], orientation > 4 ? 120 : 160, undefined],
    );
  }
});

test('every accepted format becomes a baseline sRGB JPEG, whatever the file is called', async () => {
  const saved = [
    sharp(marked).jpeg({ progressive: true }),
    sharp(marked).toColourspace('cmyk').jpeg(),
    sharp(marked).toColourspace('b-w').jpeg(),
    sharp(marked).withIccProfile('p3').jpeg(),
    sharp(marked).toColourspace('rgb16').png(),
    sharp(marked).png({ palette: true }),
    sharp(marked).webp(),
  ];
  for (const pipeline of saved) {
    const { format, space, isProgressive, icc, dark } = await asTheModelSees(pipeline);
    assert.deepEqual(
      [format, space, isProgressive, icc, dark],
      ['jpeg', 'srgb', false, undefined, ['top left']],
    );
  }
});

test('a transparent background turns white, so a cut-out black item stays visible', async () => {
  const cutOut = picture(40, 40, 'black')
    .ensureAlpha()
    .extend({ right: 120, bottom: 80, background: '#0000' });
  assert.deepEqual((await asTheModelSees(cutOut.png())).dark, ['top left']);
});

test('GPS and all other metadata are removed', async () => {
  const exif = {
    IFD0: { Artist: 'home-address' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' },
  };
  const seen = await asTheModelSees(sharp(marked).withExif(exif).jpeg());
  assert.deepEqual([seen.exif, seen.xmp, seen.bytes.includes('home-address')], [undefined, undefined, false]);
});

test('photos of 12 and 48 megapixels are shrunk to 1024 pixels', async () => {
  for (const scale of [1, 2]) {
    const { width, height } = await asTheModelSees(picture(3000 * scale, 4000 * scale).jpeg());
    assert.deepEqual([width, height], [768, 1024]);
  }
});

test('a photo whose caller has gone is not converted', async () => {
  await assert.rejects(normalisePhoto(marked, 1024, AbortSignal.abort()), { name: 'AbortError' });
});

test('an empty file, HEIC and other kinds of file are refused by name', async () => {
  const refusals = [
    [Buffer.alloc(0), /empty/],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), /HEIC/],
    [Buffer.from('just some text'), /JPEG, PNG or WebP/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /JPEG, PNG or WebP/],
    [await picture().gif().toBuffer(), /JPEG, PNG or WebP/],
    [await picture().tiff().toBuffer(), /JPEG, PNG or WebP/],
  ];
  for (const [photo, wording] of refusals)
    assertRefused(await sendCheck(api, { photo }), 'BAD_PHOTO', wording);
  assert.equal(server.vision.callCount(), 0);
});

test('a photo that is cut off is refused in each format', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  for (const format of ['jpeg', 'png', 'webp']) {
    const whole = await sharp({ create: { width: 300, height: 300, channels: 3, noise } })
      .toFormat(format)
      .toBuffer();
    for (const length of [20, Math.floor(whole.length * 0.9)]) {
      assertRefused(await sendCheck(api, { photo: whole.subarray(0, length) }), 'BAD_PHOTO', /cut off/);
    }
  }
});

test('a pixel bomb is refused from its header alone', async () => {
  const photo = await picture().png().toBuffer();
  // The PNG header chunk: its type at 12, width at 16, height at 20 and checksum at 29.
  photo.writeUInt32BE(10_000, 16);
  photo.writeUInt32BE(6001, 20);
  photo.writeUInt32BE(crc32(photo.subarray(12, 29)), 29);
  assertRefused(await sendCheck(api, { photo }), 'TOO_LARGE', /60 megapixels/);
});
