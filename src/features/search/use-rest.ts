import { startTransition, useEffect, useMemo, useState } from 'react';
import { useServices } from '../common/services';
import type { Item } from './items';

const REST_AFTER_MS = 200;
const ROW_AFTER_MS = 30;
/** More rows than a list draws at once. */
const ONE_BY_ONE = 10;

/**
 * The rows below the first screen. They follow it a moment later, so that a reader who types on never pays for them,
 * and one by one, since a list draws all that it is given in one task.
 */
export function useRest(items: Item[], first: number, asked: string): Item[] {
  const { clock } = useServices();
  const [given, setGiven] = useState({ asked, count: 0 });
  const count = given.asked === asked ? given.count : 0;
  const growing = count < Math.min(ONE_BY_ONE, items.length - first);
  useEffect(() => {
    if (!growing) return;
    const giveOne = (): void => startTransition(() => setGiven({ asked, count: count + 1 }));
    return clock.after(count === 0 ? REST_AFTER_MS : ROW_AFTER_MS, giveOne);
  }, [clock, asked, count, growing]);
  return useMemo(() => items.slice(first, count < ONE_BY_ONE ? first + count : undefined), [items, first, count]);
}
