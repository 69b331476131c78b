import { useLayoutState } from '@shopify/flash-list';
import {
  startTransition,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewStyle,
} from 'react-native';
import type { ScrollerProps } from './scroller-props';
import { enterInView } from './tab-entry';

/** The list may fall two of these behind the screen, which is less than it draws ahead. */
const STEP = 250;

type Scrolled = ComponentRef<typeof ScrollView> & HTMLElement;

const eventOf = ({ scrollTop, scrollHeight, clientHeight }: Scrolled): NativeSyntheticEvent<NativeScrollEvent> =>
  ({
    nativeEvent: {
      contentOffset: { y: scrollTop },
      contentSize: { height: scrollHeight },
      layoutMeasurement: { height: clientHeight },
    },
  }) as NativeSyntheticEvent<NativeScrollEvent>;

/**
 * The verse list's scroll view. The rows that scrolling brings are rendered in slices, between frames. Where frames
 * leave too little time for that, they are rendered at once, since a late frame is better than a blank one.
 */
export function Scroller({ scrolling: { offset, shift }, onScroll, ref, ...props }: ScrollerProps): ReactElement {
  const view = useRef<Scrolled>(null);
  useImperativeHandle(ref, () => view.current as Scrolled, []);
  const keepUp = useEffectEvent((by: number) => {
    if (!view.current) return;
    view.current.scrollBy(0, by);
    // The browser's own event would come after a frame of the wrong rows.
    onScroll?.(eventOf(view.current));
  });
  useLayoutEffect(() => shift.subscribe((now, before) => keepUp(now - before)), [shift]);

  const [renderedAt, setRenderedAt] = useLayoutState(0);
  const follow: typeof onScroll = (event) => {
    const at = Math.round(event.nativeEvent.contentOffset.y / STEP);
    const keepingUp = Math.abs(at - renderedAt) <= 2;
    function report(): void {
      onScroll?.(event);
      // Unless told not to, this has the list render too.
      setRenderedAt(at, keepingUp);
    }
    if (keepingUp) startTransition(report);
    else report();
  };
  return (
    <ScrollView
      {...props}
      onFocus={(event) => enterInView(event as unknown as FocusEvent, offset.getState())}
      ref={view}
      onScroll={follow}
      style={styles.unanchored}
    />
  );
}

const styles = StyleSheet.create({ unanchored: { overflowAnchor: 'none' } as ViewStyle });
