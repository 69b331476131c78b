import { useLayoutState } from '@shopify/flash-list';
import { startTransition, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The list may fall two of these behind the screen, which is less than it draws ahead. */
const STEP = 250;

/**
 * A FlashList's `renderScrollComponent`. The rows that scrolling brings are rendered in slices, between frames. Where
 * frames leave too little time for that, they are rendered at once, since a late frame is better than a blank one.
 */
export function ListScroller({ onScroll, ...props }: ScrollViewProps): ReactElement {
  const [renderedAt, setRenderedAt] = useLayoutState(0);
  const follow: ScrollViewProps['onScroll'] = (event) => {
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
  return <ScrollView {...props} onScroll={follow} />;
}
