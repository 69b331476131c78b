import { shallow } from 'zustand/vanilla/shallow';
import { surahById } from '../../quran/surahs';
import { surahOf } from '../../quran/verse-key';
import type { NowPlaying } from '../ports/audio';
import { clearTimer, obey, overdueMs, pause } from './commands';
import { wantedSounds } from './lookahead';
import { fillQueue } from './queue';
import { hear } from './reports';
import { currentTrack, type Draft, type Effect, type PlayerEvent, type Session } from './session';
import { sourceOf, type PlayerStatus } from './state';
import type { Sound } from '../audio-files/sound';

export const FADE_MS = 5000;

export function statusOf(session: Session): PlayerStatus {
  if (!session.step) return 'idle';
  if (session.failure) return 'error';
  if (session.pausedBy) return 'paused';
  return session.queue?.started && !currentTrack(session)?.waiting && !session.seekPending ? 'playing' : 'loading';
}

function fadeToSleep(draft: Draft): void {
  if (overdueMs(draft) >= FADE_MS) {
    pause(draft);
    clearTimer(draft);
  }
  draft.volume = Math.min(1, 1 - overdueMs(draft) / FADE_MS);
}

function nowPlaying({ options, step, queue }: Session): NowPlaying | undefined {
  if (!step || !queue) return undefined;
  const title = `${surahById(surahOf(step.verse)).nameTranslit} ${step.verse}`;
  return { title, artist: sourceOf(options, step)?.label ?? '' };
}

const levelsOf = ({ options, volume, queue }: Session): unknown[] => [options.speed, volume, queue?.index];

function present(before: Session, draft: Draft): void {
  const shown = nowPlaying(draft);
  if (!shown) return;
  if (!shallow(levelsOf(before), levelsOf(draft))) {
    draft.effects.push({ type: 'adjust', speed: draft.options.speed, volume: draft.volume });
  }
  if (!shallow(shown, nowPlaying(before))) draft.effects.push({ type: 'announce', nowPlaying: shown });
}

export interface Outcome {
  session: Session;
  /** What to do to the playlist, in order. */
  effects: Effect[];
  /** The sounds to have at hand from now on. */
  wanted: Sound[];
}

/** The player's rules. Pure: it changes neither its arguments nor anything else. */
export function transition(before: Session, event: PlayerEvent, now: number): Outcome {
  const draft: Draft = { ...before, queue: before.queue && { ...before.queue }, now, effects: [] };
  if (event.type === 'report') hear(draft, event.status, event.news);
  else if (event.type === 'fetched') draft.fetched = { ...draft.fetched, [event.id]: event.result };
  else obey(draft, event);
  fadeToSleep(draft);
  fillQueue(draft);
  present(before, draft);

  const { now: _now, effects, ...session } = draft;
  const wanted = wantedSounds(session);
  const results = Object.entries(session.fetched).filter(([id]) => wanted.some((sound) => sound.id === id));
  return { session: { ...session, fetched: Object.fromEntries(results) }, effects, wanted };
}
