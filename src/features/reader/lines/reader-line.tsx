import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsShown, type Hiding } from '../../../core/reading/hiding';
import type { Paint } from '../../../quran/mushaf/paths';
import type { SetLine } from '../../../quran/mushaf/typeset';
import { useTheme } from '../../../ui/theme';
import { LineInk, unitOf, type LineInkProps } from '../../verse/quran-line';

const HIDDEN = '_';

/** A character for each token. As a string it stays equal until one of this line's words is hidden or comes back. */
export const maskOf = (line: SetLine, hiding: Hiding): string =>
  line.tokens.map(({ key, word }) => (word > wordsShown(hiding, key) ? HIDDEN : ' ')).join('');

interface ReaderLineProps extends LineInkProps {
  top: number;
  mask?: string;
}

/** A line of Quran text, with a rule in the place of each hidden word. */
export const ReaderLine = memo(function ReaderLine({ mask, top, paint, draw, line, size, height }: ReaderLineProps) {
  const backgroundColor = useTheme().colors.line;
  const hidden = useMemo(() => (mask ? line.tokens.filter((_, index) => mask[index] === HIDDEN) : []), [line, mask]);
  const paintShown = useCallback<Paint>(
    (token) => (hidden.includes(token) ? undefined : paint(token)),
    [hidden, paint],
  );
  const unit = unitOf({ line, size });
  return (
    <>
      {hidden.map(({ left, width }) => (
        <View
          key={left}
          testID="hidden-word"
          style={[styles.blank, { top: top + 0.62 * height, left: left * unit, width: width * unit, backgroundColor }]}
        />
      ))}
      <LineInk testID="quran-line" {...{ draw, line, size, height }} paint={paintShown} />
    </>
  );
});

const styles = StyleSheet.create({
  blank: { position: 'absolute', height: 3, borderRadius: 2, pointerEvents: 'none' },
});
