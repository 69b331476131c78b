import { createContext, memo, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PackEntry } from '../../catalog/pack-entry';
import type { ArabicHit, Span, TranslationHit } from '../../core/search/found';
import type { Place } from '../../core/search/places/find-places';
import { useTranslation } from '../../i18n/translation';
import { transliterate } from '../../quran/pronunciation/transliterate';
import type { VerseKey } from '../../quran/verse-key';
import { NumberBadge } from '../../ui/ornaments/medallion';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useNames } from '../common/names';
import { useOpenVerse } from '../common/routes';
import { titleOf } from '../downloads/pack-names';
import { PackText } from '../downloads/pack-text';
import { PartRow, SurahRow } from '../home/index-rows';
import { SoundText } from '../pronunciation/sound-text';
import { useScript, useSounds } from '../pronunciation/use-transliteration';
import { useMushaf } from '../verse/use-mushaf';
import { VerseArabic } from '../verse/verse-arabic';
import { excerpt } from './excerpt';
import { Mark } from './mark';
import { useOpenPlace } from './use-open-place';

const ARABIC_LINES = 2;

/** False for rows that are laid out ahead of being seen. */
export const OnShow = createContext(true);

function VerseRow({ verseKey, children }: { verseKey: VerseKey; children: ReactNode }): ReactElement {
  const openVerse = useOpenVerse();
  const presence = use(OnShow) ? { testID: `result-${verseKey}` } : { tabIndex: -1 as const };
  return (
    <Touchable {...presence} onPress={() => openVerse(verseKey)} style={styles.verse}>
      <Text variant="label" color="primary">
        {useNames().reference(verseKey)}
      </Text>
      {children}
    </Touchable>
  );
}

const highlighted = (text: string, spans: readonly Span[]): ReactNode[] =>
  excerpt(text, spans).map((stretch, at) => (stretch.marked ? <Mark key={at}>{stretch.text}</Mark> : stretch.text));

export const TranslationRow = memo(function TranslationRow({ hit, pack }: { hit: TranslationHit; pack: PackEntry }) {
  return (
    <VerseRow verseKey={hit.key}>
      <PackText entry={pack} direction={titleOf(pack).direction}>
        {highlighted(hit.text, hit.spans)}
      </PackText>
    </VerseRow>
  );
});

/** Whoever searches by sound may not read Arabic, and needs this to know the verse. */
function Sounds({ hit }: { hit: ArabicHit }): ReactElement {
  const script = useScript();
  const words = useSounds(hit.key).value?.wordsOf(hit.key) ?? [];
  let text = '';
  const edges: number[] = [];
  for (const run of transliterate(words, script)) {
    text += run.gap + run.text;
    if (hit.words.includes(run.word)) edges.push(text.length - run.text.length, text.length);
  }
  return (
    <SoundText script={script} color="inkSoft">
      {highlighted(text, edges.length > 0 ? [[edges[0], edges[edges.length - 1]]] : [])}
    </SoundText>
  );
}

export const ArabicRow = memo(function ArabicRow({ hit, bySound }: { hit: ArabicHit; bySound: boolean }) {
  // Outlines that arrive together would otherwise all be drawn in one task.
  const { value, retry } = useMushaf(hit.key);
  const arrived = useDeferredValue(!!(value ?? retry));
  return (
    <VerseRow verseKey={hit.key}>
      {arrived && <VerseArabic verseKey={hit.key} marked={hit.words} maxLines={ARABIC_LINES} />}
      {bySound && <Sounds hit={hit} />}
    </VerseRow>
  );
});

export function PlaceRow({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const openPlace = useOpenPlace();
  const { unit, number, key } = place;
  if (unit === 'surah') return <SurahRow id={number} marked={place.by} />;
  if (unit === 'verse') return <ArabicRow hit={{ key, words: [] }} bySound={false} />;
  if (unit !== 'page') return <PartRow kind={unit} number={number} />;
  return (
    <Row
      leading={<NumberBadge number={names.number(number)} />}
      label={<Text variant="heading">{t('quran.pageNumber', { number })}</Text>}
      detail={names.reference(key)}
      chevron
      onPress={() => openPlace(place)}
    />
  );
}

const styles = StyleSheet.create({
  verse: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
});
