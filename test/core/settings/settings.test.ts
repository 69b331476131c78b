import { createSettings } from '../../../src/core/settings/settings';
import { fakeStorage } from '../../fakes/storage';

async function reopened(storage) {
  const settings = createSettings({ storage });
  await settings.load();
  return settings.getState();
}

test('settings survive a restart', async () => {
  const storage = fakeStorage();
  const changes = {
    uiLanguage: 'kn',
    translationIds: ['kn-one', 'en-one'],
    arabicSize: 44,
    transSize: 12,
    theme: 'dark',
  };
  await createSettings({ storage }).set(changes);
  expect(await reopened(storage)).toMatchObject(changes);
});

test('a wrong field takes its default and costs no other', async () => {
  const value = { theme: 'dark', arabicSize: 400, translationIds: ['../x'] };
  const settings = await reopened(fakeStorage({ settings: JSON.stringify({ version: 1, value }) }));
  expect(settings).toMatchObject({ theme: 'dark', arabicSize: 28, translationIds: [] });
});
