import type { Theme } from '../ui/theme';

/** Tells the browser the page's language, and colours its bars and scroll bars. */
export function dressWindow({ colors, dark, language, direction }: Theme): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.body.style.background = colors.paper;
  document.querySelectorAll('meta[name=theme-color]').forEach((meta) => meta.setAttribute('content', colors.paper));
}
