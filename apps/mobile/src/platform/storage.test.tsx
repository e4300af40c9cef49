import { createMMKV } from 'react-native-mmkv';
import { createStorage } from './storage';

test('a commit that is cut short is completed before anything else is read or written', async () => {
  const mmkv = createMMKV({ id: 'cut-short' });
  const killed = {
    ...mmkv,
    set: (key, value) => {
      if (key === 'cards/q') throw new Error('killed');
      mmkv.set(key, value);
    },
  };
  const writes = [
    { collection: 'attempts', id: 'a', value: 1 },
    { collection: 'cards', id: 'q', value: 2 },
  ];
  await expect(createStorage(killed).commit(writes, false)).rejects.toThrow('killed');

  const restarted = createStorage(mmkv);
  expect(await restarted.exclusive(() => restarted.list('cards'))).toEqual({ q: 2 });
});
