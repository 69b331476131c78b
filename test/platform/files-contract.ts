import type { FilesPort } from '../../src/core/ports/files';

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const outcome = (work: Promise<unknown>) =>
  work.then(
    () => 'resolved',
    () => 'rejected',
  );

/** Each case with what it must give. They use no test library, so that they also run inside a browser. */
export const filesContract: Record<string, [run: (files: FilesPort) => Promise<unknown>, expected: unknown]> = {
  'appends in new folders, and reads a letter that two writes split': [
    async (files) => {
      await files.append('a/b/file', bytesOf('ಕನ್ನಡ').subarray(0, 4));
      await files.append('a/b/file', bytesOf('ಕನ್ನಡ').subarray(4));
      return [await files.readText('a/b/file'), await files.size('a/b/file'), (await files.read('a/b/file'))[0]];
    },
    ['ಕನ್ನಡ', 15, 0xe0],
  ],
  hashes: [
    (files) => files.append('hashed', bytesOf('abc')).then(() => files.sha256('hashed')),
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  ],
  'finds nothing at a missing path': [
    async (files) => [await files.size('no/file'), await files.list('no'), await outcome(files.remove('no/file'))],
    [undefined, [], 'resolved'],
  ],
  'refuses to use a missing file': [
    (files) =>
      Promise.all([files.read('no'), files.readText('no'), files.openUri('no'), files.move('no', 'to')].map(outcome)),
    Array(4).fill('rejected'),
  ],
  'moves a file to a new folder, and over another file': [
    async (files) => {
      await files.append('from/one.part', bytesOf('one'));
      await files.append('from/two.part', bytesOf('two'));
      await files.move('from/one.part', 'moved/deep/file');
      await files.move('from/two.part', 'moved/deep/file');
      return [await files.list('from'), await files.readText('moved/deep/file')];
    },
    [[], 'two'],
  ],
  'lists one level, and removes a file or a whole folder but not its namesakes': [
    async (files) => {
      for (const path of ['1/x', '1/y/z', '10/x', 'file', 'file.part']) await files.append(`top/${path}`, bytesOf('.'));
      const before = await files.list('top');
      await files.remove('top/1');
      await files.remove('top/file');
      return [before.sort(), (await files.list('top')).sort()];
    },
    [
      ['1', '10', 'file', 'file.part'],
      ['10', 'file.part'],
    ],
  ],
  'has room': [async (files) => (await files.freeBytes()) > 0, true],
};
