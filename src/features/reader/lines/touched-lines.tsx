import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, type GestureResponderEvent } from 'react-native';
import { wordsShown } from '../../../core/reading/hiding';
import type { Token } from '../../../quran/mushaf/part';
import { tokenAt, type SetLine } from '../../../quran/mushaf/typeset';
import { unitOf } from '../../verse/quran-line';
import { useReader } from '../reader-context';

/** For touch alone: keyboards and screen readers reach the same actions through each verse's button. */
export const TOUCH_ONLY = { accessible: false, focusable: false, tabIndex: -1 } as const;

// A phone gives a touch's position within the innermost view that takes touches.
const STYLE = { outlineWidth: 0, pointerEvents: Platform.OS === 'web' ? undefined : 'box-only' } as const;

export interface Lines {
  /** One for each row, all of the same height. A title's row has none. */
  lines: readonly (SetLine | undefined)[];
  size: number;
  height: number;
}

export interface TouchedLinesProps extends Lines {
  /** A tap that reveals nothing. */
  onTap(token: Token | undefined): void;
  children: ReactNode;
}

/** Finds the word under a finger. A tap brings back a hidden one, and a long press opens its verse's actions. */
export function TouchedLines({ lines, size, height, onTap, children }: TouchedLinesProps): ReactElement {
  const { hiding, openSheet } = useReader();
  const touched = useRef<Token>(undefined);

  function onPressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const line = lines[Math.floor(locationY / height)];
    touched.current = line && tokenAt(line, locationX / unitOf({ line, size }));
  }

  function onPress(): void {
    const { key, word = 0 } = touched.current ?? {};
    // A verse's marker brings back the whole verse.
    if (key && (word || Infinity) > wordsShown(hiding.getState(), key)) hiding.reveal(key, word || Infinity);
    else onTap(touched.current);
  }

  function onLongPress({ nativeEvent }: GestureResponderEvent): void {
    const { key, word } = touched.current ?? lines[Math.floor(nativeEvent.locationY / height)]?.tokens[0] ?? {};
    if (key) openSheet({ kind: 'actions', verse: key, word });
  }

  return (
    <Pressable {...TOUCH_ONLY} {...{ onPressIn, onPress, onLongPress }} style={STYLE}>
      {children}
    </Pressable>
  );
}
