import { useEffect, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { focusScrollerOf } from './focus-scroller';

const AT_REST_MS = 400;
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

function sortCells(list: Element): void {
  const cells = ([...list.children] as HTMLElement[]).sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (cells.every((cell, index) => cell === list.children[index])) return;
  // Moving an element drops its focus, so the others move round that one.
  const fixed = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[fixed].before(...cells.slice(0, fixed));
  cells[fixed].after(...cells.slice(fixed + 1));
}

const BEFORE_TAB: object = {
  onKeyDownCapture({ key, currentTarget }: KeyboardEvent) {
    if (key === 'Tab') sortCells((currentTarget as Element).parentElement as Element);
  },
};

/**
 * A FlashList's `CellRendererComponent`. The list reuses cells in any order, while Tab and a browser's screen reader go
 * by the order in the document. So cells are put in order at once for a keyboard, and otherwise when scrolling rests.
 */
export function ListCell({
  index,
  ref,
  ...props
}: ViewProps & { index: number; ref: RefObject<ComponentRef<typeof View>> }): ReactElement {
  useEffect(() => {
    const cell = ref.current as unknown as Element | null;
    const list = cell?.parentElement;
    if (!list) return;
    // Otherwise Enter would act on the row that the cell now shows.
    if (cell.contains(document.activeElement)) focusScrollerOf(cell);
    clearTimeout(timers.get(list));
    timers.set(list, setTimeout(sortCells, list.querySelector(':focus-visible') ? 0 : AT_REST_MS, list));
  }, [index, ref]);
  return <View ref={ref} {...BEFORE_TAB} {...props} />;
}
