import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { meaningsOf, type WordMeaning } from '../../../catalog/words-pack';
import { wordsShown } from '../../../core/reading/hiding';
import type { Token } from '../../../quran/mushaf/part';
import { naturalWidth, setLine, type SetLine } from '../../../quran/mushaf/typeset';
import { wordsOf } from '../../../quran/words';
import { DirectionView } from '../../../ui/direction';
import { space } from '../../../ui/tokens';
import { useSize } from '../../../ui/use-size';
import { useSettings } from '../../common/services';
import { PackText } from '../../downloads/pack-text';
import { usePack } from '../../downloads/use-pack';
import { WordTransliteration } from '../../pronunciation/word-transliteration';
import { boxStyle, QURAN_LEADING } from '../../verse/quran-line';
import { spokenAs } from '../../verse/spoken';
import { useVerseText } from '../../verse/use-mushaf';
import { ReaderLines } from '../lines/reader-lines';
import { useReader } from '../reader-context';
import { useNear, type ArabicProps } from './use-near';

/** The glosses' size beside the translation's, and their greatest width in ems. */
const GLOSS = { scale: 0.85, width: 9 };

/** A cell for each token, except that words which share one meaning share a cell. */
function cellsOf(tokens: Token[], meanings: WordMeaning[]): { line: SetLine; meaning?: string }[] {
  return tokens.flatMap((token, index) => {
    if (meanings.some(({ firstWord, lastWord }) => token.word > firstWord && token.word <= lastWord)) return [];
    const meaning = meanings.find(({ firstWord }) => firstWord === token.word);
    const together = tokens.slice(index, index + 1 + (meaning ? meaning.lastWord - meaning.firstWord : 0));
    return { line: setLine(together, naturalWidth(together), 'centre'), meaning: meaning?.text };
  });
}

export function WordByWord(props: ArabicProps): ReactElement {
  const { mushaf, verse, size, paint, onTap } = props;
  const { entry, pack } = usePack(
    'words',
    useSettings(({ wordsId }) => wordsId),
  );
  const glossSize = useSettings(({ transSize }) => Math.round(transSize * GLOSS.scale));
  const shown = useStore(useReader().hiding, (state) => wordsShown(state, verse));
  const words = wordsOf(useVerseText(verse) ?? '');
  const cells = useMemo(() => cellsOf(mushaf.verse(verse), pack ? meaningsOf(pack, verse) : []), [mushaf, verse, pack]);
  const [laidOut, onLayout] = useSize();
  const blockHeight = laidOut?.height ?? 0;
  const isNear = useNear(props, blockHeight);
  const height = size * QURAN_LEADING;

  return (
    <DirectionView direction="ltr" onLayout={onLayout} style={styles.cells}>
      {cells.map(({ line, meaning }, index) => (
        <View key={index} testID="word-cell" style={styles.cell}>
          <View
            {...spokenAs(line.tokens.map(({ word }) => words[word - 1]).join(' '))}
            style={boxStyle({ line, size, height })}
          >
            {isNear((blockHeight * index) / cells.length) && (
              <ReaderLines lines={[line]} {...{ size, height, paint, onTap }} draw={mushaf.draw} />
            )}
          </View>
          <View style={{ maxWidth: glossSize * GLOSS.width }}>
            {line.tokens.map(
              ({ word }) =>
                !!words[word - 1] && (
                  <WordTransliteration
                    key={word}
                    text={words[word - 1]}
                    size={glossSize}
                    style={word > shown && styles.hidden}
                  />
                ),
            )}
            {entry && pack && !!meaning && (
              <PackText entry={entry} direction={pack.direction} size={glossSize} align="center">
                {meaning}
              </PackText>
            )}
          </View>
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row-reverse', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  cell: { alignItems: 'center' },
  hidden: { opacity: 0 },
});
