import Trash from '@lucide/icons/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Icon } from '../../ui/icon';
import { makeStyles, useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

/** How far a finger moves sideways before it is a swipe, and before letting go deletes. */
const START_DISTANCE = 12;
const DELETE_DISTANCE = 110;

/** Lets a row be swiped off either side. React Native's responders do it, without a megabyte of gesture libraries. */
export function SwipeAway({ onSwiped, children }: { onSwiped(): Promise<void>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  const { width } = useWindowDimensions();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const start = useRef({ pageX: 0, pageY: 0 });
  const across = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.pageX - start.current.pageX;

  function noteStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    start.current = { pageX, pageY };
    return false;
  }

  const isSideways = (event: GestureResponderEvent): boolean =>
    Math.abs(across(event)) > Math.max(START_DISTANCE, 2 * Math.abs(event.nativeEvent.pageY - start.current.pageY));

  function begin(): boolean {
    setSwiping(true);
    // On Android, true keeps the list from taking the gesture over.
    return true;
  }

  async function settle(distance: number): Promise<void> {
    const toValue = Math.abs(distance) < DELETE_DISTANCE ? 0 : Math.sign(distance) * width;
    const slide = { toValue, duration: reduceMotion ? 0 : 150, useNativeDriver: Platform.OS !== 'web' };
    await new Promise((resolve) => Animated.timing(offset, slide).start(resolve));
    if (toValue !== 0) await onSwiped();
    // A record that could not be deleted comes back.
    offset.setValue(0);
    setSwiping(false);
  }

  return (
    <View
      testID="library-row"
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSideways}
      onResponderGrant={begin}
      onResponderMove={(event) => offset.setValue(across(event))}
      onResponderRelease={(event) => void settle(across(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => void settle(0)}
      style={styles.row}
    >
      {isSwiping && (
        <View style={styles.behind}>
          <Icon icon={Trash} color="paper" />
          <Icon icon={Trash} color="paper" />
        </View>
      )}
      <Animated.View style={[styles.front, { transform: [{ translateX: offset }] }]}>{children}</Animated.View>
      {/* Without this cover a browser takes the end of a mouse's swipe for a click on the row. */}
      {isSwiping && <View style={styles.cover} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as object }),
  },
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xl,
    backgroundColor: colors.danger,
  },
  front: { backgroundColor: colors.paper },
  cover: { position: 'absolute', inset: 0 },
}));
