// The tag reader's thread: loads the weights for its first photo, and keeps them.
const { serveJobs } = require('./job-thread');
const { loadOcr } = require('./ocr');
const { readTag } = require('./read-tag');

let ocr;

serveJobs(async (photo, { settings, checkpoint }) => {
  ocr ??= await loadOcr(settings.weightsFolder);
  const stoppable = (step) => (picture) => {
    checkpoint();
    return step(picture);
  };
  return readTag({ findBoxes: stoppable(ocr.findBoxes), readStrip: stoppable(ocr.readStrip) }, photo);
});
