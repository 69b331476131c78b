import { Platform, useWindowDimensions } from 'react-native';

/** A screen narrower than this, counted in points of unenlarged text, breaks words beside an ornament. */
const ROOMY_WIDTH = 270;

/** A browser reports the reader's text size only as the root font size. */
const browserScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Whether text is so large for this screen that what stands beside it should make way. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (Platform.OS === 'web' ? browserScale() : fontScale) < ROOMY_WIDTH;
}
