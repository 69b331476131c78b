import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, type AccessibilityActionEvent } from 'react-native';
import { DirectionView } from '../../ui/direction';
import { useTheme } from '../../ui/theme';
import { TOUCH_TARGET } from '../../ui/tokens';
import type { SliderProps } from './slider-props';

/** VoiceOver sends these by the role alone, and would list declared ones under their English names. */
const ACTIONS = Platform.select({ android: [{ name: 'increment' }, { name: 'decrement' }] });

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  stride = step,
  onSlide,
  onRelease,
}: SliderProps): ReactElement {
  const { colors, direction } = useTheme();
  const disabled = max <= min;

  function adjust({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (disabled) return;
    const next = actionName === 'increment' ? Math.min(value + stride, max) : Math.max(value - stride, min);
    onSlide(next);
    onRelease?.(next);
  }

  return (
    // Turned round by hand, since phones differ in whether a slider follows its parent's direction.
    <DirectionView
      direction="ltr"
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityState={{ disabled }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        // Screen readers work the view around it, since it reports a release only after a touch.
        importantForAccessibility="no"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={disabled}
        inverted={direction === 'rtl'}
        onValueChange={onSlide}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.inkSoft}
        thumbTintColor={colors.primary}
        style={{ height: TOUCH_TARGET }}
      />
    </DirectionView>
  );
}
