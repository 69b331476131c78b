import { hasVerse } from '../../catalog/audio-source';
import { FIRST_VERSE } from '../../quran/verse-key';
import { recording, silence, type Sound } from '../audio-files/sound';
import { voicesIn, type Options } from './options';
import { endsSurah, stepAfter } from './plan';
import type { Session } from './session';
import { sourceOf, type Step } from './state';

const VERSES_AHEAD = 3;
/** More would share a slow connection with the verse that is needed first. */
const FETCHES_AT_ONCE = 2;

/** Played while a recording is late. A playlist that ran dry would stop ticking, and the phone would suspend the app. */
export const WAITING = silence(2000);

/** Nothing when the source has no recording of the verse. */
export function soundOf(options: Options, step: Step): Sound | undefined {
  if (step.part === 'pause') return step.pauseMs ? silence(step.pauseMs) : WAITING;
  const source = sourceOf(options, step);
  const verse = step.part === 'basmala' ? FIRST_VERSE : step.verse;
  return source && hasVerse(source, verse) ? recording(source, verse) : undefined;
}

export const isReady = ({ fetched }: Session, sound: Sound): boolean => fetched[sound.id] === 'ready';

export const sleepsBetween = ({ timer }: Options, step: Step, next: Step): boolean =>
  timer === 'end-of-surah' && endsSurah(step, next);

/** The next few steps, as far as the point where playing stops. */
export function upcomingSteps({ options, step, durationMs }: Session): Step[] {
  const count = VERSES_AHEAD * (voicesIn(options.voices.mode).length + Math.sign(options.pause));
  const steps: Step[] = [];
  for (let last = step; last && steps.length < count; last = steps[steps.length - 1]) {
    const next = stepAfter(options, last, last === step ? durationMs : 0);
    if (!next || sleepsBetween(options, last, next)) break;
    steps.push(next);
    if (!soundOf(options, next)) break;
  }
  return steps;
}

/** The sounds to fetch and hold. The track before the current one is held for the lock screen's "previous". */
export function wantedSounds(session: Session): Sound[] {
  const { options, step, queue, fetched } = session;
  if (!step || session.failure || (session.pausedBy && !queue)) return [];
  const queued = queue?.tracks.slice(Math.max(0, queue.index - 1)).map(({ sound }) => sound) ?? [];
  const planned = [step, ...upcomingSteps(session)].flatMap((each) => soundOf(options, each) ?? []);
  const sounds = new Map([WAITING, ...queued, ...planned].map((sound) => [sound.id, sound]));
  let fetches = 0;
  return [...sounds.values()].filter(
    (sound) => sound.kind === 'silence' || sound.id in fetched || ++fetches <= FETCHES_AT_ONCE,
  );
}
