import { READING_LINE } from './scrolling';

const topOf = (element: Element): number => element.getBoundingClientRect().top;

/**
 * Has Tab come into a browser's list at the verse in view, since its first and last controls are at the surah's ends.
 * The browser has already scrolled there, from `offset`.
 */
export function enterInView({ currentTarget, target, relatedTarget }: FocusEvent, offset: number): void {
  const [list, control] = [currentTarget, target] as Element[];
  const rows = list.firstElementChild;
  if (!rows?.contains(control) || rows.contains(relatedTarget as Node) || !control.matches(':focus-visible')) return;
  const reached = list.scrollTop;
  list.scrollTop = offset;
  if (Math.abs(list.scrollTop - reached) <= 1) return;
  const [inView] = [...rows.querySelectorAll('[tabindex="-1"]:has(button)')]
    .filter((row) => row.getBoundingClientRect().bottom > topOf(list) + READING_LINE)
    .sort((one, other) => topOf(one) - topOf(other));
  inView?.querySelector('button')?.focus();
}
