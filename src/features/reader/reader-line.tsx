import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { wordsShown } from '../../core/reading/hiding';
import type { DrawGlyph } from '../../quran/mushaf/outlines';
import type { Token } from '../../quran/mushaf/part';
import type { Paint } from '../../quran/mushaf/paths';
import type { VerseKey } from '../../quran/verse-key';
import { useTheme } from '../../ui/theme';
import { Behind, boxStyle, LineInk, unitOf, type LineBox } from '../verse/quran-line';
import { useReader } from './reader-context';

/** Tints the verse whose sheet is open or that is being recited, and the recited word. */
function Highlights(box: LineBox): ReactElement {
  const { recited, sheet } = useReader();
  const { tokens } = box.line;
  const ifHere = (verse?: VerseKey): VerseKey | undefined =>
    tokens.some(({ key }) => key === verse) ? verse : undefined;
  const selected = useStore(sheet, (open) => ifHere(open?.verse));
  const playing = useStore(recited, ({ verse }) => ifHere(verse));
  const lit = useStore(recited, ({ verse, word }) =>
    tokens.find((token) => token.key === verse && token.word === word),
  );
  return (
    <>
      {[...new Set([selected, playing])].map(
        (verse) =>
          verse && <Behind key={verse} {...box} tokens={tokens.filter(({ key }) => key === verse)} color="highlight" />,
      )}
      {lit && <Behind {...box} tokens={[lit]} color="mark" />}
    </>
  );
}

interface ReaderLineProps extends LineBox {
  draw: DrawGlyph;
  paint: Paint;
}

/** A line of Quran text in the Reader, where it is lit and hidden. It belongs in a left-to-right view. */
export const ReaderLine = memo(function ReaderLine({ draw, paint, line, size, height }: ReaderLineProps) {
  const { hiding } = useReader();
  const { colors } = useTheme();
  const box = { line, size, height };

  const mask = useStore(hiding, (state) =>
    state.on ? line.tokens.map(({ key, word }) => (word > wordsShown(state, key) ? '_' : ' ')).join('') : '',
  );
  const isHidden = useCallback(
    (token: Token) => mask[line.tokens.findIndex((each) => each === token)] === '_',
    [line, mask],
  );
  const paintShown = useCallback<Paint>((token) => (isHidden(token) ? undefined : paint(token)), [isHidden, paint]);

  return (
    <View testID="quran-line" style={boxStyle(box)}>
      <Highlights {...box} />
      {line.tokens.filter(isHidden).map(({ left, width }) => (
        <View
          key={left}
          testID="hidden-word"
          style={[styles.blank, { left: left * unitOf(box), width: width * unitOf(box), backgroundColor: colors.line }]}
        />
      ))}
      <LineInk {...box} draw={draw} paint={paintShown} />
    </View>
  );
});

const styles = StyleSheet.create({
  blank: { position: 'absolute', top: '62%', height: 3, borderRadius: 2, pointerEvents: 'none' },
});
