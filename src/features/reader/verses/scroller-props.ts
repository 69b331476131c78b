import type { ComponentRef, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { Scrolling } from './scrolling';

export interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  /** The view moves by its `shift`, so that the rows on screen seem still. */
  scrolling: Scrolling;
}
