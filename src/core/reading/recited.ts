import { timingsOf, wordAt, type WordTiming } from '../../catalog/timings-pack';
import type { VerseKey } from '../../quran/verse-key';
import type { Services } from '../services';
import { openTimings } from './timings';

export interface Recited {
  verse?: VerseKey;
  /** Known only while the Arabic is heard from a reciter who has timings. */
  word?: number;
}

type Needs = Pick<Services, 'player' | 'packs' | 'catalog' | 'clock'>;

/** Reports the verse and word being recited until the returned function is called. */
export function watchRecited(needs: Needs, report: (recited: Recited) => void): () => void {
  const { player, clock } = needs;
  let timings: readonly WordTiming[] = [];
  let cancelTimer: (() => void) | undefined;
  let watching = true;

  // The player ticks four times a second, which is too coarse for short words, so a timer aims at the next word.
  function update(): void {
    cancelTimer?.();
    const { positionMs, readAt, speed } = player.position.getState();
    const now = positionMs + (clock.now() - readAt) * speed;
    report({ verse: player.getState().step?.verse, word: wordAt(timings, now) });
    const next = timings.find(({ startMs }) => startMs > now);
    if (next && speed > 0) cancelTimer = clock.after(Math.ceil((next.startMs - now) / speed), update);
  }

  async function onStep(): Promise<void> {
    const { step, source } = player.getState();
    timings = [];
    update();
    if (step?.part !== 'recitation' || !source) return;
    const pack = await openTimings(needs, source.id);
    if (!pack || !watching || player.getState().step !== step || player.getState().source !== source) return;
    timings = timingsOf(pack, step.verse);
    update();
  }

  const stops = [
    player.subscribe((now, before) => (now.step !== before.step || now.source !== before.source) && void onStep()),
    player.position.subscribe(update),
  ];
  void onStep();
  return () => {
    watching = false;
    cancelTimer?.();
    stops.forEach((stop) => stop());
  };
}
