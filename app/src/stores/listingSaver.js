// Saves listings as they are typed. An edit is a function of the item, replayed on the stored record, so a change
// made elsewhere, such as a sale, is never undone. Edits wait here, not in a screen, until storage has taken them.
import { createStore } from 'zustand/vanilla';
import { newItem } from '../utils/items';

const RETRY_MS = 5000;

export function createListingSaver({ records, services, connection }) {
  /** By item id, `{ item, error }` for each item that isn't stored as the seller sees it. */
  const store = createStore(() => ({}));
  const waiting = new Map();
  const saving = new Map();
  const blanks = new Map();
  let retryTimer = null;
  let stopped = false;

  const itemOf = (id) => store.getState()[id]?.item ?? records.get('items', id) ?? blanks.get(id);
  const replay = (item, edits) => edits.reduce((edited, change) => change(edited), item);
  const saveAll = () => Promise.all([...waiting.keys()].map(save));

  /** Gives the id of a new item, which is stored with its first edit. */
  function begin() {
    const item = newItem({ id: services.newId(), createdAt: new Date().toISOString() });
    blanks.set(item.id, item);
    return item.id;
  }

  function show(id, error) {
    const base = records.get('items', id) ?? blanks.get(id);
    if (base && waiting.get(id).length > 0) {
      store.setState({ [id]: { item: replay(base, waiting.get(id)), error } });
    } else {
      waiting.delete(id);
      store.setState(({ [id]: settled, ...others }) => others, true);
    }
  }

  async function writeWaiting(id) {
    const edits = waiting.get(id);
    const written = await records.change((draft) => {
      // An item deleted meanwhile stays deleted.
      const base = draft.get('items', id) ?? blanks.get(id);
      if (base) draft.put('items', replay(base, edits));
      return edits.length;
    });
    edits.splice(0, written);
    blanks.delete(id);
  }

  async function drain(id) {
    try {
      do {
        await writeWaiting(id);
        show(id, null);
      } while (waiting.has(id));
      return null;
    } catch (error) {
      show(id, error);
      clearTimeout(retryTimer);
      if (!stopped) retryTimer = setTimeout(saveAll, RETRY_MS);
      return error;
    } finally {
      saving.delete(id);
    }
  }

  /** Resolves to the failure, or null. There is no delay to lose text in: what is typed during a write joins the next. */
  async function save(id) {
    if (waiting.has(id) && !saving.has(id)) saving.set(id, drain(id));
    return saving.get(id) ?? null;
  }

  /** Shows `change(item)` at once, and saves it. */
  function edit(id, change) {
    const before = itemOf(id);
    const item = before && change(before);
    if (item !== before) {
      if (!waiting.has(id)) waiting.set(id, []);
      waiting.get(id).push(change);
      store.setState((state) => ({ [id]: { item, error: state[id]?.error ?? null } }));
    }
    return save(id);
  }

  function start() {
    const stopWaking = connection.onWake(saveAll);
    return () => {
      stopped = true;
      stopWaking();
      clearTimeout(retryTimer);
      return saveAll();
    };
  }

  return { store, start, begin, edit, save, itemOf };
}
