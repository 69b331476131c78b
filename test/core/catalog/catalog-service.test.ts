import { settle } from '../../fakes/clock';
import { published, siteOf } from '../../fakes/site';
import { newPhone, startDownloads } from '../downloads/start-downloads';

const pack = published({ id: 'en-one' }, '{}');

async function offlineWithCatalog() {
  const phone = newPhone(siteOf(pack));
  await startDownloads(phone).catalog.load();
  await settle();
  phone.network.setOnline(false);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test('there is no catalog offline until one has been fetched', async () => {
  const phone = newPhone(siteOf(pack));
  phone.network.setOnline(false);
  expect(await startDownloads(phone).catalog.load()).toBeUndefined();
});

test('the cached catalog outlasts a year offline, with a failed refetch at every start', async () => {
  const phone = await offlineWithCatalog();
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 365 * 86_400_000);
  for (let start = 0; start < 3; start++) {
    expect((await startDownloads(phone).catalog.refresh())?.packs).toEqual([pack.entry]);
    await settle();
  }
});

test('one failed read does not erase it', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await offlineWithCatalog();
  const { catalog, ports } = startDownloads(phone);
  ports.storage.failReads();
  expect(await catalog.load()).toBeUndefined();
  expect((await startDownloads(phone).catalog.load())?.packs).toEqual([pack.entry]);
});

test('callers share one request, and listeners hear only of changes', async () => {
  const phone = newPhone(siteOf(pack));
  const { catalog } = startDownloads(phone);
  const counts: number[] = [];
  catalog.subscribe(({ packs }) => counts.push(packs.length));
  await Promise.all([catalog.load(), catalog.load(), catalog.refresh()]);
  expect(phone.network.requests).toHaveLength(1);
  await catalog.refresh();
  phone.network.served.set('catalog.json', siteOf()['catalog.json']);
  await catalog.refresh();
  expect(counts).toEqual([1, 0]);
});
