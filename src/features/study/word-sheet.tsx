import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { meaningOfWord, meaningsOf } from '../../catalog/words-pack';
import { useTranslation } from '../../i18n/translation';
import { EM } from '../../quran/mushaf/metrics';
import type { VerseKey } from '../../quran/verse-key';
import { wordsOf } from '../../quran/words';
import { Button, IconButton } from '../../ui/button';
import { DirectionView } from '../../ui/direction';
import { Sheet } from '../../ui/sheet';
import { space, typeScale } from '../../ui/tokens';
import { joinFacts, useNames } from '../common/names';
import { NotLoaded } from '../common/not-loaded';
import { PackStatus } from '../downloads/pack-status';
import { PackText } from '../downloads/pack-text';
import { WordLetters } from '../pronunciation/word-letters';
import { WordRules } from '../pronunciation/word-rules';
import { WordTransliteration } from '../pronunciation/word-transliteration';
import { Phrase } from '../verse/phrase';
import { spokenAs } from '../verse/spoken';
import { useDrawable, useVerseText } from '../verse/use-mushaf';
import { StudyPackSheet, useStudyPack } from './study-packs';
import { WordOccurrences } from './word-occurrences';
import { WordSound } from './word-sound';

const LARGE = { size: 56, width: 190 };

interface WordSheetProps {
  verse: VerseKey;
  word: number;
  onMove(word: number): void;
  onOpenVerse(verse: VerseKey): void;
  onClose(): void;
}

function LargeWord({ verse, word }: Pick<WordSheetProps, 'verse' | 'word'>): ReactElement {
  const { mushaf, paint, retry } = useDrawable(verse);
  const tokens = useMemo(() => mushaf?.verse(verse).filter((token) => token.word === word), [mushaf, verse, word]);
  if (!mushaf || !tokens) return <NotLoaded retry={retry} />;
  const size = Math.min(LARGE.size, (LARGE.width * EM) / tokens[0].shape.width);
  return <Phrase {...{ tokens, paint, size }} draw={mushaf.draw} height={2 * LARGE.size} />;
}

export function WordSheet({ verse, word, onMove, onOpenVerse, onClose }: WordSheetProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const words = wordsOf(useVerseText(verse) ?? '');
  const { asked, entry, pack } = useStudyPack('words');
  const [choosing, setChoosing] = useState(false);
  const back = (): void => setChoosing(false);
  if (choosing) return <StudyPackSheet kind="words" onChosen={back} onClose={back} />;

  const meaning = pack && meaningOfWord(meaningsOf(pack, verse), word)?.text;
  return (
    <Sheet title={joinFacts(t, names.number(verse), t('study.wordNumber', { number: word }))} tall onClose={onClose}>
      <DirectionView direction="ltr" style={styles.word}>
        <IconButton
          icon={ChevronLeft}
          label={t('study.nextWord')}
          disabled={word >= words.length}
          onPress={() => onMove(word + 1)}
        />
        <View {...spokenAs(words[word - 1])}>
          <LargeWord verse={verse} word={word} />
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('study.previousWord')}
          disabled={word === 1}
          onPress={() => onMove(word - 1)}
        />
      </DirectionView>
      <View testID="word-facts" style={styles.facts}>
        {!!words[word - 1] && <WordTransliteration text={words[word - 1]} size={typeScale.heading} />}
        {entry && pack && !!meaning && (
          <PackText entry={entry} direction={pack.direction} size={typeScale.title} align="center">
            {meaning}
          </PackText>
        )}
        <View style={styles.buttons}>
          <WordSound verse={verse} word={word} />
          {!asked && <Button kind="quiet" label={t('study.getMeanings')} onPress={() => setChoosing(true)} />}
        </View>
      </View>
      {asked && <PackStatus entry={asked} />}
      <WordLetters verseKey={verse} word={word} />
      <WordRules verseKey={verse} word={word} />
      <WordOccurrences key={word} verse={verse} word={word} onOpen={onOpenVerse} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.xs },
  facts: { paddingHorizontal: space.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
