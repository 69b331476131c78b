import type { VerseKey } from '../../quran/verse-key';
import type { Sound } from '../audio-files/sound';
import type { NowPlaying, PlaylistNews, PlaylistStatus } from '../ports/audio';
import type { Options } from './options';
import type { PlayerFailure, SavedPlayer, Step } from './state';

/** A playlist entry: a step's sound, or silence that fills the wait for it. */
export interface Track {
  step: Step;
  sound: Sound;
  waiting: boolean;
}

/** What the device's playlist holds, and what it last reported. */
export interface Queue {
  tracks: readonly Track[];
  index: number;
  /** Whether it has been seen playing since it was last told to. */
  started: boolean;
  reportedMs: number;
  stalledMs: number;
}

/** All that the player knows. */
export interface Session extends SavedPlayer {
  /** `system` is a call, unplugged headphones or the lock screen. */
  pausedBy: 'reader' | 'system' | null;
  failure: PlayerFailure | null;
  /** When the position was read. */
  readAt: number;
  /** Whether the track must still be moved to the position, which has to wait until it has loaded. */
  seekPending: boolean;
  volume: number;
  queue: Queue | null;
  /** What became of the sounds that were asked for, by id. */
  fetched: Readonly<Record<string, 'ready' | PlayerFailure>>;
}

export type Command =
  | { type: 'play-from'; verse: VerseKey }
  | { type: 'play' | 'pause' | 'stop' | 'next' | 'previous' }
  | { type: 'seek'; positionMs: number }
  | { type: 'set'; options: Partial<Options> };

export type PlayerEvent =
  | Command
  | { type: 'fetched'; id: string; result: 'ready' | PlayerFailure }
  | { type: 'report'; status: PlaylistStatus; news: PlaylistNews };

export type Effect =
  | { type: 'open' | 'add'; sound: Sound }
  | { type: 'remove' | 'skip-to'; index: number }
  | { type: 'seek'; positionMs: number }
  | { type: 'play' | 'pause' | 'close' }
  | { type: 'adjust'; speed: number; volume: number }
  | { type: 'announce'; nowPlaying: NowPlaying }
  | { type: 'discard'; sound: Sound };

/** The working copy that one transition changes. */
export interface Draft extends Session {
  readonly now: number;
  readonly effects: Effect[];
}

export const restoreSession = (saved: SavedPlayer): Session => ({
  ...saved,
  pausedBy: 'reader',
  failure: null,
  readAt: 0,
  seekPending: saved.positionMs > 0,
  volume: 1,
  queue: null,
  fetched: {},
});

export const currentTrack = ({ queue }: Session): Track | undefined => queue?.tracks[queue.index];
