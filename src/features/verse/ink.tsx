import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { InkProps } from './ink-props';

export function Ink({ frame, viewBox, paths }: InkProps): ReactElement {
  return (
    <View style={frame}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {paths.map(([color, data], index) => (
          <Path key={index} d={data} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
