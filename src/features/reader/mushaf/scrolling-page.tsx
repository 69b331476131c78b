import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import { rowOfVerse, verseAtRow, type Row } from '../../../quran/mushaf/page-layout';
import { roughly } from '../lines/near';
import { useReader } from '../reader-context';

interface ScrollingPageProps {
  rows: readonly Row[];
  rowHeight: number;
  children(scrolled: number): ReactNode;
}

/** Holds a page that is higher than the screen. It goes to the place's verse, and the place follows it as it scrolls. */
export function ScrollingPage({ rows, rowHeight, children }: ScrollingPageProps): ReactElement {
  const { place } = useReader();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const sentTo = useRef<number>(undefined);
  const [scrolled, setScrolled] = useState(0);
  useEffect(() => {
    function showVerse(): void {
      const row = rowOfVerse(rows, place.getState().verse);
      if (row === undefined) return;
      sentTo.current = row * rowHeight;
      scroller.current?.scrollTo({ y: sentTo.current, animated: false });
    }
    showVerse();
    return place.subscribe((now, before) => now.jumps !== before.jumps && showVerse());
  }, [place, rows, rowHeight]);

  function onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    // A browser sends one last event, at offset 0, after the view has gone.
    if (!scroller.current) return;
    setScrolled(roughly(y));
    const end = contentSize.height - layoutMeasurement.height;
    if (sentTo.current !== undefined && Math.abs(y - Math.min(sentTo.current, end)) <= 1) return;
    sentTo.current = undefined;
    // It may still be gliding after the page was turned.
    if (rowOfVerse(rows, place.getState().verse) !== undefined)
      place.scrolled(verseAtRow(rows, Math.round(y / rowHeight)));
  }

  return (
    <ScrollView ref={scroller} scrollEventThrottle={100} onScroll={({ nativeEvent }) => onScroll(nativeEvent)}>
      {children(scrolled)}
    </ScrollView>
  );
}
