// Records to seed, made by the app's own rules from the sample items.
const { randomUUID } = require('node:crypto');
const { newCheck } = require('../../app/src/utils/checks.js');
const { newItem, stateOf } = require('../../app/src/utils/items.js');
const { SAMPLES } = require('../../dev/samples/items');

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const fresh = () => ({ id: randomUUID(), createdAt: minutesAgo(1) });

/** A new photo name. `openApp` stores that sample picture under it. */
const photoName = (pictureId) => `${pictureId}.${randomUUID()}.jpg`;

/** A finished check with a $3 tag. */
const checkRecord = (sampleId, fields) => ({
  ...newCheck({ ...fresh(), photo: photoName(sampleId), tagPrice: 300, source: 'thrift' }),
  status: 'done',
  estimate: SAMPLES[sampleId].answer,
  ...fields,
});

/** An item that cost $3, with its estimate, its name as the title and a front photo. */
function itemRecord(sampleId, fields) {
  const { answer } = SAMPLES[sampleId];
  const photos = [{ name: photoName(sampleId), kind: 'front' }];
  const item = newItem({
    ...fresh(),
    cost: 300,
    title: answer.itemName,
    estimate: answer,
    photos,
    ...fields,
  });
  return { ...item, state: stateOf(item) };
}

const haulRecord = (fields) => ({ ...fresh(), archived: false, ...fields });

/** One of an item's `postings`. */
const posting = (market, fields) => ({
  id: randomUUID(),
  market,
  externalId: null,
  postedAt: minutesAgo(1),
  removed: false,
  ...fields,
});

module.exports = { minutesAgo, photoName, checkRecord, itemRecord, haulRecord, posting };
