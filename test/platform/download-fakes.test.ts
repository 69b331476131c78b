import { fakeFiles } from '../fakes/files';
import { BACKEND_URL, fakeNetwork } from '../fakes/network';
import { filesContract } from './files-contract';
import { networkContract } from './network-contract';

test.each(Object.entries(filesContract))('the fake files port %s', async (_, [run, expected]) => {
  expect(await run(fakeFiles())).toEqual(expected);
});

test.each(Object.entries(networkContract))('the fake network port %s', async (_, [run, expected]) => {
  expect(await run(fakeNetwork({ 'file.gz': new Uint8Array(100_000) }), `${BACKEND_URL}/file.gz`)).toEqual(expected);
});
