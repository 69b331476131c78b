import { useMemo, useState, type ReactElement } from 'react';
import { occurrencesOf } from '../../core/search/arabic/occurrences';
import { useTranslation } from '../../i18n/translation';
import { createPieces } from '../../quran/pieces';
import type { VerseKey } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useNames } from '../common/names';
import { NotLoaded } from '../common/not-loaded';
import { useServices } from '../common/services';
import { usePiece } from '../common/use-piece';
import { VerseArabic } from '../verse/verse-arabic';

const AT_FIRST = 5;
const AT_A_TIME = 20;

interface WordOccurrencesProps {
  verse: VerseKey;
  word: number;
  onOpen(verse: VerseKey): void;
}

export function WordOccurrences({ verse, word, onOpen }: WordOccurrencesProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { bundle } = useServices();
  const [count, setCount] = useState(AT_FIRST);
  const byWord = useMemo(
    () => createPieces((number) => occurrencesOf(bundle.read, { key: verse, word: number })),
    [bundle, verse],
  );
  const { value: places, retry } = usePiece(byWord, word);
  if (!places) return <NotLoaded retry={retry} />;

  const others = places.filter((place) => place.key !== verse || place.word !== word);
  return (
    <Section title={t('study.elsewhere', { number: others.length })}>
      {others.slice(0, count).map((place) => (
        <Row
          key={`${place.key} ${place.word}`}
          aria-label={names.reference(place.key)}
          label={
            <Text variant="caption" color="inkSoft">
              {names.reference(place.key)}
            </Text>
          }
          detail={<VerseArabic verseKey={place.key} size={20} marked={[place.word]} maxLines={1} />}
          onPress={() => onOpen(place.key)}
        />
      ))}
      {count < others.length && (
        <Button kind="quiet" label={t('study.more')} onPress={() => setCount(count + AT_A_TIME)} />
      )}
    </Section>
  );
}
