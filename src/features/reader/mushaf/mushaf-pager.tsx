import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { startTransition, useReducer, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/translation';
import { IconButton } from '../../../ui/button';
import { DirectionView } from '../../../ui/direction';
import { useAfter } from '../../../ui/use-after';
import type { Size } from '../../../ui/use-size';
import { useKeys } from '../../common/use-keys';
import { useReader } from '../reader-context';
import { MushafPage } from './mushaf-page';
import { createPaging } from './paging';

/** Two facing pages need a screen on its side that is at least this high. */
const FACING_HEIGHT = 480;
/** A facing page's width over its height, at most, so that the two stay together like an open book. */
const PAGE_SHAPE = 0.68;

type PagerProps = Size & { onTap(): void };

function Spreads({
  width,
  height,
  onTap,
  perSpread,
  onLeap,
}: PagerProps & { perSpread: number; onLeap(): void }): ReactElement {
  const { t } = useTranslation();
  const { place } = useReader();
  const [reached, setReached] = useState<number>();
  // The next page is drawn already, so nothing that a turn changes need hold up its paint.
  const [{ count, opening, pagesOf, offsetOf, attach, onDrawn, onLaidOut, onScroll, turn }] = useState(() =>
    createPaging(place, { width, perSpread, onLeap, onReached: (spread) => startTransition(() => setReached(spread)) }),
  );
  const current = reached ?? opening;
  const [next, previous] = [() => turn(1), () => turn(-1)];
  useKeys({ ArrowLeft: next, PageDown: next, ArrowRight: previous, PageUp: previous });

  // The spreads on either side wait until the one in view has been painted.
  const drawn = useAfter(true) ? [current + 1, current, current - 1].filter((at) => at >= 1 && at <= count) : [current];
  const pageWidth = perSpread === 1 ? width : Math.min(width / 2, height * PAGE_SHAPE);
  return (
    <DirectionView direction="ltr" style={styles.fill}>
      <ScrollView
        ref={attach}
        testID="mushaf-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ width: count * width, paddingLeft: offsetOf(drawn[0]) }}
        onContentSizeChange={onLaidOut}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
      >
        {drawn.map((spread) => (
          <View key={spread} ref={() => onDrawn(spread)} style={[styles.spread, { width }]}>
            {pagesOf(spread).map((page) => (
              <MushafPage key={page} {...{ page, height, onTap }} width={pageWidth} current={spread === current} />
            ))}
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon={ChevronRight}
        color="inkSoft"
        label={t('reader.previousPage')}
        disabled={current === 1}
        onPress={previous}
        style={styles.previous}
      />
      <IconButton
        icon={ChevronLeft}
        color="inkSoft"
        label={t('reader.nextPage')}
        disabled={current === count}
        onPress={next}
        style={styles.next}
      />
    </DirectionView>
  );
}

export function MushafPager(props: PagerProps): ReactElement {
  const [leaps, onLeap] = useReducer((count: number) => count + 1, 0);
  const perSpread = props.width > props.height && props.height >= FACING_HEIGHT ? 2 : 1;
  return <Spreads key={[props.width, perSpread, leaps].join()} {...props} {...{ perSpread, onLeap }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spread: {
    flexDirection: 'row-reverse',
    justifyContent: 'center',
    // A browser would let one flick run through several pages.
    ...Platform.select({ web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' } }),
  },
  previous: { position: 'absolute', bottom: 0, right: 0 },
  next: { position: 'absolute', bottom: 0, left: 0 },
});
