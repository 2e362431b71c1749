import { MemoryStorage } from '../../dev/testing/memoryStorage';
import { createLocalDatabase } from './localDatabase';

it('reads more values than one batch holds, in the order of their keys', async () => {
  const database = createLocalDatabase(new MemoryStorage());
  const keys = Array.from({ length: 250 }, (_, index) => `key-${index}`);
  await database.writeValues(Object.fromEntries(keys.map((key) => [key, key])));

  expect(await database.readValues(keys)).toEqual(keys);
});
