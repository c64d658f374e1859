// Putting bought checks in the haul, and closing one haul to start the next.
import { scanChecks, scanTally } from '../utils/checks';
import { currentHaul } from '../utils/hauls';
import { itemFromCheck } from '../utils/items';

export function createHauls(account) {
  const { records, services } = account;

  /** `choose` runs inside the change, so a second tap sees what the first one added. Gives how many were added. */
  const add = (choose) =>
    records.change((draft) => {
      const checks = choose();
      if (checks.length === 0) return 0;
      const createdAt = draft.now;
      const haul =
        currentHaul(records.all('hauls')) ??
        draft.put('hauls', { id: services.newId(), createdAt, archived: false });
      for (const check of checks) {
        const id = services.newId();
        draft.put('items', itemFromCheck(check, records.settings(), { id, haulId: haul.id, createdAt }));
        draft.update('checks', check.id, { itemId: id, leftOut: false });
      }
      return checks.length;
    });

  const addCheck = (id) =>
    add(() => [records.get('checks', id)].filter((check) => check && !account.checks.isLinked(check)));

  const addScanBuys = () =>
    add(() => scanTally(scanChecks(records.all('checks')), records.settings(), account.checks.isLinked).buys);

  const setCost = (itemId, cost) => records.change((draft) => draft.update('items', itemId, { cost }));

  /** The item stays in the inventory. */
  const takeOut = (itemId) => records.change((draft) => draft.update('items', itemId, { haulId: null }));

  const startNew = () =>
    records.change((draft) => {
      const open = records.all('hauls').filter((haul) => !haul.archived);
      open.forEach(({ id }) => draft.update('hauls', id, { archived: true }));
    });

  return { addCheck, addScanBuys, setCost, takeOut, startNew };
}
