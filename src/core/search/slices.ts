import type { ClockPort } from '../ports/clock';

const SLICE_MS = 10;

export const pause = (clock: ClockPort): Promise<void> => new Promise((resolve) => clock.after(0, resolve));

/** Runs long work a slice at a time, so that keys and frames get through. Gives nothing once it is not `wanted`. */
export async function inSlices<T>(
  clock: ClockPort,
  work: Generator<void, T>,
  wanted: () => boolean,
): Promise<T | undefined> {
  while (wanted()) {
    const started = clock.now();
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Math.abs(clock.now() - started) < SLICE_MS);
    await pause(clock);
  }
  return undefined;
}
