/** Lets promise chains that wait on no timer run to their end. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

export function fakeClock(start = Date.UTC(2027, 0, 1)) {
  let now = start;
  const timers = new Set<{ at: number; callback: () => void }>();
  const due = (until: number) => [...timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at)[0];
  return {
    now: () => now,
    after(ms: number, callback: () => void) {
      const timer = { at: now + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Moves time on and fires the timers that fall due. */
    async advance(ms: number) {
      const until = now + ms;
      await settle();
      for (let timer = due(until); timer; timer = due(until)) {
        timers.delete(timer);
        now = Math.max(now, timer.at);
        timer.callback();
        await settle();
      }
      now = until;
    },
    /** Moves time on and fires nothing, as on a locked Android phone. */
    skip(ms: number) {
      now += ms;
    },
  };
}
