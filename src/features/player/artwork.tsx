import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { frameThickness, pageFrame } from '../../ui/ornaments/compositions';
import { Medallion } from '../../ui/ornaments/medallion';
import { Ornamented } from '../../ui/ornaments/ornamented';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

/** About what the rest of the player needs, so that the artwork yields on a short screen. */
const CONTROLS_HEIGHT = 590;

export const PLAYER_WIDTH = 520;

export function Artwork(): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(window.width, PLAYER_WIDTH) - 2 * (space.lg + space.sm);
  const height = Math.min(Math.max(window.height - CONTROLS_HEIGHT, 130), 340);
  return (
    <View style={useStyles().panel}>
      <Ornamented composition={pageFrame} width={width} height={height} color="gilt">
        <Medallion size={height - 2 * frameThickness(width) - space.lg} color="gilt" />
      </Ornamented>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    marginHorizontal: space.lg,
    padding: space.sm,
    borderRadius: radius.control,
    alignItems: 'center',
    backgroundColor: colors.panel,
  },
}));
