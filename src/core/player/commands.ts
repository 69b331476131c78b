import { sourcesOf, type Options, type Repeat } from './options';
import { isOutsideRange, passageOf, startOfPlay, startOfVerse, verseAfter, verseBefore } from './plan';
import { closeQueue, forgetFailedFetches, jump, setStep } from './queue';
import { currentTrack, type Command, type Draft } from './session';
import type { Step } from './state';

export function clearTimer(draft: Draft): void {
  if (draft.options.timer) draft.options = { ...draft.options, timer: null };
}

/** How long ago the sleep timer reached 0. Negative until then. */
export function overdueMs({ options: { timer }, now }: Draft): number {
  return timer && timer !== 'end-of-surah' ? now - timer.endsAt : -Infinity;
}

export function markResumed(draft: Draft): void {
  if (overdueMs(draft) >= 0) clearTimer(draft);
  draft.pausedBy = draft.failure = null;
  forgetFailedFetches(draft);
}

export function pause(draft: Draft): void {
  draft.pausedBy = 'reader';
  if (draft.queue) draft.effects.push({ type: 'pause' });
}

function play(draft: Draft): void {
  const { queue, pausedBy } = draft;
  markResumed(draft);
  if (!queue || !pausedBy) return;
  Object.assign(queue, { started: false, stalledMs: 0 });
  if (!draft.seekPending || currentTrack(draft)?.waiting) draft.effects.push({ type: 'play' });
}

/** Falls silent, ready to play `step`, or idle without one. */
export function restAt(draft: Draft, step: Step | null): void {
  closeQueue(draft);
  setStep(draft, step);
  clearTimer(draft);
  draft.pausedBy = 'reader';
}

/** Goes on from `step` to `next`. After its last pass a passage waits at its start, one tap from another go. */
export function moveOn(draft: Draft, step: Step, next: Step | undefined): void {
  if (next) return jump(draft, next);
  const passage = passageOf(draft.options.repeat, step.verse);
  restAt(draft, passage ? startOfVerse(draft.options, passage.from) : null);
}

function seek(draft: Draft, wantedMs: number): void {
  if (draft.durationMs === 0 || !Number.isFinite(wantedMs)) return;
  const positionMs = Math.min(Math.max(wantedMs, 0), draft.durationMs);
  Object.assign(draft, { positionMs, readAt: draft.now });
  if (currentTrack(draft)?.waiting === false && !draft.seekPending) draft.effects.push({ type: 'seek', positionMs });
  else draft.seekPending = true;
}

const voiceIds = ({ voices }: Options): string => String(sourcesOf(voices).map(({ id }) => id));

const whatRepeats = (repeat: Repeat): string => (repeat.mode === 'range' ? `${repeat.from}-${repeat.to}` : repeat.mode);

function setOptions(draft: Draft, change: Partial<Options>): void {
  const before = draft.options;
  const options = (draft.options = { ...before, ...change });
  if (!draft.step) return;
  const { repeat } = options;
  if (repeat.mode === 'range' && isOutsideRange(repeat, draft.step.verse)) {
    return jump(draft, startOfVerse(options, repeat.from));
  }
  // What is playing counts as the first of a new repeat.
  if (whatRepeats(repeat) !== whatRepeats(before.repeat)) draft.step = { ...draft.step, play: 1, pass: 1 };
  if (voiceIds(options) === voiceIds(before)) return;
  const { step } = draft;
  const notBegun = step.part === 'basmala' || (draft.failure === 'unavailable' && step.play === 1);
  jump(draft, notBegun ? startOfVerse(options, step.verse, step.pass) : startOfPlay(options, step));
}

export function obey(draft: Draft, command: Command): void {
  if (command.type === 'set') return setOptions(draft, command.options);
  if (command.type === 'play-from') {
    if (isOutsideRange(draft.options.repeat, command.verse))
      draft.options = { ...draft.options, repeat: { mode: 'off' } };
    jump(draft, startOfVerse(draft.options, command.verse));
    return play(draft);
  }

  const { step, options } = draft;
  if (!step) return;
  switch (command.type) {
    case 'play':
      return play(draft);
    case 'pause':
      return pause(draft);
    case 'stop':
      return restAt(draft, null);
    case 'next':
      return moveOn(draft, step, verseAfter(options, step));
    case 'previous':
      return jump(draft, verseBefore(options, step));
    case 'seek':
      return seek(draft, command.positionMs);
  }
}
