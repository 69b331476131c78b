import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { StorageFullError } from '../../src/core/ports/errors';
import { files } from '../../src/platform/files';
import { filesContract } from './files-contract';

// This runs on the in-memory file system that Expo ships for Jest, whose digests are not real.
const cases = Object.entries(filesContract).filter(([name]) => name !== 'hashes');

test.each(cases)("the phone's files port %s", async (_, [run, expected]) => {
  expect(await run(files)).toEqual(expected);
});

describe('when the phone reports little free space', () => {
  beforeEach(() => jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1000));
  afterEach(() => jest.restoreAllMocks());

  test('only Android refuses in advance, since iOS may yet make room', async () => {
    expect(await files.freeBytes()).toBe(Platform.OS === 'ios' ? Infinity : 1000);
  });

  test('a write that fails is a full disk', async () => {
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('Unable to write');
    });
    await expect(files.append('full', new Uint8Array(10))).rejects.toThrow(StorageFullError);
  });
});
