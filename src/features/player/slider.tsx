import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { DirectionView } from '../../ui/direction';
import { useTheme } from '../../ui/theme';
import { TOUCH_TARGET } from '../../ui/tokens';
import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, value, min, max, step, onSlide, onRelease }: SliderProps): ReactElement {
  const { colors, direction } = useTheme();
  return (
    // Turned round by hand, since phones differ in whether a slider follows its parent's direction.
    <DirectionView direction="ltr">
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={max <= min}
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
