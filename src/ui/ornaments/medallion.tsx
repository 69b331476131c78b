import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../palettes';
import { Text } from '../text';
import { badge, medallion } from './compositions';
import { Ornamented } from './ornamented';

export function Medallion({ size, color }: { size: number; color?: ColorRole }): ReactElement {
  return <Ornamented composition={medallion} width={size} height={size} color={color} />;
}

/** A number in the style's outline. It keeps its size when text is enlarged, since the outline cannot grow. */
export function NumberBadge({ number }: { number: string }): ReactElement {
  return (
    <Ornamented composition={badge} width={44} height={44}>
      <Text variant="label" centered allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </Ornamented>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 13, lineHeight: 32 } });
