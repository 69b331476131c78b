import { settle } from '../../fakes/clock';
import { published, sampleTranslation, siteOf } from '../../fakes/site';
import { newPhone, startDownloads } from './start-downloads';

const english = sampleTranslation({ id: 'en-one' });
const european = sampleTranslation({ id: 'es-one' });
const latin = sampleTranslation({ id: 'es-latin', language: 'es-419' });

async function started() {
  const phone = { ...newPhone(siteOf(english, european, latin)), languages: ['es-MX'] };
  const app = startDownloads(phone);
  await settle();
  return { phone, ...phone, ...app, shown: () => app.settings.getState().translationIds };
}

test.each([
  ['es', ['es-MX'], 'es-419'],
  ['es', ['en-US', 'es_US'], 'es-419'],
  ['es', ['es-419'], 'es-419'],
  ['es', ['es-ES'], 'es'],
  ['es', ['en-US'], 'es'],
  ['fa', ['fa-IR'], 'fa'],
  ['fa', ['prs-AF'], 'fa-AF'],
  ['ur', ['ur-PK'], 'ur'],
  ['uz', ['ru-RU'], 'uz-Latn'],
  ['uz', ['uz-Cyrl-UZ'], 'uz-Cyrl'],
  ['zh-Hans', ['zh-CN'], 'zh-Hans'],
  ['zh-Hans', ['zh-TW'], 'zh-Hant'],
  ['en', ['es-MX'], 'en-preferred'],
  ['ar', ['en-GB'], undefined],
  [null, ['in-ID'], 'id'],
  [null, ['is-IS'], 'en-preferred'],
  [null, ['ar-EG', 'en-GB'], undefined],
])('interface language %s on a device in %j suggests %s', (uiLanguage, languages, id) => {
  const tags = 'es-419 es fa-AF fa ur-Latn ur uz-Cyrl uz-Latn zh-Hant zh-Hans id en'.split(' ');
  const fields = [...tags.map((tag) => ({ id: tag, language: tag })), { id: 'en-preferred', preferred: true }];
  const { choice, settings } = startDownloads({ ...newPhone(), languages });
  void settings.set({ uiLanguage });
  expect(choice.suggestion({ packs: fields.map((each) => published(each, '').entry), audioSources: [] })?.id).toBe(id);
});

test('starting asks the backend for nothing', async () => {
  const { network, foreground } = await started();
  foreground();
  await settle();
  expect(network.requests).toEqual([]);
});

test('first run finished offline with no catalog brings the translation with the network, after a restart', async () => {
  const { phone, network, settings, kill } = await started();
  network.setOnline(false);
  await settings.set({ uiLanguage: 'es', onboarded: true });
  kill();
  const app = startDownloads(phone);
  await settle();
  expect(app.settings.getState().translationIds).toEqual([]);
  network.setOnline(true);
  await settle();
  expect(app.settings.getState().translationIds).toEqual(['es-latin']);
  expect(app.stateOf(latin.entry)!.status).toBe('ready');
});

test('choosing none is respected', async () => {
  const { choice, network } = await started();
  choice.choose([]);
  await choice.ensure();
  expect(network.requests).toEqual([]);
});

test('a third choice replaces the oldest, whose pack stays unless it is unfinished', async () => {
  const { choice, catalog, network, packs, shown } = await started();
  await catalog.load();
  choice.choose(['en-one']);
  await settle();
  network.hold();
  choice.choose(['en-one', 'es-one', 'es-latin']);
  expect(shown()).toEqual(['es-one', 'es-latin']);
  choice.choose(['es-latin']);
  expect(Object.keys(packs.getState())).toEqual(['translation/en-one', 'translation/es-latin']);
});

test('a deleted pack stops being shown, and does not come back', async () => {
  const { settings, packs, foreground, shown } = await started();
  await settings.set({ onboarded: true, translationIds: ['en-one'] });
  await settle();
  await packs.remove(english.entry);
  foreground();
  await settle();
  expect([shown(), packs.getState()]).toEqual([[], {}]);
});

test('restored settings bring a translation that the cached catalog lacks', async () => {
  const { settings, catalog, network, stateOf } = await started();
  await catalog.load();
  const added = sampleTranslation({ id: 'kn-new' });
  for (const [path, body] of Object.entries(siteOf(added))) network.served.set(path, body);
  await settings.set({ onboarded: true, translationIds: ['kn-new'] });
  await settle();
  expect(stateOf(added.entry)!.status).toBe('ready');
});
