import type { ComponentRef, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { StoreApi } from 'zustand';

export interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  /** How far the rows on screen have moved in the content, in all. The view moves with them, so that they seem still. */
  shift: StoreApi<number>;
}
