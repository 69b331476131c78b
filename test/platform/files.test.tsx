import { files } from '../../src/platform/files';
import { filesContract } from './files-contract';

// This runs on the in-memory file system that Expo ships for Jest, whose digests are not real.
const cases = Object.entries(filesContract).filter(([name]) => name !== 'hashes');

test.each(cases)("the phone's files port %s", async (_, [run, expected]) => {
  expect(await run(files)).toEqual(expected);
});
