// Android keeps a bitmap for each drawn line, and 2:282 at the largest size has dozens. So only lines near the screen
// are drawn, and the scroll position is taken roughly, so that few scroll events draw anything.
const STEP = 400;

export const roughly = (scrolled: number): number => STEP * Math.round(scrolled / STEP);

export const isNear = (y: number, scrolled: number, screenHeight: number): boolean =>
  y > scrolled - 2 * STEP && y < scrolled + screenHeight + 2 * STEP;
