import { shallow } from 'zustand/vanilla/shallow';
import type { PlaylistNews, PlaylistStatus } from '../ports/audio';
import { markResumed, moveOn, restAt } from './commands';
import { sleepsBetween } from './lookahead';
import { stepAfter, verseAfter, verseBefore } from './plan';
import { fail, jump, setStep } from './queue';
import type { Draft, Queue } from './session';
import type { Step } from './state';

/** A track that is left with more than this to go was skipped, not finished. */
const END_TOLERANCE_MS = 1000;
export const STALL_LIMIT_MS = 5000;
/** A longer gap between reports is the app asleep or the clock being set, not the sound standing still. */
const LONGEST_TICK_MS = 1000;

/** The lock screen and headsets move one track without a word, which may be a repeat or a pause. They mean a verse. */
function followTrack(draft: Draft, queue: Queue, step: Step, index: number): void {
  const { options } = draft;
  const heardMs = draft.positionMs + (draft.now - draft.readAt) * (draft.pausedBy ? 0 : options.speed);
  const skipped = !queue.tracks[queue.index].waiting && draft.durationMs - heardMs > END_TOLERANCE_MS;
  const stillWaiting = queue.tracks[queue.index].waiting && queue.tracks[index].waiting;
  const backwards = index < queue.index;
  Object.assign(queue, { index, reportedMs: 0, stalledMs: 0 });

  if (backwards) return jump(draft, verseBefore(options, step));
  if (stillWaiting) return;
  const reached = queue.tracks[index].step;
  const meant = skipped ? verseAfter(options, step) : reached;
  if (shallow(meant, reached)) setStep(draft, reached);
  else moveOn(draft, step, meant);
}

function ranOut(draft: Draft, queue: Queue, step: Step): void {
  // Until this news came, the silence looked like a pause.
  if (draft.pausedBy === 'system') draft.pausedBy = null;
  if (queue.tracks[queue.index].waiting) return jump(draft, step);
  const next = stepAfter(draft.options, step, draft.durationMs);
  if (next && sleepsBetween(draft.options, step, next)) restAt(draft, next);
  else moveOn(draft, step, next);
}

function failTrack(draft: Draft, queue: Queue, index: number): void {
  const { sound, step } = queue.tracks[index];
  if (index > queue.index) setStep(draft, step);
  fail(draft, 'unplayable');
  draft.effects.push({ type: 'discard', sound });
}

/** A pause that nobody here asked for is never overridden. At a track's very start, it is only the track loading. */
function followPauses(draft: Draft, queue: Queue, { playing, positionMs }: PlaylistStatus): void {
  if (playing && draft.pausedBy) markResumed(draft);
  else if (!playing && queue.started && positionMs > 0) draft.pausedBy ??= 'system';
  queue.started ||= playing;
}

function watchForStall(draft: Draft, queue: Queue, status: PlaylistStatus): void {
  const stands = !draft.pausedBy && status.positionMs === queue.reportedMs;
  queue.stalledMs = stands ? queue.stalledMs + Math.min(Math.abs(draft.now - draft.readAt), LONGEST_TICK_MS) : 0;
  queue.reportedMs = status.positionMs;
  if (queue.stalledMs < STALL_LIMIT_MS) return;
  const refused = !status.playing && status.durationMs > 0;
  if (refused) draft.pausedBy = 'system';
  else failTrack(draft, queue, queue.index);
}

function followPosition(draft: Draft, queue: Queue, { positionMs, durationMs }: PlaylistStatus): void {
  if (queue.tracks[queue.index].waiting || durationMs === 0) return;
  draft.durationMs = durationMs;
  if (!draft.seekPending) {
    draft.positionMs = positionMs;
    return;
  }
  draft.seekPending = false;
  draft.effects.push({ type: 'seek', positionMs: draft.positionMs });
  if (!draft.pausedBy) draft.effects.push({ type: 'play' });
}

/** Takes in what the playlist says of itself. */
export function hear(draft: Draft, status: PlaylistStatus, news: PlaylistNews): void {
  const { queue } = draft;
  if (!queue || !draft.step) return;
  if (news.failed) return failTrack(draft, queue, status.index);
  if (status.index !== queue.index) followTrack(draft, queue, draft.step, status.index);
  // Once the playlist has been given orders, the status is out of date.
  if (draft.effects.length > 0) return;

  const midTrack = status.playing && status.durationMs - status.positionMs > END_TOLERANCE_MS;
  if (news.finishedIndex === status.index && !midTrack) return ranOut(draft, queue, draft.step);
  // On iOS, a track added just after the end becomes the current one, but may not start.
  if (news.finishedIndex === status.index - 1 && !draft.pausedBy) draft.effects.push({ type: 'play' });

  followPauses(draft, queue, status);
  followPosition(draft, queue, status);
  watchForStall(draft, queue, status);
  draft.readAt = draft.now;
}
