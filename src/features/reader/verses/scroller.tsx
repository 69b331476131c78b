import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScrollerProps } from './scroller-props';
import type { Scrolling } from './scrolling';

/** Beyond the end of any surah, so that a phone always takes the anchor for the first view not yet scrolled past. */
const ANCHOR_TOP = 2_000_000;

function Anchor({ shift }: Pick<Scrolling, 'shift'>): ReactElement {
  return <View style={{ position: 'absolute', top: ANCHOR_TOP + useStore(shift) }} />;
}

/** The verse list's scroll view. A phone follows an anchor without ending a fling, as scrolling by command would. */
export function Scroller({ scrolling, children, ...props }: ScrollerProps): ReactElement {
  return (
    <ScrollView {...props} maintainVisibleContentPosition={{ minIndexForVisible: 0 }}>
      <Anchor shift={scrolling.shift} />
      {children}
    </ScrollView>
  );
}
