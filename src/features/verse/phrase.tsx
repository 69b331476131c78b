import { useMemo, type ReactElement } from 'react';
import { EM } from '../../quran/mushaf/metrics';
import type { DrawGlyph } from '../../quran/mushaf/outlines';
import type { Token } from '../../quran/mushaf/part';
import type { Paint } from '../../quran/mushaf/paths';
import { naturalWidth, setLine } from '../../quran/mushaf/typeset';
import type { ColorRole } from '../../ui/palettes';
import { LineInk, QURAN_LEADING } from './quran-line';
import { usePlainPaint } from './use-mushaf';

interface PhraseProps {
  tokens: readonly Token[];
  draw: DrawGlyph;
  size: number;
  height?: number;
  color?: ColorRole;
  paint?: Paint;
}

/** A few words on one line, as wide as they need: a title, a basmala or a single word. */
export function Phrase({ tokens, draw, size, height = size * QURAN_LEADING, color, paint }: PhraseProps): ReactElement {
  const plain = usePlainPaint(color);
  const line = useMemo(() => setLine(tokens, Math.max(naturalWidth(tokens), EM / 2), 'centre'), [tokens]);
  return <LineInk {...{ line, size, height, draw }} paint={paint ?? plain} />;
}
