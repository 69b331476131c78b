import { act, screen, waitFor } from '@testing-library/react-native';
import { VerseTranslations } from '../../../src/features/downloads/verse-translations';
import type { VerseKey } from '../../../src/quran/verse-key';
import { SERIF } from '../../../src/ui/tokens';
import { fakeNetwork } from '../../fakes/network';
import { published, sampleText, sampleTranslation, siteOf } from '../../fakes/site';
import { renderScreen } from '../../support/render';

const font = (id: string) => published({ id, kind: 'font', language: 'und' }, 'The bytes of a font');
const verse = (id: string) => screen.findByText(sampleText(id, '1:1'), { exact: false });
const show = (id: string, ...packs) =>
  renderScreen(<VerseTranslations verseKey={'1:1' as VerseKey} />, {
    network: fakeNetwork(siteOf(...packs)),
    settings: { translationIds: [id], transSize: 20 },
  });

test('a translation takes the font that came with it, and the one beside it does not', async () => {
  const urdu = sampleTranslation({ id: 'ur-one', direction: 'rtl', fontId: 'noto-nastaliq-urdu' });
  const { settings } = await show('ur-one', urdu, font('noto-nastaliq-urdu'), sampleTranslation({ id: 'en-one' }));
  await waitFor(async () =>
    expect(await verse('ur-one')).toHaveStyle({ fontFamily: 'noto-nastaliq-urdu', lineHeight: 50 }),
  );
  await act(() => settings.set({ translationIds: ['en-one', 'ur-one'] }));
  expect(await verse('en-one')).toHaveStyle({ fontFamily: SERIF, lineHeight: 34 });
});

test("a translation whose font cannot be fetched shows in the system's", async () => {
  const dhivehi = sampleTranslation({ id: 'dv-one', direction: 'rtl', fontId: 'thaana' });
  await show('dv-one', dhivehi, { ...font('thaana'), files: {} });
  expect(await verse('dv-one')).toHaveStyle({ fontFamily: SERIF });
});
