import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Results } from '../../core/search/results';
import { useSettings } from '../common/services';
import { Between, ItemRow } from './item-row';
import { askedOf, groupsOf, itemsOf, NO_PAGES, type Group, type Item, type Pages } from './items';
import { OnShow } from './result-rows';
import { useComingResults, type ResultStore } from './use-results';

/** About what each takes, in points. */
const HEIGHTS = { bars: 220, heading: 50, more: 50, place: 70, translation: 140, arabic: 130, sound: 190 };

/** The rows of some results, and how many of them fill the screen. */
export function useItems(results: Results | null, pages: Pages): { groups: Group[]; items: Item[]; first: number } {
  const shownIds = useSettings((settings) => settings.translationIds);
  const { height } = useWindowDimensions();
  return useMemo(() => {
    const groups = results ? groupsOf(results, shownIds) : [];
    const items = itemsOf(groups, pages);
    let first = 0;
    for (let filled = HEIGHTS.bars; first < items.length && filled < height; first++)
      filled += HEIGHTS[items[first].kind];
    return { groups, items, first };
  }, [results, shownIds, pages, height]);
}

interface RowsProps {
  results: Results;
  pages: Pages;
  onMore(results: Results, group: Group): void;
}

const Rows = memo(function Rows({ results, pages, onMore }: RowsProps) {
  const { items, first } = useItems(results, pages);
  return items.slice(0, first).map((item, at) => (
    <Fragment key={at}>
      <ItemRow item={item} onMore={(group) => onMore(results, group)} />
      <Between leadingItem={item} trailingItem={items[at + 1]} />
    </Fragment>
  ));
});

const FirstScreen = memo(function FirstScreen({ onShow, ...rows }: RowsProps & { onShow: boolean }) {
  return (
    <View collapsable={false} aria-hidden={!onShow} style={!onShow && styles.unseen}>
      <OnShow value={onShow}>
        <Rows {...rows} />
      </OnShow>
    </View>
  );
});

interface FirstScreensProps extends Pick<RowsProps, 'onMore'> {
  results: Results | null;
  coming?: ResultStore;
  /** By `askedOf`. */
  opened: Record<string, Pages>;
}

/**
 * The rows that fill the screen. They are laid out unseen during the debounce, so that its end has only to show them.
 * A list lays new rows out in several passes, so these stand outside it.
 */
export function FirstScreens({ results, coming, opened, onMore }: FirstScreensProps): ReactNode {
  const next = useComingResults(coming);
  return (askedOf(next) === askedOf(results) ? [results] : [results, next]).map(
    (of) =>
      of && (
        <FirstScreen
          key={askedOf(of)}
          results={of}
          pages={opened[askedOf(of)] ?? NO_PAGES}
          onMore={onMore}
          onShow={of === results}
        />
      ),
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', bottom: '100%', width: '100%', opacity: 0, pointerEvents: 'none' },
});
