import { type MMKV, createMMKV } from 'react-native-mmkv';
import type { Storage, Write } from './storage-port';

const JOURNAL = 'journal';
const keyOf = (collection: string, id: string) => `${collection}/${id}`;
const parse = (json: string | undefined): unknown => (json === undefined ? undefined : JSON.parse(json));

/** mmkv has no transaction across keys, so a commit is first written whole, and replayed if it was cut short. */
export function createStorage(mmkv: MMKV = createMMKV({ id: 'certprep' })): Storage {
  function replay() {
    const pending = parse(mmkv.getString(JOURNAL)) as { writes: Write[]; erase: boolean } | undefined;
    if (!pending) return;
    if (pending.erase) for (const key of mmkv.getAllKeys()) if (key !== JOURNAL) mmkv.remove(key);
    for (const { collection, id, value } of pending.writes) {
      if (value === undefined) mmkv.remove(keyOf(collection, id));
      else mmkv.set(keyOf(collection, id), JSON.stringify(value));
    }
    mmkv.remove(JOURNAL);
  }

  return {
    get: async (collection, id) => parse(mmkv.getString(keyOf(collection, id))),
    async list(collection) {
      const prefix = keyOf(collection, '');
      const keys = mmkv.getAllKeys().filter((key) => key.startsWith(prefix));
      return Object.fromEntries(keys.map((key) => [key.slice(prefix.length), parse(mmkv.getString(key))]));
    },
    async commit(writes, erase) {
      mmkv.set(JOURNAL, JSON.stringify({ writes, erase }));
      replay();
    },
    async exclusive(task) {
      replay();
      return task();
    },
    watch() {},
  };
}
