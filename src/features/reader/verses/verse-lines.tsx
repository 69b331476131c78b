import { useMemo, type ReactElement } from 'react';
import { EM } from '../../../quran/mushaf/metrics';
import { reflow } from '../../../quran/mushaf/typeset';
import { DirectionView } from '../../../ui/direction';
import { QURAN_LEADING } from '../../verse/quran-line';
import { spokenAs } from '../../verse/spoken';
import { useVerseText } from '../../verse/use-mushaf';
import { ReaderLines } from '../lines/reader-lines';
import { useNear, type ArabicProps } from './use-near';

export function VerseLines(props: ArabicProps): ReactElement {
  const { mushaf, verse, width, size, paint, onTap } = props;
  const lines = useMemo(() => reflow(mushaf.verse(verse), (width * EM) / size, 'right'), [mushaf, verse, width, size]);
  const height = size * QURAN_LEADING;
  const isNear = useNear(props, lines.length * height);
  return (
    <DirectionView direction="ltr" {...spokenAs(useVerseText(verse))}>
      <ReaderLines {...{ lines, size, height, paint, isNear, onTap }} draw={mushaf.draw} />
    </DirectionView>
  );
}
