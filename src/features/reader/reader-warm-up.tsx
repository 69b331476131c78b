import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'zustand';
import { PAGES } from '../../quran/divisions';
import type { Mushaf } from '../../quran/mushaf/mushaf';
import { FIRST_VERSE, surahOf, type VerseKey } from '../../quran/verse-key';
import { Rehearsal } from '../../ui/rehearsal';
import { useAfter } from '../../ui/use-after';
import { useServices } from '../common/services';
import { usePackFont } from '../downloads/use-pack-font';
import { useShownTranslations } from '../downloads/use-shown-translations';
import { useTransliterationWaiting } from '../pronunciation/use-transliteration';
import { useDrawable, useVerseText } from '../verse/use-mushaf';
import { MushafPager } from './mushaf/mushaf-pager';
import { ReaderBar } from './reader-bar';
import { createReader, ReaderContext, useReader } from './reader-context';
import { createScrolling } from './verses/scrolling';
import { SurahStart } from './verses/surah-ends';
import { VerseRow } from './verses/verse-row';
import { VerseView } from './verses/verse-view';

const ignore = (): void => {};

function ReaderRehearsal({ mushaf, verse }: { mushaf: Mushaf; verse: VerseKey }): ReactElement {
  const services = useServices();
  const [rehearsal] = useState(() => {
    const reader = createReader(services, { verse, view: 'verse' }, ignore);
    const { width, height } = Dimensions.get('window');
    const scrolling = createScrolling(reader.place, [verse], services.clock);
    return (
      <Rehearsal>
        <ReaderContext value={reader}>
          <ReaderBar />
          <VerseView {...{ width, height }} />
          <SurahStart drawn {...{ mushaf, width }} surah={surahOf(verse)} />
          <VerseRow {...{ verse, width, scrolling }} screenHeight={height} />
          <MushafPager {...{ width, height }} onTap={ignore} />
        </ReaderContext>
      </Rehearsal>
    );
  });
  return rehearsal;
}

const WarmUp = memo(function WarmUp({ verse }: { verse: VerseKey }) {
  const translations = useShownTranslations();
  usePackFont(translations[0]?.entry.fontId);
  usePackFont(translations[1]?.entry.fontId);
  useVerseText(verse);
  // The basmala's.
  useVerseText(FIRST_VERSE);
  const { mushaf } = useDrawable(verse);
  const waiting = useTransliterationWaiting(verse);
  const [loaded, setLoaded] = useState<{ mushaf: Mushaf; verse: VerseKey }>();
  if (mushaf && !waiting && !loaded) setLoaded({ mushaf, verse });
  return loaded && <ReaderRehearsal key={translations.length} {...loaded} />;
});

/** Readies both views of a verse once its screen has come to rest, so that either opens at once and whole. */
export function ReaderWarmUp({ verse, afterMs }: { verse: VerseKey; afterMs: number }): ReactNode {
  const [wanted, setWanted] = useState<VerseKey>();
  if (useIsFocused() && wanted !== verse) setWanted(verse);
  const rested = useAfter(wanted, afterMs);
  return rested && <WarmUp verse={rested} />;
}

export function OtherViewWarmUp(): ReactElement {
  const first = useStore(useReader().place, ({ verse }) => PAGES.firstVerse(PAGES.of(verse)));
  return <ReaderWarmUp verse={first} afterMs={600} />;
}
