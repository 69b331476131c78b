import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { pageFrame } from '../../ui/ornaments/compositions';
import { Medallion } from '../../ui/ornaments/medallion';
import { Ornamented } from '../../ui/ornaments/ornamented';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useSize } from '../../ui/use-size';

/** About what the rest of the player needs, so that the artwork yields on a short screen. */
const CONTROLS_HEIGHT = 590;

export function Artwork(): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const height = Math.min(Math.max(useWindowDimensions().height - CONTROLS_HEIGHT, 130), 340);
  return (
    <View style={styles.panel}>
      <View onLayout={onLayout} style={{ height }}>
        {size && (
          <Ornamented composition={pageFrame} width={size.width} height={height} color="gilt">
            <Medallion size={height - size.width / 6 - space.md} color="gilt" />
          </Ornamented>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    marginHorizontal: space.lg,
    padding: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
}));
