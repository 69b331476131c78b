const scrolls = (element: Element): boolean =>
  element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';

/** In a browser, gives the keys to whatever scrolls an element up and down. That becomes no stop for Tab. */
export function focusScrollerOf(inner: Element | null): void {
  let element = inner as HTMLElement | null;
  while (element && !scrolls(element)) element = element.parentElement;
  if (!element) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
