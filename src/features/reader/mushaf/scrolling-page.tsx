import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { versesOn, type Row } from '../../../quran/mushaf/page-layout';
import { roughly } from '../lines/near';
import { useReader } from '../reader-context';

interface ScrollingPageProps {
  rows: readonly Row[];
  rowHeight: number;
  children(scrolled: number): ReactNode;
}

/** Holds a page that is higher than the screen, and scrolls it to the verse that the reader is sent to. */
export function ScrollingPage({ rows, rowHeight, children }: ScrollingPageProps): ReactElement {
  const { place } = useReader();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [scrolled, setScrolled] = useState(0);
  useEffect(() => {
    function showVerse(): void {
      const row = rows.findIndex((each) => versesOn(each).includes(place.getState().verse));
      // A verse that opens a surah comes with the title and basmala above it.
      const top =
        rows
          .slice(0, row)
          .map(({ kind }) => kind)
          .lastIndexOf('text') + 1;
      if (row >= 0) scroller.current?.scrollTo({ y: top * rowHeight, animated: false });
    }
    showVerse();
    return place.subscribe((now, before) => now.jumps !== before.jumps && showVerse());
  }, [place, rows, rowHeight]);

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScrollBeginDrag={() => place.scrolled()}
      onScroll={({ nativeEvent }) => setScrolled(roughly(nativeEvent.contentOffset.y))}
    >
      {children(scrolled)}
    </ScrollView>
  );
}
