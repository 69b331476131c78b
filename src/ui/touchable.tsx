import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from './theme';
import { TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** react-native-web lets Space press only buttons, though browsers' own radios, switches and tabs take it too. */
function spaceKey(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && !props.disabled && spaceKey(onPress))}
      {...props}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style, props.disabled && styles.disabled]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75, backgroundColor: `${colors.ink}14` },
  disabled: { opacity: 0.4 },
}));
