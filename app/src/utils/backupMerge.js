// What a restore takes from a backup, and what it leaves as it is on the phone.
import { RECORD_TYPES } from './recordFormat.js';

export const MERGED_BY_ID = RECORD_TYPES.filter((type) => type !== 'settings');

const NOT_SENT = {
  status: 'failed',
  failure: { code: null, message: 'This check was still waiting when the backup was made.' },
};

const changedAt = (record) => Date.parse(record.updatedAt) || 0;
const isNewer = (record, other) => changedAt(record) > changedAt(other);

/** A record is taken when the phone has none with its id, or an older one. */
export const isTaken = (record, onPhone) => !onPhone || isNewer(record, onPhone);

/** How many of `records` the phone lacks, has an older copy of, and has a newer copy of. */
export function tallyAgainst(records, onPhoneOf) {
  const tally = { added: 0, updated: 0, newerHere: 0 };
  for (const record of records) {
    const onPhone = onPhoneOf(record.id);
    if (isTaken(record, onPhone)) tally[onPhone ? 'updated' : 'added'] += 1;
    else if (isNewer(onPhone, record)) tally.newerHere += 1;
  }
  return tally;
}

/** The queue would send a waiting check at once, and charge it to an account that never asked for it. */
export const forOtherAccount = (type, record) =>
  type === 'checks' && record.status === 'queued' ? { ...record, ...NOT_SENT } : record;

/** A record names a photo in several places: its photos, its flaws and the listing writer's notes. */
export const withPhotosRenamed = (record, newNames) =>
  newNames.size === 0
    ? record
    : JSON.parse(JSON.stringify(record), (_, value) => newNames.get(value) ?? value);

/** The phone's settings with the backup's choices. What is no choice, such as having bought Pro, stays. */
export function withBackupSettings(onPhone, saved) {
  const { id, onboarded, subscriber, lastBackupAt, ebayReadAt, ebayInDoubt, ...choices } = saved;
  return { ...onPhone, ...choices, ownFees: { ...onPhone.ownFees, ...saved.ownFees } };
}

/** Has eBay's orders read again from where the backup left off, since its items may have sold since. */
export function withEbayRewound(onPhone, { ebayReadAt, ebayInDoubt }) {
  return {
    ...onPhone,
    ...(ebayReadAt && !(onPhone.ebayReadAt < ebayReadAt) && { ebayReadAt }),
    ...(ebayInDoubt && { ebayInDoubt: [...new Set([...(onPhone.ebayInDoubt ?? []), ...ebayInDoubt])] }),
  };
}

const sameFee = (a, b) => a.percent === b?.percent && a.fixed === b?.fixed;

/**
 * The backup's selling settings that differ from the phone's, and whether taking them is `advised`. Onboarding
 * makes a new install's settings the newer ones, so they don't count on a phone with nothing older than the backup.
 */
export function settingsOffer({ createdAt, records }, onPhone, phoneRecords) {
  const [saved] = records.settings;
  const sorted = (settings) => [...settings.marketplaces].sort().join();
  const ownFees = Object.keys(saved.ownFees).filter((id) => !sameFee(saved.ownFees[id], onPhone.ownFees[id]));
  const differences = {
    ...(sorted(saved) !== sorted(onPhone) && { marketplaces: saved.marketplaces }),
    ...(saved.minProfit !== onPhone.minProfit && { minProfit: saved.minProfit }),
    ...(ownFees.length > 0 && { ownFees }),
  };
  const isNewInstall = !onPhone.lastBackupAt && phoneRecords.every((record) => record.createdAt >= createdAt);
  return {
    differences: Object.keys(differences).length > 0 ? differences : null,
    advised: isNewInstall || isNewer(saved, onPhone),
  };
}
