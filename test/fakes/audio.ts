import type { NowPlaying, OpenPlaylist, PlaylistNews } from '../../src/core/ports/audio';

export type AudioPlatform = 'android' | 'ios' | 'web';

/** One stretch of a file that was sounded. */
export interface Heard {
  uri: string;
  fromMs: number;
  toMs: number;
  finished: boolean;
}

const LATEST_EVENT_MS = 4000;

type FakeAudio = ReturnType<typeof fakeAudio>;

/** expo-audio's AudioPlaylist, with each platform's quirks as its source shows them. */
class FakePlaylist {
  index = 0;
  positionMs = 0;
  playing = false;
  ended = false;
  dead = false;
  closed = false;
  /** Told to play before its first track had loaded. On iOS a speed set meanwhile does not take effect. */
  starting = false;
  loaded = false;
  lateMs = 0;
  levels = { speed: 1, volume: 1 };
  /** On the web the next track is preloaded with the levels of that moment. */
  preloadedLevels = this.levels;
  nowPlaying?: NowPlaying;
  heard?: Heard;
  undelivered: PlaylistNews[] = [];
  device: FakeAudio;
  tracks: string[];
  onEvent: (news: PlaylistNews) => void;

  constructor(device: FakeAudio, uri: string, onEvent: (news: PlaylistNews) => void) {
    this.device = device;
    this.tracks = [uri];
    this.onEvent = onEvent;
    this.undelivered.push({});
  }

  get uri() {
    return this.tracks[this.index];
  }
  get durationMs() {
    return this.device.isBroken(this.uri) ? 0 : this.device.durationOf(this.uri);
  }

  /** The web calls back at once, in the middle of a command. Phones' events wait for the JavaScript thread. */
  emit(news: PlaylistNews = {}) {
    if (this.closed) throw new Error('The playlist was used after its release');
    if (this.device.platform === 'web') this.onEvent(news);
    else this.undelivered.push(news);
  }
  deliver() {
    this.lateMs = 0;
    for (const news of this.undelivered.splice(0)) if (!this.closed) this.onEvent(news);
  }
  moveTo(index: number) {
    if (this.device.platform === 'web' && index === this.index + 1) this.levels = this.preloadedLevels;
    Object.assign(this, { index, positionMs: 0, ended: false, heard: undefined });
    this.emit();
  }
  run(ms: number) {
    Object.assign(this, { loaded: true, starting: false });
    for (let left = ms; left > 0 && this.playing && !this.closed;) {
      if (this.device.isBroken(this.uri)) return this.breakDown();
      const played = Math.min(left * this.levels.speed, this.durationMs - this.positionMs);
      left -= played / this.levels.speed;
      if (!this.heard) this.device.heard.push((this.heard = { uri: this.uri, fromMs: this.positionMs } as Heard));
      this.heard.toMs = this.positionMs += played;
      this.heard.finished = this.positionMs >= this.durationMs - 0.001;
      if (!this.heard.finished) return this.emit();
      if (this.index + 1 < this.tracks.length) this.moveTo(this.index + 1);
      else {
        Object.assign(this, { playing: false, ended: true });
        this.emit({ finishedIndex: this.index });
      }
    }
  }
  breakDown() {
    this.playing = false;
    this.dead = this.device.platform === 'android';
    if (this.device.platform !== 'ios') this.emit({ failed: this.dead });
  }

  status() {
    if (this.closed) throw new Error('The playlist was read after its release');
    const emptied = this.ended && this.device.platform === 'ios';
    const { index, playing } = this;
    return { index, playing, positionMs: emptied ? 0 : this.positionMs, durationMs: emptied ? 0 : this.durationMs };
  }
  add(uri: string) {
    this.tracks.push(uri);
    this.preloadedLevels = this.levels;
    if (this.ended && this.device.platform === 'ios') this.moveTo(this.tracks.length - 1);
    else this.emit();
  }
  remove(index: number) {
    if (index === this.index || index >= this.tracks.length) throw new Error(`Track ${index} cannot be removed`);
    this.tracks.splice(index, 1);
    if (index < this.index && this.device.platform === 'ios') return this.moveTo(this.index - 1);
    if (index < this.index) this.index--;
    this.emit();
  }
  skipTo(index: number) {
    if (index >= 0 && index < this.tracks.length) this.moveTo(index);
  }
  seekTo(positionMs: number) {
    Object.assign(this, { positionMs, ended: false, heard: undefined });
    this.undelivered.push({});
  }
  play() {
    if (this.device.refusesFocus || this.dead || this.ended) return;
    if (this.device.playlists.some((other) => other !== this && other.playing)) throw new Error('Two sounds at once');
    Object.assign(this, { playing: true, starting: !this.loaded });
    this.undelivered.push({});
  }
  pause() {
    this.playing = false;
    this.undelivered.push({});
  }
  adjust({ speed, volume }: { speed: number; volume: number }) {
    this.levels = { speed: this.starting && this.device.platform === 'ios' ? this.levels.speed : speed, volume };
  }
  announce(nowPlaying: NowPlaying) {
    this.nowPlaying = nowPlaying;
  }
  close() {
    Object.assign(this, { playing: false, closed: true });
  }
}

export function fakeAudio(platform: AudioPlatform = 'android') {
  const device = {
    platform,
    /** Every playlist ever opened. */
    playlists: [] as FakePlaylist[],
    heard: [] as Heard[],
    prepared: false,
    /** As during a call. */
    refusesFocus: false,
    /** While true, phones' events pile up, as behind a busy JavaScript thread. */
    eventsAreLate: false,
    recordingMs: (_uri: string) => 3000,
    isBroken: (_uri: string) => false,
    durationOf: (uri: string): number => Number(/silence-(\d+)\.wav$/.exec(uri)?.[1] ?? device.recordingMs(uri)),
    /** The newest playlist. The lock screen's buttons are its `play`, `pause` and `skipTo`. */
    get playlist(): FakePlaylist {
      return device.playlists[device.playlists.length - 1];
    },
    /** Sounds for `ms` and sends one tick. It moves no clock. */
    run(ms: number) {
      for (const playlist of device.playlists.filter(({ closed }) => !closed)) {
        playlist.run(ms);
        if (!device.eventsAreLate || (playlist.lateMs += ms) >= LATEST_EVENT_MS) playlist.deliver();
      }
    },

    async prepare(): Promise<OpenPlaylist> {
      device.prepared = true;
      return (uri, onEvent) => {
        device.playlists.push(new FakePlaylist(device, uri, onEvent));
        return device.playlist;
      };
    },
  };
  return device;
}
