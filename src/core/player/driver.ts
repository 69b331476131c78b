import type { AudioSource } from '../../catalog/audio-source';
import type { VerseKey } from '../../quran/verse-key';
import { recording, type Sound } from '../audio-files/sound';
import { createSoundFiles } from '../audio-files/sound-files';
import { DownloadError, failureOf } from '../downloads/failure';
import type { Backend } from '../downloads/request';
import type { AudioPort, OpenPlaylist, Playlist, PlaylistNews } from '../ports/audio';
import type { FilesPort, FileUri } from '../ports/files';
import { soundClip } from './clip';
import { createHeldSounds } from './held-sounds';
import { restoreSession, type Command, type Effect, type PlayerEvent, type Session } from './session';
import type { PlayerFailure, PlayerStatus, SavedPlayer } from './state';
import { createTickingClock } from './ticking-clock';
import { statusOf, transition } from './transition';

/** A playlist that cannot play sends no ticks, so it is also asked this often while timers run. */
const WATCH_MS = 1000;

export interface DriverPorts extends Backend {
  audio: AudioPort;
  files: FilesPort;
}

export interface Driver {
  send(command: Command): void;
  playClip(source: AudioSource, verse: VerseKey, startMs: number, endMs: number): Promise<PlayerFailure | undefined>;
}

/** Feeds the transition function with events, and carries out what it decides. */
export function createDriver(
  ports: DriverPorts,
  saved: SavedPlayer,
  publish: (session: Session, status: PlayerStatus) => void,
): Driver {
  const clock = createTickingClock(ports.clock);
  const soundFiles = createSoundFiles({ ...ports, clock });
  const held = createHeldSounds(
    open,
    (id, result) => handle({ event: { type: 'fetched', id, result } }),
    (id) => id in session.fetched,
  );
  const inbox: { news?: PlaylistNews; event?: PlayerEvent }[] = [];
  let session = restoreSession(saved);
  let preparing: Promise<OpenPlaylist> | undefined;
  let openPlaylist: OpenPlaylist;
  let playlist: Playlist;
  let clip: AbortController | undefined;
  let stopWatching: (() => void) | undefined;

  async function open(sound: Sound, signal: AbortSignal): Promise<FileUri> {
    openPlaylist = await (preparing ??= ports.audio.prepare().catch((cause: unknown) => {
      preparing = undefined;
      throw new DownloadError('unreachable', cause);
    }));
    return soundFiles.open(sound, signal);
  }

  function perform(effect: Effect): void {
    switch (effect.type) {
      case 'open':
        playlist = openPlaylist(held.uriOf(effect.sound), (news) => handle({ news }));
        // iOS ignores a speed that is set between `play` and the first sound.
        return playlist.adjust({ speed: session.options.speed, volume: session.volume });
      case 'add':
        return playlist.add(held.uriOf(effect.sound));
      case 'remove':
        return playlist.remove(effect.index);
      case 'skip-to':
        return playlist.skipTo(effect.index);
      case 'seek':
        return playlist.seekTo(effect.positionMs);
      case 'adjust':
        return playlist.adjust(effect);
      case 'announce':
        return playlist.announce(effect.nowPlaying);
      case 'discard':
        return soundFiles.discard(effect.sound);
      default:
        return playlist[effect.type]();
    }
  }

  function apply(event: PlayerEvent): void {
    const outcome = transition(session, event, clock.now());
    session = outcome.session;
    if (!session.pausedBy && session.step) clip?.abort();
    outcome.effects.forEach(perform);
    held.keepOnly(outcome.wanted);
  }

  /** The playlist is read before every event, since it moves by itself. On the web it calls back mid-command. */
  function handle(message: (typeof inbox)[number]): void {
    if (inbox.push(message) > 1) return;
    try {
      for (const { news = {}, event } of inbox) {
        if (session.queue) apply({ type: 'report', status: playlist.status(), news });
        if (event) apply(event);
        if (event && session.queue) apply({ type: 'report', status: playlist.status(), news: {} });
        publish(session, statusOf(session));
      }
    } finally {
      inbox.length = 0;
    }
    stopWatching?.();
    stopWatching = session.queue && !session.pausedBy ? ports.clock.after(WATCH_MS, () => handle({})) : undefined;
    clock.tick();
  }

  return {
    send(event) {
      if (event.type !== 'set') clip?.abort();
      handle({ event });
    },
    async playClip(source, verse, startMs, endMs) {
      clip?.abort();
      handle({ event: { type: 'pause' } });
      const { signal } = (clip = new AbortController());
      const file = await open(recording(source, verse), signal).catch(failureOf);
      if (typeof file === 'string') return signal.aborted ? undefined : file;
      try {
        return signal.aborted
          ? undefined
          : await soundClip(openPlaylist, ports.clock, { ...file, startMs, endMs, signal });
      } finally {
        file.release();
      }
    },
  };
}
