import { isReady, soundOf, upcomingSteps, WAITING } from './lookahead';
import { currentTrack, type Draft, type Queue, type Track } from './session';
import type { PlayerFailure, Step } from './state';

/** Played tracks are removed once there are this many. iOS then restarts the current one, so it is done in silence. */
export const MAX_PLAYED_TRACKS = 200;

export function closeQueue(draft: Draft): void {
  if (draft.queue) draft.effects.push({ type: 'close' });
  draft.queue = null;
  draft.seekPending = draft.positionMs > 0;
}

export function fail(draft: Draft, failure: PlayerFailure): void {
  draft.failure = failure;
  closeQueue(draft);
}

/** A fetch that failed ahead of time, perhaps in a tunnel, gets another try. */
export function forgetFailedFetches(draft: Draft): void {
  draft.fetched = Object.fromEntries(Object.entries(draft.fetched).filter(([, result]) => result === 'ready'));
}

export function setStep(draft: Draft, step: Step | null): void {
  Object.assign(draft, { step, failure: null, positionMs: 0, durationMs: 0, readAt: draft.now, seekPending: false });
  forgetFailedFetches(draft);
}

function readyTrack(draft: Draft, step: Step): Track | undefined {
  const sound = soundOf(draft.options, step);
  return sound && isReady(draft, sound) ? { step, sound, waiting: false } : undefined;
}

const waitingTrack = (draft: Draft, step: Step): Track | undefined =>
  isReady(draft, WAITING) ? { step, sound: WAITING, waiting: true } : undefined;

/** Makes `tracks` follow the current track, leaving alone those that already do. */
function queueAhead({ effects }: Draft, queue: Queue, tracks: Track[]): void {
  const next = [...queue.tracks.slice(0, queue.index + 1), ...tracks];
  let kept = queue.index + 1;
  while (kept < next.length && next[kept].sound.id === queue.tracks[kept]?.sound.id) kept++;
  for (let index = queue.tracks.length - 1; index >= kept; index--) effects.push({ type: 'remove', index });
  for (const { sound } of next.slice(kept)) effects.push({ type: 'add', sound });
  queue.tracks = next;
}

function cutTo(draft: Draft, queue: Queue, track: Track): void {
  if (draft.seekPending) {
    draft.effects.push({ type: 'pause' });
    queue.started = false;
  }
  queueAhead(draft, queue, [track]);
  if (queue.index >= MAX_PLAYED_TRACKS) {
    queue.tracks = queue.tracks.slice(queue.index);
    while (queue.index > 0) draft.effects.push({ type: 'remove', index: --queue.index });
  }
  draft.effects.push({ type: 'skip-to', index: ++queue.index });
  queue.reportedMs = queue.stalledMs = 0;
}

/** Leaves the current track for the step's, or for silence until that is fetched. */
function enter(draft: Draft, step: Step): void {
  const track = readyTrack(draft, step) ?? waitingTrack(draft, step);
  if (!track) return closeQueue(draft);
  if (draft.queue) cutTo(draft, draft.queue, track);
  else {
    draft.effects.push({ type: 'open', sound: track.sound });
    draft.queue = { tracks: [track], index: 0, started: false, reportedMs: 0, stalledMs: 0 };
  }
  if (!draft.pausedBy && (track.waiting || !draft.seekPending)) draft.effects.push({ type: 'play' });
}

export function jump(draft: Draft, step: Step): void {
  setStep(draft, step);
  if (draft.queue) enter(draft, step);
}

function tracksAhead(draft: Draft, queue: Queue, step: Step): Track[] {
  const { waiting } = queue.tracks[queue.index];
  const steps = waiting ? [step] : upcomingSteps(draft);
  const tracks: Track[] = [];
  for (const next of steps) {
    const lengthUnknown = next.pauseMs === 0;
    const track = !lengthUnknown && queue.index + tracks.length < MAX_PLAYED_TRACKS && readyTrack(draft, next);
    if (!track) break;
    tracks.push(track);
  }
  const filler = tracks.length === 0 && steps.length > 0 && waitingTrack(draft, steps[0]);
  return filler ? [filler] : tracks;
}

/** Brings the playlist into line with the plan and with what has been fetched. */
export function fillQueue(draft: Draft): void {
  const { step } = draft;
  if (!step || draft.failure) return;
  const sound = soundOf(draft.options, step);
  if (!sound) return fail(draft, 'unavailable');
  const result = draft.fetched[sound.id];
  if (result && result !== 'ready' && !draft.pausedBy) return fail(draft, result);

  if (draft.queue ? currentTrack(draft)?.waiting && result === 'ready' : !draft.pausedBy) enter(draft, step);
  if (draft.queue) queueAhead(draft, draft.queue, tracksAhead(draft, draft.queue, step));
}
