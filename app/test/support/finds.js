// Checks for tests to work with.
import { FIXED_ESTIMATE } from '../../../dev/app/fakeBackend';
import { newCheck } from '../../src/utils/checks';
import { DEFAULT_SETTINGS } from '../../src/utils/recordFormat';
import { settle } from './phone';

export const settingsWith = (fields) => ({ ...DEFAULT_SETTINGS, ...fields });

/** A finished check; a higher `number` is newer. */
export function doneCheck(number, fields) {
  const createdAt = new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString();
  const check = newCheck({
    id: `check-${number}`,
    photo: `${number}.jpg`,
    tagPrice: 300,
    source: 'thrift',
    createdAt,
  });
  return { ...check, status: 'done', estimate: FIXED_ESTIMATE, ...fields };
}

/** Snaps a photo and enters its price. Gives the check's id once the stores have gone quiet. */
export async function snap(account, { tagPrice = 300, inScan = false } = {}) {
  const { id } = await account.checks
    .begin(Promise.resolve('camera:shot'), { inScan })
    .save({ tagPrice, source: 'thrift' });
  await settle();
  return id;
}
