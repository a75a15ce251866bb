import { NativeModules } from 'react-native';

const rows = new Map<string, string>();
let full = false;

// Like Android's database, it returns rows in an order of its own.
NativeModules.RNCAsyncStorage = {
  getAllKeys: (done) => done(null, [...rows.keys()]),
  multiGet: (keys, done) =>
    done(
      null,
      [...keys].sort().map((key) => [key, rows.get(key) ?? null]),
    ),
  multiSet(pairs, done) {
    if (full) return done({ message: 'database or disk is full' });
    for (const [key, value] of pairs) rows.set(key, value);
    done();
  },
  multiRemove(keys, done) {
    for (const key of keys) rows.delete(key);
    done();
  },
};
const { storage } = jest.requireActual('./storage');

it('reads values in the order asked for, with null for those that are missing', async () => {
  await storage.setMany(Object.entries({ a: '1', b: '2', c: '3' }));
  await storage.removeMany(['b']);
  expect(await storage.getMany(['c', 'b', 'a'])).toEqual(['3', null, '1']);
  expect(await storage.keys()).toEqual(['a', 'c']);
});

it('fails a write to a full disk', async () => {
  full = true;
  await expect(storage.setMany([['d', '4']])).rejects.toBeDefined();
});
