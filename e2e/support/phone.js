// What happens to the phone rather than in the app. A `picture` is a sample's id or an image's bytes.
const fs = require('node:fs/promises');
const { samplePicture } = require('../../dev/samples/pictures');
const { screenshot } = require('./screenshots');

const bytesOf = async (picture) => (typeof picture === 'string' ? samplePicture(picture) : picture);
const dataUrlOf = async (picture) => `data:image/jpeg;base64,${(await bytesOf(picture)).toString('base64')}`;

/** Runs in the page. A frame takes a moment to reach the viewfinder, and a snap before then gets the last item. */
async function showUntilSeen({ id, url }) {
  const { camera } = window.flipwrenDev;
  await camera.show(id ?? camera.chosen(), url);
  const context = new OffscreenCanvas(16, 16).getContext('2d', { willReadFrequently: true });
  context.imageSmoothingEnabled = false;
  const pixelsOf = (source) => {
    context.drawImage(source, 0, 0, 16, 16);
    return context.getImageData(0, 0, 16, 16).data;
  };
  const wanted = pixelsOf(await createImageBitmap(await (await fetch(url)).blob()));
  const isBehind = (video) =>
    pixelsOf(video).reduce((sum, value, at) => sum + Math.abs(value - wanted[at]), 0) > 5 * wanted.length;
  while (
    [...document.querySelectorAll('video')].some(
      (video) => video.readyState < video.HAVE_ENOUGH_DATA || isBehind(video),
    )
  ) {
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

function phoneOf(page) {
  const returnToApp = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const flip = (service, name, value) =>
    page.evaluate((call) => window.flipwrenDev.services[call.service].switches[call.name](call.value), {
      service,
      name,
      value,
    });

  /** Presses `opener`, and answers the chooser with paths or `{ name, mimeType, buffer }`. */
  async function pickFiles(opener, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
    await chooser.setFiles(files);
  }

  return {
    returnToApp,
    pickFiles,

    async pickPhotos(opener, ...pictures) {
      const buffers = await Promise.all(pictures.map(bytesOf));
      await pickFiles(
        opener,
        buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
    },

    async pointCameraAt(picture) {
      const id = typeof picture === 'string' ? picture : null;
      await page.evaluate(showUntilSeen, { id, url: await dataUrlOf(picture) });
    },

    /** Presses `opener`, and gives what went to the share sheet: `{ name, bytes }`. */
    async shared(opener) {
      const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
      return { name: download.suggestedFilename(), bytes: await fs.readFile(await download.path()) };
    },

    /** One of local Billing's switches, flipped as if in the store's own app. */
    billing: (name, value) => flip('billing', name, value).then(returnToApp),

    reminders: () => page.evaluate(() => window.flipwrenDev.services.reminders.pending()),
    tapReminder: (id) => flip('reminders', 'tap', id),
    allowReminders: (allowed) => flip('reminders', 'setAllowed', allowed),

    storedPhotos: (user) =>
      page.evaluate((id) => window.flipwrenDev.services.photoFolder(id).names(), user.id),
    storedRecords: (user, type) =>
      page.evaluate(async (prefix) => {
        const { storage } = window.flipwrenDev.services;
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        return (await storage.multiGet(keys)).map(([, text]) => JSON.parse(text));
      }, `flipwren/${user.id}/${type}/`),

    screenshot: (file) => screenshot(page, file),
  };
}

module.exports = { dataUrlOf, phoneOf };
