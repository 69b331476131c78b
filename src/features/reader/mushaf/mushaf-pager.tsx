import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PAGES } from '../../../quran/divisions';
import { range } from '../../../quran/numbers';
import type { VerseKey } from '../../../quran/verse-key';
import { IconButton } from '../../../ui/button';
import { DirectionView } from '../../../ui/direction';
import type { Size } from '../../../ui/use-size';
import { useKeys } from '../../common/use-keys';
import { useReader } from '../reader-context';
import { MushafPage } from './mushaf-page';

/** Two facing pages need a screen on its side that is at least this high. */
const FACING_HEIGHT = 480;
/** A facing page's width over its height, at most, so that the two stay together like an open book. */
const PAGE_SHAPE = 0.68;

type PagerProps = Size & { onTap(): void };

/** A spread is what is on screen at once: one page, or two facing. */
function Spreads({ width, height, onTap, perSpread }: PagerProps & { perSpread: number }): ReactElement {
  const { t } = useTranslation();
  const { place } = useReader();
  const list = useRef<FlatList<number>>(null);
  const count = PAGES.count / perSpread;
  const spread = useStore(place, ({ verse }) => Math.ceil(PAGES.of(verse) / perSpread));
  const [opening] = useState(spread);
  // A horizontal list cannot be told to run right to left without a restart, so it holds the book backwards.
  const spreads = useMemo(() => range(1, count).reverse(), [count]);
  const pagesOf = (at: number): number[] => range((at - 1) * perSpread + 1, at * perSpread);
  const firstVerseOf = (at: number): VerseKey => PAGES.firstVerse(pagesOf(at)[0]);

  useEffect(() => {
    const verses = range((spread - 1) * perSpread + 1, spread * perSpread).flatMap(PAGES.verses);
    place.shows(verses[0], verses[verses.length - 1]);
  }, [place, spread, perSpread]);

  useEffect(
    () =>
      place.subscribe(({ verse, jumps }, before) => {
        const index = count - Math.ceil(PAGES.of(verse) / perSpread);
        if (jumps !== before.jumps) list.current?.scrollToOffset({ offset: index * width, animated: false });
      }),
    [place, count, perSpread, width],
  );

  const positioned = useRef(false);
  function onScroll(offset: number): void {
    // A browser sends one last event, at offset 0, after the list has gone.
    if (!list.current) return;
    const wanted = Math.ceil(PAGES.of(place.getState().verse) / perSpread);
    const reached = Math.min(count, Math.max(1, count - Math.round(offset / width)));
    if (Math.abs(offset - (count - wanted) * width) < 2) positioned.current = true;
    else if (positioned.current || opening === count)
      place.scrolled(reached === wanted ? undefined : firstVerseOf(reached));
  }

  const turn = (by: number) => (): void => {
    const to = Math.ceil(PAGES.of(place.getState().verse) / perSpread) + by;
    if (to < 1 || to > count) return;
    place.scrolled();
    place.goTo(firstVerseOf(to));
  };
  useKeys({ ArrowLeft: turn(1), PageDown: turn(1), ArrowRight: turn(-1), PageUp: turn(-1) });

  const pageWidth = perSpread === 1 ? width : Math.min(width / 2, height * PAGE_SHAPE);
  return (
    <DirectionView direction="ltr" style={styles.fill}>
      <FlatList
        ref={list}
        testID="mushaf-pager"
        data={spreads}
        keyExtractor={String}
        renderItem={({ item }) => (
          <View style={[styles.spread, { width }]}>
            {pagesOf(item).map((page) => (
              <MushafPage key={page} {...{ page, height, onTap }} width={pageWidth} current={item === spread} />
            ))}
          </View>
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={count - opening}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={2.5}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
      />
      <IconButton
        icon={ChevronRight}
        color="inkSoft"
        label={t('reader.previousPage')}
        disabled={spread === 1}
        onPress={turn(-1)}
        style={styles.previous}
      />
      <IconButton
        icon={ChevronLeft}
        color="inkSoft"
        label={t('reader.nextPage')}
        disabled={spread === count}
        onPress={turn(1)}
        style={styles.next}
      />
    </DirectionView>
  );
}

export function MushafPager(props: PagerProps): ReactElement {
  const perSpread = props.width > props.height && props.height >= FACING_HEIGHT ? 2 : 1;
  return <Spreads key={`${props.width} ${perSpread}`} {...props} perSpread={perSpread} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spread: { flexDirection: 'row-reverse', justifyContent: 'center' },
  previous: { position: 'absolute', bottom: 0, right: 0 },
  next: { position: 'absolute', bottom: 0, left: 0 },
});
