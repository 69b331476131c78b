import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessible(page: Page, where?: string) {
  // The app has no frames, so axe need not open a second page to join their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    ),
    where,
  ).toEqual([]);
}

/** Runs in the page. Lists text that sticks out sideways from the screen or its box, or that a box clips. */
export function cutOffTexts() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const found: string[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement as HTMLElement;
    if (!node.textContent?.trim() || !parent.checkVisibility() || parent.closest('[aria-hidden=true]:has(*), [inert]'))
      continue;
    // A preview of a few lines ends in an ellipsis on purpose, and opens the whole text.
    if (getComputedStyle(parent).webkitLineClamp !== 'none') continue;
    const range = document.createRange();
    // Word by word, because the space at a line's end hangs outside its box.
    const words = [...node.textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      range.setStart(node as Node, index);
      range.setEnd(node as Node, index + word.length);
      return range.getBoundingClientRect();
    });
    for (let box: HTMLElement | null = parent; box; box = box.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') continue;
      if (overflowX === 'auto' || overflowX === 'scroll') break;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const outside = (word: DOMRect) =>
        word.left < left - 2 ||
        word.right > right + 2 ||
        (overflowY === 'hidden' && Math.abs(word.top + word.bottom - top - bottom) > bottom - top);
      if (words.some((word) => word.width > 0 && outside(word))) found.push(node.textContent);
      if (overflowY === 'auto' || overflowY === 'scroll' || box === root) break;
    }
  }
  return [...new Set(found)];
}

export const expectNothingCutOff = (page: Page, message?: string) =>
  expect.poll(() => page.evaluate(cutOffTexts), { message, timeout: 5000 }).toEqual([]);

/** What the browser really drew with, which a style cannot tell. */
export async function fontsDrawn(page: Page, selector: string) {
  const devtools = await page.context().newCDPSession(page);
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const { nodeId } = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
  const { fonts } = nodeId ? await devtools.send('CSS.getPlatformFontsForNode', { nodeId }) : { fonts: [] };
  return fonts.map(({ familyName, isCustomFont }) => ({ familyName, isCustomFont }));
}
