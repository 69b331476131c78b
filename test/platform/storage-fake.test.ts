import { fakeStorage } from '../fakes/storage';
import { storageContract } from './storage-contract';

test.each(Object.entries(storageContract))('the fake storage port %s', async (_, [run, expected]) => {
  expect(await run(fakeStorage())).toEqual(expected);
});
