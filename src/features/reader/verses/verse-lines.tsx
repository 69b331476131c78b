import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EM } from '../../../quran/mushaf/metrics';
import { reflow, type SetLine } from '../../../quran/mushaf/typeset';
import { DirectionView } from '../../../ui/direction';
import { QURAN_LEADING } from '../../verse/quran-line';
import { spokenAs } from '../../verse/spoken';
import { useVerseText } from '../../verse/use-mushaf';
import { ReaderLine } from '../reader-line';
import { useNear, type ArabicProps } from './use-near';

const Lines = memo(function Lines({ lines, ...props }: ArabicProps & { lines: SetLine[] }) {
  const { mushaf, size, paint, onTap } = props;
  const height = size * QURAN_LEADING;
  const isNear = useNear(props, lines.length * height);
  return lines.map((line, index) =>
    isNear(index * height) ? (
      <ReaderLine key={index} {...{ line, size, height, paint, onTap }} draw={mushaf.draw} />
    ) : (
      <View key={index} style={{ height }} />
    ),
  );
});

/**
 * A row that the list reuses takes its new height at once and draws its outlines in spare time, so that scrolling drops
 * no frame. Meanwhile the old verse's outlines are hidden, and never stand beside the new one's meaning.
 */
export function VerseLines(props: ArabicProps): ReactElement {
  const { mushaf, verse, width, size } = props;
  const lines = useMemo(() => reflow(mushaf.verse(verse), (width * EM) / size, 'right'), [mushaf, verse, width, size]);
  const drawn = useDeferredValue(useMemo(() => ({ ...props, lines }), [props, lines]));
  const style = { height: lines.length * size * QURAN_LEADING, opacity: drawn.verse === verse ? 1 : 0 };
  return (
    <DirectionView direction="ltr" {...spokenAs(useVerseText(verse))} style={style}>
      <Lines {...drawn} />
    </DirectionView>
  );
}
