import type { ClockPort } from '../ports/clock';

/** A clock whose timers also fire on `tick`. A locked Android phone runs no timer, but a playing playlist still ticks. */
export function createTickingClock(clock: ClockPort): ClockPort & { tick(): void } {
  const timers = new Set<{ dueAt: number; fire(): void }>();
  return {
    now: () => clock.now(),
    after(ms, callback) {
      const timer = {
        dueAt: clock.now() + ms,
        fire() {
          cancel();
          callback();
        },
      };
      const stop = clock.after(ms, timer.fire);
      const cancel = (): void => {
        timers.delete(timer);
        stop();
      };
      timers.add(timer);
      return cancel;
    },
    tick() {
      for (const timer of timers) if (timer.dueAt <= clock.now()) timer.fire();
    },
  };
}
