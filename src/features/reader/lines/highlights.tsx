import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import type { VerseKey } from '../../../quran/verse-key';
import { Behind } from '../../verse/quran-line';
import { useReader } from '../reader-context';
import type { Lines } from './touched-lines';

const Tint = memo(function Tint({ lines, size, height, verse, word }: Lines & { verse: VerseKey; word?: number }) {
  return lines.map(
    (line, index) =>
      line && (
        <Behind
          key={index}
          {...{ line, size, height }}
          top={index * height}
          tokens={line.tokens.filter((token) => token.key === verse && (!word || token.word === word))}
          color={word ? 'mark' : 'highlight'}
        />
      ),
  );
});

/** Tints the verse whose sheet is open or that is being recited, and the recited word. */
export const Highlights = memo(function Highlights(block: Lines) {
  const { recited, sheet } = useReader();
  const { lines } = block;
  const verses = useMemo(() => new Set(lines.flatMap((line) => line?.tokens.map(({ key }) => key) ?? [])), [lines]);
  const selected = useStore(sheet, (open) => verses.has(open?.verse) && open?.verse);
  const playing = useStore(recited, ({ verse }) => verses.has(verse) && verse);
  const lit = useStore(recited, ({ verse, word }) => verses.has(verse) && word);
  return (
    <>
      {selected && selected !== playing && <Tint {...block} verse={selected} />}
      {playing && <Tint {...block} verse={playing} />}
      {playing && !!lit && <Tint {...block} verse={playing} word={lit} />}
    </>
  );
});
