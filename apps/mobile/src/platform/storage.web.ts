import { openDB } from 'idb';
import type { Storage } from './storage-port';

const NAME = 'certprep';
const RECORDS = 'records';

export function createStorage(): Storage {
  const opening = openDB(NAME, 1, { upgrade: (database) => void database.createObjectStore(RECORDS) });
  const tabs = new BroadcastChannel(NAME);
  // Asks the browser not to evict progress when the disk runs low.
  void navigator.storage?.persist();

  return {
    get: async (collection, id) => (await opening).get(RECORDS, [collection, id]),
    async list(collection) {
      const { store } = (await opening).transaction(RECORDS);
      const range = IDBKeyRange.bound([collection], [collection, []]);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return Object.fromEntries(keys.map((key, index) => [(key as string[])[1], values[index]]));
    },
    async commit(writes, erase) {
      const { store, done } = (await opening).transaction(RECORDS, 'readwrite');
      await Promise.all([
        done,
        erase && store.clear(),
        ...writes.map(({ collection, id, value }) =>
          value === undefined ? store.delete([collection, id]) : store.put(value, [collection, id]),
        ),
      ]);
      tabs.postMessage(erase ? null : [...new Set(writes.map(({ collection }) => collection))]);
    },
    // Locks exist only on HTTPS and on localhost.
    exclusive: async (task) => (isSecureContext ? await navigator.locks.request(NAME, task) : task()),
    watch: (listener) => tabs.addEventListener('message', ({ data }) => listener(data ?? undefined)),
  };
}
