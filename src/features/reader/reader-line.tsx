import { memo, useCallback, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { wordsShown } from '../../core/reading/hiding';
import type { DrawGlyph } from '../../quran/mushaf/outlines';
import type { Token } from '../../quran/mushaf/part';
import type { Paint } from '../../quran/mushaf/paths';
import { tokenAt } from '../../quran/mushaf/typeset';
import type { VerseKey } from '../../quran/verse-key';
import { useTheme } from '../../ui/theme';
import { Behind, boxStyle, LineInk, unitOf, type LineBox } from '../verse/quran-line';
import { useReader } from './reader-context';

/** For touch alone: keyboards and screen readers reach the same actions through each verse's button. */
export const TOUCH_ONLY = { accessible: false, focusable: false, tabIndex: -1 } as const;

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

export interface ReaderLineProps extends LineBox {
  draw: DrawGlyph;
  paint: Paint;
  /** A tap that neither reveals nor opens anything by itself. */
  onTap(token: Token | undefined): void;
}

/** A line of Quran text in the Reader, where it is touched, lit and hidden. It belongs in a left-to-right view. */
export const ReaderLine = memo(function ReaderLine({ draw, paint, onTap, ...box }: ReaderLineProps) {
  const { hiding, openSheet } = useReader();
  const { colors } = useTheme();
  const { line } = box;
  const touched = useRef<Token>(undefined);

  const mask = useStore(hiding, (state) =>
    state.on ? line.tokens.map(({ key, word }) => (word > wordsShown(state, key) ? '_' : ' ')).join('') : '',
  );
  const isHidden = useCallback(
    (token: Token) => mask[line.tokens.findIndex((each) => each === token)] === '_',
    [line, mask],
  );
  const paintShown = useCallback<Paint>((token) => (isHidden(token) ? undefined : paint(token)), [isHidden, paint]);

  function onPress(): void {
    const token = touched.current;
    // While hiding, a verse's marker brings back the whole verse.
    if (token?.key && mask && (isHidden(token) || !token.word)) hiding.reveal(token.key, token.word || undefined);
    else onTap(token);
  }

  return (
    <Pressable
      {...TOUCH_ONLY}
      testID="quran-line"
      style={[styles.line, boxStyle(box)]}
      onPressIn={({ nativeEvent }) => (touched.current = tokenAt(line, nativeEvent.locationX / unitOf(box)))}
      onPress={onPress}
      onLongPress={() =>
        touched.current?.key && openSheet({ kind: 'actions', verse: touched.current.key, word: touched.current.word })
      }
    >
      <Highlights {...box} />
      {line.tokens.filter(isHidden).map(({ left, width }) => (
        <View
          key={left}
          testID="hidden-word"
          style={[styles.blank, { left: left * unitOf(box), width: width * unitOf(box), backgroundColor: colors.line }]}
        />
      ))}
      <LineInk {...box} draw={draw} paint={paintShown} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  line: { outlineWidth: 0 },
  blank: { position: 'absolute', top: '62%', height: 3, borderRadius: 2, pointerEvents: 'none' },
});
