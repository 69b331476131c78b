import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../common/services';
import type { Item } from './items';

/** About what each takes, in points. */
const HEIGHTS = { bars: 220, heading: 50, more: 50, place: 70, translation: 140, arabic: 130, sound: 190 };
const REST_AFTER_MS = 200;

/**
 * Parts the rows that fill the screen from the rest, which follow a moment later. A list lays new rows out in several
 * passes, so the first screen is quicker outside it, and a reader who types on never pays for the rest.
 */
export function useFirstScreen(items: Item[], asked: string): { first: Item[]; rest: Item[] } {
  const { clock } = useServices();
  const { height } = useWindowDimensions();
  const [settled, setSettled] = useState<string>();
  useEffect(() => clock.after(REST_AFTER_MS, () => setSettled(asked)), [clock, asked]);

  return useMemo(() => {
    let count = 0;
    for (let filled = HEIGHTS.bars; count < items.length && filled < height; count++)
      filled += HEIGHTS[items[count].kind];
    return { first: items.slice(0, count), rest: settled === asked ? items.slice(count) : [] };
  }, [items, height, settled, asked]);
}
