export interface PlaylistStatus {
  index: number;
  playing: boolean;
  positionMs: number;
  /** 0 until the track has loaded. */
  durationMs: number;
}

/** What only an event can tell. Events arrive late, so everything else is read from `status()`. */
export interface PlaylistNews {
  /** The playlist ran out after this track. */
  finishedIndex?: number;
  /** Only Android reports a track that cannot be played. Elsewhere the position just stands still. */
  failed?: boolean;
}

export interface NowPlaying {
  title: string;
  artist: string;
}

/** A queue of local files, which advances without JavaScript. Lock-screen buttons act on it directly. */
export interface Playlist {
  status(): PlaylistStatus;
  add(uri: string): void;
  /** On iOS, removing an earlier track restarts the current one. */
  remove(index: number): void;
  skipTo(index: number): void;
  seekTo(positionMs: number): void;
  /** Does nothing when the system refuses, as during a call. */
  play(): void;
  pause(): void;
  /** On the web, a track that was already queued keeps the old values. */
  adjust(levels: { speed: number; volume: number }): void;
  /** The first call takes over the lock screen, and must be made in the foreground. */
  announce(nowPlaying: NowPlaying): void;
  close(): void;
}

/** `onEvent` is called on every change and several times a second while playing, even in the background. */
export type OpenPlaylist = (firstUri: string, onEvent: (news: PlaylistNews) => void) => Playlist;

export interface AudioPort {
  /** Loads the audio library and readies the device for playing in the background. */
  prepare(): Promise<OpenPlaylist>;
}
