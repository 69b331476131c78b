import type { OpenPlaylist, PlaylistNews } from '../ports/audio';
import type { ClockPort } from '../ports/clock';
import { STALL_LIMIT_MS } from './reports';

/** Stopping this early is not heard, and spares a last, tiny wait. */
const END_TOLERANCE_MS = 15;

interface Clip {
  uri: string;
  startMs: number;
  endMs: number;
  signal: AbortSignal;
}

/** Plays part of a file. Ticks are too coarse to end a word on, so it uses a timer: clips are foreground only. */
export function soundClip(
  openPlaylist: OpenPlaylist,
  clock: ClockPort,
  { uri, startMs, endMs, signal }: Clip,
): Promise<'unplayable' | undefined> {
  return new Promise((resolve) => {
    let started = false;
    let stopCheck = (): void => {};
    const playlist = openPlaylist(uri, check);
    const stopGuard = clock.after(endMs - startMs + STALL_LIMIT_MS, () => end('unplayable'));
    const cancel = (): void => end();
    signal.addEventListener('abort', cancel);
    check();

    function end(failure?: 'unplayable'): void {
      signal.removeEventListener('abort', cancel);
      stopCheck();
      stopGuard();
      playlist.close();
      resolve(failure);
    }

    function check(news: PlaylistNews = {}): void {
      const { positionMs, durationMs } = playlist.status();
      if (news.failed) return end('unplayable');
      if (news.finishedIndex !== undefined || positionMs >= endMs - END_TOLERANCE_MS) return end();
      if (durationMs === 0) return;
      stopCheck();
      stopCheck = clock.after(endMs - Math.max(positionMs, startMs), () => check());
      if (started) return;
      started = true;
      playlist.seekTo(startMs);
      playlist.play();
    }
  });
}
