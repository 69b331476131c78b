import type { ComponentType } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A FlashList's `renderScrollComponent`. Phones scroll on a thread of their own, so there the list keeps its own. */
export const ListScroller: ComponentType<ScrollViewProps> | undefined = undefined;
